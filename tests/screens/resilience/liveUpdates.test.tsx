import { act, screen } from '@testing-library/react-native';

import { buildPlace } from '../../support/places';
import { launchSignedIn, settleApp } from '../../support/renderApp';
import { buildList, launchListsTab, putLists } from '../lists/listFixtures';

const SMOGEN = buildPlace({ id: 'smogen', name: 'Smögen' });
const RENAMED_SMOGEN = { ...SMOGEN, name: 'Smögenbryggan' };

describe('live updates', () => {
  it('shows a changed place', async () => {
    const { server } = await launchSignedIn({ places: [SMOGEN] });

    server.state.savePlace(RENAMED_SMOGEN);

    expect(await screen.findByText(/^Smögenbryggan/)).toBeOnTheScreen();
  });

  it('shows a list from another device', async () => {
    const phone = await launchListsTab([]);

    await putLists(phone, [buildList('Summer')]);

    expect(await screen.findByText('Summer')).toBeOnTheScreen();
  });

  it('makes no request in the background', async () => {
    const { server, device } = await launchSignedIn({ places: [SMOGEN] });
    await settleApp();
    act(() => device.setForeground(false));
    server.requests.length = 0;

    server.state.savePlace(RENAMED_SMOGEN);
    await settleApp();

    expect(server.requests).toEqual([]);
  });

  it('syncs on foreground when the socket cannot connect', async () => {
    const { server, device } = await launchSignedIn({ places: [SMOGEN] });
    act(() => device.setForeground(false));
    server.openSocket = () => ({ send: () => undefined, close: () => undefined });
    server.state.savePlace(RENAMED_SMOGEN);

    act(() => device.setForeground(true));

    expect(await screen.findByText(/^Smögenbryggan/)).toBeOnTheScreen();
  });

  it('syncs what it missed after a reconnect', async () => {
    const { server } = await launchSignedIn({ places: [SMOGEN] });
    server.switches.networkError = true;
    server.state.savePlace(RENAMED_SMOGEN);

    server.switches.networkError = false;

    expect(await screen.findByText(/^Smögenbryggan/)).toBeOnTheScreen();
  });
});
