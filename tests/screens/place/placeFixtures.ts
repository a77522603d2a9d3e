import { createApiClient } from '../../../apps/mobile/src/api/client';
import { saveReview } from '../../../apps/mobile/src/api/reviews';
import type { OpeningHours, Place } from '../../../apps/mobile/src/api/types';
import { FAKE_API_URL } from '../../../dev/fake-server/fakeServer';
import { startSession } from '../../../dev/fake-server/routes/auth';
import { buildPlace } from '../../support/places';
import { launchApp } from '../../support/renderApp';
import {
  createTestPhone,
  storeSession,
  type TestPhone,
  type TestPhoneOptions,
} from '../../support/testPhone';

const PLACE_ID = 'smogen';

export const FRIDAY_HOURS: OpeningHours = {
  timezone: 'Europe/Stockholm',
  weekly: [[], [], [], [], [{ open: '10:00', close: '16:00' }], [], []],
  seasons: [],
  exceptions: [],
};

/** A signed-in phone that opens Smögen when the app launches. */
export async function preparePhone(fields: Partial<Place> = {}, options: TestPhoneOptions = {}) {
  const phone = createTestPhone({
    initialUrl: `smultron://places/${PLACE_ID}`,
    ...options,
    places: [buildPlace({ id: PLACE_ID, name: 'Smögen', ...fields }), ...(options.places ?? [])],
  });
  await storeSession(phone);

  return phone;
}

export async function launchPlace(fields?: Partial<Place>, options?: TestPhoneOptions) {
  return launchApp(await preparePhone(fields, options));
}

/** Reviews Smögen from another device. An unknown `email` gets an account. */
export function addReview({ server }: TestPhone, email: string, rating: number, text: string) {
  const account =
    server.state.findAccount(email) ??
    server.state.addAccount(email, 'unused', { displayName: 'Test Author' });
  const { sessionToken } = startSession(server.state, account);
  const api = createApiClient(FAKE_API_URL, (request) => {
    request.headers.set('Authorization', `Bearer ${sessionToken}`);
    return server.fetch(request);
  });

  return saveReview(api, PLACE_ID, { rating, text }, false);
}
