import { readdirSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const FONT_DIRECTORY = path.join(APP_DIRECTORY, 'src/assets/fonts');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/native');

/** Returns the absolute paths of the files below `directory` whose name matches `pattern`. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => pattern.test(relativePath))
    .map((relativePath) => path.join(directory, relativePath))
    .sort();
}

export function listFontFileNames(): string[] {
  return findFiles(FONT_DIRECTORY, /\.ttf$/).map((filePath) => path.basename(filePath));
}

export function listLanguages(): string[] {
  return readdirSync(path.join(APP_DIRECTORY, 'src/i18n/locales'), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name)
    .sort();
}
