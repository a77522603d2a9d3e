import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';

import { usePlatform, useSettings } from '../hooks/useServices';
import { ColorSchemeContext } from '../theme';
import { darkColors, lightColors } from '../theme/colors';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { setNativeTheme } = usePlatform();
  const theme = useSettings((state) => state.preferences.theme);
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const { background } = isDark ? darkColors : lightColors;

  useEffect(() => setNativeTheme(theme), [setNativeTheme, theme]);

  return (
    <ColorSchemeContext value={isDark ? 'dark' : 'light'}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={[styles.root, { backgroundColor: background }]}>{children}</View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
