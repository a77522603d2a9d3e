import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing, useTheme, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain' | 'plainDestructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** A small button is a pill with the minimum touch height. */
  size?: 'regular' | 'small';
  icon?: IconDefinition;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primarySoft' },
  destructive: { foreground: 'onError', background: 'error' },
  plain: { foreground: 'primary' },
  plainDestructive: { foreground: 'error' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const contentColor = isDisabled ? 'textSecondary' : foreground;

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[isDisabled ? 'fill' : background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[contentColor]} />}
      {icon && !isLoading && (
        <Icon icon={icon} size={size === 'small' ? 14 : 17} color={contentColor} />
      )}
      <AppText
        variant={size === 'small' ? 'calloutStrong' : 'bodyStrong'}
        color={contentColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: 50, paddingHorizontal: spacing.md, borderRadius: radii.md },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
