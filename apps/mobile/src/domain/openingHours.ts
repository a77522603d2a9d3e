import type { Interval, OpeningHours, Schemas } from '../api/types';
import {
  type CalendarDay,
  formatClockTime,
  getCalendarDay,
  MINUTES_PER_DAY,
  parseClockTime,
  type StockholmTime,
  toStockholmTime,
} from './stockholmTime';

export type OpenStatus = 'open' | 'closed' | 'unknown';

export interface StatusChange {
  type: 'opens' | 'closes';
  day: CalendarDay;
  /** `HH:mm`. Closing at midnight is `24:00` on the day that ends. */
  clockTime: string;
  /** Calendar days from the reference time to `day`. */
  daysAhead: number;
  /** Wall-clock minutes from the reference time to the change. */
  minutesAhead: number;
}

export interface DaySchedule {
  day: CalendarDay;
  intervals: Interval[];
  isException: boolean;
}

/** An interval in minutes since midnight of the reference day. */
interface MinuteRange {
  start: number;
  end: number;
}

export const DAYS_PER_WEEK = 7;

// A weekly schedule repeats after a week, and a seasonal one after a year and up to a week.
const WEEKLY_LOOKAHEAD_DAYS = DAYS_PER_WEEK + 1;
const YEARLY_LOOKAHEAD_DAYS = 366 + WEEKLY_LOOKAHEAD_DAYS;

const NO_INTERVALS: Interval[] = [];

function findException(
  hours: OpeningHours,
  day: CalendarDay,
): Schemas['HoursException'] | undefined {
  return hours.exceptions.find((exception) => exception.date === day.isoDate);
}

function findSeason(hours: OpeningHours, { monthDay }: CalendarDay): Schemas['Season'] | undefined {
  return hours.seasons?.find(({ from, to }) =>
    from <= to ? from <= monthDay && monthDay <= to : from <= monthDay || monthDay <= to,
  );
}

/** Returns the intervals that start on `day`. Precedence: exception, season, weekly hours. */
function getIntervals(hours: OpeningHours, day: CalendarDay): Interval[] {
  const exception = findException(hours, day);
  if (exception) {
    return exception.closed ? NO_INTERVALS : exception.intervals;
  }

  const { weekly } = findSeason(hours, day) ?? hours;
  return weekly[day.weekdayIndex] ?? NO_INTERVALS;
}

/** Like `getOpenStatus`, for a clock that the caller has already converted. */
export function getOpenStatusAt(
  hours: OpeningHours | null | undefined,
  { day, previousDay, clockTime }: StockholmTime,
): OpenStatus {
  if (!hours) {
    return 'unknown';
  }

  // Zero-padded HH:mm strings sort chronologically, so this hot path parses nothing.
  const isOpen =
    getIntervals(hours, day).some(
      ({ open, close }) => open <= clockTime && (clockTime < close || close < open),
    ) ||
    getIntervals(hours, previousDay).some(({ open, close }) => close < open && clockTime < close);

  return isOpen ? 'open' : 'closed';
}

export function getOpenStatus(hours: OpeningHours | null | undefined, now: Date): OpenStatus {
  return getOpenStatusAt(hours, toStockholmTime(now));
}

function getMinuteRanges(
  hours: OpeningHours,
  referenceDay: CalendarDay,
  dayOffset: number,
): MinuteRange[] {
  const midnight = dayOffset * MINUTES_PER_DAY;

  return getIntervals(hours, getCalendarDay(referenceDay.epochDay + dayOffset))
    .map(({ open, close }): MinuteRange => ({
      start: midnight + parseClockTime(open),
      end: midnight + parseClockTime(close) + (close < open ? MINUTES_PER_DAY : 0),
    }))
    .sort((first, second) => first.start - second.start);
}

function getLookaheadDays(hours: OpeningHours): number {
  const isWeeklyOnly = hours.exceptions.length === 0 && !hours.seasons?.length;

  return isWeeklyOnly ? WEEKLY_LOOKAHEAD_DAYS : YEARLY_LOOKAHEAD_DAYS;
}

function findOpeningMinute(
  hours: OpeningHours,
  day: CalendarDay,
  currentMinute: number,
): number | null {
  const lookaheadDays = getLookaheadDays(hours);

  for (let dayOffset = 0; dayOffset <= lookaheadDays; dayOffset += 1) {
    const range = getMinuteRanges(hours, day, dayOffset).find(({ start }) => start > currentMinute);
    if (range) {
      return range.start;
    }
  }
  return null;
}

/** Follows adjoining and overlapping intervals to the first gap. */
function findClosingMinute(
  hours: OpeningHours,
  day: CalendarDay,
  currentMinute: number,
): number | null {
  const lookaheadDays = getLookaheadDays(hours);
  let closingMinute = currentMinute;

  for (let dayOffset = -1; dayOffset <= lookaheadDays; dayOffset += 1) {
    for (const { start, end } of getMinuteRanges(hours, day, dayOffset)) {
      if (start <= closingMinute) {
        closingMinute = Math.max(closingMinute, end);
      }
    }
    if (closingMinute < (dayOffset + 1) * MINUTES_PER_DAY) {
      return closingMinute;
    }
  }
  return null;
}

/** Returns null when `hours` is unknown or the status stays the same for the coming year. */
export function getNextStatusChange(
  hours: OpeningHours | null | undefined,
  time: StockholmTime,
): StatusChange | null {
  if (!hours) {
    return null;
  }

  const isOpen = getOpenStatusAt(hours, time) === 'open';
  const currentMinute = parseClockTime(time.clockTime);
  const changeMinute = isOpen
    ? findClosingMinute(hours, time.day, currentMinute)
    : findOpeningMinute(hours, time.day, currentMinute);
  if (changeMinute === null) {
    return null;
  }

  const daysAhead = Math.floor((isOpen ? changeMinute - 1 : changeMinute) / MINUTES_PER_DAY);
  return {
    type: isOpen ? 'closes' : 'opens',
    day: getCalendarDay(time.day.epochDay + daysAhead),
    clockTime: formatClockTime(changeMinute - daysAhead * MINUTES_PER_DAY),
    daysAhead,
    minutesAhead: changeMinute - currentMinute,
  };
}

/** Returns seven days from `firstDay`, with seasons and exceptions applied. */
export function getWeekSchedule(hours: OpeningHours, firstDay: CalendarDay): DaySchedule[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayOffset) => {
    const day = getCalendarDay(firstDay.epochDay + dayOffset);

    return {
      day,
      intervals: [...getIntervals(hours, day)].sort(
        (first, second) => parseClockTime(first.open) - parseClockTime(second.open),
      ),
      isException: findException(hours, day) !== undefined,
    };
  });
}

export function isAllDay({ open, close }: Interval): boolean {
  return open === '00:00' && close === '24:00';
}
