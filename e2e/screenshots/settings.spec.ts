import { expect, test } from '@playwright/test';

import { createTestAccount } from '../../dev/stack/testAccounts';
import { launchSignedIn, openTab, pressButton, setAirplaneMode } from '../support/app';
import { captureScreenshots } from '../support/screenshots';

test.beforeEach(async ({ page }) => {
  await launchSignedIn(page, await createTestAccount());
  await openTab(page, 'Settings');
});

test('settings', async ({ page }) => {
  await captureScreenshots(page, 'settings');

  await pressButton(page, 'Language');
  await captureScreenshots(page, 'settings-language');
  await pressButton(page, 'Close');

  await pressButton(page, 'Sign out');
  await captureScreenshots(page, 'settings-sign-out');
});

test('account forms', async ({ page }) => {
  await pressButton(page, 'Change name');
  await captureScreenshots(page, 'settings-display-name');
  await pressButton(page, 'Back');

  await pressButton(page, 'Change password');
  await pressButton(page, 'Save password');
  await captureScreenshots(page, 'settings-password');
});

test('privacy', async ({ page }) => {
  await pressButton(page, 'Privacy & data');
  await captureScreenshots(page, 'privacy');

  await pressButton(page, 'Privacy policy');
  await expect(page.frameLocator('iframe').getByRole('heading').first()).toBeVisible();
  await captureScreenshots(page, 'privacy-policy');
  await pressButton(page, 'Back');

  await setAirplaneMode(page, true);
  await pressButton(page, 'Privacy policy');
  await captureScreenshots(page, 'privacy-policy-offline');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreenshots(page, 'delete-account');
});

test('about', async ({ page }) => {
  await pressButton(page, 'About Smultron');
  await captureScreenshots(page, 'about');

  await pressButton(page, 'Open-source licences');
  await captureScreenshots(page, 'licences');
});
