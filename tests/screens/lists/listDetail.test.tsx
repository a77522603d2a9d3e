import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPlace } from '../../support/places';
import { openTab, pressButton, restartApp, setOnline, settleApp } from '../../support/renderApp';
import { TRAVELLER } from '../../support/testPhone';
import {
  BORGHOLM,
  buildList,
  buildManyPlaces,
  getStop,
  getStopNames,
  KALMAR,
  launchListDetail,
  openStopMenu,
  putLists,
  VAXJO,
} from './listFixtures';

const STOPS = [VAXJO, KALMAR, BORGHOLM];

describe('legs', () => {
  it('shows a leg in minutes below two hours, and in hours from there', async () => {
    await launchListDetail([BORGHOLM, VAXJO, KALMAR]);

    expect(screen.getByText('146 km · approx. 2 h 6 min')).toBeOnTheScreen();
    expect(screen.getByText('126 km · approx. 109 min')).toBeOnTheScreen();
  });

  it('shows the total', async () => {
    await launchListDetail([BORGHOLM, VAXJO, KALMAR]);

    expect(screen.getByText('3 places · 272 km · approx. 3 h 55 min')).toBeOnTheScreen();
  });

  it('shows no leg for one place', async () => {
    await launchListDetail([KALMAR]);

    expect(screen.queryByText(/approx/)).not.toBeOnTheScreen();
  });

  it('notes the bridge to Öland', async () => {
    await launchListDetail(STOPS);

    expect(screen.getAllByText('Via the Öland bridge: allow longer')).toHaveLength(1);
  });

  it('navigates to the end of a leg', async () => {
    const { device } = await launchListDetail(STOPS);

    await pressButton('Navigate leg to Borgholm');
    fireEvent.press(screen.getByText('Waze'));
    await settleApp();

    expect(device.log.openedUrls).toEqual([
      'https://waze.com/ul?ll=56.8793%2C16.6563&navigate=yes',
    ]);
  });

  it('counts a navigated leg as one usage event', async () => {
    const phone = await launchListDetail(STOPS);
    phone.server.state.findAccount(TRAVELLER.email)!.user.shareUsage = true;
    await setOnline(phone, false);
    await setOnline(phone, true);

    await pressButton('Navigate leg to Borgholm');
    await pressButton('Waze');

    const events = phone.server.requests.filter(({ body }) => body.includes('directions_opened'));
    expect(events).toHaveLength(1);
  });
});

describe('editing', () => {
  it('reorders on a drop, with a haptic', async () => {
    const { device } = await launchListDetail(STOPS);

    fireEvent(screen.getByTestId('stop-list'), 'reorder', { from: 2, to: 0 });
    await settleApp();

    expect(getStopNames()).toEqual(['Borgholm', 'Växjö', 'Kalmar']);
    expect(device.log.haptics).toContain('impact');
  });

  it('reorders with a screen reader action', async () => {
    await launchListDetail(STOPS);

    fireEvent(getStop('Växjö'), 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });
    await settleApp();

    expect(getStopNames()).toEqual(['Kalmar', 'Växjö', 'Borgholm']);
  });

  it('reorders from the menu of a stop', async () => {
    await launchListDetail(STOPS);
    await openStopMenu('Borgholm');

    await pressButton('Move up');

    expect(getStopNames()).toEqual(['Växjö', 'Borgholm', 'Kalmar']);
  });

  it('dismisses a toast when a sheet opens', async () => {
    await launchListDetail(STOPS);
    await openStopMenu('Kalmar');
    await pressButton('Remove from list');

    await openStopMenu('Borgholm');

    expect(screen.queryByText('Undo', { includeHiddenElements: true })).toBeNull();
  });

  it('removes a stop, and returns it to its position on undo', async () => {
    await launchListDetail(STOPS);
    await openStopMenu('Kalmar');
    await pressButton('Remove from list');
    expect(getStopNames()).toEqual(['Växjö', 'Borgholm']);

    await pressButton('Undo');

    expect(getStopNames()).toEqual(['Växjö', 'Kalmar', 'Borgholm']);
  });

  it('returns to the Lists tab when the list is deleted', async () => {
    await launchListDetail(STOPS);
    await pressButton('Options for Summer');

    await pressButton('Delete list');

    expect(screen.getByText(/No lists yet/)).toBeOnTheScreen();
  });
});

describe('changes from elsewhere', () => {
  it('keeps a place that has left the catalogue, by name and outside the legs', async () => {
    const phone = await launchListDetail(STOPS);
    act(() => phone.server.state.removePlace('kalmar'));
    await settleApp();

    await restartApp(phone);
    await openTab('Lists');
    await pressButton(/^Summer, /);

    expect(getStop('Kalmar')).toHaveTextContent(/No longer listed/);
    expect(screen.getByText('146 km · approx. 2 h 6 min')).toBeOnTheScreen();
  });

  it('says when another device has deleted the list', async () => {
    const phone = await launchListDetail(STOPS);

    await putLists(phone, [buildList('Summer', [], { deletedAt: new Date().toISOString() })]);

    expect(await screen.findByText('This list has been deleted')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('opens a short route in Google Maps at once', async () => {
    const { device } = await launchListDetail(STOPS);
    await pressButton('Options for Summer');

    await pressButton(/^Open route in Google Maps/);

    expect(device.log.openedUrls).toEqual([expect.stringContaining('waypoints=56.6634%2C16.3568')]);
  });

  it('offers a long route in sections', async () => {
    const { device } = await launchListDetail(buildManyPlaces(12));
    await pressButton('Options for Summer');
    await pressButton(/^Open route in Google Maps/);

    await pressButton(/^Stops 11–12/);

    expect(device.log.openedUrls).toEqual([expect.stringContaining('origin=57.1%2C15&')]);
  });

  it('shares a GPX file', async () => {
    const { device } = await launchListDetail(STOPS);
    await pressButton('Options for Summer');

    await pressButton(/^Share as GPX file/);

    expect(device.log.sharedFiles).toMatchObject([
      { fileName: 'Summer.gpx', content: expect.stringContaining('<name>Växjö</name>') },
    ]);
  });

  it('shares the itinerary as text', async () => {
    const end = buildPlace({ ...KALMAR, town: 'Kalmar' });
    const { device } = await launchListDetail([{ ...VAXJO, town: 'Växjö' }, end], {
      departureAt: '2027-07-10T07:30:00.000Z',
    });
    await pressButton('Options for Summer');

    await pressButton('Share as text');

    expect(device.log.sharedTexts[0].split('\n')).toEqual([
      'Summer',
      expect.stringMatching(/^2 places · 126 km · approx\. 1\sh\s49\smin$/),
      '10 July 2027',
      '',
      '1. Växjö, Växjö',
      'Leave 09:30',
      expect.stringContaining('destination=56.8777%2C14.8091'),
      '↓ 126 km · approx. 109 min',
      '',
      '2. Kalmar, Kalmar',
      '11:19 · Hours unknown',
      expect.stringContaining('destination=56.6634%2C16.3568'),
    ]);
  });
});
