import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 120_000;

export async function assertPortsAreFree(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortInUse(port)) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop that program, or set SMULTRON_PORT_OFFSET=100.`,
      );
    }
  }
}

/** Calls `getValue` until it returns something, and returns that. */
export async function pollUntilDefined<Value>(
  description: string,
  getValue: () => Promise<Value | undefined>,
  timeoutMs: number,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;

  while (Date.now() < deadline) {
    const value = await getValue();
    if (value !== undefined) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`);
}

export async function waitForUrl(url: string): Promise<void> {
  const fetchIfOk = () =>
    fetch(url).then(
      (response) => response.ok || undefined,
      () => undefined,
    );

  await pollUntilDefined(url, fetchIfOk, STARTUP_TIMEOUT_MS);
}

async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
