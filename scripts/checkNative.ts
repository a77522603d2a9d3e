// Runs every check of the phone app that needs neither Xcode nor the Android SDK.
import { mkdirSync, rmSync } from 'node:fs';

import { checkAndroidProject } from './nativeChecks/checkAndroidProject';
import { checkAutolinking, checkCodegen } from './nativeChecks/checkNativeModules';
import { checkIosProject } from './nativeChecks/checkIosProject';
import { checkReleaseBundle } from './nativeChecks/checkReleaseBundle';
import { OUTPUT_DIRECTORY } from './nativeChecks/paths';

/** Each check throws on failure, and otherwise returns a summary. */
const CHECKS: Record<string, () => string | Promise<string>> = {
  'android-project': checkAndroidProject,
  'ios-project': checkIosProject,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'android-bundle': () => checkReleaseBundle('android'),
  'ios-bundle': () => checkReleaseBundle('ios'),
};

async function runChecks(names: string[]): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  for (const name of names) {
    try {
      const runCheck = CHECKS[name];
      if (runCheck === undefined) {
        throw new Error(`Unknown check. Expected one of: ${Object.keys(CHECKS).join(', ')}.`);
      }
      console.log(`pass ${name}: ${await runCheck()}`);
    } catch (error) {
      console.error(`FAIL ${name}: ${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  }
}

const requestedNames = process.argv.slice(2);
void runChecks(requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS));
