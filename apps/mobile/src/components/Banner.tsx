import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing, useTheme, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

type BannerTone = 'neutral' | 'info' | 'warning' | 'error';

interface BannerProps {
  icon: IconDefinition;
  message: string;
  tone?: BannerTone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

const TONE_COLORS: Record<BannerTone, { background: ColorName; accent: ColorName }> = {
  neutral: { background: 'fill', accent: 'textSecondary' },
  info: { background: 'primarySoft', accent: 'primary' },
  warning: { background: 'warningSoft', accent: 'warning' },
  error: { background: 'errorSoft', accent: 'error' },
};

/** An inline notice, such as an offline note or a failed request. */
export function Banner({
  icon,
  message,
  tone = 'neutral',
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { background, accent } = TONE_COLORS[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} color={accent} />
      <AppText
        variant="caption"
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="captionStrong" color={tone === 'neutral' ? 'primary' : accent}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    maxWidth: '40%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
