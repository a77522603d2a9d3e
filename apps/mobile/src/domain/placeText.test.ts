import { formatWebsite, getLocalizedText } from './placeText';

describe('getLocalizedText', () => {
  it.each([
    ['the requested language', { de: 'Hafen', en: 'Harbour', sv: 'Hamn' }, 'Hafen'],
    ['English without a translation', { en: 'Harbour', sv: 'Hamn' }, 'Harbour'],
    ['English for an empty translation', { de: '', en: 'Harbour' }, 'Harbour'],
    ['Swedish without English', { nl: 'Haven', sv: 'Hamn' }, 'Hamn'],
    ['null without a fallback', { nl: 'Haven' }, null],
  ])('returns %s', (_, text, expectedText) => {
    expect(getLocalizedText(text, 'de')).toBe(expectedText);
  });
});

describe('formatWebsite', () => {
  it('keeps only the host', () => {
    expect(formatWebsite('https://www.example.se/besok?lang=en')).toBe('example.se');
  });
});
