import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import fc from 'fast-check';

import { fromStockholmTime, getStockholmOffsetMinutes, toStockholmTime } from './stockholmTime';

dayjs.extend(timezone);

const instants = fc.date({
  min: new Date('2024-01-01T00:00Z'),
  max: new Date('2037-01-01T00:00Z'),
  noInvalidDate: true,
});

describe('getStockholmOffsetMinutes', () => {
  it.each([
    ['2027-03-28T00:59:59Z', 60],
    ['2027-03-28T01:00:00Z', 120],
    ['2027-10-31T00:59:59Z', 120],
    ['2027-10-31T01:00:00Z', 60],
  ])('at %s returns %i', (timestamp, expectedOffset) => {
    expect(getStockholmOffsetMinutes(new Date(timestamp))).toBe(expectedOffset);
  });

  it('matches the timezone plugin around every possible transition from 2024 to 2036', () => {
    const candidates = Array.from({ length: 13 }, (_, index) => 2024 + index).flatMap((year) =>
      [2, 9].flatMap((monthIndex) =>
        [24, 25, 26, 27, 28, 29, 30, 31].map((day) => new Date(Date.UTC(year, monthIndex, day, 1))),
      ),
    );

    expect(candidates.map(getStockholmOffsetMinutes)).toEqual(
      candidates.map((instant) => dayjs(instant).tz('Europe/Stockholm').utcOffset()),
    );
  });
});

describe('toStockholmTime', () => {
  it('matches the date, weekday and time of the timezone plugin', () => {
    fc.assert(
      fc.property(instants, (instant) => {
        const expected = dayjs(instant).tz('Europe/Stockholm');

        const { day, clockTime } = toStockholmTime(instant);

        expect(`${day.isoDate} ${clockTime}`).toBe(expected.format('YYYY-MM-DD HH:mm'));
        expect((day.weekdayIndex + 1) % 7).toBe(expected.day());
      }),
    );
  });

  it('advances the date at Stockholm midnight', () => {
    expect(toStockholmTime(new Date('2027-07-09T22:30Z'))).toMatchObject({
      day: { isoDate: '2027-07-10', weekdayIndex: 5 },
      previousDay: { isoDate: '2027-07-09', weekdayIndex: 4 },
      clockTime: '00:30',
    });
  });
});

describe('fromStockholmTime', () => {
  it('returns an instant with the requested wall-clock time', () => {
    fc.assert(
      fc.property(instants, (instant) => {
        const time = toStockholmTime(instant);

        expect(toStockholmTime(fromStockholmTime(time.day.isoDate, time.clockTime))).toEqual(time);
      }),
    );
  });

  it.each([
    ['before the March transition', '2027-03-28', '01:30', '2027-03-28T00:30Z'],
    ['skipped by the March transition', '2027-03-28', '02:30', '2027-03-28T01:30Z'],
    ['after the March transition', '2027-03-28', '03:00', '2027-03-28T01:00Z'],
    ['before the October transition', '2027-10-31', '01:30', '2027-10-30T23:30Z'],
    ['repeated by the October transition', '2027-10-31', '02:30', '2027-10-31T01:30Z'],
  ])('resolves a time %s', (_, isoDate, clockTime, expectedTimestamp) => {
    expect(fromStockholmTime(isoDate, clockTime)).toEqual(new Date(expectedTimestamp));
  });
});
