import { createStore, type StoreApi } from 'zustand/vanilla';

import { readResponse, type ApiClient } from '../api/client';
import type { TokenManager } from '../api/tokenManager';
import type { Session } from '../api/types';
import { parseAppLink } from '../domain/appLinks';
import type { PlatformAdapters, Unsubscribe } from '../platform/types';
import type { SessionStore } from './sessionStore';

// Android delivers the launch intent again when it recreates the activity. The code is spent, so
// storing it discloses nothing.
const REDEEMED_CODE_KEY = 'redeemedLinkCode';

export type SignInLink =
  | { status: 'verifying' }
  | { status: 'failed'; code: string; error: unknown }
  | { status: 'otherAccount'; session: Session };

interface LinkState {
  signInLink: SignInLink | null;
  /** The place of a shared link. It waits here until the user is signed in. */
  pendingPlaceId: string | null;
  /** Handles links once `sessionRestored` has settled. */
  startListening(sessionRestored: Promise<void>): Unsubscribe;
  redeemCode(code: string): Promise<void>;
  switchAccount(session: Session): Promise<void>;
  dismissSignInLink(): void;
  clearPendingPlace(): void;
}

export type LinkStore = StoreApi<LinkState>;

interface LinkDependencies {
  platform: PlatformAdapters;
  publicApi: ApiClient;
  tokenManager: TokenManager;
  sessionStore: SessionStore;
  onStorageError(error: unknown): void;
}

export function createLinkStore({
  platform,
  publicApi,
  tokenManager,
  sessionStore,
  onStorageError,
}: LinkDependencies): LinkStore {
  const { links, storage, config, crashReporter } = platform;
  const activeCodes = new Set<string>();

  return createStore<LinkState>((set, get) => {
    async function startLinkSession(session: Session): Promise<void> {
      await sessionStore.getState().startSession(session);
      set({ signInLink: null });
    }

    async function verifyCode(code: string): Promise<void> {
      set({ signInLink: { status: 'verifying' } });
      const session = await readResponse(publicApi.POST('/auth/link/verify', { body: { code } }));
      await storage.setItem(REDEEMED_CODE_KEY, code).catch(onStorageError);

      const { status, user } = sessionStore.getState();
      if (status === 'signedIn' && user?.id !== session.user.id) {
        set({ signInLink: { status: 'otherAccount', session } });
      } else {
        await startLinkSession(session);
      }
    }

    async function handleUrl(url: string | null, isLaunchUrl: boolean): Promise<void> {
      const link = url === null ? null : parseAppLink(url, config.apiUrl);

      if (link?.type === 'place') {
        set({ pendingPlaceId: link.placeId });
      } else if (link?.type === 'signIn') {
        const isRedeemed = (await storage.getItem(REDEEMED_CODE_KEY)) === link.code;
        const isSignedIn = sessionStore.getState().status === 'signedIn';
        if (!isRedeemed || !(isLaunchUrl || isSignedIn)) {
          await get().redeemCode(link.code);
        }
      }
    }

    return {
      signInLink: null,
      pendingPlaceId: null,
      clearPendingPlace: () => set({ pendingPlaceId: null }),

      startListening(sessionRestored) {
        sessionRestored
          .then(async () => handleUrl(await links.getInitialUrl(), true))
          .catch(crashReporter.reportError);

        return links.subscribe((url) => {
          sessionRestored.then(() => handleUrl(url, false)).catch(crashReporter.reportError);
        });
      },

      async redeemCode(code) {
        if (activeCodes.has(code)) {
          return;
        }

        activeCodes.add(code);
        try {
          await verifyCode(code);
        } catch (error) {
          set({ signInLink: { status: 'failed', code, error } });
        } finally {
          activeCodes.delete(code);
        }
      },

      async switchAccount(session) {
        // This hides the question: a second answer would revoke the session that the first started.
        set({ signInLink: { status: 'verifying' } });
        try {
          await startLinkSession(session);
        } catch (error) {
          onStorageError(error);
          set({ signInLink: { status: 'otherAccount', session } });
        }
      },

      dismissSignInLink() {
        const { signInLink } = get();
        if (signInLink?.status === 'otherAccount') {
          tokenManager.revoke(signInLink.session);
        }
        set({ signInLink: null });
      },
    };
  });
}
