// Lists the licences of the app's direct dependencies and fonts, for the Licences screen.
// With --check, it writes nothing and fails when the committed file is stale.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = 'apps/mobile';
const OUTPUT_PATH = `${APP_DIRECTORY}/src/screens/Settings/licences.json`;

const FONT_LICENCE_FILES = {
  'Familjen Grotesk': 'FamiljenGrotesk-OFL.txt',
  Inter: 'Inter-OFL.txt',
};

const LICENCE_FILE_NAME = /^licen[cs]e/i;
// A year or a copyright sign distinguishes a notice from the licence's own wording.
const COPYRIGHT_NOTICE = /^\s*(Copyright (?:\(c\)|©|\d{4}).*)$/im;

interface Licence {
  name: string;
  licence: string;
  copyright: string | null;
}

function readManifest(directory: string): { license?: string; dependencies?: object } {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function readCopyright(filePath: string): string | null {
  const notice = COPYRIGHT_NOTICE.exec(readFileSync(filePath, 'utf8'))?.[1];

  // Font notices end with a repository address, and repeat for each font file.
  return notice?.replace(/\s*\(https?:.*/, '').trim() ?? null;
}

function readPackageLicence(name: string): Licence {
  const nestedDirectory = path.join(APP_DIRECTORY, 'node_modules', name);
  const directory = existsSync(nestedDirectory) ? nestedDirectory : path.join('node_modules', name);
  const { license } = readManifest(directory);
  if (license === undefined) {
    throw new Error(`${directory}/package.json has no license field.`);
  }

  const fileName = readdirSync(directory).find((entry) => LICENCE_FILE_NAME.test(entry));
  const copyright = fileName ? readCopyright(path.join(directory, fileName)) : null;

  return { name, licence: license.replace(/^\((.*)\)$/, '$1'), copyright };
}

function listLicences(): Licence[] {
  const fonts = Object.entries(FONT_LICENCE_FILES).map(([name, fileName]) => ({
    name,
    licence: 'OFL-1.1',
    copyright: readCopyright(path.join(APP_DIRECTORY, 'src/assets/fonts', fileName)),
  }));
  const packageNames = Object.keys(readManifest(APP_DIRECTORY).dependencies ?? {});

  return [...fonts, ...packageNames.sort().map(readPackageLicence)];
}

const content = `${JSON.stringify(listLicences(), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, content);
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== content) {
  console.error(`${OUTPUT_PATH} is stale. Run: npm run generate:licences`);
  process.exitCode = 1;
}
