import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import {
  launchApp,
  launchSignedIn,
  pressButton,
  restartApp,
  setOnline,
  settleApp,
} from '../../support/renderApp';
import { createTestPhone, storeSession } from '../../support/testPhone';
import {
  getMapProps,
  getPinIds,
  getRowNames,
  IN_LYSEKIL,
  panMap,
  PLACES,
  pressControl,
  VISBY,
} from './mapFixtures';

function launchMap(options = {}) {
  return launchSignedIn({ places: PLACES, location: IN_LYSEKIL, ...options });
}

describe('tabs', () => {
  it('lists the places within 50 km in Nearby, closest first', async () => {
    await launchMap();

    expect(getRowNames()).toEqual(['Hundkaféet', 'Smögen', 'Gårdsbutiken']);
    expect(screen.getByText('3 places within 50 km of you')).toBeVisible();
  });

  it('lists the whole country in Popular', async () => {
    await launchMap();

    await pressControl('tab', 'Popular');

    expect(getRowNames()).toEqual(['Smögen', 'Själsö bageri', 'Gårdsbutiken', 'Hundkaféet']);
  });

  it('lists only gems in Hidden gems, closest first', async () => {
    await launchMap();

    await pressControl('tab', 'Hidden gems');

    expect(getRowNames()).toEqual(['Gårdsbutiken', 'Själsö bageri']);
  });

  it('shows category, town, distance, open status and rating in a row', async () => {
    await launchMap();

    const row = screen.getByRole('button', { name: /Smögen/ });

    for (const text of ['Village · Kungshamn', '12 km', 'Open all day', '4.7']) {
      expect(within(row).getByText(text)).toBeVisible();
    }
  });
});

describe('filters', () => {
  it('combines chips with AND, in the list and on the map', async () => {
    await launchMap();

    await pressControl('checkbox', 'Dog');
    await pressControl('checkbox', 'Rain');

    expect(getRowNames()).toEqual(['Hundkaféet']);
    expect(getPinIds()).toEqual(['Hundkaféet']);
  });

  it('keeps only open places with Open now', async () => {
    await launchMap();

    await pressControl('checkbox', 'Open now');

    expect(getRowNames()).toEqual(['Smögen']);
  });

  it('offers to clear filters that match nothing', async () => {
    await launchMap();
    await pressControl('checkbox', 'Kids');

    await pressButton('Clear filters');

    expect(getPinIds()).toHaveLength(4);
  });

  it('counts the places of each category that pass the chips', async () => {
    await launchMap();
    await pressControl('checkbox', 'Dog');

    await pressButton('Filter by kind');

    expect(screen.getByRole('checkbox', { name: 'Fika, 1 place' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Farm shop, 0 places' })).toBeOnTheScreen();
  });

  it('filters the pins by category', async () => {
    await launchMap();
    await pressButton('Filter by kind');

    await pressControl('checkbox', /^Fika/);
    await pressButton('Show 2 places');

    expect(getPinIds()).toEqual(['Hundkaféet', 'Själsö bageri']);
  });

  it('applies filters before the radius, and says that it fell back to the closest', async () => {
    await launchMap({ location: { permission: 'granted', position: VISBY } });

    await pressControl('checkbox', 'Rain');

    expect(screen.getByText('Nothing within 50 km of you. These are the closest.')).toBeVisible();
    expect(getRowNames()).toEqual(['Hundkaféet', 'Gårdsbutiken']);
  });
});

describe('opening a place', () => {
  it('opens Place detail from a pin', async () => {
    await launchMap();

    fireEvent.press(screen.getByTestId('map-pin-Smögen'));

    expect(await screen.findByRole('heading', { name: 'Smögen' })).toBeOnTheScreen();
  });

  it.each(['Hundkaféet', 'Gårdsbutiken'])('opens %s from a shared position', async (name) => {
    await launchMap();
    fireEvent(screen.getByTestId('map'), 'placesPress', ['Hundkaféet', 'Gårdsbutiken']);
    await settleApp();

    fireEvent.press(within(screen.getByLabelText('2 places here')).getByText(name));

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  it('keeps the tab and the camera over a visit to Place detail', async () => {
    await launchMap();
    await pressControl('tab', 'Popular');
    const { camera } = getMapProps();

    await pressButton(/Smögen/);
    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Popular' })).toBeSelected();
    expect(getMapProps().camera).toBe(camera);
  });
});

describe('catalogue states', () => {
  async function launchWithSwitches(switches) {
    const phone = createTestPhone({ places: PLACES, location: IN_LYSEKIL });
    await storeSession(phone);
    Object.assign(phone.server.switches, switches);

    return launchApp(phone);
  }

  it('shows progress during the first sync', async () => {
    await launchWithSwitches({ latencyMs: 3000 });

    expect(screen.getByText('Fetching places…')).toBeVisible();
    expect(await screen.findByText('Smögen', {}, { timeout: 15_000 })).toBeOnTheScreen();
  });

  it('offers to retry a failed first sync', async () => {
    const { server } = await launchWithSwitches({ errorStatus: 500 });
    expect(screen.getByText('Couldn’t load the places')).toBeVisible();
    server.switches.errorStatus = null;

    await pressButton('Try again');

    expect(getRowNames()).toHaveLength(3);
  });

  it('lists the cached places after an offline restart, and says so', async () => {
    const phone = await launchMap();
    await setOnline(phone, false);

    await restartApp(phone);

    expect(getRowNames()).toHaveLength(3);
    expect(screen.getByText(/You’re offline/)).toBeVisible();
  });

  it('keeps the rows and says so when pull to refresh fails', async () => {
    const { server } = await launchMap();
    server.switches.errorStatus = 500;

    await act(async () => screen.UNSAFE_getByType(FlashList).props.onRefresh());

    expect(await screen.findByText('Couldn’t check for new places.')).toBeVisible();
    expect(getRowNames()).toHaveLength(3);
  });
});

describe('rendering', () => {
  // Every render of a row renders its photo.
  async function launchWithRenderSpy(options = {}) {
    const CachedImage = jest.fn(() => null);
    await launchMap({ adapters: { CachedImage }, ...options });
    expect(CachedImage).toHaveBeenCalled();

    return CachedImage.mockClear();
  }

  it('renders no row when the map is panned', async () => {
    const renderPhoto = await launchWithRenderSpy();

    await panMap(VISBY);

    expect(renderPhoto).not.toHaveBeenCalled();
  });

  it('renders no remaining row when a chip removes another', async () => {
    const renderPhoto = await launchWithRenderSpy();

    await pressControl('checkbox', 'Rain');

    expect(getRowNames()).toEqual(['Hundkaféet', 'Gårdsbutiken']);
    expect(renderPhoto).not.toHaveBeenCalled();
  });
});
