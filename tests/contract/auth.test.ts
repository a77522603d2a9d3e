import { readResponse } from '../../apps/mobile/src/api/client';
import { createTestEmail } from '../../dev/stack/testAccounts';
import { CONTRACT_TARGETS, signUp } from './contractTargets';

describe.each(CONTRACT_TARGETS)('sign-in on the $name', (target) => {
  const publicApi = target.createClient();

  function logIn(email: string, password: string) {
    return readResponse(publicApi.POST('/auth/login', { body: { email, password } }));
  }

  function verifyCode(code: string) {
    return readResponse(publicApi.POST('/auth/link/verify', { body: { code } }));
  }

  function refreshSession(refreshToken: string) {
    return readResponse(publicApi.POST('/auth/refresh', { body: { refreshToken } }));
  }

  async function requestCode(email: string, purpose: 'sign_in' | 'password_reset') {
    await readResponse(publicApi.POST('/auth/link', { body: { email, purpose } }));
    return target.readLinkCode(email);
  }

  it('accepts the email address in any case', async () => {
    const { email, password } = await signUp(target);

    const { user } = await logIn(email.toUpperCase(), password);

    expect(user).toMatchObject({ email, needsProfileSetup: false, shareUsage: false });
  });

  it('refuses a wrong password', async () => {
    const { email } = await signUp(target);

    await expect(logIn(email, 'wrong')).rejects.toMatchObject({
      status: 401,
      code: 'wrong_password',
    });
  });

  it('refuses a link for an unknown email address', async () => {
    await expect(requestCode(createTestEmail(), 'sign_in')).rejects.toMatchObject({
      status: 404,
      code: 'unknown_email',
    });
  });

  it('asks a new account for its profile', async () => {
    const { session } = await signUp(target);

    expect(session.user).toMatchObject({ needsProfileSetup: true, displayName: '' });
  });

  it('redeems a code once', async () => {
    const code = await requestCode((await signUp(target)).email, 'sign_in');
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject({ status: 401, code: 'invalid_link' });
  });

  it('marks the session of a password reset link', async () => {
    const code = await requestCode((await signUp(target)).email, 'password_reset');

    expect(await verifyCode(code)).toMatchObject({ canResetPassword: true });
  });

  it('lets a refresh be repeated while its result is unused', async () => {
    const { session, email } = await signUp(target);
    await refreshSession(session.refreshToken);

    const api = target.createClient(await refreshSession(session.refreshToken));

    expect(await readResponse(api.GET('/account'))).toMatchObject({ email });
  });

  it('refuses the refresh token after sign-out', async () => {
    const { session, api } = await signUp(target);
    await readResponse(api.POST('/auth/logout'));

    await expect(refreshSession(session.refreshToken)).rejects.toMatchObject({
      status: 401,
      code: 'invalid_refresh_token',
    });
  });
});
