import { screen } from '@testing-library/react-native';

import type { FakeServerSwitches } from '../../../dev/fake-server/fakeServer';
import {
  launchApp,
  openLink,
  openTab,
  pressButton,
  restartApp,
  submitSignIn,
  typeText,
} from '../../support/renderApp';
import { createTestPhone, TRAVELLER, type TestPhone } from '../../support/testPhone';
import { BORGHOLM, buildList, KALMAR, launchListsTab } from '../lists/listFixtures';

const FAULTS: [string, Partial<FakeServerSwitches>][] = [
  ['slow', { latencyMs: 4000 }],
  ['unreachable', { networkError: true }],
  ['refusing with 500', { errorStatus: 500 }],
  ['refusing with 403', { errorStatus: 403 }],
];

/** Each route to a screen, and a text that proves that the screen works. */
const SCREENS: [string, (phone: TestPhone) => Promise<void>, string | RegExp][] = [
  ['Map', () => openTab('Map'), /^Borgholm/],
  ['Search', searchForKalmar, 'Places'],
  ['Place detail', openKalmar, 'A description.'],
  ['Review form', (phone) => openFromPlace(phone, 'Write review'), 'Write review'],
  ['Save to list', (phone) => openFromPlace(phone, 'Saved. Change lists'), 'Summer'],
  ['Lists', () => openTab('Lists'), 'Summer'],
  ['List detail', openList, 'Navigate'],
  ['Along the way', () => openList().then(() => pressButton('Along the way')), 'Along the way'],
  ['Settings', () => openTab('Settings'), TRAVELLER.email],
  ['Privacy & data', () => openFromSettings('Privacy & data'), 'Share usage data'],
  ['Blocked authors', () => openFromSettings('Blocked authors'), 'Blocked authors'],
];

async function searchForKalmar() {
  await pressButton('Search a town or place');
  typeText('Search a town or place', 'kalmar');
}

function openKalmar(phone: TestPhone) {
  return openLink(phone, 'smultron://places/kalmar');
}

async function openFromPlace(phone: TestPhone, buttonName: string) {
  await openKalmar(phone);
  await pressButton(buttonName);
}

async function openList() {
  await openTab('Lists');
  await pressButton(/^Summer, /);
}

async function openFromSettings(buttonName: string) {
  await openTab('Settings');
  await pressButton(buttonName);
}

describe.each(FAULTS)('a server that is %s', (_name, switches) => {
  it.each(SCREENS)('leaves %s usable after a restart', async (_screen, openScreen, text) => {
    const phone = await launchListsTab([buildList('Summer', [KALMAR, BORGHOLM])]);
    Object.assign(phone.server.switches, switches);
    await restartApp(phone);

    await openScreen(phone);

    expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
  });

  it('makes Sign-in show an error', async () => {
    const { server } = await launchApp(createTestPhone());
    Object.assign(server.switches, switches);

    await submitSignIn({ ...TRAVELLER, password: 'wrong password' });

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
  });
});
