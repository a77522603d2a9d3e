import { Appearance } from 'react-native';

import { getLanguageTags, setNativeTheme } from './systemSettings';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'fy-NL' }, { languageTag: 'nl-NL' }],
}));

describe('getLanguageTags', () => {
  it("keeps the user's order of preference", () => {
    expect(getLanguageTags()).toEqual(['fy-NL', 'nl-NL']);
  });
});

describe('setNativeTheme', () => {
  it.each([
    ['system', 'unspecified'],
    ['light', 'light'],
    ['dark', 'dark'],
  ])('applies %s as %s', (theme, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

    setNativeTheme(theme);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });
});
