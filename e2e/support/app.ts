import { expect, type Page } from '@playwright/test';

import { DEVICE_SWITCHES_KEY, type DeviceSwitches } from '../../dev/preview/deviceSwitches';

interface Credentials {
  email: string;
  password: string;
}

async function storeDeviceSwitches(page: Page, changes: DeviceSwitches) {
  await page.evaluate(
    ([key, newSwitches]) => {
      const oldSwitches = JSON.parse(localStorage.getItem(key) ?? '{}');
      localStorage.setItem(key, JSON.stringify({ ...oldSwitches, ...newSwitches }));
    },
    [DEVICE_SWITCHES_KEY, changes] as const,
  );
}

/** Starts the app on a phone with a notch and a home bar. `page.reload()` restarts it. */
export async function launchApp(page: Page, switches: DeviceSwitches = {}) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 24 } });

  await page.addInitScript(
    ([key, json]) => {
      if (window === top && localStorage.getItem(key) === null) {
        localStorage.setItem(key, json);
      }
    },
    [DEVICE_SWITCHES_KEY, JSON.stringify(switches)] as const,
  );
  await page.goto('/app.html');
}

export async function submitSignIn(page: Page, { email, password }: Credentials) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function launchSignedIn(page: Page, account: Credentials, switches?: DeviceSwitches) {
  await launchApp(page, switches);
  await submitSignIn(page, account);
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

export async function openTab(page: Page, name: 'Map' | 'Lists' | 'Settings') {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Delivers a deep link to the running app, such as `smultron://places/smogen`. */
export async function openLink(page: Page, url: string) {
  await page.evaluate((linkUrl) => window.fakeDevice.openLink(linkUrl), url);
}

/** Cuts or restores the app's requests. The mode survives a restart. */
export async function setAirplaneMode(page: Page, isEnabled: boolean) {
  await storeDeviceSwitches(page, { isOnline: !isEnabled });
  await page.evaluate((isOnline) => window.fakeDevice.setOnline(isOnline), !isEnabled);
}

export function readDeviceLog(page: Page) {
  return page.evaluate(() => window.fakeDevice.log);
}
