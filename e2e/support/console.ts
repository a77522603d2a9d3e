import { expect, type Page } from '@playwright/test';

import { TEST_STACK } from '../../dev/stack/addresses';
import { createTestAccount } from '../../dev/stack/testAccounts';

export const CONSOLE_URL = `${TEST_STACK.apiUrl}/admin`;
export const DESKTOP_OPTIONS = {
  viewport: { width: 1280, height: 860 },
  isMobile: false,
  hasTouch: false,
};

export async function submitConsoleSignIn(page: Page, email: string, password: string) {
  await page.goto(CONSOLE_URL);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function signInAsEditor(page: Page) {
  const editor = await createTestAccount({ displayName: 'Test Editor', isEditor: true });
  await submitConsoleSignIn(page, editor.email, editor.password);
  await expect(page.getByRole('heading', { name: 'Places' })).toBeVisible();
}

export async function uploadPhoto(page: Page, credit: string) {
  await page.getByLabel('Photo file').setInputFiles('servers/api/content/photos/orchard.jpg');
  await page.getByLabel('Credit', { exact: true }).fill(credit);
  await page.getByRole('button', { name: 'Upload' }).click();
}

export async function uploadSpreadsheet(page: Page, lines: string[]) {
  await page.goto(`${CONSOLE_URL}/spreadsheets`);
  await page.getByLabel('Spreadsheet', { exact: true }).setInputFiles({
    name: 'summer-update.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
  await page.getByRole('button', { name: 'Check the file' }).click();
}
