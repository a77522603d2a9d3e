import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { FrostedBackground } from '../../../components/FrostedBackground';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useLocation } from '../../../hooks/useExplore';
import { MIN_TOUCH_SIZE, radii, shadows, spacing, useTheme } from '../../../theme';
import { useLocate } from '../hooks/useLocate';

const SHEET_OFFSET = MIN_TOUCH_SIZE + spacing.md;

/** Follows the top edge of the sheet. */
export function LocateButton({ sheetTop }: { sheetTop: SharedValue<number> }): ReactElement {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const isLocating = useLocation((state) => state.isLocating);
  const locate = useLocate();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sheetTop.get() - SHEET_OFFSET }],
  }));

  return (
    <Animated.View style={[styles.container, positionStyle]}>
      <Touchable
        aria-label={t('location.locate')}
        aria-busy={isLocating}
        onPress={() => void locate()}
        style={styles.button}
      >
        <FrostedBackground borderRadius={radii.pill} />
        {isLocating ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon icon={faLocationArrow} size={19} color="primary" />
        )}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, right: spacing.lg },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
