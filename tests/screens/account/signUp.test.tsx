import { screen } from '@testing-library/react-native';

import { launchApp, openLink, pressButton, restartApp, typeText } from '../../support/renderApp';
import { createTestPhone, TRAVELLER, type TestPhone } from '../../support/testPhone';

const NEW_EMAIL = 'new@example.com';

async function requestConfirmation() {
  const phone = await launchApp(createTestPhone());
  await pressButton('Create account');
  typeText('Email', NEW_EMAIL);
  await pressButton('Send confirmation');

  return phone;
}

async function requestPasswordReset() {
  const phone = await launchApp(createTestPhone());
  typeText('Email', TRAVELLER.email);
  await pressButton('Forgot password?');
  await pressButton('Send link');

  return phone;
}

function openLatestMail(phone: TestPhone) {
  return openLink(phone, `smultron://auth?code=${phone.server.state.mails.at(-1)!.code}`);
}

afterEach(() => jest.restoreAllMocks());

describe('Create account', () => {
  it('stores the name and password after the address is confirmed', async () => {
    const phone = await requestConfirmation();
    await openLatestMail(phone);

    typeText('Display name', 'Noor');
    typeText('Password', 'a long password');
    await pressButton('Start exploring');

    expect(await screen.findByLabelText(/^Map, tab/)).toBeOnTheScreen();
    expect(phone.server.state.findAccount(NEW_EMAIL)).toMatchObject({
      password: 'a long password',
      user: { displayName: 'Noor' },
    });
  });

  it('resumes at Choose password after a restart', async () => {
    const phone = await requestConfirmation();
    await openLatestMail(phone);

    await restartApp(phone);

    expect(screen.getByRole('heading', { name: 'Welcome to Smultron' })).toBeOnTheScreen();
  });

  it('refuses a short password', async () => {
    await openLatestMail(await requestConfirmation());

    typeText('Display name', 'Noor');
    typeText('Password', 'short');
    await pressButton('Start exploring');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });
});

describe('Check your mail', () => {
  it('disables resending at first', async () => {
    await requestConfirmation();

    expect(screen.getByRole('button', { name: /^Send again in/ })).toBeDisabled();
  });

  it('resends the mail after the countdown', async () => {
    const { server } = await requestConfirmation();

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 45_000);
    await pressButton('Send again');

    expect(server.state.mails).toHaveLength(2);
  });
});

describe('Forgot password', () => {
  it('sets a new password without the current one', async () => {
    const phone = await requestPasswordReset();
    await openLatestMail(phone);

    typeText('New password', 'another password');
    await pressButton('Save password');

    expect(phone.server.state.findAccount(TRAVELLER.email)?.password).toBe('another password');
  });

  it('lets the user skip the new password', async () => {
    await openLatestMail(await requestPasswordReset());

    await pressButton('Not now');

    expect(await screen.findByLabelText(/^Map, tab/)).toBeOnTheScreen();
  });
});
