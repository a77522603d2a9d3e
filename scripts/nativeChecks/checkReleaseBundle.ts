import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import devAccounts from '../../dev/accounts.json';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { runProgram, runReactNativeCli } from './runProgram';

const MAX_BYTECODE_BYTES = 5_000_000;

const BUNDLED_SETTINGS = {
  SMULTRON_API_URL: 'https://release-check.example',
  SMULTRON_CONTACT_EMAIL: 'contact@release-check.example',
  SMULTRON_MAPBOX_TOKEN: 'pk.release-check',
  SMULTRON_SENTRY_DSN: 'https://key@sentry.release-check.example/1',
};
const LINK_HOST = 'release-check.example';

const ALLOWED_SOURCE = /^(node_modules|apps\/mobile)\//;
const FORBIDDEN_SOURCE = /^apps\/.*\.test\.tsx?$|^node_modules\/(react-native-web|maplibre-gl)\//;

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

/** Passes the same options as the Gradle plugin and the Xcode build phase. */
function buildBundle(platform: string, bundlePath: string): void {
  runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
    ],
    { ...BUNDLED_SETTINGS, SMULTRON_LINK_HOST: LINK_HOST },
  );
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermesc = path.join(
    ROOT_DIRECTORY,
    `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`,
  );
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];

  runProgram(hermesc, [...flags, '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

/** Checks the source map's list of files, and returns its length. */
function checkSourceFiles(bundlePath: string): number {
  const sources = (JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources as string[])
    // The other entries are code that Metro generates, such as __prelude__.
    .filter((source) => path.isAbsolute(source))
    .map((source) => path.relative(ROOT_DIRECTORY, source));
  const foreignSources = sources.filter(
    (source) => !ALLOWED_SOURCE.test(source) || FORBIDDEN_SOURCE.test(source),
  );

  assert(sources.includes('apps/mobile/src/App.tsx'), 'The source map does not list App.tsx.');
  assert(foreignSources.length === 0, `The bundle contains ${foreignSources.join(', ')}.`);

  return sources.length;
}

function checkBundleText(bundlePath: string): void {
  const bundle = readFileSync(bundlePath, 'utf8');

  for (const [name, value] of Object.entries(BUNDLED_SETTINGS)) {
    assert(bundle.includes(value), `The bundle lacks the value of ${name}.`);
  }
  for (const { email, password } of devAccounts) {
    const hasLogin = bundle.includes(email) || bundle.includes(password);
    assert(!hasLogin, `The bundle contains the test login ${email}.`);
  }
}

export function checkReleaseBundle(platform: 'android' | 'ios'): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);

  buildBundle(platform, bundlePath);
  const sourceCount = checkSourceFiles(bundlePath);
  checkBundleText(bundlePath);

  const byteCount = compileBytecode(bundlePath);
  assert(
    byteCount <= MAX_BYTECODE_BYTES,
    `The bytecode has ${byteCount} bytes, and the limit is ${MAX_BYTECODE_BYTES}.`,
  );

  const megabytes = (byteCount / 1_000_000).toFixed(2);
  return `${megabytes} MB of bytecode from ${sourceCount} files, none from dev/, tests/ or e2e/`;
}
