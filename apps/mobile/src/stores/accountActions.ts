import { readResponse, type ApiClient } from '../api/client';
import { ignoreRequestError } from '../api/errors';
import { createTaskQueue } from '../api/taskQueue';
import type { Schemas } from '../api/types';
import { coalesceCalls } from './coalesceCalls';
import type { Services } from './services';
import { USER_KEY_PREFIX, type UserStorage } from './storage';

export interface AccountActions {
  /** Sends pending preference changes and reads the account. A failure leaves them pending. */
  sync(): Promise<void>;
  changeDisplayName(displayName: string): Promise<void>;
  changePassword(passwords: Schemas['PasswordChange']): Promise<void>;
  completeProfile(profile: { displayName: string; newPassword: string }): Promise<void>;
  /** Opens the share sheet with everything that the server holds about the user. */
  exportData(): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Removes from the phone an account that the server no longer has. */
  eraseDeletedAccount(): Promise<void>;
}

export function createAccountActions(
  { platform, i18n, feedbackStore, sessionStore, settingsStore }: Services,
  api: ApiClient,
  userStorage: UserStorage,
): AccountActions {
  const { updateUser, finishPasswordReset, endSession } = sessionStore.getState();
  // Each response holds the whole account, so a late one would restore withdrawn consent.
  const enqueueAccountRequest = createTaskQueue();

  async function syncAccount(): Promise<void> {
    const { pendingChanges } = settingsStore.getState();
    if (Object.keys(pendingChanges).length === 0) {
      updateUser(await readResponse(api.GET('/account')));
      return;
    }

    const user = await readResponse(api.PATCH('/account', { body: pendingChanges }));
    if (settingsStore.getState().ownerId === user.id) {
      settingsStore.getState().confirmChanges(pendingChanges);
    }
    updateUser(user);
  }

  const sync = coalesceCalls(() => enqueueAccountRequest(syncAccount).catch(ignoreRequestError));

  function changeDisplayName(displayName: string): Promise<void> {
    return enqueueAccountRequest(async () => {
      updateUser(await readResponse(api.PATCH('/account', { body: { displayName } })));
    });
  }

  async function changePassword(passwords: Schemas['PasswordChange']): Promise<void> {
    await readResponse(api.PUT('/account/password', { body: passwords }));
    finishPasswordReset();
  }

  async function signOut(): Promise<void> {
    // The session ends at once, and a failed cleanup step must not stop the others.
    await Promise.allSettled([
      endSession(),
      userStorage.erase(),
      platform.sharing.deleteSharedFiles(),
    ]);
  }

  async function eraseDeletedAccount(): Promise<void> {
    await Promise.allSettled([signOut(), platform.imageCache.clear()]);
    feedbackStore.getState().showToast({ message: i18n.t('settings:deleteAccount.deleted') });
    settingsStore.getState().reset();

    // Another user's unsynced edits on this phone are not this user's to delete.
    const keys = await platform.storage.getAllKeys();
    await platform.storage.removeMany(keys.filter((key) => !key.startsWith(USER_KEY_PREFIX)));
  }

  return {
    sync,
    changeDisplayName,
    changePassword,
    signOut,
    eraseDeletedAccount,

    async completeProfile({ displayName, newPassword }) {
      // The name goes first because it can be sent again; a second password needs the current one.
      await changeDisplayName(displayName);
      try {
        await changePassword({ newPassword });
      } finally {
        await sync();
      }
    },

    async exportData() {
      const accountData = await readResponse(api.GET('/account/export'));

      await platform.sharing.shareFile({
        fileName: 'smultron-data.json',
        mimeType: 'application/json',
        content: JSON.stringify(accountData, null, 2),
      });
    },

    async deleteAccount() {
      await readResponse(api.DELETE('/account'));
      await eraseDeletedAccount();
    },
  };
}
