// `npm run dev`: starts everything that the app needs, until Ctrl-C.
import accounts from '../accounts.json';
import { DEV_STACK, METRO_PORT } from './addresses';
import { assertPortsAreFree } from './network';
import { startBackend, startDevPreview, startMetro } from './services';
import { Supervisor } from './supervisor';

function formatLogin(isEditor: boolean): string {
  const account = accounts.find((candidate) => candidate.isEditor === isEditor);
  return account ? `${account.email} / ${account.password}` : 'none in dev/accounts.json';
}

async function startDevStack(supervisor: Supervisor): Promise<void> {
  await assertPortsAreFree({ ...DEV_STACK.ports, metro: METRO_PORT });
  await startBackend(supervisor, DEV_STACK);
  await Promise.all([startDevPreview(supervisor), startMetro(supervisor)]);

  console.log(`
Smultron is running. Ctrl-C stops it.

  App preview   ${DEV_STACK.previewUrl}
  Test login    ${formatLogin(false)}

  Mailbox       ${DEV_STACK.mailboxUrl}
  API           ${DEV_STACK.apiUrl}
  Metro         http://localhost:${METRO_PORT}

  Editors       ${DEV_STACK.apiUrl}/admin
  Editor login  ${formatLogin(true)}
`);
}

const supervisor = new Supervisor();
startDevStack(supervisor).catch((error: Error) => supervisor.fail(error.message));
