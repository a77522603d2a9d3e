import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { assertPathExists, assertSameItems } from './assertions';
import { APP_DIRECTORY, findFiles, OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { runProgram, runReactNativeCli } from './runProgram';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

// react-native.config.js gives the reasons.
const IOS_ONLY_MODULES = ['@react-native-community/blur'];
const UNLINKED_MODULE = '@sentry/react-native';

interface NativeModule {
  name: string;
  platforms: { android?: { sourceDir: string } | null; ios?: { podspecPath: string } | null };
}

/** Checks the list of native modules that Gradle and CocoaPods will receive. */
export function checkAutolinking(): string {
  const { project, dependencies } = JSON.parse(runReactNativeCli(['config']));
  assert(project.android?.packageName === 'app.smultron', 'The Android project was not found.');
  assert(project.ios?.sourceDir, 'The iOS project was not found.');

  const modules = Object.values<NativeModule>(dependencies);
  const androidModules = modules.filter(({ platforms }) => platforms.android);
  const androidNames = androidModules.map(({ name }) => name);
  const iosNames = modules.filter(({ platforms }) => platforms.ios).map(({ name }) => name);

  assertSameItems('iOS modules', iosNames, [...androidNames, ...IOS_ONLY_MODULES]);
  assert(!iosNames.includes(UNLINKED_MODULE), `${UNLINKED_MODULE} must not be linked.`);

  for (const { name, platforms } of androidModules) {
    const sourceDirectory = platforms.android?.sourceDir ?? '';
    assertPathExists(sourceDirectory, name);

    for (const buildFile of findFiles(sourceDirectory, /^build\.gradle(\.kts)?$/)) {
      const callsJcenter = /^\s*jcenter\(\)/m.test(readFileSync(buildFile, 'utf8'));
      assert(!callsJcenter, `${buildFile} calls jcenter(), which Gradle 9 removed.`);
    }
  }

  return `${androidNames.length} modules on Android, ${iosNames.length} on iOS`;
}

/** Generates the native interfaces of every module, as both native builds do first. */
export function checkCodegen(): string {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, 'codegen');

  runProgram(process.execPath, [
    path.join(ROOT_DIRECTORY, CODEGEN_SCRIPT),
    `--path=${APP_DIRECTORY}`,
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);

  const generatedFiles = findFiles(outputDirectory, /\.(h|cpp|mm|java)$/);
  assert(generatedFiles.length > 0, `Codegen wrote no source file to ${outputDirectory}.`);

  return `${generatedFiles.length} generated files`;
}
