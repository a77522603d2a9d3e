import { screen } from '@testing-library/react-native';

import { FakeMapView } from '../../../dev/fakes/FakeMapView';
import { buildPlace } from '../../support/places';
import { launchApp, launchSignedIn, pressButton, submitSignIn } from '../../support/renderApp';
import { createTestPhone, TRAVELLER } from '../../support/testPhone';

const PLACES = [buildPlace({ id: 'smogen', name: 'Smögen' })];

describe('full storage', () => {
  async function signInWithFullStorage() {
    const phone = createTestPhone({ places: PLACES });
    phone.storage.isFull = true;
    await launchApp(phone);
    await submitSignIn(TRAVELLER);
  }

  it('still shows the places', async () => {
    await signInWithFullStorage();

    expect(await screen.findByText(/^Smögen/)).toBeOnTheScreen();
  });

  it('tells the user to free up space', async () => {
    await signInWithFullStorage();

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  async function launchWithFailingMap() {
    const map = { isFailing: true };
    await launchSignedIn({
      places: PLACES,
      adapters: {
        MapView(props) {
          if (map.isFailing) {
            throw new Error('The map failed to render.');
          }
          return <FakeMapView {...props} />;
        },
      },
    });

    return map;
  }

  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => jest.restoreAllMocks());

  it('shows the recovery screen', async () => {
    await launchWithFailingMap();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('returns to the map on request', async () => {
    const map = await launchWithFailingMap();
    map.isFailing = false;

    await pressButton('Start again');

    expect(await screen.findByText(/^Smögen/)).toBeOnTheScreen();
  });
});
