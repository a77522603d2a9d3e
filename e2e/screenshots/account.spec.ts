import { expect, test } from '@playwright/test';

import { TEST_STACK } from '../../dev/stack/addresses';
import { createTestAccount, createTestEmail, waitForLinkCode } from '../../dev/stack/testAccounts';
import { launchApp, launchSignedIn, openLink, setAirplaneMode, submitSignIn } from '../support/app';
import { changeCatalogue } from '../support/map';
import { captureScreenshots } from '../support/screenshots';

test('sign-in', async ({ page }) => {
  await launchApp(page);
  await expect(page.getByRole('heading', { name: 'Smultron' })).toBeVisible();
  await captureScreenshots(page, 'sign-in');

  await submitSignIn(page, { email: createTestEmail(), password: 'any password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshots(page, 'sign-in-unknown-email');

  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');
  await captureScreenshots(page, 'sign-in-offline');

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await captureScreenshots(page, 'forgot-password');
});

test('sign-up', async ({ page }) => {
  const email = createTestEmail();
  await launchApp(page);
  await page.getByRole('button', { name: 'Create account' }).click();
  await captureScreenshots(page, 'create-account');

  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send confirmation' }).click();
  await expect(page.getByRole('heading', { name: 'Check your mail' })).toBeVisible();
  await captureScreenshots(page, 'check-mail');

  await openLink(page, `smultron://auth?code=${await waitForLinkCode(email)}`);
  await expect(page.getByRole('heading', { name: 'Welcome to Smultron' })).toBeVisible();
  await captureScreenshots(page, 'choose-password');
});

test('sign-in links', async ({ page }) => {
  await launchApp(page);
  await openLink(page, 'smultron://auth?code=expired');
  await expect(page.getByText('This link no longer works')).toBeVisible();
  await captureScreenshots(page, 'link-expired');

  await setAirplaneMode(page, true);
  await openLink(page, 'smultron://auth?code=offline');
  await expect(page.getByText('Couldn’t sign you in')).toBeVisible();
  await captureScreenshots(page, 'link-offline');

  await setAirplaneMode(page, false);
  await page.route('**/auth/link/verify', () => undefined);
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreenshots(page, 'link-verifying');
});

test('a link for another account', async ({ page, request }) => {
  const [account, otherAccount] = await Promise.all([createTestAccount(), createTestAccount()]);
  await request.post(`${TEST_STACK.apiUrl}/auth/link`, { data: { email: otherAccount.email } });
  await launchSignedIn(page, account);

  await openLink(page, `smultron://auth?code=${await waitForLinkCode(otherAccount.email)}`);
  await expect(page.getByRole('heading', { name: 'Switch account?' })).toBeVisible();
  await captureScreenshots(page, 'link-other-account');
});

test('password reset', async ({ page }) => {
  const { email } = await createTestAccount();
  await launchApp(page);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send link' }).click();

  await openLink(page, `smultron://auth?code=${await waitForLinkCode(email)}`);
  await expect(page.getByRole('heading', { name: 'Choose a new password' })).toBeVisible();
  await captureScreenshots(page, 'reset-password');
});

test('expired session', async ({ page, request }) => {
  const account = await createTestAccount();
  await launchSignedIn(page, account);

  // A password change ends the sessions of the other devices.
  await request.put(`${TEST_STACK.apiUrl}/account/password`, {
    headers: { Authorization: `Bearer ${account.session.sessionToken}` },
    data: { currentPassword: account.password, newPassword: 'another password' },
  });
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await captureScreenshots(page, 'session-expired');
});

test('recovery', async ({ page }) => {
  // A row throws while it renders a place without a `photos` array.
  await changeCatalogue(page, (places) => places.map((place) => ({ ...place, photos: null })));
  await launchApp(page);
  await submitSignIn(page, await createTestAccount());

  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await captureScreenshots(page, 'recovery');
});
