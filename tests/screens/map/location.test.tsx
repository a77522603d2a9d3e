import { act, screen } from '@testing-library/react-native';

import { SWEDEN_BOUNDS } from '../../../apps/mobile/src/domain/geo';
import { FAKE_POSITIONS } from '../../../dev/fakes/fakeLocation';
import { launchSignedIn, pressButton, settleApp } from '../../support/renderApp';
import { getMapProps, getRowNames, IN_LYSEKIL, panMap, PLACES, VISBY } from './mapFixtures';

const launchWithLocation = (location) => launchSignedIn({ places: PLACES, location });

async function returnToForeground({ device }) {
  act(() => device.setForeground(false));
  act(() => device.setForeground(true));
  await settleApp();
}

describe('without permission', () => {
  it('shows a banner instead of a prompt', async () => {
    const { device } = await launchWithLocation({});

    expect(screen.getByText('Allow location to see what’s near you.')).toBeVisible();
    expect(device.location.state.promptCount).toBe(0);
  });

  it('measures Nearby from the map center', async () => {
    await launchWithLocation({});

    await panMap(VISBY);

    expect(screen.getByText('1 place within 50 km of the map centre')).toBeVisible();
    expect(getRowNames()).toEqual(['Själsö bageri']);
  });

  it('moves to the user once they allow it', async () => {
    await launchWithLocation({ position: VISBY });

    await pressButton('Allow');

    expect(getMapProps().camera.center).toEqual(VISBY);
    expect(screen.getByText('1 place within 50 km of you')).toBeVisible();
  });
});

describe('with a blocked permission', () => {
  it('leads to the system settings', async () => {
    const { device } = await launchWithLocation({ permission: 'blocked' });

    await pressButton('Open settings');

    expect(device.location.state.openSettingsCount).toBe(1);
  });

  it('finds the user when they return from the settings', async () => {
    const phone = await launchWithLocation({ permission: 'blocked' });
    phone.device.location.state.permission = 'granted';

    await returnToForeground(phone);

    expect(screen.getByText('3 places within 50 km of you')).toBeVisible();
  });

  it('stays blocked when a check reports it as requestable, as Android does', async () => {
    const phone = await launchWithLocation({ permission: 'blocked' });
    phone.device.location.state.permission = 'requestable';

    await returnToForeground(phone);

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });
});

describe('with permission', () => {
  it('opens the map on the user', async () => {
    await launchWithLocation(IN_LYSEKIL);

    expect(getMapProps().camera.center).toEqual(IN_LYSEKIL.position);
    expect(getMapProps().userPosition).toEqual(IN_LYSEKIL.position);
  });

  it('raises the sheet and pads the map for it once the position is known', async () => {
    await launchWithLocation({});
    const collapsedPadding = getMapProps().padding.bottom;

    await pressButton('Allow');

    expect(getMapProps().padding.bottom).toBeGreaterThan(collapsedPadding);
  });

  it('offers to retry after a timeout', async () => {
    const { device } = await launchWithLocation({ permission: 'granted', position: null });
    device.location.state.position = VISBY;

    await pressButton('Try again');

    expect(screen.getByText('1 place within 50 km of you')).toBeVisible();
  });

  it('treats a position abroad as none, and opens on Sweden', async () => {
    await launchWithLocation({ permission: 'granted', position: FAKE_POSITIONS.amsterdam });

    expect(screen.getByText(/You’re outside Sweden/)).toBeVisible();
    expect(getMapProps()).toMatchObject({ camera: { bounds: SWEDEN_BOUNDS }, userPosition: null });
  });

  it('updates the position on foreground without moving the map', async () => {
    const phone = await launchWithLocation(IN_LYSEKIL);
    phone.device.location.state.position = VISBY;

    await returnToForeground(phone);

    expect(getRowNames()).toEqual(['Själsö bageri']);
    expect(getMapProps().camera.center).toEqual(IN_LYSEKIL.position);
  });

  it('forgets the position when the permission is revoked', async () => {
    const phone = await launchWithLocation(IN_LYSEKIL);
    phone.device.location.state.permission = 'blocked';

    await returnToForeground(phone);

    expect(getMapProps().userPosition).toBeNull();
  });

  it('offers to search the area that the user panned to', async () => {
    await launchWithLocation(IN_LYSEKIL);
    await panMap(VISBY);

    await pressButton('Search this area');

    expect(getRowNames()).toEqual(['Själsö bageri']);
  });

  it('resets the origin with the locate button', async () => {
    await launchWithLocation(IN_LYSEKIL);
    await panMap(VISBY);
    await pressButton('Search this area');

    await pressButton('Show my location');

    expect(screen.getByText('3 places within 50 km of you')).toBeVisible();
  });

  it('neither sends nor stores the position', async () => {
    const position = { lat: 58.31415, lon: 11.42718 };
    const { server, storage } = await launchWithLocation({ permission: 'granted', position });

    await pressButton('Show my location');

    const storedValues = await Promise.all((await storage.getAllKeys()).map(storage.getItem));
    expect(JSON.stringify([server.requests, storedValues])).not.toMatch(/58\.314|11\.427/);
  });
});
