import { Appearance } from 'react-native';
import { getLocales } from 'react-native-localize';

export function getLanguageTags(): string[] {
  return getLocales().map((locale) => locale.languageTag);
}

export function setNativeTheme(theme: 'system' | 'light' | 'dark'): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
