import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../theme';

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.line, { marginHorizontal: inset, backgroundColor: colors.border }]} />
  );
}

/** Separates the rows of a list that reaches the edges of the screen. */
export function RowDivider(): ReactElement {
  return <Divider inset={spacing.lg} />;
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth },
});
