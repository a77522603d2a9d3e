import fc from 'fast-check';

import type { Interval, OpeningHours } from '../api/types';
import { getNextStatusChange, getOpenStatus, getWeekSchedule } from './openingHours';
import { formatClockTime, MS_PER_MINUTE, toStockholmTime } from './stockholmTime';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
type WeeklyText = Partial<Record<(typeof WEEKDAYS)[number] | 'daily', string>>;

function parseIntervals(text?: string): Interval[] {
  return (text?.split(', ') ?? []).map((range) => ({
    open: range.slice(0, 5),
    close: range.slice(6),
  }));
}

function buildWeekly(days: WeeklyText) {
  return WEEKDAYS.map((weekday) => parseIntervals(days[weekday] ?? days.daily));
}

function buildHours(days: WeeklyText, overrides: Partial<OpeningHours> = {}): OpeningHours {
  const weekly = buildWeekly(days);

  return { timezone: 'Europe/Stockholm', weekly, seasons: [], exceptions: [], ...overrides };
}

function buildException(date: string, text?: string) {
  return { date, intervals: parseIntervals(text), closed: text === undefined };
}

function parseSummerTime(dateTime: string) {
  return new Date(`${dateTime}+02:00`);
}

const summerOnlyHours = buildHours(
  {},
  { seasons: [{ from: '06-15', to: '08-15', weekly: buildWeekly({ daily: '11:00-17:00' }) }] },
);
const midsummerHours = buildHours(
  { daily: '09:00-17:00' },
  { exceptions: [buildException('2027-06-25')] },
);

// 2027-07-09 is a Friday.
describe('getOpenStatus', () => {
  it.each([
    ['2027-07-09T07:59Z', 'closed'],
    ['2027-07-09T08:00Z', 'open'],
    ['2027-07-09T13:59:59Z', 'open'],
    ['2027-07-09T14:00Z', 'closed'],
  ])('with Friday 10:00-16:00 at %s returns %s', (timestamp, expectedStatus) => {
    const hours = buildHours({ fri: '10:00-16:00' });

    expect(getOpenStatus(hours, new Date(timestamp))).toBe(expectedStatus);
  });

  it('does not use the locale formatting that fails on Hermes', () => {
    const spies = [
      jest.spyOn(Date.prototype, 'toLocaleString'),
      jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts'),
    ];

    const status = getOpenStatus(buildHours({ sat: '00:00-01:00' }), new Date('2027-07-09T22:30Z'));

    expect(status).toBe('open');
    for (const spy of spies) {
      expect(spy).not.toHaveBeenCalled();
      spy.mockRestore();
    }
  });

  it.each([
    ['2027-07-09T01:00', 'closed'],
    ['2027-07-09T23:59', 'open'],
    ['2027-07-10T01:30', 'open'],
    ['2027-07-10T02:00', 'closed'],
    ['2027-07-12T01:00', 'open'],
  ])('with Friday and Sunday 19:00-02:00 at %s returns %s', (dateTime, expectedStatus) => {
    const hours = buildHours({ fri: '19:00-02:00', sun: '19:00-02:00' });

    expect(getOpenStatus(hours, parseSummerTime(dateTime))).toBe(expectedStatus);
  });

  it('drops the overnight part of an interval that an exception replaces', () => {
    const exceptions = [buildException('2027-07-09', '18:00-22:00')];
    const hours = buildHours({ fri: '18:00-02:00' }, { exceptions });

    expect(getOpenStatus(hours, parseSummerTime('2027-07-10T01:30'))).toBe('closed');
  });

  it('keeps an overnight interval that ends on a closed exception date', () => {
    const exceptions = [buildException('2027-07-10')];
    const hours = buildHours({ fri: '18:00-02:00' }, { exceptions });

    expect(getOpenStatus(hours, parseSummerTime('2027-07-10T01:30'))).toBe('open');
  });

  it('returns open during the last minute of an all-day interval', () => {
    const hours = buildHours({ daily: '00:00-24:00' });

    expect(getOpenStatus(hours, parseSummerTime('2027-07-09T23:59:30'))).toBe('open');
  });

  it.each([
    ['2027-07-09T23:59', 'open'],
    ['2027-07-10T00:00', 'closed'],
  ])('with Friday 18:00-00:00 at %s returns %s', (dateTime, expectedStatus) => {
    const hours = buildHours({ fri: '18:00-00:00' });

    expect(getOpenStatus(hours, parseSummerTime(dateTime))).toBe(expectedStatus);
  });

  it.each([
    ['that day', { sat: '10:00-16:00' }],
    ['any day', {}],
  ])('returns closed without intervals on %s', (_, days) => {
    expect(getOpenStatus(buildHours(days), parseSummerTime('2027-07-11T12:00'))).toBe('closed');
  });

  it('returns unknown without hours', () => {
    expect(getOpenStatus(null, parseSummerTime('2027-07-11T12:00'))).toBe('unknown');
  });

  it('returns closed on a closed exception date', () => {
    expect(getOpenStatus(midsummerHours, new Date('2027-06-25T10:00Z'))).toBe('closed');
  });

  it('applies no public holidays by itself', () => {
    const hours = buildHours({ daily: '09:00-17:00' });

    expect(getOpenStatus(hours, new Date('2027-06-25T10:00Z'))).toBe('open');
  });

  it.each([
    ['2027-06-15T12:00', 'open'],
    ['2027-08-15T12:00', 'open'],
    ['2027-08-16T12:00', 'closed'],
    ['2027-07-09T23:00', 'closed'],
  ])('with a season from 06-15 to 08-15 at %s returns %s', (dateTime, expectedStatus) => {
    expect(getOpenStatus(summerOnlyHours, parseSummerTime(dateTime))).toBe(expectedStatus);
  });

  it.each([
    ['2027-12-31T11:00Z', 'closed'],
    ['2028-01-06T11:00Z', 'closed'],
    ['2028-01-07T11:00Z', 'open'],
  ])('with a closed season from 12-20 to 01-06 at %s returns %s', (timestamp, expectedStatus) => {
    const seasons = [{ from: '12-20', to: '01-06', weekly: buildWeekly({}) }];
    const hours = buildHours({ daily: '09:00-17:00' }, { seasons });

    expect(getOpenStatus(hours, new Date(timestamp))).toBe(expectedStatus);
  });

  it('prefers an exception to a season', () => {
    const hours = { ...summerOnlyHours, exceptions: [buildException('2027-07-09')] };

    expect(getOpenStatus(hours, parseSummerTime('2027-07-09T12:00'))).toBe('closed');
  });
});

