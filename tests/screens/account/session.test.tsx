import { act, screen } from '@testing-library/react-native';

import { buildPlace } from '../../support/places';
import {
  launchApp,
  launchSignedIn,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  submitSignIn,
  typeText,
} from '../../support/renderApp';
import {
  createTestPhone,
  OTHER_TRAVELLER,
  storeSession,
  TRAVELLER,
  type TestPhone,
} from '../../support/testPhone';

async function createListOffline(phone: TestPhone, name: string) {
  await setOnline(phone, false);
  await openTab('Lists');
  await pressButton('New list');
  typeText('List name', name);
  await pressButton('Create list');
}

async function revokeSession(phone: TestPhone) {
  act(() => phone.server.state.revokeSessions());
  await setOnline(phone, true);
  await screen.findByText(/Your session has ended/);
}

describe('an expired session', () => {
  it('returns to the same screen after sign-in', async () => {
    const phone = await launchSignedIn();
    await openTab('Settings');
    await pressButton('Privacy & data');
    await revokeSession(phone);

    await submitSignIn(TRAVELLER);

    expect(await screen.findByRole('heading', { name: 'Privacy & data' })).toBeOnTheScreen();
  });

  it('hides the content', async () => {
    const phone = await launchSignedIn();

    await revokeSession(phone);

    expect(screen.queryByLabelText(/^Map, tab/, { includeHiddenElements: true })).toBeNull();
  });

  it('sends queued edits after the same user signs in', async () => {
    const phone = await launchSignedIn();
    await createListOffline(phone, 'Summer');
    await revokeSession(phone);
    phone.server.requests.length = 0;

    await submitSignIn(TRAVELLER);

    expect(phone.server.requests).toContainEqual(
      expect.objectContaining({ method: 'PUT', body: expect.stringContaining('Summer') }),
    );
  });

  it('neither shows nor sends queued edits when another user signs in', async () => {
    const phone = await launchSignedIn();
    await createListOffline(phone, 'Summer');
    await revokeSession(phone);
    phone.server.requests.length = 0;

    await submitSignIn(OTHER_TRAVELLER);
    await openTab('Lists');

    expect(screen.queryByText('Summer')).toBeNull();
    expect(JSON.stringify(phone.server.requests)).not.toContain('Summer');
  });
});

describe('start-up', () => {
  it('keeps a queued edit when it is offline with an expired session token', async () => {
    const phone = await launchSignedIn({ places: [buildPlace({ id: 'smogen' })] });
    await createListOffline(phone, 'Summer');
    phone.server.state.expireSessionTokens();

    await restartApp(phone);

    await openTab('Lists');
    expect(screen.getByText('Summer')).toBeOnTheScreen();
  });

  it('clears a keychain that survived a reinstall', async () => {
    const phone = createTestPhone();
    await storeSession(phone);
    phone.storage.values.clear();

    await launchApp(phone);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await phone.platform.keychain.readSecret()).toBeNull();
  });

  it('shows Sign-in when the keychain cannot be read', async () => {
    const phone = createTestPhone();
    await storeSession(phone);
    jest.spyOn(phone.platform.keychain, 'readSecret').mockRejectedValue(new Error('Locked'));

    await launchApp(phone);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TRAVELLER.email);
  });
});

describe('Sign out', () => {
  async function signOut() {
    await openTab('Settings');
    await pressButton('Sign out');
    await pressButton('Sign out');
  }

  it('warns about unsynced edits', async () => {
    await createListOffline(await launchSignedIn(), 'Summer');
    await openTab('Settings');

    await pressButton('Sign out');

    expect(screen.getByText(/1 change to your lists hasn’t synced/)).toBeOnTheScreen();
  });

  it('revokes the session on the server', async () => {
    const { server } = await launchSignedIn();

    await signOut();

    expect(server.state.sessions.size).toBe(0);
  });

  it('removes the tokens and the data of the user, also offline', async () => {
    const phone = await launchSignedIn({ places: [buildPlace({ id: 'smogen' })] });
    await setOnline(phone, false);

    await signOut();

    expect([...phone.storage.values.keys()]).toEqual(['settings']);
    expect(await phone.platform.keychain.readSecret()).toBeNull();
  });
});
