import { faBridge } from '@fortawesome/free-solid-svg-icons/faBridge';
import { faFerry } from '@fortawesome/free-solid-svg-icons/faFerry';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { TripLeg } from '../../domain/trip';
import { useTripText } from '../../hooks/useTripText';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { STOP_NUMBER_SIZE } from './StopNumber';

interface LegRowProps {
  leg: TripLeg;
  onNavigate: () => void;
}

export function LegRow({ leg, onNavigate }: LegRowProps): ReactElement {
  const { t } = useTranslation('lists');
  const { colors } = useTheme();
  const { describeLeg } = useTripText();

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.connector}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Line
            x1="50%"
            x2="50%"
            y1={2}
            y2="100%"
            stroke={colors.handle}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeDasharray="0.1 6.5"
          />
        </Svg>
      </View>
      <View style={styles.content}>
        <View style={styles.driveLine}>
          <AppText variant="caption" color="textSecondary" style={styles.driveText}>
            {describeLeg(leg)}
          </AppText>
          <Touchable
            aria-label={t('leg.navigateLabel', { place: leg.destination.name })}
            onPress={onNavigate}
            style={styles.navigateButton}
          >
            <Icon icon={faLocationArrow} size={13} color="primary" />
            <AppText variant="captionStrong" color="primary" maxFontSizeMultiplier={1.4}>
              {t('leg.navigate')}
            </AppText>
          </Touchable>
        </View>
        {leg.crossing && (
          <View style={styles.crossing}>
            <Icon
              icon={leg.crossing === 'olandBridge' ? faBridge : faFerry}
              size={13}
              color="warning"
            />
            <AppText variant="caption" color="warning" style={styles.crossingText}>
              {t(`leg.${leg.crossing}`)}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  connector: { width: STOP_NUMBER_SIZE },
  content: { flex: 1 },
  driveLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  driveText: { flex: 1, paddingVertical: spacing.md },
  crossingText: { flex: 1 },
  navigateButton: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
  crossing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -spacing.sm,
    paddingBottom: spacing.md,
    pointerEvents: 'none',
  },
});
