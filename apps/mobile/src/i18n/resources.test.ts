import { LANGUAGES } from '../domain/languages';
import { resources } from './resources';

function flattenTexts(node: object | string, path = ''): [string, string][] {
  return typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) => flattenTexts(child, `${path}/${key}`));
}

function mapPlaceholders(locale: object) {
  return Object.fromEntries(
    flattenTexts(locale).map(([path, text]) => [path, text.match(/{{.+?}}|<\/?\w+>/g)?.sort()]),
  );
}

describe.each(LANGUAGES)('the %s locale', (language) => {
  it('has the keys and placeholders of the English one', () => {
    expect(mapPlaceholders(resources[language])).toStrictEqual(mapPlaceholders(resources.en));
  });

  it('has no empty text', () => {
    expect(flattenTexts(resources[language]).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
