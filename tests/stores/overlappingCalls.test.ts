import { startSession } from '../../dev/fake-server/routes/auth';
import { OTHER_TRAVELLER, type TestPhone } from '../support/testPhone';
import { setUpSession } from '../support/userServices';

const DELAY_MS = 50;

/** Delays the next call of a method, or its result, and resolves when that delay starts. */
function delayNextCall(target, methodName: string, delayedPart: 'call' | 'result') {
  const method = target[methodName];

  return new Promise<void>((onDelayStart) => {
    function waitForDelay() {
      onDelayStart();
      return new Promise((resolve) => setTimeout(resolve, DELAY_MS));
    }

    jest.spyOn(target, methodName).mockImplementationOnce((...parameters) => {
      return delayedPart === 'call'
        ? waitForDelay().then(() => method(...parameters))
        : method(...parameters).finally(waitForDelay);
    });
  });
}

function createOtherSession({ state }: TestPhone['server']) {
  return startSession(state, state.findAccount(OTHER_TRAVELLER.email)!);
}

describe('a refresh that is writing the keychain', () => {
  async function startRefresh() {
    const services = await setUpSession();
    const { platform, tokenManager, userId } = services;
    const writeStarted = delayNextCall(platform.keychain, 'writeSecret', 'call');
    const refresh = tokenManager.refresh(tokenManager.getSessionToken(userId));
    await writeStarted;

    return { ...services, refresh };
  }

  it('leaves no tokens after a sign-out', async () => {
    const { platform, account, refresh } = await startRefresh();

    await Promise.all([refresh, account.signOut()]);

    expect(await platform.keychain.readSecret()).toBeNull();
  });

  it('does not replace the tokens of the next user', async () => {
    const { server, sessionStore, tokenManager, refresh } = await startRefresh();
    const session = createOtherSession(server);

    await Promise.all([refresh, sessionStore.getState().startSession(session)]);

    expect(tokenManager.getSessionToken(session.user.id)).toBe(session.sessionToken);
  });
});

describe('an account switch', () => {
  it('changes the user together with the tokens while storage is slow', async () => {
    const { server, storage, sessionStore } = await setUpSession();
    const session = createOtherSession(server);
    const writeStarted = delayNextCall(storage, 'setItem', 'call');

    const accountSwitch = sessionStore.getState().startSession(session);
    await writeStarted;

    expect(sessionStore.getState().user?.id).toBe(session.user.id);
    await accountSwitch;
  });
});

describe('a late account response', () => {
  it('does not restore withdrawn consent', async () => {
    const { server, account, settingsStore } = await setUpSession({ shareUsage: true });
    const responseDelayed = delayNextCall(server, 'fetch', 'result');
    const nameChange = account.changeDisplayName('Annika');
    await responseDelayed;

    settingsStore.getState().changePreferences({ shareUsage: false });
    await Promise.all([nameChange, account.sync()]);

    expect(settingsStore.getState().preferences.shareUsage).toBe(false);
  });

  it('does not restore the previous display name', async () => {
    const { server, account, sessionStore } = await setUpSession();
    const responseDelayed = delayNextCall(server, 'fetch', 'result');
    const sync = account.sync();
    await responseDelayed;

    await Promise.all([sync, account.changeDisplayName('Annika')]);

    expect(sessionStore.getState().user?.displayName).toBe('Annika');
  });
});
