import { startSession } from '../../dev/fake-server/routes/auth';
import { OTHER_TRAVELLER } from '../support/testPhone';
import { setUpSession } from '../support/userServices';

describe('the feedback of a session', () => {
  it('cancels an open confirmation on expiry', async () => {
    const { feedbackStore, sessionStore } = await setUpSession();
    const { confirm, answerConfirmation } = feedbackStore.getState();
    const answer = confirm({ title: 'Sign out?', message: '', confirmLabel: 'Sign out' });

    sessionStore.getState().expireSession();
    answerConfirmation(true);

    expect(await answer).toBe(false);
  });

  it('removes a toast when another user signs in', async () => {
    const { server, feedbackStore, sessionStore } = await setUpSession();
    const otherAccount = server.state.findAccount(OTHER_TRAVELLER.email)!;
    feedbackStore.getState().showToast({ message: 'Summer was deleted' });

    await sessionStore.getState().startSession(startSession(server.state, otherAccount));

    expect(feedbackStore.getState().toast).toBeNull();
  });

  it('keeps a toast during an account sync', async () => {
    const { account, feedbackStore } = await setUpSession();
    feedbackStore.getState().showToast({ message: 'Summer was deleted' });

    await account.sync();

    expect(feedbackStore.getState().toast).not.toBeNull();
  });
});

describe('a failed cleanup step', () => {
  it.each([
    ['sharing', 'deleteSharedFiles'],
    ['imageCache', 'clear'],
    ['keychain', 'deleteSecret'],
  ])('in %s.%s does not stop an account deletion', async (adapterName, methodName) => {
    const { platform, storage, account } = await setUpSession();
    jest.spyOn(platform[adapterName], methodName).mockRejectedValue(new Error('I/O error'));

    await account.deleteAccount();

    expect([...storage.values.keys()]).toEqual([]);
  });
});
