// Starts the test stack on a fresh database.
// Usage: startTestStack.ts [--no-preview] [-- command ...]
// With a command, it runs the command, stops, and exits with the command's exit code.
import { parseArgs } from 'node:util';

import { TEST_STACK } from './addresses';
import { assertPortsAreFree } from './network';
import { startBackend, startTestPreview } from './services';
import { Supervisor } from './supervisor';

async function startTestStack(supervisor: Supervisor): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { 'no-preview': { type: 'boolean' } },
    allowPositionals: true,
  });

  await assertPortsAreFree({ ...TEST_STACK.ports });
  await startBackend(supervisor, TEST_STACK);
  // Playwright waits for the preview, so it starts last.
  if (!values['no-preview']) {
    await startTestPreview(supervisor);
  }
  console.log(`The test stack is running. API: ${TEST_STACK.apiUrl}`);

  const [program, ...args] = positionals;
  if (program) {
    const env = { ...process.env, SMULTRON_TEST_STACK: 'running' };
    await supervisor.stop(await supervisor.runCommand({ program, args, env }));
  }
}

const supervisor = new Supervisor();
startTestStack(supervisor).catch((error: Error) => supervisor.fail(error.message));