describe('getNextStatusChange', () => {
  function getChange(hours: OpeningHours | null, dateTime: string) {
    return getNextStatusChange(hours, toStockholmTime(parseSummerTime(dateTime)));
  }

  it('returns the closing time of the current interval', () => {
    const hours = buildHours({ fri: '13:00-16:00, 10:00-12:00' });

    expect(getChange(hours, '2027-07-09T11:15')).toMatchObject({
      type: 'closes',
      clockTime: '12:00',
      daysAhead: 0,
      minutesAhead: 45,
    });
  });

  it('skips a closed exception date', () => {
    expect(getChange(midsummerHours, '2027-06-25T08:00')).toMatchObject({
      type: 'opens',
      day: { isoDate: '2027-06-26' },
      clockTime: '09:00',
    });
  });

  it('finds the start of the next season', () => {
    expect(getChange(summerOnlyHours, '2027-08-16T12:00')?.day.isoDate).toBe('2028-06-15');
  });

  it('merges intervals that adjoin at midnight', () => {
    const hours = buildHours({ fri: '18:00-24:00', sat: '00:00-03:00' });

    expect(getChange(hours, '2027-07-09T20:00')).toMatchObject({
      clockTime: '03:00',
      daysAhead: 1,
    });
  });

  it('reports closing at midnight as 24:00 on the same day', () => {
    const hours = buildHours({ fri: '18:00-00:00' });

    expect(getChange(hours, '2027-07-09T20:00')).toMatchObject({
      clockTime: '24:00',
      daysAhead: 0,
    });
  });

  it.each([
    ['always open', buildHours({ daily: '00:00-24:00' })],
    ['always closed', buildHours({})],
    ['unknown', null],
  ])('returns null for hours that are %s', (_, hours) => {
    expect(getChange(hours, '2027-07-09T23:59:30')).toBeNull();
  });

  it('returns the first minute at which getOpenStatus changes', () => {
    const stepMinutes = 180;
    const intervals = fc.array(
      fc
        .tuple(fc.integer({ min: 0, max: 7 }), fc.integer({ min: 0, max: 8 }))
        .filter(([openStep, closeStep]) => openStep !== closeStep)
        .map(([openStep, closeStep]) => ({
          open: formatClockTime(openStep * stepMinutes),
          close: formatClockTime(closeStep * stepMinutes),
        })),
      { maxLength: 3 },
    );
    const weekly = fc.array(intervals, { minLength: 7, maxLength: 7 });
    const schedules = fc.tuple(weekly, weekly, intervals).map(([regular, seasonal, special]) =>
      buildHours(
        {},
        {
          weekly: regular,
          seasons: [{ from: '07-08', to: '07-11', weekly: seasonal }],
          exceptions: [{ date: '2027-07-10', intervals: special, closed: false }],
        },
      ),
    );
    const start = parseSummerTime('2027-07-05T00:00').getTime();
    const getInstant = (step: number) => new Date(start + step * stepMinutes * MS_PER_MINUTE);

    fc.assert(
      fc.property(schedules, fc.integer({ min: 0, max: 63 }), (hours, firstStep) => {
        const statuses = Array.from({ length: 200 }, (_, step) =>
          getOpenStatus(hours, getInstant(firstStep + step)),
        );
        const changeIndex = statuses.findIndex((status) => status !== statuses[0]);
        fc.pre(changeIndex !== -1);

        const change = getNextStatusChange(hours, toStockholmTime(getInstant(firstStep)));

        expect(change?.minutesAhead).toBe(changeIndex * stepMinutes);
      }),
    );
  });
});

describe('getWeekSchedule', () => {
  function getSchedule(hours: OpeningHours, isoDate: string) {
    return getWeekSchedule(hours, toStockholmTime(parseSummerTime(`${isoDate}T12:00`)).day);
  }

  it('applies a season from its first day', () => {
    const schedule = getSchedule(summerOnlyHours, '2027-06-12');

    expect(schedule.map(({ intervals }) => intervals.length)).toEqual([0, 0, 0, 1, 1, 1, 1]);
  });

  it('marks exception dates', () => {
    const schedule = getSchedule(midsummerHours, '2027-06-23');

    expect(schedule.filter(({ isException }) => isException)).toMatchObject([
      { day: { isoDate: '2027-06-25' }, intervals: [] },
    ]);
  });
});
