import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

import { TEST_STACK } from './dev/stack/addresses';

const CHROMIUM_PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_PROGRAMS.flatMap((program) =>
      directories.map((directory) => path.join(directory, program)),
    ).find((candidate) => existsSync(candidate));

  if (!chromiumPath) {
    throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}

export default defineConfig({
  outputDir: `test-results/${TEST_STACK.databaseName}`,
  globalSetup: './dev/stack/buildTestPreview.ts',
  forbidOnly: Boolean(process.env.CI),
  // The map renders on the CPU, so more workers only slow each other down.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: TEST_STACK.previewUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Stockholm',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'e2e/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: 'node --import tsx dev/stack/startTestStack.ts',
    url: TEST_STACK.previewUrl,
    reuseExistingServer: !process.env.CI || process.env.SMULTRON_TEST_STACK === 'running',
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
