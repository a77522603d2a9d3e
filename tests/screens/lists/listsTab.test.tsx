import { screen } from '@testing-library/react-native';

import {
  launchApp,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  settleApp,
  submitSignIn,
  typeText,
} from '../../support/renderApp';
import { createTestPhone, OTHER_TRAVELLER, storeSession, TRAVELLER } from '../../support/testPhone';
import {
  buildList,
  buildManyPlaces,
  KALMAR,
  launchListsTab,
  putLists,
  VAXJO,
} from './listFixtures';

const EMPTY_TEXT = 'No lists yet – save a place to start';

async function submitNewList(name: string) {
  await pressButton('New list');
  typeText('List name', name);
  await pressButton('Create list');
}

function buildHundredLists() {
  return Array.from({ length: 100 }, (_, index) => buildList(`List-${index}`));
}

it('shows the empty text, also after an offline restart', async () => {
  const phone = await launchListsTab([]);
  await setOnline(phone, false);

  await restartApp(phone);
  await openTab('Lists');

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

it('offers a retry when the lists have never been fetched', async () => {
  const phone = createTestPhone();
  await storeSession(phone);
  phone.server.switches.errorStatus = 503;
  await launchApp(phone);
  await openTab('Lists');
  phone.server.switches.errorStatus = null;

  await pressButton('Try again');

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

it('shows the place count and driving time of a list', async () => {
  await launchListsTab([buildList('Summer', [VAXJO, KALMAR])]);

  expect(screen.getByText('2 places · approx. 1 h 49 min')).toBeOnTheScreen();
});

it('shows a list that another device creates', async () => {
  const phone = await launchListsTab([]);

  await putLists(phone, [buildList('Winter')]);

  expect(await screen.findByText('Winter')).toBeOnTheScreen();
});

describe('naming', () => {
  it('creates a list with a trimmed name', async () => {
    await launchListsTab([]);

    await submitNewList('  West coast ');

    expect(screen.getByRole('button', { name: 'West coast, 0 places' })).toBeOnTheScreen();
  });

  it.each([
    [' ', 'Give your list a name.'],
    ['SUMMER', 'You already have a list with this name.'],
    ['x'.repeat(61), 'Use 60 characters or fewer. This name has 61.'],
  ])('refuses the name %j', async (name, expectedMessage) => {
    await launchListsTab([buildList('Summer')]);

    await submitNewList(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps typed text when the sheet is closed', async () => {
    await launchListsTab([]);
    await pressButton('New list');
    typeText('List name', 'West co');
    await pressButton('Close');

    await pressButton('New list');

    expect(screen.getByLabelText('List name')).toHaveDisplayValue('West co');
  });

  it('starts the next list with an empty name', async () => {
    await launchListsTab([]);
    await submitNewList('Summer');

    await pressButton('New list');

    expect(screen.getByLabelText('List name')).toHaveDisplayValue('');
  });

  it('changes only the case of a name, and offers that name for the next rename', async () => {
    await launchListsTab([buildList('summer')]);
    await pressButton('Options for summer');
    await pressButton('Rename');
    typeText('List name', 'Summer');
    await pressButton('Save');

    await pressButton('Options for Summer');
    await pressButton('Rename');

    expect(screen.getByLabelText('List name')).toHaveDisplayValue('Summer');
  });
});

it('deletes a list and restores it on undo', async () => {
  await launchListsTab([buildList('Summer', [KALMAR])]);
  await pressButton('Options for Summer');
  await pressButton('Delete list');
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Summer, 1 place' })).toBeOnTheScreen();
});

it('explains the limit of 100 lists', async () => {
  await launchListsTab(buildHundredLists());

  await pressButton('New list');

  expect(screen.getByText(/You can have up to 100 lists/)).toBeOnTheScreen();
});

describe('sync notices', () => {
  it('counts waiting changes until the phone reconnects', async () => {
    const phone = await launchListsTab([]);
    await setOnline(phone, false);
    await submitNewList('Summer');
    expect(screen.getByText('You’re offline. 1 change will sync later.')).toBeOnTheScreen();

    await setOnline(phone, true);

    expect(screen.queryByText(/sync/)).not.toBeOnTheScreen();
  });

  it('says why the server refused a list', async () => {
    const phone = await launchListsTab([]);
    await setOnline(phone, false);
    await submitNewList('Extra');
    await putLists(phone, buildHundredLists());

    await setOnline(phone, true);

    expect(await screen.findByText(/“Extra” are only on this phone.+100 lists/)).toBeOnTheScreen();
  });

  it('names a place that did not fit', async () => {
    const phone = await launchListsTab([buildList('Summer', [VAXJO, KALMAR])]);
    await setOnline(phone, false);
    await pressButton(/^Summer, /);
    await pressButton('Along the way');
    await pressButton('Add Borgholm');
    await pressButton('Back');
    await putLists(phone, [buildList('Summer', buildManyPlaces(50))]);

    await setOnline(phone, true);

    expect(await screen.findByText(/Not added: Borgholm\./)).toBeOnTheScreen();
  });
});

describe('after the session has expired with a queued edit', () => {
  beforeEach(async () => {
    const phone = await launchListsTab([]);
    await setOnline(phone, false);
    await submitNewList('Summer');
    phone.server.state.revokeSessions();
    await setOnline(phone, true);
    await screen.findByRole('button', { name: 'Sign in' });
  });

  it('sends the edit when the same user signs in', async () => {
    await submitSignIn(TRAVELLER);
    await settleApp();

    expect(screen.getByText('Summer')).toBeOnTheScreen();
    expect(screen.queryByText(/sync/)).not.toBeOnTheScreen();
  });

  it('neither shows nor sends it as another user', async () => {
    await submitSignIn(OTHER_TRAVELLER);
    await openTab('Lists');

    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  });
});
