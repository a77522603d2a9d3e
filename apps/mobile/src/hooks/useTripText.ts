import { useTranslation } from 'react-i18next';

import type { Leg } from '../domain/legs';
import { DAYS_PER_WEEK } from '../domain/openingHours';
import type { CalendarDay } from '../domain/stockholmTime';
import type { Trip } from '../domain/trip';
import type { ArrivalStatus, StopSchedule } from '../domain/tripSchedule';
import { useFormatter } from './useFormatter';

const NO_BREAK_SPACE = '\u00A0';
const MINUTES_PER_HOUR = 60;
const MAX_MINUTES_ONLY_LEG = 119;

interface TripText {
  /** "45 min" or "1 h 30 min". */
  formatDuration(minutes: number): string;
  /** "91 km · approx. 78 min". */
  describeLeg(leg: Leg): string;
  /** "4 places · 102 km · approx. 1 h 30 min". */
  describeTrip(trip: Trip): string;
  /** "Leave 09:30", "11:07" or "Sun 08:15". */
  describeStopTime(schedule: StopSchedule): string;
  describeArrival(status: ArrivalStatus): string;
  /** The stop's time and arrival status together. */
  describeSchedule(schedule: StopSchedule): string;
  /** Names the weekday if `daysAhead` is under a week, and the date otherwise. */
  formatDayAndTime(day: CalendarDay, clockTime: string, daysAhead: number): string;
}

export function useTripText(): TripText {
  const { t } = useTranslation('lists');
  const { formatDate, formatDistance } = useFormatter();

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    const minutesText = t('duration.minutes', { minutes });
    if (hours === 0) {
      return minutesText;
    }

    const hoursText = t('duration.hours', { hours });
    const text = minutes > 0 ? `${hoursText} ${minutesText}` : hoursText;
    return text.replace(/ /g, NO_BREAK_SPACE);
  }

  function describeDrive(km: number, duration: string): string {
    return `${formatDistance(km)} · ${t('duration.approximate', { duration })}`;
  }

  function formatDayAndTime(day: CalendarDay, clockTime: string, daysAhead: number): string {
    const isWithinWeek = daysAhead >= 0 && daysAhead < DAYS_PER_WEEK;

    return `${formatDate(day.isoDate, isWithinWeek ? 'shortWeekday' : 'shortDayMonth')} ${clockTime}`;
  }

  function describeStopTime({ time, isOnDepartureDay, arrivalStatus }: StopSchedule): string {
    if (!arrivalStatus) {
      return t('arrival.leave', { time: time.clockTime });
    }
    return isOnDepartureDay
      ? time.clockTime
      : `${formatDate(time.day.isoDate, 'shortWeekday')} ${time.clockTime}`;
  }

  function describeArrival(status: ArrivalStatus): string {
    if (status.type === 'closingSoon') {
      return t('arrival.closingSoon', { time: status.closing.clockTime });
    }
    if (status.type === 'closed' && status.opening) {
      const { day, clockTime, daysAhead } = status.opening;
      const time = daysAhead === 0 ? clockTime : formatDayAndTime(day, clockTime, daysAhead);
      return t('arrival.closedUntil', { time });
    }
    return t(`arrival.${status.type}`);
  }

  return {
    describeStopTime,
    describeArrival,
    formatDuration,
    formatDayAndTime,

    describeLeg: ({ km, minutes }) =>
      describeDrive(
        km,
        minutes <= MAX_MINUTES_ONLY_LEG
          ? t('duration.minutes', { minutes })
          : formatDuration(minutes),
      ),

    describeTrip({ stops, total }) {
      const placeCount = t('placeCount', { count: stops.length });

      return total
        ? `${placeCount} · ${describeDrive(total.km, formatDuration(total.minutes))}`
        : placeCount;
    },

    describeSchedule: (schedule) =>
      schedule.arrivalStatus
        ? `${describeStopTime(schedule)} · ${describeArrival(schedule.arrivalStatus)}`
        : describeStopTime(schedule),
  };
}
