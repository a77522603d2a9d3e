import limits from '../../../apps/mobile/src/api/limits.json';
import type { Schemas } from '../../../apps/mobile/src/api/types';
import { buildErrorResponse, type FakeApp } from '../http';
import type { FakeAccount, FakeState } from '../state';

function updateProfileStatus({ user, password }: FakeAccount): void {
  user.needsProfileSetup = password === null || user.displayName === '';
}

export function registerAccountRoutes(app: FakeApp, state: FakeState): void {
  app.get('/account', (context) => context.json(context.var.account.user));

  app.get('/account/export', (context) => {
    const body: Pick<Schemas['AccountExport'], 'account'> = { account: context.var.account.user };
    return context.json(body);
  });

  app.patch('/account', async (context) => {
    const { account } = context.var;

    Object.assign(account.user, await context.req.json<Schemas['AccountUpdate']>());
    updateProfileStatus(account);
    return context.json(account.user);
  });

  app.put('/account/password', async (context) => {
    const { account, session } = context.var;
    const { newPassword, currentPassword } = await context.req.json<Schemas['PasswordChange']>();

    if (newPassword.length < limits.PasswordChange.newPassword.minLength) {
      return buildErrorResponse(422, 'invalid_request');
    }
    const needsCurrentPassword = account.password !== null && !session.canResetPassword;
    if (needsCurrentPassword && currentPassword !== account.password) {
      return buildErrorResponse(
        403,
        currentPassword ? 'wrong_password' : 'current_password_required',
      );
    }

    account.password = newPassword;
    session.canResetPassword = false;
    updateProfileStatus(account);
    state.revokeSessions((other) => other.userId === session.userId && other !== session);
    return context.body(null, 204);
  });

  app.delete('/account', (context) => {
    const userId = context.var.account.user.id;

    state.accounts.delete(userId);
    state.revokeSessions((session) => session.userId === userId);
    state.publish({ type: 'accountDeleted', userId });
    return context.body(null, 204);
  });

  app.post('/usage-events', (context) => context.body(null, 204));
}
