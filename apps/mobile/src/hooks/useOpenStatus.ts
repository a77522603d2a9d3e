import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpeningHours } from '../api/types';
import {
  DAYS_PER_WEEK,
  getNextStatusChange,
  getOpenStatusAt,
  type OpenStatus,
  type StatusChange,
} from '../domain/openingHours';
import { MINUTES_PER_DAY, toStockholmTime } from '../domain/stockholmTime';
import { useCurrentMinute } from './useCurrentMinute';
import { useFormatter } from './useFormatter';

interface CurrentOpenStatus {
  status: OpenStatus;
  /** `HH:mm`, if the place is open and closes within 24 hours. */
  closingTime: string | null;
  /** Such as "Opens Saturday 10:00", if the place is closed and opens within a year. */
  openingText: string | null;
}

export function useOpenStatus(
  hours: OpeningHours | null,
  weekdayStyle: 'weekday' | 'shortWeekday',
): CurrentOpenStatus {
  const { t } = useTranslation('place');
  const { formatDate } = useFormatter();
  const now = useCurrentMinute();

  const { status, change } = useMemo(() => {
    const time = toStockholmTime(now);
    return { status: getOpenStatusAt(hours, time), change: getNextStatusChange(hours, time) };
  }, [hours, now]);

  function describeOpening({ day, clockTime: time, daysAhead }: StatusChange): string {
    if (daysAhead === 0) {
      return t('status.opensAt', { time });
    }
    if (daysAhead < DAYS_PER_WEEK) {
      return t('status.opensOnWeekday', { weekday: formatDate(day.isoDate, weekdayStyle), time });
    }
    return t('status.opensOnDate', { date: formatDate(day.isoDate, 'dayMonth') });
  }

  const isClosingWithinDay = change?.type === 'closes' && change.minutesAhead <= MINUTES_PER_DAY;
  return {
    status,
    closingTime: isClosingWithinDay ? change.clockTime : null,
    openingText: change?.type === 'opens' ? describeOpening(change) : null,
  };
}
