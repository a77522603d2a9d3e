import { expect, test, type Page } from '@playwright/test';

import { TEST_STACK } from '../dev/stack/addresses';
import { createTestAccount, createTestEmail, waitForMail } from '../dev/stack/testAccounts';
import { launchApp, launchSignedIn, openTab, submitSignIn } from './support/app';

async function followMailLink(page: Page, email: string) {
  await page.goto((await waitForMail(email)).link);
  await page.getByRole('link', { name: 'Open Smultron' }).click();
}

function expectPlacesOnMapTab(page: Page) {
  return expect(page.getByTestId('place-row').first()).toBeVisible();
}

test('acceptance check 1: a new install shows Sign-in and no content', async ({ page }) => {
  await page.goto('/app.html?link=places/smogen');

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByText('Smögen')).toHaveCount(0);
});

test('acceptance check 2: a requested sign-in link opens the Map tab', async ({ page }) => {
  const { email } = await createTestAccount();
  await launchApp(page);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send me a link' }).click();

  await followMailLink(page, email);

  await expectPlacesOnMapTab(page);
});

test('acceptance check 12: signing in fails after the account is deleted', async ({ page }) => {
  const account = await createTestAccount();
  await launchSignedIn(page, account);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Privacy & data' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await submitSignIn(page, account);

  await expect(page.getByRole('alert')).toHaveText('No account uses this email address.');
});

test('a new traveller creates an account and reaches the map', async ({ page }) => {
  const email = createTestEmail();
  await launchApp(page);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send confirmation' }).click();

  await followMailLink(page, email);
  await page.getByLabel('Display name').fill('New Traveller');
  await page.getByLabel('Password', { exact: true }).fill('a long password');
  await page.getByRole('button', { name: 'Start exploring' }).click();

  await expectPlacesOnMapTab(page);
});

test('an open app forgets the user when another device deletes the account', async ({ page }) => {
  const account = await createTestAccount();
  await launchSignedIn(page, account);

  await page.request.delete(`${TEST_STACK.apiUrl}/account`, {
    headers: { Authorization: `Bearer ${account.session.sessionToken}` },
  });

  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('');
});

test('a restarted app shows cached places while the server is unreachable', async ({ page }) => {
  await launchSignedIn(page, await createTestAccount());
  await expectPlacesOnMapTab(page);
  await openTab(page, 'Settings');
  await page.route(`${TEST_STACK.apiUrl}/**`, (route) => route.abort('connectionrefused'));
  await page.routeWebSocket(/realtime/, (socket) => socket.close());

  await page.reload();

  await expectPlacesOnMapTab(page);
});
