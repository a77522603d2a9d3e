import { act, fireEvent, screen } from '@testing-library/react-native';

import { FAKE_API_URL } from '../../../dev/fake-server/fakeServer';
import { FakePager } from '../../../dev/fakes/FakePager';
import { buildPlace } from '../../support/places';
import { openLink, pressButton, restartApp, setOnline } from '../../support/renderApp';
import { launchPlace } from './placeFixtures';

const PHOTO = {
  url: '/photos/pier.jpg',
  thumbnailUrl: '/photos/pier-small.jpg',
  width: 1600,
  height: 1200,
  credit: 'Test Photographer',
  isIllustration: false,
};

describe('content', () => {
  it('falls back to English, then Swedish, for each text', async () => {
    await launchPlace(
      { description: { en: 'Boathouses.', sv: 'Sjöbodar.' }, tip: { sv: 'Kom tidigt.' } },
      { languageTags: ['de-DE'] },
    );

    expect(screen.getByText('Boathouses.')).toBeOnTheScreen();
    expect(screen.getByText('Kom tidigt.')).toBeOnTheScreen();
  });

  it('shows the distance from the user', async () => {
    await launchPlace(
      { lat: 58, lon: 14 },
      { location: { permission: 'granted', position: { lat: 58.5, lon: 14 } } },
    );

    expect(await screen.findByText(/56 km away/)).toBeOnTheScreen();
  });

  it('lists the three closest places', async () => {
    const places = [4, 2, 1, 3].map((rank) =>
      buildPlace({ id: `neighbour-${rank}`, lat: 58.3536 + rank / 10 }),
    );

    await launchPlace({}, { places });

    const names = screen.getAllByText(/^neighbour/).map((text) => text.props.children);
    expect(names).toEqual(['neighbour-1', 'neighbour-2', 'neighbour-3']);
  });

  it('credits the photographer only when the photo has replaced the placeholder', async () => {
    await launchPlace({ photos: [PHOTO] });
    expect(screen.getByText('Illustration')).toBeOnTheScreen();

    screen
      .getAllByTestId('cached-image', { includeHiddenElements: true })
      .forEach((image) => act(() => image.props.onLoad?.()));

    expect(screen.getByText('Photo: Test Photographer')).toBeOnTheScreen();
  });

  it('opens the viewer at the pressed photo', async () => {
    await launchPlace({ photos: [PHOTO, { ...PHOTO, url: '/photos/rocks.jpg' }] });

    await pressButton('Enlarge picture 2 of 2');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('returns to the first photo when an editor replaces the photos', async () => {
    const { server } = await launchPlace({ photos: [PHOTO, { ...PHOTO, url: '/photos/a.jpg' }] });
    fireEvent(screen.UNSAFE_getByType(FakePager), 'indexChange', 1);
    const photos = ['b', 'c', 'd'].map((name) => ({ ...PHOTO, url: `/photos/${name}.jpg` }));

    server.state.savePlace({ ...server.state.getPlace('smogen')!, photos });

    expect(await screen.findByText(/\/3$/)).toHaveTextContent(/1\/3$/);
  });

  it('shares a link to the place', async () => {
    const { device } = await launchPlace();

    await pressButton('Share');

    expect(device.log.sharedTexts).toEqual([`Smögen on Smultron: ${FAKE_API_URL}/p/smogen`]);
  });

  it('opens the website', async () => {
    const { device } = await launchPlace({ website: 'https://www.example.se/besok' });

    fireEvent.press(screen.getByText('example.se'));

    expect(device.log.openedUrls).toEqual(['https://www.example.se/besok']);
  });
});

describe('a place that is not in the cache', () => {
  it('says that it was removed', async () => {
    const { server } = await launchPlace();

    act(() => server.state.removePlace('smogen'));

    expect(
      await screen.findByText('This place is no longer listed', {}, { timeout: 15_000 }),
    ).toBeOnTheScreen();
  });

  it('offers a retry instead while the server is unreachable', async () => {
    const phone = await launchPlace();
    phone.server.switches.networkError = true;
    phone.server.state.savePlace(buildPlace({ id: 'new-place', name: 'New place' }));
    await openLink(phone, 'smultron://places/new-place');
    expect(await screen.findByText('Couldn’t load this place')).toBeOnTheScreen();

    phone.server.switches.networkError = false;
    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'New place' })).toBeOnTheScreen();
  });
});

describe('directions', () => {
  it('opens Google Maps at the parking position in one tap', async () => {
    const { device } = await launchPlace({ parking: { lat: 58.36, lon: 11.23 } });

    await pressButton('Directions');

    expect(device.log.openedUrls).toEqual([
      'https://www.google.com/maps/dir/?api=1&destination=58.36%2C11.23&travelmode=driving',
    ]);
  });

  it.each([
    ['nl-NL', 'Route'],
    ['de-DE', 'Route'],
    ['sv-SE', 'Visa vägen'],
    ['da-DK', 'Vis vej'],
  ])('uses decimal points in %s', async (languageTag, label) => {
    const { device } = await launchPlace(
      { lat: 57.6348, lon: 18.2948 },
      { languageTags: [languageTag] },
    );

    await pressButton(label);

    expect(device.log.openedUrls[0]).toContain('57.6348%2C18.2948');
  });

  it('remembers the chosen app across a restart', async () => {
    const phone = await launchPlace();
    await pressButton('Navigate with…');
    await pressButton('Waze');

    await restartApp(phone);
    await pressButton('Navigate with…');

    expect(screen.getByRole('button', { name: 'Waze' })).toHaveTextContent(/Your choice/);
  });

  it('says when no app can open the link', async () => {
    const { platform } = await launchPlace();
    jest.spyOn(platform.links, 'openUrl').mockRejectedValue(new Error('No activity found'));

    await pressButton('Directions');

    expect(screen.getByText('That link couldn’t be opened on this phone.')).toBeOnTheScreen();
  });

  it('works offline', async () => {
    const phone = await launchPlace();
    await setOnline(phone, false);

    await pressButton('Directions');

    expect(phone.device.log.openedUrls).toHaveLength(1);
  });
});
