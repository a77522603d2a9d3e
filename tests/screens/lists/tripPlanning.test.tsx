import { fireEvent, screen } from '@testing-library/react-native';

import type { Place } from '../../../apps/mobile/src/api/types';
import { buildPlace } from '../../support/places';
import { pressButton, settleApp } from '../../support/renderApp';
import {
  BORGHOLM,
  getStop,
  getStopNames,
  KALMAR,
  launchListDetail,
  openStopMenu,
  VAXJO,
} from './listFixtures';

// Saturday 09:30 in Stockholm. Kalmar is 109 minutes from Växjö, and a village visit takes 60.
const departureAt = '2027-07-10T07:30:00.000Z';

function addDailyHours(place: Place, open: string, close: string): Place {
  const weekly = Array.from({ length: 7 }, () => [{ open, close }]);

  return { ...place, hours: { timezone: 'Europe/Stockholm', weekly, seasons: [], exceptions: [] } };
}

describe('arrival times', () => {
  it.each([
    ['10:00', '16:00', 'Open when you arrive'],
    ['10:00', '12:00', 'Closes soon, at 12:00'],
    ['12:00', '16:00', 'Closed until 12:00'],
    ['08:00', '11:19', 'Closed until Sun 08:00'],
  ])('describes hours from %s to %s as "%s"', async (open, close, expectedStatus) => {
    await launchListDetail([VAXJO, addDailyHours(KALMAR, open, close)], { departureAt });

    expect(screen.getByText(`11:19 · ${expectedStatus}`)).toBeOnTheScreen();
  });

  it('appears when a departure is set', async () => {
    await launchListDetail([VAXJO, KALMAR]);
    await pressButton('Departure');
    await pressButton(/^Time/);
    await pressButton('14');

    await pressButton('Set departure');

    expect(getStop('Kalmar')).toHaveTextContent(/15:49 · Hours unknown/);
  });

  it('disappears when the departure is removed', async () => {
    await launchListDetail([VAXJO, KALMAR], { departureAt });
    await pressButton(/^Departure/);

    await pressButton('Remove departure');

    expect(getStop('Kalmar')).not.toHaveTextContent(/11:19/);
  });

  it('follows a longer visit at an earlier stop', async () => {
    await launchListDetail([VAXJO, KALMAR, BORGHOLM], { departureAt });
    expect(getStop('Borgholm')).toHaveTextContent(/12:53/);
    await openStopMenu('Kalmar');

    await pressButton('Longer visit');

    expect(screen.getByText(/^13:23/, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('best order', () => {
  it('previews the saving and changes nothing', async () => {
    await launchListDetail([VAXJO, BORGHOLM, KALMAR]);

    await pressButton('Best order');
    expect(screen.getByText('Save 17 min')).toBeOnTheScreen();
    await pressButton('Close');

    expect(getStopNames()).toEqual(['Växjö', 'Borgholm', 'Kalmar']);
  });

  it('applies the order on request, and reverts it on undo', async () => {
    await launchListDetail([VAXJO, BORGHOLM, KALMAR]);
    await pressButton('Best order');
    await pressButton('Use this order');
    expect(getStopNames()).toEqual(['Växjö', 'Kalmar', 'Borgholm']);

    await pressButton('Undo');

    expect(getStopNames()).toEqual(['Växjö', 'Borgholm', 'Kalmar']);
  });

  it('warns of a stop that would then be closed', async () => {
    await launchListDetail([VAXJO, BORGHOLM, addDailyHours(KALMAR, '12:00', '16:00')], {
      departureAt,
    });

    await pressButton('Best order');

    expect(screen.getByText('Closed when you’d arrive: Kalmar.')).toBeOnTheScreen();
  });

  it('says when no order is quicker', async () => {
    await launchListDetail([VAXJO, KALMAR, BORGHOLM]);

    await pressButton('Best order');

    expect(screen.getByText('This order is already the best')).toBeOnTheScreen();
  });
});

describe('along the way', () => {
  const otherPlaces = [
    buildPlace({ id: 'kosta', name: 'Kosta', lat: 56.95, lon: 15.39, tags: ['rain'] }),
    buildPlace({ id: 'nybro', name: 'Nybro', lat: 56.745, lon: 15.907 }),
  ];

  async function launchAlongTheWay() {
    await launchListDetail([VAXJO, KALMAR], { otherPlaces });
    await pressButton('Along the way');
  }

  it('inserts a place where it costs least', async () => {
    await launchAlongTheWay();

    await pressButton('Add Nybro');
    await pressButton('Back');

    expect(getStopNames()).toEqual(['Växjö', 'Nybro', 'Kalmar']);
  });

  it('applies the filters', async () => {
    await launchAlongTheWay();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Rain' }));
    await settleApp();

    expect(screen.getByTestId('place-row')).toHaveTextContent(/^Kosta.*\+\d+ min · after Växjö$/);
  });
});
