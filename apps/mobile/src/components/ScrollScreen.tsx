import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '../theme';
import { ScreenHeader } from './ScreenHeader';

interface ScrollScreenProps {
  title?: string;
  /** Uses the background on which ListGroup cards stand out. */
  isGrouped?: boolean;
  children: ReactNode;
}

/** Leaves room for the field's error and the submit button above the keyboard. */
export const KEYBOARD_CLEARANCE = 112;

/** A pushed screen whose content scrolls clear of the keyboard and the safe areas. */
export function ScrollScreen({
  title,
  isGrouped = false,
  children,
}: ScrollScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const backgroundColor = isGrouped ? colors.groupedBackground : colors.background;

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <ScreenHeader title={title} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
