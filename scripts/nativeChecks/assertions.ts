import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { XMLValidator } from 'fast-xml-parser';

export function assertPathExists(filePath: string, referrer: string): void {
  assert(existsSync(filePath), `${referrer} names ${filePath}, which does not exist.`);
}

export function assertSameItems(subject: string, actual: string[], expected: string[]): void {
  const [actualText, expectedText] = [actual, expected].map((items) => [...items].sort().join());

  assert(actualText === expectedText, `${subject}: expected ${expectedText}, found ${actualText}.`);
}

export function assertWellFormedXml(filePath: string): void {
  const result = XMLValidator.validate(readFileSync(filePath, 'utf8'));

  if (result !== true) {
    throw new Error(`${filePath}:${result.err.line} is not well-formed XML: ${result.err.msg}`);
  }
}
