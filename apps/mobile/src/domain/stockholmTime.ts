import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const MINUTES_PER_DAY = 24 * 60;
export const MS_PER_MINUTE = 60_000;

const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
const STANDARD_OFFSET_MINUTES = 60;
const DAYLIGHT_OFFSET_MINUTES = 120;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

export interface CalendarDay {
  /** Days since 1970-01-01. */
  epochDay: number;
  /** `YYYY-MM-DD`. */
  isoDate: string;
  /** `MM-DD`. */
  monthDay: string;
  /** 0 is Monday, 6 is Sunday. */
  weekdayIndex: number;
}

/** One instant on the Stockholm wall clock. Convert once and evaluate many places against it. */
export interface StockholmTime {
  day: CalendarDay;
  previousDay: CalendarDay;
  /** `HH:mm`, from `00:00` to `23:59`. */
  clockTime: string;
}

/** Returns 01:00 UTC on the last Sunday of a 31-day month, in epoch milliseconds. */
function getTransitionTimestamp(year: number, monthIndex: number): number {
  const lastDayOfMonth = dayjs.utc(Date.UTC(year, monthIndex, 31, 1));

  return lastDayOfMonth.subtract(lastDayOfMonth.day(), 'day').valueOf();
}

/**
 * Applies the EU daylight-saving rule directly, because dayjs's timezone plugin depends on
 * `Intl` output that Hermes formats differently.
 */
export function getStockholmOffsetMinutes(instant: Date): number {
  const year = instant.getUTCFullYear();
  const isDaylightTime =
    instant.getTime() >= getTransitionTimestamp(year, MARCH_INDEX) &&
    instant.getTime() < getTransitionTimestamp(year, OCTOBER_INDEX);

  return isDaylightTime ? DAYLIGHT_OFFSET_MINUTES : STANDARD_OFFSET_MINUTES;
}

export function getCalendarDay(epochDay: number): CalendarDay {
  const midnight = new Date(epochDay * MS_PER_DAY);
  const isoDate = midnight.toISOString().slice(0, 10);

  return {
    epochDay,
    isoDate,
    monthDay: isoDate.slice(5),
    weekdayIndex: (midnight.getUTCDay() + 6) % 7,
  };
}

export function toStockholmTime(instant: Date): StockholmTime {
  const wallClock = dayjs.utc(instant).add(getStockholmOffsetMinutes(instant), 'minute');
  const epochDay = Math.floor(wallClock.valueOf() / MS_PER_DAY);

  return {
    day: getCalendarDay(epochDay),
    previousDay: getCalendarDay(epochDay - 1),
    clockTime: wallClock.format('HH:mm'),
  };
}

/**
 * Returns the instant at which Stockholm clocks show `clockTime` on `isoDate`. A time skipped in
 * March moves forward one hour; a time repeated in October resolves to its second occurrence.
 */
export function fromStockholmTime(isoDate: string, clockTime: string): Date {
  const wallClock = dayjs.utc(isoDate).add(parseClockTime(clockTime), 'minute');
  const standardInstant = wallClock.subtract(STANDARD_OFFSET_MINUTES, 'minute').toDate();
  const daylightInstant = wallClock.subtract(DAYLIGHT_OFFSET_MINUTES, 'minute').toDate();
  const isDaylightTime = [standardInstant, daylightInstant].every(
    (instant) => getStockholmOffsetMinutes(instant) === DAYLIGHT_OFFSET_MINUTES,
  );

  return isDaylightTime ? daylightInstant : standardInstant;
}

/** Converts `HH:mm` to minutes since midnight. */
export function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

/** Converts minutes since midnight to `HH:mm`; 1440 becomes `24:00`. */
export function formatClockTime(minuteOfDay: number): string {
  const hours = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  const minutes = String(minuteOfDay % 60).padStart(2, '0');

  return `${hours}:${minutes}`;
}

export function isDeviceOnStockholmTime(instant: Date): boolean {
  return -instant.getTimezoneOffset() === getStockholmOffsetMinutes(instant);
}
