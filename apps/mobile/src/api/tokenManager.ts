import type { Keychain } from '../platform/types';
import * as v from '../treeShaken/valibot';
import { readResponse, type ApiClient } from './client';
import { ApiError, ignoreRequestError } from './errors';
import { createTaskQueue } from './taskQueue';
import type { Transport } from './transport';
import type { Session } from './types';

const storedTokensSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(1),
    userId: v.string(),
    sessionToken: v.string(),
    refreshToken: v.string(),
  }),
);

type Tokens = v.InferOutput<typeof storedTokensSchema>;
type TokenPair = Pick<Session, 'sessionToken' | 'refreshToken'>;

export interface TokenManager {
  /** Reads the keychain, and returns whether it holds tokens of `userId`. */
  restore(userId: string): Promise<boolean>;
  /** Stores a new session, and revokes the one that it replaces. */
  replace(session: Session): Promise<void>;
  /** Deletes the tokens, and revokes their session if the server is reachable. */
  clear(): Promise<void>;
  revoke(tokens: TokenPair): void;
  /** Throws a 401 ApiError unless `userId` is signed in. */
  getSessionToken(userId: string): string;
  /** Replaces `rejectedToken`. Concurrent callers share one request. */
  refresh(rejectedToken: string): Promise<void>;
}

interface TokenManagerDependencies {
  keychain: Keychain;
  publicApi: ApiClient;
  onSessionRejected: (error: unknown) => void;
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function createTokenManager({
  keychain,
  publicApi,
  onSessionRejected,
}: TokenManagerDependencies): TokenManager {
  let tokens: Tokens | null = null;
  let pendingRefresh: Promise<void> | null = null;
  // A keychain write takes time, and a refresh must not overwrite a sign-in or undo a sign-out.
  const enqueueTokenChange = createTaskQueue();

  function requestRefresh(refreshToken: string, userId?: string): Promise<Session> {
    return readResponse(publicApi.POST('/auth/refresh', { body: { refreshToken, userId } }));
  }

  async function requestLogout({ sessionToken }: TokenPair): Promise<void> {
    const headers = { Authorization: `Bearer ${sessionToken}` };
    await readResponse(publicApi.POST('/auth/logout', { headers }));
  }

  function revoke(revokedTokens: TokenPair): void {
    requestLogout(revokedTokens)
      .catch(async (error: unknown) => {
        if (!isUnauthorized(error)) {
          throw error;
        }
        await requestLogout(await requestRefresh(revokedTokens.refreshToken));
      })
      .catch(ignoreRequestError);
  }

  // The keychain is written first: the server invalidates the old tokens once the new ones are used.
  async function saveTokens({ user, sessionToken, refreshToken }: Session): Promise<void> {
    const newTokens: Tokens = { version: 1, userId: user.id, sessionToken, refreshToken };
    await keychain.writeSecret(JSON.stringify(newTokens));
    tokens = newTokens;
  }

  async function discardRejectedTokens(rejectedTokens: Tokens, error: unknown): Promise<void> {
    if (tokens === rejectedTokens) {
      tokens = null;
      onSessionRejected(error);
      await keychain.deleteSecret();
    }
  }

  async function rotateTokens(oldTokens: Tokens): Promise<void> {
    try {
      const session = await requestRefresh(oldTokens.refreshToken, oldTokens.userId);
      await enqueueTokenChange(async () => {
        if (tokens === oldTokens) {
          await saveTokens(session);
        }
      });
    } catch (error) {
      if (isUnauthorized(error)) {
        await enqueueTokenChange(() => discardRejectedTokens(oldTokens, error));
      }
      throw error;
    }
  }

  async function replaceTokens(session: Session): Promise<void> {
    const oldTokens = tokens;
    await saveTokens(session);
    if (oldTokens) {
      revoke(oldTokens);
    }
  }

  async function clearTokens(): Promise<void> {
    if (tokens) {
      revoke(tokens);
    }
    tokens = null;
    await keychain.deleteSecret();
  }

  return {
    revoke,
    replace: (session) => enqueueTokenChange(() => replaceTokens(session)),
    clear: () => enqueueTokenChange(clearTokens),

    async restore(userId) {
      const result = v.safeParse(storedTokensSchema, await keychain.readSecret());
      tokens = result.success && result.output.userId === userId ? result.output : null;
      return tokens !== null;
    },

    getSessionToken(userId) {
      if (tokens?.userId !== userId) {
        throw new ApiError(401, null);
      }
      return tokens.sessionToken;
    },

    async refresh(rejectedToken) {
      if (tokens?.sessionToken !== rejectedToken) {
        return;
      }

      pendingRefresh ??= rotateTokens(tokens).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    },
  };
}

/** Sends requests as `userId` and never as another user. A 401 refreshes and retries once. */
export function createUserTransport(
  transport: Transport,
  tokenManager: TokenManager,
  userId: string,
): Transport {
  function sendWithToken(request: Request, sessionToken: string): Promise<Response> {
    request.headers.set('Authorization', `Bearer ${sessionToken}`);
    return transport(request);
  }

  return async (request) => {
    const retryRequest = request.clone();
    const sessionToken = tokenManager.getSessionToken(userId);

    const response = await sendWithToken(request, sessionToken);
    if (response.status !== 401) {
      return response;
    }

    await tokenManager.refresh(sessionToken);
    return sendWithToken(retryRequest, tokenManager.getSessionToken(userId));
  };
}
