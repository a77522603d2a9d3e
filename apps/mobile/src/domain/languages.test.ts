import { resolveLanguage } from './languages';

describe('resolveLanguage', () => {
  it('prefers the chosen language to that of the device', () => {
    expect(resolveLanguage('sv', ['de-DE'])).toBe('sv');
  });

  it('takes the first supported language of the device', () => {
    expect(resolveLanguage('system', ['nb-NO', 'da-DK', 'en-US'])).toBe('da');
  });

  it('falls back to English', () => {
    expect(resolveLanguage('system', ['ja-JP'])).toBe('en');
  });
});
