import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fonts } from '../../../apps/mobile/src/theme';
import { buildPlace } from '../../support/places';
import {
  launchSignedIn,
  pressButton,
  restartApp,
  setOnline,
  settleApp,
} from '../../support/renderApp';
import {
  getMapProps,
  getPinIds,
  getRowNames,
  IN_LYSEKIL,
  PLACES,
  pressControl,
  VISBY,
} from './mapFixtures';

const SEARCH_TIMEOUT = { timeout: 10_000 };
const LIGHTHOUSES = ['1', '2', '3', '4', '5'].map((id) =>
  buildPlace({ id, name: `Fyr ${id}`, town: 'Visby' }),
);

const openSearch = () => pressButton(/^Search a town or place/);
const findTownResults = () => screen.findAllByTestId('town-result', {}, SEARCH_TIMEOUT);
const getTownRequests = (server) => server.requests.filter(({ path }) => path === '/towns');

async function launchSearch(places = PLACES) {
  const phone = await launchSignedIn({ places, location: IN_LYSEKIL });
  await openSearch();

  return phone;
}

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

async function selectVisby() {
  typeQuery('visby');
  fireEvent.press((await findTownResults())[0]);
  await settleApp();
}

describe('places', () => {
  it('emphasises the matching part of a name', async () => {
    await launchSearch();

    typeQuery('butik');

    expect(await screen.findByText('butik')).toHaveStyle({ fontFamily: fonts.strong });
  });

  it('opens Place detail from a result', async () => {
    await launchSearch();
    typeQuery('smogen');

    fireEvent.press(await screen.findByTestId('place-result'));

    expect(await screen.findByRole('heading', { name: 'Smögen' })).toBeOnTheScreen();
  });

  it('shows three places above the towns until the user asks for all', async () => {
    await launchSearch(LIGHTHOUSES);
    typeQuery('visby');
    await findTownResults();
    expect(screen.getAllByTestId('place-result')).toHaveLength(3);

    await pressButton('Show all 5');

    expect(screen.getAllByTestId('place-result')).toHaveLength(5);
  });

  it('shows every place when no town matches', async () => {
    await launchSearch(LIGHTHOUSES);

    typeQuery('fyr');

    expect(await screen.findByText('Fyr 5', {}, SEARCH_TIMEOUT)).toBeOnTheScreen();
  });

  it('says "No matches" only after the towns have answered', async () => {
    await launchSearch();

    typeQuery('qqqq');

    expect(screen.queryByText('No matches')).toBeNull();
    expect(await screen.findByText('No matches', {}, SEARCH_TIMEOUT)).toBeOnTheScreen();
  });
});

describe('towns', () => {
  it('moves the map to the chosen town, with Nearby active', async () => {
    await launchSignedIn({ places: PLACES, location: IN_LYSEKIL });
    await pressControl('tab', 'Popular');
    await openSearch();

    await selectVisby();

    expect(getMapProps().camera.center).toEqual(VISBY);
    expect(screen.getByRole('tab', { name: 'Nearby' })).toBeSelected();
    expect(screen.getByText('1 place within 50 km of Visby')).toBeVisible();
  });

  it('measures from the user again when the town is cleared', async () => {
    await launchSearch();
    await selectVisby();

    await pressButton('Stop showing places near Visby');

    expect(screen.getByText('3 places within 50 km of you')).toBeVisible();
  });

  it('tells towns of the same name apart by county', async () => {
    await launchSearch();

    typeQuery('ljungby');

    const [first, second] = await findTownResults();
    expect(first).toHaveTextContent(/Kronoberg/);
    expect(second).toHaveTextContent(/Kalmar/);
  });

  it('sends one request for a quickly typed word', async () => {
    const { server } = await launchSearch();

    ['k', 'ki', 'kir'].forEach(typeQuery);
    await findTownResults();

    expect(getTownRequests(server)).toHaveLength(1);
  });

  it('never replaces a newer reply with a late one', async () => {
    const { server } = await launchSearch();
    server.switches.latencyMs = 1000;
    typeQuery('kiruna');
    await waitFor(() => expect(getTownRequests(server)).toHaveLength(1), SEARCH_TIMEOUT);
    server.switches.latencyMs = 0;

    typeQuery('vaxjo');
    await waitFor(() => new Promise((resolve) => setTimeout(resolve, 1500)), SEARCH_TIMEOUT);

    expect(screen.getByTestId('town-result')).toHaveTextContent(/Växjö/);
  });

  it('offers to retry when the server refuses', async () => {
    const { server } = await launchSearch();
    server.switches.errorStatus = 500;
    typeQuery('kiruna');
    await screen.findByText('Towns can’t be searched right now.', {}, SEARCH_TIMEOUT);
    server.switches.errorStatus = null;

    await pressButton('Try again');

    expect(await findTownResults()).toHaveLength(1);
  });
});

describe('regions', () => {
  async function selectRegion(name: string) {
    typeQuery(name);
    fireEvent.press(await screen.findByTestId('region-result'));
    await settleApp();
  }

  it('lists the places of the chosen region, also offline', async () => {
    await setOnline(await launchSearch(), false);

    await selectRegion('gotland');

    expect(screen.getByText('1 place in and around Gotland')).toBeVisible();
    expect(getRowNames()).toEqual(['Själsö bageri']);
  });

  it.each([
    ['Popular', ['Smögen', 'Gårdsbutiken', 'Hundkaféet']],
    ['Hidden gems', ['Gårdsbutiken']],
  ])('limits %s to the region', async (tab, expectedNames) => {
    await launchSearch();
    await selectRegion('bohuslan');

    await pressControl('tab', tab);

    expect(getRowNames()).toEqual(expectedNames);
  });

  it('measures from the user again when the region is cleared', async () => {
    await launchSearch();
    await selectRegion('gotland');

    await pressButton('Stop showing places near Gotland');

    expect(screen.getByText('3 places within 50 km of you')).toBeVisible();
  });

  it('lists the region among the recent searches after a restart', async () => {
    const phone = await launchSearch();
    await selectRegion('gotland');

    await restartApp(phone);
    await openSearch();

    expect(screen.getByTestId('region-result')).toHaveTextContent(/Gotland/);
  });
});

it('searches only cached places offline, also by their town', async () => {
  await setOnline(await launchSearch(), false);

  typeQuery('visby');

  expect(await screen.findByTestId('place-result')).toHaveTextContent(/Själsö bageri/);
  expect(screen.getByText(/only the places on this phone are searched/)).toBeVisible();
  expect(screen.queryByTestId('town-result')).toBeNull();
});

describe('suggestions', () => {
  it('lists a town that was chosen twice once, after a restart', async () => {
    const phone = await launchSearch();
    await selectVisby();
    await openSearch();
    await selectVisby();

    await restartApp(phone);
    await openSearch();

    expect(screen.getByTestId('town-result')).toHaveTextContent(/Visby/);
  });

  it('clears recent searches, with undo', async () => {
    await launchSearch();
    await selectVisby();
    await openSearch();

    await pressButton('Clear');
    expect(screen.queryByTestId('town-result')).toBeNull();
    await pressButton('Undo');

    expect(screen.getByTestId('town-result')).toBeVisible();
  });

  it('shows a category on the map', async () => {
    await launchSearch();

    await pressButton('Farm shop');

    expect(getPinIds()).toEqual(['Gårdsbutiken']);
  });
});
