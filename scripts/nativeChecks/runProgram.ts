import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { APP_DIRECTORY, ROOT_DIRECTORY } from './paths';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs `program` in the app's directory and returns its output. Throws if it fails. */
export function runProgram(program: string, args: string[], env: object = {}): string {
  const { status, stdout, stderr, error } = spawnSync(program, args, {
    cwd: APP_DIRECTORY,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });

  if (status !== 0) {
    throw error ?? new Error(`${program} ${args[0]} exited with ${status}:\n${stdout}${stderr}`);
  }
  return stdout;
}

export function runReactNativeCli(args: string[], env: object = {}): string {
  return runProgram(path.join(ROOT_DIRECTORY, 'node_modules/.bin/react-native'), args, env);
}
