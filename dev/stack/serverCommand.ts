import { spawnSync } from 'node:child_process';
import path from 'node:path';

import type { Stack } from './addresses';
import { SERVER_DIRECTORY, buildServerEnvironment, findServerPrograms } from './serverEnvironment';

/** Runs `smultron <args>` with the stack's settings, and returns its exit code. */
export function runServerCommand(stack: Stack, args: string[], cwd = SERVER_DIRECTORY): number {
  const { status } = spawnSync(path.join(findServerPrograms(), 'smultron'), args, {
    cwd,
    env: buildServerEnvironment(stack),
    stdio: 'inherit',
  });
  return status ?? 1;
}
