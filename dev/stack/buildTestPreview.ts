// Builds the preview that the test stack serves. Playwright runs it before the tests.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { TEST_STACK } from './addresses';
import { ROOT_DIRECTORY, getCacheDirectory } from './serverEnvironment';

export const TEST_PREVIEW_DIRECTORY = path.join(
  getCacheDirectory(TEST_STACK),
  TEST_STACK.databaseName,
  'preview',
);

export default function buildTestPreview(): void {
  execFileSync(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin/vite'),
    [
      'build',
      '--config=dev/preview/vite.config.mts',
      `--outDir=${TEST_PREVIEW_DIRECTORY}`,
      '--emptyOutDir',
      '--logLevel=error',
    ],
    {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
      env: { ...process.env, SMULTRON_API_URL: TEST_STACK.apiUrl },
    },
  );
}
