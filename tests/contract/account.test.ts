import { readResponse } from '../../apps/mobile/src/api/client';
import { CONTRACT_TARGETS, signUp } from './contractTargets';

describe.each(CONTRACT_TARGETS)('the account on the $name', (target) => {
  it('changes only the fields that are sent', async () => {
    const { api } = await signUp(target, 'Noor');

    const user = await readResponse(api.PATCH('/account', { body: { theme: 'dark' } }));

    expect(user).toMatchObject({ theme: 'dark', language: 'system', displayName: 'Noor' });
  });

  it.each([
    [undefined, 'current_password_required'],
    ['wrong password', 'wrong_password'],
  ])('refuses a password change with currentPassword=%s', async (currentPassword, code) => {
    const { api } = await signUp(target);
    const body = { currentPassword, newPassword: 'another password' };

    await expect(readResponse(api.PUT('/account/password', { body }))).rejects.toMatchObject({
      status: 403,
      code,
    });
  });

  it('exports the account', async () => {
    const { api, email } = await signUp(target);

    expect(await readResponse(api.GET('/account/export'))).toMatchObject({ account: { email } });
  });

  it('accepts a usage event', async () => {
    const { api } = await signUp(target);

    const { response } = await api.POST('/usage-events', {
      body: { events: [{ name: 'app_opened' }] },
    });

    expect(response.status).toBe(204);
  });

  it('tells another device that the account is deleted', async () => {
    const { api, session } = await signUp(target);
    const body = { refreshToken: session.refreshToken, userId: session.user.id };
    await readResponse(api.DELETE('/account'));

    await expect(readResponse(api.POST('/auth/refresh', { body }))).rejects.toMatchObject({
      status: 401,
      code: 'account_deleted',
    });
  });

  it('refuses the session token after deletion', async () => {
    const { api } = await signUp(target);
    await readResponse(api.DELETE('/account'));

    await expect(readResponse(api.GET('/account'))).rejects.toMatchObject({
      status: 401,
      code: 'unauthorized',
    });
  });
});
