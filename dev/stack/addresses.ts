// The ports and database names of the two local stacks.
// SMULTRON_PORT_OFFSET shifts them all, so that several checkouts can run side by side.

const PORT_OFFSET = Number(process.env.SMULTRON_PORT_OFFSET ?? 0);

export const LOOPBACK_ADDRESS = '127.0.0.1';

interface StackPorts {
  api: number;
  mailbox: number;
  smtp: number;
  preview: number;
}

export interface Stack {
  mode: 'dev' | 'test';
  databaseName: string;
  ports: StackPorts;
  apiUrl: string;
  mailboxUrl: string;
  previewUrl: string;
}

function defineStack(mode: Stack['mode'], basePorts: StackPorts): Stack {
  const ports = {
    api: basePorts.api + PORT_OFFSET,
    mailbox: basePorts.mailbox + PORT_OFFSET,
    smtp: basePorts.smtp + PORT_OFFSET,
    preview: basePorts.preview + PORT_OFFSET,
  };

  return {
    mode,
    databaseName: PORT_OFFSET === 0 ? `smultron_${mode}` : `smultron_${mode}_${PORT_OFFSET}`,
    ports,
    apiUrl: `http://localhost:${ports.api}`,
    mailboxUrl: `http://localhost:${ports.mailbox}`,
    previewUrl: `http://localhost:${ports.preview}`,
  };
}

export const DEV_STACK = defineStack('dev', {
  api: 8000,
  mailbox: 8025,
  smtp: 1025,
  preview: 5173,
});
export const TEST_STACK = defineStack('test', {
  api: 8010,
  mailbox: 8035,
  smtp: 1035,
  preview: 5183,
});
export const METRO_PORT = 8081 + PORT_OFFSET;
