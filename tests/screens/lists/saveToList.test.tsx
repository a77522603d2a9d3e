import { fireEvent, screen, within } from '@testing-library/react-native';

import { FAKE_API_URL } from '../../../dev/fake-server/fakeServer';
import {
  openLink,
  openTab,
  pressButton,
  setOnline,
  settleApp,
  typeText,
} from '../../support/renderApp';
import { buildList, buildManyPlaces, KALMAR, launchListsTab } from './listFixtures';

const PHOTO = {
  url: '/photos/castle.jpg',
  thumbnailUrl: '/photos/castle-small.jpg',
  width: 1200,
  height: 900,
  credit: null,
  isIllustration: true,
};

async function launchPicker(lists: Parameters<typeof launchListsTab>[0]) {
  const phone = await launchListsTab(lists, [{ ...KALMAR, photos: [PHOTO] }]);
  await openLink(phone, 'smultron://places/kalmar');
  await pressButton(/^Save/);

  return phone;
}

async function toggleList(name: string) {
  fireEvent.press(screen.getByRole('checkbox', { name: new RegExp(name) }));
  await settleApp();
}

it('saves a place to a new list', async () => {
  await launchPicker([]);

  typeText('List name', 'Summer');
  await pressButton('Create and save');

  expect(screen.getByRole('button', { name: 'Saved. Change lists' })).toBeOnTheScreen();
});

it('adds a place to an existing list', async () => {
  await launchPicker([buildList('Summer')]);

  await toggleList('Summer');

  expect(screen.getByRole('checkbox', { name: /Summer/, checked: true })).toHaveTextContent(
    /1 place/,
  );
});

it('removes a place from a list that has it', async () => {
  await launchPicker([buildList('Summer', [KALMAR])]);

  await toggleList('Summer');

  expect(screen.getByRole('checkbox', { name: /Summer/ })).not.toBeChecked();
});

it('explains that a full list takes no more places', async () => {
  await launchPicker([buildList('Summer', buildManyPlaces(50))]);

  await toggleList('Summer');

  expect(screen.getByText(/A list holds up to 50 places/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Summer/ })).not.toBeChecked();
});

it('fetches the photos of a place saved offline when the phone reconnects', async () => {
  const phone = await launchPicker([buildList('Summer')]);
  await setOnline(phone, false);
  await toggleList('Summer');
  phone.device.log.prefetchedUrls.length = 0;

  await setOnline(phone, true);

  expect(phone.device.log.prefetchedUrls).toEqual([
    FAKE_API_URL + PHOTO.thumbnailUrl,
    FAKE_API_URL + PHOTO.url,
  ]);
});

it('marks the row of a saved place', async () => {
  await launchListsTab([buildList('Summer', [KALMAR])]);

  await openTab('Map');

  const rows = await screen.findAllByTestId('place-row');
  const savedRows = rows.filter((row) => within(row).queryByLabelText('Saved'));
  expect(savedRows).toHaveLength(1);
  expect(savedRows[0]).toHaveTextContent(/Kalmar/);
});
