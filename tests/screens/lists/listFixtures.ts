import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Place, Schemas } from '../../../apps/mobile/src/api/types';
import { FAKE_API_URL } from '../../../dev/fake-server/fakeServer';
import { startSession } from '../../../dev/fake-server/routes/auth';
import { buildPlace } from '../../support/places';
import { launchApp, openTab, pressButton, settleApp } from '../../support/renderApp';
import { createTestPhone, storeSession, TRAVELLER, type TestPhone } from '../../support/testPhone';

export const VAXJO = buildPlace({ id: 'vaxjo', name: 'Växjö', lat: 56.8777, lon: 14.8091 });
export const KALMAR = buildPlace({ id: 'kalmar', name: 'Kalmar', lat: 56.6634, lon: 16.3568 });
export const BORGHOLM = buildPlace({
  id: 'borgholm',
  name: 'Borgholm',
  lat: 56.8793,
  lon: 16.6563,
});

type ListWrite = Schemas['TripListWrite'];

export function buildList(
  name: string,
  places: Pick<Place, 'id'>[] = [],
  fields?: Partial<ListWrite>,
): ListWrite {
  const items = places.map(({ id }, position) => ({ placeId: id, position }));

  return { id: name, name, items, updatedAt: new Date().toISOString(), ...fields };
}

export function buildManyPlaces(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildPlace({ id: `place-${index}`, lat: 57 + index / 100, lon: 15 }),
  );
}

/** Writes lists as the traveller's other phone would. */
export async function putLists({ server }: TestPhone, lists: ListWrite[]) {
  const { sessionToken } = startSession(server.state, server.state.findAccount(TRAVELLER.email)!);

  await server.fetch(
    new Request(`${FAKE_API_URL}/lists`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${sessionToken}` },
      body: JSON.stringify({ lists }),
    }),
  );
}

export async function launchListsTab(lists: ListWrite[], places = [VAXJO, KALMAR, BORGHOLM]) {
  const phone = createTestPhone({ places });
  await storeSession(phone);
  await putLists(phone, lists);
  await launchApp(phone);
  await openTab('Lists');

  return phone;
}

/** Opens a list named Summer that holds `stops`. */
export async function launchListDetail(
  stops: Place[],
  { otherPlaces = [] as Place[], departureAt = null as string | null } = {},
) {
  const phone = await launchListsTab(
    [buildList('Summer', stops, { departureAt })],
    [...stops, ...otherPlaces],
  );
  await pressButton(/^Summer, /);

  return phone;
}

export function getStop(name: string) {
  return screen.getAllByTestId('stop').find((stop) => within(stop).queryByText(name))!;
}

/** A row's texts are its number, its name and its status. */
export function getStopNames() {
  return screen
    .getAllByTestId('stop')
    .map((stop) => within(stop).getAllByText(/./)[1].props.children);
}

export async function openStopMenu(name: string) {
  fireEvent.press(getStop(name));
  await settleApp();
}
