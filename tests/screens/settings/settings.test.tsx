import { fireEvent, screen } from '@testing-library/react-native';

import {
  launchSignedIn,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  settleApp,
  typeText,
} from '../../support/renderApp';
import { createTestPhone, TRAVELLER, type TestPhone } from '../../support/testPhone';

async function openSettings() {
  const phone = await launchSignedIn();
  await openTab('Settings');

  return phone;
}

async function chooseOption(setting: RegExp, option: string) {
  await pressButton(setting);
  fireEvent.press(screen.getByRole('radio', { name: option }));
  await settleApp();
}

function getServerAccount({ server }: TestPhone) {
  return server.state.findAccount(TRAVELLER.email)!;
}

describe('preferences', () => {
  it('changes the language at once', async () => {
    await openSettings();

    await chooseOption(/^Language/, 'Svenska');

    expect(screen.getByRole('heading', { name: 'Inställningar' })).toBeOnTheScreen();
  });

  it('changes the theme at once', async () => {
    await openSettings();

    await chooseOption(/^Theme/, 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FFFFFF' });
  });

  it('sends an offline change on reconnect', async () => {
    const phone = await openSettings();
    await setOnline(phone, false);
    await chooseOption(/^Theme/, 'Dark');

    await setOnline(phone, true);

    expect(getServerAccount(phone).user.theme).toBe('dark');
  });

  it('takes the language from the account', async () => {
    const { server } = createTestPhone();
    server.state.findAccount(TRAVELLER.email)!.user.language = 'da';

    await launchSignedIn({ server });

    expect(screen.getByLabelText(/^Indstillinger, tab/)).toBeOnTheScreen();
  });

  it('remembers the navigation app after a restart', async () => {
    const phone = await openSettings();
    await chooseOption(/^Navigation app/, 'Waze');

    await restartApp(phone);

    await openTab('Settings');
    expect(screen.getByRole('button', { name: /Waze/ })).toBeOnTheScreen();
  });
});

describe('Change name', () => {
  it('shows the saved name in Settings', async () => {
    await openSettings();
    await pressButton('Change name');

    typeText('Display name', 'Annika');
    await pressButton('Save');

    expect(await screen.findByText('Annika')).toBeOnTheScreen();
  });

  it('keeps the text after a failed save', async () => {
    const phone = await openSettings();
    await pressButton('Change name');
    await setOnline(phone, false);

    typeText('Display name', 'Annika');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t be reached/);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Annika');
  });

  it('asks before it discards a change', async () => {
    await openSettings();
    await pressButton('Change name');

    typeText('Display name', 'Annika');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard the change?' })).toBeOnTheScreen();
  });
});

describe('Change password', () => {
  async function submitPasswords(currentPassword: string) {
    const phone = await openSettings();
    await pressButton('Change password');
    typeText('Current password', currentPassword);
    typeText('New password', 'another password');
    await pressButton('Save password');

    return phone;
  }

  it('saves the new password', async () => {
    const phone = await submitPasswords(TRAVELLER.password);

    expect(getServerAccount(phone).password).toBe('another password');
  });

  it('closes no other screen when the response arrives late', async () => {
    const { server } = await openSettings();
    await pressButton('Change password');
    const handleRequest = server.fetch;
    let sendResponse = () => {};
    jest.spyOn(server, 'fetch').mockImplementationOnce(async (request) => {
      await new Promise<void>((resolve) => (sendResponse = resolve));
      return handleRequest(request);
    });
    await pressButton('Forgot it? Email me a link');
    await pressButton('Back');
    await pressButton('Privacy & data');

    sendResponse();
    await settleApp();

    expect(screen.getByRole('heading', { name: 'Privacy & data' })).toBeOnTheScreen();
  });

  it('shows an error for a wrong current password', async () => {
    await submitPasswords('wrong password');

    expect(screen.getByRole('alert')).toHaveTextContent('That password isn’t right.');
  });
});

describe('About', () => {
  it('shows the version', async () => {
    await openSettings();

    await pressButton('About Smultron');

    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  });

  it('opens a mail to the contact address', async () => {
    const { device } = await openSettings();
    await pressButton('About Smultron');

    await pressButton(/^Contact us/);

    expect(device.log.openedUrls).toEqual(['mailto:hello@example.com']);
  });
});
