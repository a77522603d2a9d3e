import { readResponse, type ApiClient } from '../../apps/mobile/src/api/client';
import { ApiError, NetworkError } from '../../apps/mobile/src/api/errors';
import { startSession } from '../../dev/fake-server/routes/auth';
import { OTHER_TRAVELLER } from '../support/testPhone';
import { setUpSession } from '../support/userServices';

function fetchAccount(api: ApiClient) {
  return readResponse(api.GET('/account'));
}

afterEach(() => jest.useRealTimers());

describe('token refresh', () => {
  it('makes one refresh request for concurrent 401 responses', async () => {
    const { server, api } = await setUpSession();
    server.state.expireSessionTokens();

    await Promise.all([readResponse(api.GET('/places')), readResponse(api.GET('/account'))]);

    expect(server.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
  });

  it('resends the body of a request after a refresh', async () => {
    const { server, api } = await setUpSession();
    server.state.expireSessionTokens();

    const user = await readResponse(api.PATCH('/account', { body: { displayName: 'Annika' } }));

    expect(user.displayName).toBe('Annika');
  });

  it('stays signed in after a lost refresh response', async () => {
    const { server, tokenManager, userId, api } = await setUpSession();
    server.state.expireSessionTokens();
    server.switches.dropsResponses = true;
    await expect(tokenManager.refresh(tokenManager.getSessionToken(userId))).rejects.toThrow(
      NetworkError,
    );

    server.switches.dropsResponses = false;

    await expect(fetchAccount(api)).resolves.toMatchObject({ id: userId });
  });

  it('stays signed in when the refresh fails with a server error', async () => {
    const { server, tokenManager, userId, sessionStore } = await setUpSession();
    server.switches.errorStatus = 503;

    await expect(tokenManager.refresh(tokenManager.getSessionToken(userId))).rejects.toThrow(
      ApiError,
    );

    expect(sessionStore.getState().status).toBe('signedIn');
  });

  it('does not use new tokens that the keychain failed to store', async () => {
    const { server, platform, tokenManager, userId, api } = await setUpSession();
    const oldToken = tokenManager.getSessionToken(userId);
    server.state.expireSessionTokens();
    jest.spyOn(platform.keychain, 'writeSecret').mockRejectedValue(new Error('Keychain error'));

    await expect(fetchAccount(api)).rejects.toThrow('Keychain error');

    expect(tokenManager.getSessionToken(userId)).toBe(oldToken);
  });

  it('expires the session when the server rejects the refresh token', async () => {
    const { server, sessionStore, api } = await setUpSession();
    server.state.revokeSessions();

    await expect(fetchAccount(api)).rejects.toMatchObject({ status: 401 });

    expect(sessionStore.getState().status).toBe('expired');
  });
});

describe('requests', () => {
  it('times out after 15 seconds', async () => {
    const { server, api } = await setUpSession();
    jest.useFakeTimers();
    server.switches.latencyMs = 60_000;

    const assertion = expect(fetchAccount(api)).rejects.toThrow(NetworkError);
    await jest.advanceTimersByTimeAsync(15_000);

    await assertion;
  });

  it('treats the page of a captive portal as a network error', async () => {
    const { server, api } = await setUpSession();
    server.fetch = async () => new Response('<html>Log in to the Wi-Fi</html>');

    await expect(fetchAccount(api)).rejects.toThrow(NetworkError);
  });

  it('sends nothing for a user after another has signed in', async () => {
    const { server, sessionStore, api } = await setUpSession();
    const otherAccount = server.state.findAccount(OTHER_TRAVELLER.email)!;
    await sessionStore.getState().startSession(startSession(server.state, otherAccount));

    await expect(fetchAccount(api)).rejects.toMatchObject({ status: 401 });

    expect(server.requests.map(({ path }) => path)).not.toContain('/account');
  });
});
