import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlace } from '../../support/places';
import {
  launchSignedIn,
  openTab,
  pressButton,
  setOnline,
  settleApp,
  typeText,
} from '../../support/renderApp';
import { TRAVELLER } from '../../support/testPhone';

async function openPrivacy() {
  const phone = await launchSignedIn({ places: [buildPlace({ id: 'smogen' })] });
  await openTab('Settings');
  await pressButton('Privacy & data');

  return phone;
}

async function deleteAccount() {
  await pressButton('Delete account');
  typeText('Type DELETE to confirm', 'delete ');
  await pressButton('Delete my account');
}

describe('Privacy & data', () => {
  it('has sharing off by default', async () => {
    await openPrivacy();

    expect(screen.getByRole('switch', { name: 'Share usage data' })).not.toBeChecked();
  });

  it('stores consent in the account', async () => {
    const { server } = await openPrivacy();

    fireEvent(screen.getByRole('switch'), 'valueChange', true);
    await settleApp();

    expect(server.state.findAccount(TRAVELLER.email)?.user.shareUsage).toBe(true);
  });

  it('shares the exported data as a file', async () => {
    const { device } = await openPrivacy();

    await pressButton(/^Download my data/);

    expect(JSON.parse(device.log.sharedFiles[0]!.content).account.email).toBe(TRAVELLER.email);
  });

  it('shows the cause of a failed export', async () => {
    await setOnline(await openPrivacy(), false);

    await pressButton(/^Download my data/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t be reached/);
  });
});

describe('the privacy policy', () => {
  it('loads in the language and theme of the app', async () => {
    await openPrivacy();

    await pressButton('Privacy policy');

    expect(screen.getByTestId('web-view').props.url).toMatch('/privacy?lang=en&theme=light');
  });

  it('offers a retry when it fails to load', async () => {
    await openPrivacy();
    await pressButton('Privacy policy');
    fireEvent(screen.getByTestId('web-view'), 'error');

    await pressButton('Try again');

    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  it('is disabled until the confirmation is typed', async () => {
    await openPrivacy();

    await pressButton('Delete account');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('clears local storage and the keychain', async () => {
    const { storage, platform } = await openPrivacy();

    await deleteAccount();

    expect([...storage.values.keys()]).toEqual([]);
    expect(await platform.keychain.readSecret()).toBeNull();
  });

  it('clears local storage when another device has deleted the account', async () => {
    const { server, storage } = await openPrivacy();

    server.state.accounts.clear();
    server.state.revokeSessions();

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect([...storage.values.keys()]).toEqual([]);
  });

  it('keeps the user signed in when the request fails', async () => {
    const { server, platform } = await openPrivacy();
    server.switches.errorStatus = 503;

    await deleteAccount();

    expect(screen.getByRole('alert')).toHaveTextContent(/briefly unavailable/);
    expect(await platform.keychain.readSecret()).not.toBeNull();
  });
});
