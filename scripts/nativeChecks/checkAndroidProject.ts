import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

import { assertPathExists, assertSameItems, assertWellFormedXml } from './assertions';
import {
  APP_DIRECTORY,
  findFiles,
  FONT_DIRECTORY,
  listFontFileNames,
  listLanguages,
} from './paths';

const ANDROID_DIRECTORY = path.join(APP_DIRECTORY, 'android');
const MAIN_DIRECTORY = path.join(ANDROID_DIRECTORY, 'app/src/main');

const GRADLE_FILES = ['settings.gradle', 'build.gradle', 'app/build.gradle'];
// A quoted string that starts with "../", or the literal argument of file().
const GRADLE_PATH = /(?<=")\.\.\/[^"]+(?=")|(?<=file\(")[^"]+(?=")/g;
const RESOURCE_REFERENCE = /(?<=[">]@)(color|drawable|mipmap|string|style|xml)\/[\w.]+/g;
const VALUE_DEFINITION = /<(color|string|style) name="([\w.]+)"/g;

type Attributes = Record<string, string>;

function parseXml(relativePath: string): ReturnType<XMLParser['parse']> {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });

  return parser.parse(readFileSync(path.join(MAIN_DIRECTORY, relativePath), 'utf8'));
}

function checkGradlePaths(): void {
  for (const gradleFile of GRADLE_FILES) {
    const filePath = path.join(ANDROID_DIRECTORY, gradleFile);

    for (const [namedPath] of readFileSync(filePath, 'utf8').matchAll(GRADLE_PATH)) {
      assertPathExists(path.resolve(path.dirname(filePath), namedPath), gradleFile);
    }
  }
}

/** Returns each resource as `type/name`. */
function listResources(): string[] {
  return findFiles(path.join(MAIN_DIRECTORY, 'res'), /\.(png|xml)$/).flatMap((filePath) => {
    const [directoryType] = path.basename(path.dirname(filePath)).split('-');
    if (directoryType !== 'values') {
      return `${directoryType}/${path.parse(filePath).name}`;
    }

    const definitions = readFileSync(filePath, 'utf8').matchAll(VALUE_DEFINITION);
    return [...definitions].map(([, type, name]) => `${type}/${name}`);
  });
}

function checkResourceReferences(xmlFiles: string[]): void {
  const resources = listResources();

  for (const filePath of xmlFiles) {
    for (const [reference] of readFileSync(filePath, 'utf8').matchAll(RESOURCE_REFERENCE)) {
      // AppCompat supplies the resources that start with abc_.
      const isDefined = resources.includes(reference) || reference.includes('/abc_');
      assert(isDefined, `${filePath} names @${reference}, which is not defined.`);
    }
  }
}

function checkManifest(): void {
  const { manifest } = parseXml('AndroidManifest.xml');
  const { application } = manifest;

  const permissions = (manifest['uses-permission'] as Attributes[])
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map((permission) => String(permission['android:name']));
  assertSameItems('Permissions', permissions, [
    'android.permission.INTERNET',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);

  const linkData = (application.activity['intent-filter'] as { data?: Attributes }[])
    .flatMap((filter) => [filter.data ?? []].flat())
    .flatMap((data) => Object.values(data));
  assertSameItems('Link filters', linkData, [
    'https',
    '${linkHost}',
    '/auth/open',
    '/p/',
    'smultron',
  ]);

  assert(application['android:allowBackup'] === 'false', 'android:allowBackup must be false.');
  assert(
    application['android:usesCleartextTraffic'] === '${usesCleartextTraffic}',
    'android:usesCleartextTraffic must depend on the build type.',
  );
}

function checkLanguages(): void {
  const locales: Attributes[] = parseXml('res/xml/locale_config.xml')['locale-config'].locale;
  const languages = locales.map((locale) => String(locale['android:name']));

  assertSameItems('locale_config.xml', languages, listLanguages());
}

function checkFonts(): void {
  const copies = findFiles(path.join(MAIN_DIRECTORY, 'assets/fonts'), /\.ttf$/);
  const fileNames = copies.map((filePath) => path.basename(filePath));
  assertSameItems('assets/fonts', fileNames, listFontFileNames());

  for (const copy of copies) {
    const original = path.join(FONT_DIRECTORY, path.basename(copy));
    assert(readFileSync(copy).equals(readFileSync(original)), `${copy} differs from ${original}.`);
  }
}

export function checkAndroidProject(): string {
  const xmlFiles = findFiles(MAIN_DIRECTORY, /\.xml$/);

  xmlFiles.forEach(assertWellFormedXml);
  checkResourceReferences(xmlFiles);
  checkGradlePaths();
  checkManifest();
  checkLanguages();
  checkFonts();

  return `${xmlFiles.length} XML files, ${GRADLE_FILES.length} Gradle files`;
}
