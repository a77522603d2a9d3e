import { screen } from '@testing-library/react-native';

import { sendMail } from '../../../dev/fake-server/routes/auth';
import { buildPlace } from '../../support/places';
import {
  launchApp,
  launchSignedIn,
  openLink,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  submitSignIn,
} from '../../support/renderApp';
import {
  createTestPhone,
  OTHER_TRAVELLER,
  TRAVELLER,
  type TestPhone,
} from '../../support/testPhone';

function createSignInUrl({ server }: TestPhone, email = TRAVELLER.email) {
  return `smultron://auth?code=${sendMail(server.state, email, 'sign_in')}`;
}

function createPhoneOpenedByLink() {
  const otherPhone = createTestPhone();
  const url = createSignInUrl(otherPhone);

  return { url, phone: createTestPhone({ server: otherPhone.server, initialUrl: url }) };
}

function countVerifyRequests({ server }: TestPhone) {
  return server.requests.filter(({ path }) => path === '/auth/link/verify').length;
}

describe('a sign-in link', () => {
  it('signs in on a cold start', async () => {
    await launchApp(createPhoneOpenedByLink().phone);

    expect(await screen.findByLabelText(/^Map, tab/)).toBeOnTheScreen();
  });

  it('signs in from the background', async () => {
    const phone = await launchApp(createTestPhone());

    await openLink(phone, createSignInUrl(phone));

    expect(await screen.findByLabelText(/^Map, tab/)).toBeOnTheScreen();
  });

  it('is redeemed once when it arrives as both the launch URL and an event', async () => {
    const { phone, url } = createPhoneOpenedByLink();
    phone.server.switches.latencyMs = 300;

    await launchApp(phone);
    await openLink(phone, url);

    await screen.findByLabelText(/^Map, tab/, {}, { timeout: 10_000 });
    expect(countVerifyRequests(phone)).toBe(1);
  });

  it('is not redeemed again when a restart repeats the launch URL', async () => {
    const phone = await launchApp(createPhoneOpenedByLink().phone);

    await restartApp(phone);

    expect(countVerifyRequests(phone)).toBe(1);
  });

  it('says when it has expired', async () => {
    const phone = await launchApp(createTestPhone());

    await openLink(phone, 'smultron://auth?code=unknown');

    expect(screen.getByText('This link no longer works')).toBeOnTheScreen();
  });

  it('can be retried after a network error', async () => {
    const phone = await launchApp(createTestPhone({ isOnline: false }));
    await openLink(phone, createSignInUrl(phone));
    await setOnline(phone, true);

    await pressButton('Try again');

    expect(await screen.findByLabelText(/^Map, tab/)).toBeOnTheScreen();
  });
});

describe('a sign-in link for another account', () => {
  it('switches when the user agrees', async () => {
    const phone = await launchSignedIn();
    await openLink(phone, createSignInUrl(phone, OTHER_TRAVELLER.email));

    await pressButton('Switch account');

    await openTab('Settings');
    expect(screen.getByText(OTHER_TRAVELLER.email)).toBeOnTheScreen();
  });

  it('says when the switch fails', async () => {
    const phone = await launchSignedIn();
    await openLink(phone, createSignInUrl(phone, OTHER_TRAVELLER.email));
    jest.spyOn(phone.platform.keychain, 'writeSecret').mockRejectedValue(new Error('I/O error'));

    await pressButton('Switch account');

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  });

  it('keeps the current account when the user declines', async () => {
    const phone = await launchSignedIn();
    await openLink(phone, createSignInUrl(phone, OTHER_TRAVELLER.email));

    await pressButton('Keep this account');

    await openTab('Settings');
    expect(screen.getByText(TRAVELLER.email)).toBeOnTheScreen();
  });

  it('revokes the declined session', async () => {
    const phone = await launchSignedIn();
    await openLink(phone, createSignInUrl(phone, OTHER_TRAVELLER.email));

    await pressButton('Keep this account');

    expect(phone.server.state.sessions.size).toBe(1);
  });
});

describe('a place link', () => {
  it('opens the place after sign-in', async () => {
    const places = [buildPlace({ id: 'smogen', name: 'Smögen' })];
    await launchApp(createTestPhone({ places, initialUrl: 'smultron://places/smogen' }));

    await submitSignIn(TRAVELLER);

    expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  });
});
