import { fireEvent, screen, within } from '@testing-library/react-native';

import { FakeMapView } from '../../../dev/fakes/FakeMapView';
import { buildPlace } from '../../support/places';
import { settleApp } from '../../support/renderApp';

export const VISBY = { lat: 57.6348, lon: 18.2948 };
export const IN_LYSEKIL = { permission: 'granted', position: { lat: 58.33, lon: 11.42 } } as const;

const ALL_DAY_HOURS = {
  timezone: 'Europe/Stockholm',
  weekly: Array(7).fill([{ open: '00:00', close: '24:00' }]),
  seasons: [],
  exceptions: [],
};

function buildNamedPlace(name: string, fields) {
  const photos = [{ url: `/photos/${name}`, thumbnailUrl: `/photos/${name}`, width: 4, height: 3 }];

  return buildPlace({ id: name, name, photos, ...fields });
}

/** Three places near Lysekil, closest first, and one on Gotland. */
export const PLACES = [
  buildNamedPlace('Hundkaféet', {
    category: 'fika',
    lat: 58.33,
    lon: 11.45,
    tags: ['dog', 'rain'],
    popularity: 10,
  }),
  buildNamedPlace('Smögen', {
    tags: ['dog'],
    popularity: 90,
    hours: ALL_DAY_HOURS,
    averageRating: 4.7,
    reviewCount: 3,
  }),
  buildNamedPlace('Gårdsbutiken', {
    category: 'farm_shop',
    lat: 58.6,
    lon: 11.4,
    tags: ['rain'],
    popularity: 40,
    isGem: true,
  }),
  buildNamedPlace('Själsö bageri', {
    category: 'fika',
    lat: 57.69,
    lon: 18.35,
    town: 'Visby',
    popularity: 60,
    isGem: true,
  }),
];

// FlashList recycles its cells, so their order in the tree is not their order on screen.
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

export function getRowNames() {
  return screen
    .queryAllByTestId('place-row')
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((row) => within(row).getAllByText(/./)[0].props.children);
}

export function getMapProps() {
  return screen.UNSAFE_getAllByType(FakeMapView)[0].props;
}

export function getPinIds() {
  return getMapProps().places.map((place) => place.id);
}

export async function pressControl(role: 'tab' | 'checkbox', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export async function panMap(center) {
  fireEvent(screen.getByTestId('map'), 'cameraIdle', { center, zoom: 9 });
  await settleApp();
}
