import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.line, { marginHorizontal: inset, backgroundColor: colors.border }]} />
  );
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth },
});
