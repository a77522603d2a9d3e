import type { Schemas, Session } from '../../../apps/mobile/src/api/types';
import { buildErrorResponse, type FakeApp } from '../http';
import type { FakeAccount, FakeMail, FakeSession, FakeState } from '../state';

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function issueTokens(session: FakeSession, { user }: FakeAccount): Session {
  const sessionToken = crypto.randomUUID();
  const refreshToken = crypto.randomUUID();
  session.sessionTokens.add(sessionToken);
  session.refreshTokens.add(refreshToken);

  return { sessionToken, refreshToken, user, canResetPassword: session.canResetPassword };
}

export function startSession(
  state: FakeState,
  account: FakeAccount,
  canResetPassword = false,
): Session {
  const session: FakeSession = {
    userId: account.user.id,
    sessionTokens: new Set(),
    refreshTokens: new Set(),
    canResetPassword,
  };
  state.sessions.add(session);

  return issueTokens(session, account);
}

/** Returns the code that the mail's link carries. */
export function sendMail(state: FakeState, email: string, purpose: FakeMail['purpose']): string {
  const code = crypto.randomUUID();
  state.mails.push({ email, purpose, code, isRedeemed: false });

  return code;
}

/** Registers the public routes, and then the authentication that guards every later route. */
export function registerAuthRoutes(app: FakeApp, state: FakeState): void {
  app.post('/auth/login', async (context) => {
    const { email, password } = await context.req.json<Schemas['LoginRequest']>();
    const account = state.findAccount(normalizeEmail(email));

    if (!account) {
      return buildErrorResponse(401, 'unknown_email');
    }
    if (account.password !== password) {
      return buildErrorResponse(401, 'wrong_password');
    }
    return context.json(startSession(state, account));
  });

  app.post('/auth/register', async (context) => {
    const email = normalizeEmail((await context.req.json<Schemas['RegistrationRequest']>()).email);

    sendMail(state, email, state.findAccount(email) ? 'sign_in' : 'sign_up');
    return context.body(null, 202);
  });

  app.post('/auth/link', async (context) => {
    const { email, purpose } = await context.req.json<Schemas['LinkRequest']>();
    if (!state.findAccount(normalizeEmail(email))) {
      return buildErrorResponse(404, 'unknown_email');
    }

    sendMail(state, normalizeEmail(email), purpose ?? 'sign_in');
    return context.body(null, 202);
  });

  app.post('/auth/link/verify', async (context) => {
    const { code } = await context.req.json<Schemas['LinkVerificationRequest']>();
    const mail = state.mails.find((candidate) => candidate.code === code);
    if (!mail || mail.isRedeemed) {
      return buildErrorResponse(401, 'invalid_link');
    }

    mail.isRedeemed = true;
    const account = state.findAccount(mail.email) ?? state.addAccount(mail.email, null);
    return context.json(startSession(state, account, mail.purpose === 'password_reset'));
  });

  app.post('/auth/refresh', async (context) => {
    const { refreshToken, userId } = await context.req.json<Schemas['RefreshRequest']>();
    const session = [...state.sessions].find(({ refreshTokens }) =>
      refreshTokens.has(refreshToken),
    );
    const account = session && state.accounts.get(session.userId);

    if (account) {
      return context.json(issueTokens(session, account));
    }

    const isDeleted = userId && !state.accounts.has(userId);
    return buildErrorResponse(401, isDeleted ? 'account_deleted' : 'invalid_refresh_token');
  });

  app.use(async (context, next) => {
    const sessionToken = context.req.header('Authorization')?.replace('Bearer ', '');
    const session = state.findSession(sessionToken ?? '');
    const account = session && state.accounts.get(session.userId);
    if (!account) {
      return buildErrorResponse(401, 'unauthorized');
    }

    context.set('session', session);
    context.set('account', account);
    return next();
  });

  app.post('/auth/logout', (context) => {
    state.revokeSessions((session) => session === context.var.session);
    return context.body(null, 204);
  });
}
