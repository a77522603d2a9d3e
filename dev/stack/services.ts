// The processes that make up a local stack.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DEV_STACK, LOOPBACK_ADDRESS, METRO_PORT, TEST_STACK, type Stack } from './addresses';
import { TEST_PREVIEW_DIRECTORY } from './buildTestPreview';
import { waitForUrl } from './network';
import {
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  buildServerEnvironment,
  findServerPrograms,
  getCacheDirectory,
  getLanHost,
} from './serverEnvironment';
import type { Command, Supervisor } from './supervisor';

/** Prepares the database, then starts the mailbox, the API and Celery. */
export async function startBackend(supervisor: Supervisor, stack: Stack): Promise<void> {
  const binDirectory = findServerPrograms();
  const buildServerCommand = (program: string, ...args: string[]): Command => ({
    program: path.join(binDirectory, program),
    args,
    cwd: SERVER_DIRECTORY,
    env: buildServerEnvironment(stack),
  });
  const isTestStack = stack.mode === 'test';
  const bindAddress = getLanHost(stack) ? '0.0.0.0' : LOOPBACK_ADDRESS;

  // The mailbox and Celery's schedule start empty each time.
  const runDirectory = path.join(getCacheDirectory(stack), stack.databaseName);
  rmSync(runDirectory, { recursive: true, force: true });
  mkdirSync(runDirectory, { recursive: true });

  const exitCode = await supervisor.runCommand(
    buildServerCommand(
      'python',
      path.join(__dirname, 'prepare_database.py'),
      ...(isTestStack ? ['--recreate'] : []),
    ),
  );
  if (exitCode !== 0) {
    // The script has printed the reason.
    await supervisor.stop(exitCode);
  }

  supervisor.startService(
    'mailbox',
    buildNodeCommand('maildev', [
      `--smtp=${stack.ports.smtp}`,
      `--ip=${LOOPBACK_ADDRESS}`,
      `--web=${stack.ports.mailbox}`,
      `--web-ip=${bindAddress}`,
      `--mail-directory=${path.join(runDirectory, 'mail')}`,
      '--silent',
    ]),
  );
  supervisor.startService(
    'api',
    buildServerCommand(
      'smultron',
      'serve',
      `--host=${bindAddress}`,
      `--port=${stack.ports.api}`,
      `--workers=${isTestStack ? 2 : 1}`,
    ),
  );
  supervisor.startService(
    'celery',
    buildServerCommand(
      'celery',
      '--app=smultron.worker',
      '--quiet',
      'worker',
      '--pool=solo',
      '--beat',
      `--schedule=${path.join(runDirectory, 'schedule')}`,
    ),
  );

  await Promise.all([waitForUrl(`${stack.apiUrl}/health`), waitForUrl(stack.mailboxUrl)]);
}

export async function startDevPreview(supervisor: Supervisor): Promise<void> {
  supervisor.startService('preview', {
    ...buildNodeCommand('vite', [
      '--config=dev/preview/vite.config.mts',
      `--host=${LOOPBACK_ADDRESS}`,
      `--port=${DEV_STACK.ports.preview}`,
      '--strictPort',
      '--logLevel=warn',
    ]),
    env: {
      ...process.env,
      SMULTRON_API_URL: DEV_STACK.apiUrl,
      SMULTRON_MAILBOX_URL: DEV_STACK.mailboxUrl,
    },
  });

  await waitForUrl(DEV_STACK.previewUrl);
}

/** Tests use a production build, which loads faster and does not reload when a file changes. */
export async function startTestPreview(supervisor: Supervisor): Promise<void> {
  mkdirSync(TEST_PREVIEW_DIRECTORY, { recursive: true });
  writeFileSync(path.join(TEST_PREVIEW_DIRECTORY, 'index.html'), 'Not built yet.');

  supervisor.startService('preview', {
    program: process.execPath,
    args: ['--import=tsx', path.join(__dirname, 'serveTestPreview.ts')],
    cwd: ROOT_DIRECTORY,
  });

  await waitForUrl(TEST_STACK.previewUrl);
}

export async function startMetro(supervisor: Supervisor): Promise<void> {
  const lanHost = getLanHost(DEV_STACK);

  supervisor.startService('metro', {
    ...buildNodeCommand('react-native', ['start', `--port=${METRO_PORT}`, '--no-interactive']),
    cwd: path.join(ROOT_DIRECTORY, 'apps/mobile'),
    // Without SMULTRON_API_URL, a debug build uses port 8000 on the emulator's host.
    env: {
      ...process.env,
      ...(lanHost && { SMULTRON_API_URL: `http://${lanHost}:${DEV_STACK.ports.api}` }),
    },
  });

  await waitForUrl(`http://localhost:${METRO_PORT}/status`);
}

function buildNodeCommand(program: string, args: string[]): Command {
  return {
    program: path.join(ROOT_DIRECTORY, 'node_modules/.bin', program),
    args,
    cwd: ROOT_DIRECTORY,
  };
}
