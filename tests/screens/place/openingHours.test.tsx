import { act, screen } from '@testing-library/react-native';

import type { OpeningHours } from '../../../apps/mobile/src/api/types';
import { FRIDAY_HOURS, launchPlace } from './placeFixtures';

/** Makes `Date.now()` run on from `timestamp`. Timers stay real. */
function setClock(timestamp: string) {
  const offset = Date.parse(timestamp) - new Date().getTime();
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offset);
}

function buildDailyHours(open: string, close: string, overrides: Partial<OpeningHours> = {}) {
  return { ...FRIDAY_HOURS, weekly: Array(7).fill([{ open, close }]), ...overrides };
}

const MIDSUMMER_HOURS = buildDailyHours('09:00', '17:00', {
  exceptions: [{ date: '2027-06-25', intervals: [], closed: true }],
});
const SUMMER_HOURS = {
  ...FRIDAY_HOURS,
  weekly: Array(7).fill([]),
  seasons: [{ from: '06-15', to: '08-15', weekly: buildDailyHours('11:00', '17:00').weekly }],
};

afterEach(() => jest.mocked(Date.now).mockRestore());

it.each([
  ['Open nowCloses 16:00', '2027-07-09T12:00+02:00', FRIDAY_HOURS],
  ['ClosedOpens 10:00', '2027-07-09T08:00+02:00', FRIDAY_HOURS],
  ['ClosedOpens 16 July', '2027-07-09T17:00+02:00', FRIDAY_HOURS],
  ['ClosedOpens Saturday 09:00', '2027-06-25T12:00+02:00', MIDSUMMER_HOURS],
  ['ClosedOpens 15 June', '2027-01-11T12:00+01:00', SUMMER_HOURS],
  ['Open now', '2027-07-09T23:59+02:00', buildDailyHours('00:00', '24:00')],
  ['Hours unknown', '2027-07-09T12:00+02:00', null],
])('shows the status "%s" at %s', async (expectedText, timestamp, hours) => {
  setClock(timestamp);

  await launchPlace({ hours });

  expect(screen.getByRole('status')).toHaveTextContent(expectedText);
});

it('updates the status when the app returns to the foreground', async () => {
  setClock('2027-07-09T15:00+02:00');
  const { device } = await launchPlace({ hours: FRIDAY_HOURS });
  act(() => device.setForeground(false));
  setClock('2027-07-09T16:30+02:00');

  await act(async () => device.setForeground(true));

  expect(screen.getByRole('status')).toHaveTextContent(/^Closed/);
});

it('starts the week today and marks an exception', async () => {
  setClock('2027-06-23T12:00+02:00');

  await launchPlace({ hours: MIDSUMMER_HOURS });

  expect(
    screen.getAllByText(/^\w+day$|^Special hours$/).map((text) => text.props.children),
  ).toEqual([
    'Wednesday',
    'Today',
    'Thursday',
    'Friday',
    'Special hours',
    'Saturday',
    'Sunday',
    'Monday',
    'Tuesday',
  ]);
});

it('shows when the hours were checked', async () => {
  setClock('2027-07-09T12:00+02:00');

  await launchPlace({ hours: FRIDAY_HOURS, hoursCheckedAt: '2027-05-02' });

  expect(screen.getByText(/Hours checked 2 May 2027/)).toBeOnTheScreen();
});
