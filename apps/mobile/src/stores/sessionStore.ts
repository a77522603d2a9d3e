import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TokenManager } from '../api/tokenManager';
import type { Session, User } from '../api/types';
import type { KeyValueStorage } from '../platform/types';
import * as v from '../treeShaken/valibot';
import { preferencesSchema } from './settingsStore';
import { readStoredValue, writeStoredValue } from './storage';

const SESSION_KEY = 'session';

const storedSessionSchema = v.object({
  version: v.literal(1),
  user: v.object({
    ...preferencesSchema.entries,
    id: v.string(),
    email: v.string(),
    displayName: v.string(),
    needsProfileSetup: v.boolean(),
    createdAt: v.string(),
  }),
});

export interface SessionState {
  /**
   * `expired` keeps `user` and their local data until someone signs in. `deleted` lasts until
   * startBackgroundSync has begun to erase that data.
   */
  status: 'restoring' | 'signedOut' | 'expired' | 'deleted' | 'signedIn';
  user: User | null;
  /** True after a password reset link, until the password is changed or the step is skipped. */
  canResetPassword: boolean;
  restore(): Promise<void>;
  startSession(session: Session): Promise<void>;
  /** Ignores a late response about a user who is no longer signed in. */
  updateUser(user: User): void;
  finishPasswordReset(): void;
  expireSession(): void;
  markAccountDeleted(): void;
  endSession(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

interface SessionDependencies {
  storage: KeyValueStorage;
  tokenManager: TokenManager;
  onStorageError(error: unknown): void;
}

export function createSessionStore({
  storage,
  tokenManager,
  onStorageError,
}: SessionDependencies): SessionStore {
  function saveUser(user: User): Promise<void> {
    return writeStoredValue(storage, SESSION_KEY, { version: 1, user }).catch(onStorageError);
  }

  return createStore<SessionState>((set, get) => ({
    status: 'restoring',
    user: null,
    canResetPassword: false,
    finishPasswordReset: () => set({ canResetPassword: false }),
    expireSession: () => set({ status: 'expired', canResetPassword: false }),
    markAccountDeleted: () => set({ status: 'deleted' }),

    async restore() {
      let user: User | null = null;
      let hasTokens = false;

      try {
        user = (await readStoredValue(storage, SESSION_KEY, storedSessionSchema))?.user ?? null;
        if (user) {
          hasTokens = await tokenManager.restore(user.id);
        } else {
          // The iOS keychain survives an uninstall, and storage does not.
          await tokenManager.clear();
        }
      } finally {
        const statusWithoutTokens = user ? 'expired' : 'signedOut';
        set({ user, status: hasTokens ? 'signedIn' : statusWithoutTokens });
      }
    },

    async startSession(session) {
      const { user, canResetPassword } = session;
      await tokenManager.replace(session);
      // The previous user's services have lost their tokens, so they must stop before any I/O.
      set({ status: 'signedIn', user, canResetPassword });
      await saveUser(user);
    },

    updateUser(user) {
      if (get().user?.id === user.id) {
        set({ user });
        void saveUser(user);
      }
    },

    async endSession() {
      set({ status: 'signedOut', user: null, canResetPassword: false });
      await Promise.all([tokenManager.clear(), storage.removeMany([SESSION_KEY])]);
    },
  }));
}
