import type { Place } from '../api/types';
import { computeSchedule, getAdjacentVisitMinutes, suggestDeparture } from './tripSchedule';

// Consecutive stops are 78 minutes apart.
const stops = ['start', 'cafe', 'end'].map(
  (id, index) => ({ id, category: 'fika', lat: 56 + index * 0.629, lon: 15, hours: null }) as Place,
);

function getClockTimes(departureAt: string, items: Parameters<typeof computeSchedule>[1] = []) {
  const schedule = computeSchedule(stops, items, new Date(departureAt));

  return [...schedule.values()].map(({ time }) => time.clockTime);
}

it('adds the legs and the default visit length of each stop after the first', () => {
  expect(getClockTimes('2027-07-10T09:00+02:00')).toEqual(['09:00', '10:18', '12:21']);
});

it('uses a visit length of zero instead of the default', () => {
  const items = [{ placeId: 'cafe', position: 1, visitMinutes: 0 }];

  expect(getClockTimes('2027-07-10T09:00+02:00', items)).toEqual(['09:00', '10:18', '11:36']);
});

it('follows the clock change during a trip', () => {
  expect(getClockTimes('2027-03-28T01:00+01:00')).toEqual(['01:00', '03:18', '05:21']);
});

it('marks arrivals after midnight', () => {
  const schedule = computeSchedule(stops, [], new Date('2027-07-10T22:00+02:00'));

  expect([...schedule.values()].map((stop) => stop.isOnDepartureDay)).toEqual([true, true, false]);
});

it.each([
  ['2027-07-10T08:59+02:00', '2027-07-10T09:00+02:00'],
  ['2027-07-10T09:00+02:00', '2027-07-11T09:00+02:00'],
])('suggests at %s to depart at %s', (now, expectedDeparture) => {
  expect(suggestDeparture(new Date(now))).toEqual(new Date(expectedDeparture));
});

it.each([
  [0, { longer: 15 }],
  [50, { shorter: 45, longer: 60 }],
  [1440, { shorter: 960 }],
])('offers the visit lengths beside %d minutes', (minutes, expectedLengths) => {
  expect(getAdjacentVisitMinutes(minutes)).toEqual(expectedLengths);
});
