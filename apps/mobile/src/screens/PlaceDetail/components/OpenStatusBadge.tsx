import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpeningHours } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import type { OpenStatus } from '../../../domain/openingHours';
import { useOpenStatus } from '../../../hooks/useOpenStatus';
import { radii, spacing, useTheme, type ColorName } from '../../../theme';

const STATUS_COLORS: Record<OpenStatus, { foreground: ColorName; background: ColorName }> = {
  open: { foreground: 'success', background: 'successSoft' },
  closed: { foreground: 'error', background: 'errorSoft' },
  unknown: { foreground: 'textSecondary', background: 'fill' },
};

export function OpenStatusBadge({ hours }: { hours: OpeningHours | null }): ReactElement {
  const { t } = useTranslation('place');
  const { colors } = useTheme();
  const { status, closingTime, openingText } = useOpenStatus(hours, 'weekday');
  const { foreground, background } = STATUS_COLORS[status];
  const changeText = closingTime ? t('status.closesAt', { time: closingTime }) : openingText;

  return (
    <View accessible role="status" style={styles.status}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        <AppText variant="captionStrong" color={foreground}>
          {t(`status.${status}`)}
        </AppText>
      </View>
      {changeText !== null && <AppText variant="caption">{changeText}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  badge: { paddingHorizontal: spacing.md, paddingVertical: 5, borderRadius: radii.pill },
});
