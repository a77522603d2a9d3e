import { screen } from '@testing-library/react-native';

import { buildPlace } from '../../support/places';
import { launchApp, pressButton, submitSignIn, typeText } from '../../support/renderApp';
import { createTestPhone, TRAVELLER } from '../../support/testPhone';

describe('Sign-in', () => {
  it('requests no content on a new install', async () => {
    const { server } = await launchApp(createTestPhone({ places: [buildPlace({ id: 'smogen' })] }));

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('opens the tabs after a correct password', async () => {
    await launchApp(createTestPhone());

    await submitSignIn(TRAVELLER);

    expect(await screen.findByLabelText(/^Settings, tab/)).toBeOnTheScreen();
  });

  it('ignores spaces and capitals in the email address', async () => {
    await launchApp(createTestPhone());

    await submitSignIn({ ...TRAVELLER, email: ' Anna@Example.com ' });

    expect(await screen.findByLabelText(/^Settings, tab/)).toBeOnTheScreen();
  });

  it('shows an error for a wrong password', async () => {
    await launchApp(createTestPhone());

    await submitSignIn({ ...TRAVELLER, password: 'wrong password' });

    expect(screen.getByRole('alert')).toHaveTextContent('That password isn’t right.');
  });

  it('shows an error for an unknown email address', async () => {
    await launchApp(createTestPhone());

    await submitSignIn({ ...TRAVELLER, email: 'nobody@example.com' });

    expect(screen.getByRole('alert')).toHaveTextContent('No account uses this email address.');
  });

  it('shows the offline error without a connection', async () => {
    await launchApp(createTestPhone({ isOnline: false }));

    await submitSignIn(TRAVELLER);

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t be reached/);
  });

  it('states the waiting time after too many attempts', async () => {
    const { server } = await launchApp(createTestPhone());
    server.switches.errorStatus = 429;

    await submitSignIn(TRAVELLER);

    expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 2 minutes/);
  });

  it('shows the message of the server for an unknown error code', async () => {
    const { server } = await launchApp(createTestPhone());
    server.switches.errorStatus = 418;

    await submitSignIn(TRAVELLER);

    expect(screen.getByRole('alert')).toHaveTextContent('The fake server answered refused.');
  });

  it('sends no request for a malformed email address', async () => {
    const { server } = await launchApp(createTestPhone());

    await submitSignIn({ ...TRAVELLER, email: 'anna.example.com' });

    expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t look like an email address/);
    expect(server.requests).toEqual([]);
  });

  it('reveals the password on request', async () => {
    await launchApp(createTestPhone());

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('sends a link without a password', async () => {
    const { server } = await launchApp(createTestPhone());

    typeText('Email', TRAVELLER.email);
    await pressButton('Send me a link');

    expect(screen.getByRole('heading', { name: 'Check your mail' })).toBeOnTheScreen();
    expect(server.state.mails).toMatchObject([{ email: TRAVELLER.email, purpose: 'sign_in' }]);
  });

  it('uses the first supported language of the device', async () => {
    await launchApp(createTestPhone({ languageTags: ['fr-BE', 'nl-BE'] }));

    expect(screen.getByRole('button', { name: 'Inloggen' })).toBeOnTheScreen();
  });
});
