import { createApiClient, readResponse, type ApiClient } from '../../apps/mobile/src/api/client';
import type { Session } from '../../apps/mobile/src/api/types';
import { createFakeServer, FAKE_API_URL } from '../../dev/fake-server/fakeServer';
import { TEST_STACK } from '../../dev/stack/addresses';
import { createTestEmail, waitForLinkCode } from '../../dev/stack/testAccounts';
import { buildPlace } from '../support/places';

interface ContractTarget {
  name: string;
  createClient(session?: Pick<Session, 'sessionToken'>): ApiClient;
  readLinkCode(email: string): Promise<string>;
}

/** Places that both servers have, and that the dev seed leaves without reviews. */
export const PLACE_IDS = ['beijershamn', 'figeholm', 'halltorps-hage'] as const;

function defineTarget(
  name: string,
  baseUrl: string,
  fetchRequest: (request: Request) => Promise<Response>,
  readLinkCode: ContractTarget['readLinkCode'],
): ContractTarget {
  return {
    name,
    readLinkCode,
    createClient: (session) =>
      createApiClient(baseUrl, (request) => {
        if (session) {
          request.headers.set('Authorization', `Bearer ${session.sessionToken}`);
        }
        return fetchRequest(request);
      }),
  };
}

const fakeServer = createFakeServer();
PLACE_IDS.forEach((id) => fakeServer.state.savePlace(buildPlace({ id })));

const FAKE_TARGET = defineTarget(
  'fake server',
  FAKE_API_URL,
  fakeServer.fetch,
  async (email) => fakeServer.state.mails.findLast((mail) => mail.email === email)!.code,
);
const REAL_TARGET = defineTarget('real server', TEST_STACK.apiUrl, fetch, waitForLinkCode);

/** `npm test` runs the suite inside the test stack. Plain `jest` runs it on the fake alone. */
export const CONTRACT_TARGETS =
  process.env.SMULTRON_TEST_STACK === 'running' ? [FAKE_TARGET, REAL_TARGET] : [FAKE_TARGET];

export async function signUp(target: ContractTarget, displayName = 'Test Traveller') {
  const email = createTestEmail();
  const password = 'a password for tests';
  const publicApi = target.createClient();

  await readResponse(publicApi.POST('/auth/register', { body: { email } }));
  const code = await target.readLinkCode(email);
  const session = await readResponse(publicApi.POST('/auth/link/verify', { body: { code } }));

  const api = target.createClient(session);
  await readResponse(api.PUT('/account/password', { body: { newPassword: password } }));
  await readResponse(api.PATCH('/account', { body: { displayName } }));

  return { email, password, session, api };
}
