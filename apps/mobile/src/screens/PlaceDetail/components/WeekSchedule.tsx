import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OpeningHours } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { getWeekSchedule, isAllDay, type DaySchedule } from '../../../domain/openingHours';
import { isDeviceOnStockholmTime, toStockholmTime } from '../../../domain/stockholmTime';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { useFormatter } from '../../../hooks/useFormatter';
import { createThemedStyles, radii, spacing } from '../../../theme';

interface WeekScheduleProps {
  hours: OpeningHours;
  checkedAt: string | null;
}

export function WeekSchedule({ hours, checkedAt }: WeekScheduleProps): ReactElement {
  const { t } = useTranslation('place');
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const now = useCurrentMinute();
  const { day: today, clockTime } = toStockholmTime(now);

  const notes = [
    !isDeviceOnStockholmTime(now) && t('hours.swedishTime', { time: clockTime }),
    checkedAt !== null && t('hours.checkedAt', { date: formatDate(checkedAt, 'full') }),
  ].filter(Boolean);

  return (
    <>
      <View style={styles.days}>
        {getWeekSchedule(hours, today).map((schedule, index) => (
          <DayRow key={schedule.day.isoDate} schedule={schedule} isToday={index === 0} />
        ))}
      </View>
      {notes.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {notes.join(' ')}
        </AppText>
      )}
    </>
  );
}

function DayRow({ schedule, isToday }: { schedule: DaySchedule; isToday: boolean }): ReactElement {
  const { t } = useTranslation('place');
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const { day, intervals, isException } = schedule;

  const weekday = formatDate(day.isoDate, 'weekday');
  const intervalTexts = intervals.map((interval) =>
    isAllDay(interval) ? t('hours.allDay') : `${interval.open}–${interval.close}`,
  );
  const variant = isToday ? 'calloutStrong' : 'callout';
  const color = isToday ? 'text' : 'textSecondary';

  return (
    <View accessible style={styles.day}>
      <View style={styles.dayName}>
        <AppText variant={variant} color={color}>
          {weekday.charAt(0).toUpperCase() + weekday.slice(1)}
        </AppText>
        {isToday && (
          <AppText variant="captionStrong" color="primary" style={[styles.marker, styles.today]}>
            {t('hours.today')}
          </AppText>
        )}
        {isException && (
          <AppText variant="captionStrong" color="warning" style={[styles.marker, styles.special]}>
            {t('hours.special')}
          </AppText>
        )}
      </View>
      <AppText variant={variant} color={color} style={styles.intervals}>
        {intervalTexts.join('\n') || t('status.closed')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  days: { gap: 10 },
  day: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.md },
  dayName: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  marker: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.sm,
  },
  today: { backgroundColor: colors.primarySoft },
  special: { backgroundColor: colors.warningSoft },
  intervals: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
