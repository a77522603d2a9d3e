import { expect, test, type Page } from '@playwright/test';
import type axe from 'axe-core';

import { readResponse } from '../../apps/mobile/src/api/client';
import { saveReview } from '../../apps/mobile/src/api/reviews';
import { createTestAccount } from '../../dev/stack/testAccounts';
import {
  CONSOLE_URL,
  DESKTOP_OPTIONS,
  signInAsEditor,
  submitConsoleSignIn,
  uploadPhoto,
  uploadSpreadsheet,
} from '../support/console';
import { createAccountClient, findPlace } from '../support/place';

const NARROW_VIEWPORT = { width: 390, height: 860 };

// The console's content security policy would refuse the injected axe script.
test.use({ ...DESKTOP_OPTIONS, deviceScaleFactor: 1, bypassCSP: true });

async function findViolations(page: Page) {
  await page.addScriptTag({ path: require.resolve('axe-core') });

  return page.evaluate(async () => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
  });
}

async function captureConsole(page: Page, name: string, { fullPage = false } = {}) {
  const saveScreenshot = (variant: string) =>
    page.screenshot({
      path: `screenshots/console-${name}.${variant}.png`,
      animations: 'disabled',
      fullPage,
    });

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await expect(page.locator('html')).toHaveAttribute('data-bs-theme', colorScheme);
    await saveScreenshot(colorScheme);
    expect.soft(await findViolations(page), `axe: ${name}, ${colorScheme}`).toEqual([]);
  }

  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot('narrow');
  await page.setViewportSize(DESKTOP_OPTIONS.viewport);
}

test('console sign-in', async ({ page }) => {
  await submitConsoleSignIn(page, 'nobody@example.com', 'wrong');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureConsole(page, 'sign-in');
});

test('console places', async ({ page }) => {
  await signInAsEditor(page);
  await captureConsole(page, 'places');

  await page.getByRole('searchbox').fill('nowhere at all');
  await page.getByRole('button', { name: 'Search' }).click();
  await expect(page.getByText('No matches')).toBeVisible();
  await captureConsole(page, 'places-empty');

  await page.goto(`${CONSOLE_URL}/places/unknown`);
  await captureConsole(page, 'not-found');

  await page.goto(`${CONSOLE_URL}/new-place`);
  await page.getByLabel('Monday').fill('10-4');
  await page.getByRole('button', { name: 'Create place' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureConsole(page, 'place-errors', { fullPage: true });
});

test('console place and photos', async ({ page }) => {
  const place = await findPlace(await createTestAccount(), ({ hours }) => hours?.seasons.length);
  await signInAsEditor(page);
  await page.goto(`${CONSOLE_URL}/places/${place.id}`);
  await captureConsole(page, 'place', { fullPage: true });

  await page.getByRole('link', { name: 'Photos' }).click();
  await uploadPhoto(page, 'Smultron');
  await expect(page.getByLabel(`Credit for ${place.id}`)).toBeVisible();
  await captureConsole(page, 'photos');

  await page.getByText('Add from the library').click();
  await page.mouse.wheel(0, 600);
  await captureConsole(page, 'photo-library');

  await page.getByRole('button', { name: 'Remove' }).first().click();
  await expect(page.getByRole('status')).toContainText('Removed');
});

test('console reviews', async ({ page }) => {
  const [author, reporter] = await Promise.all([createTestAccount(), createTestAccount()]);
  const place = await findPlace(author, ({ reviewCount }) => reviewCount === 0);
  const text = 'Cheap <b>sunglasses</b> at my shop, half price all summer.';
  const review = await saveReview(
    createAccountClient(author),
    place.id,
    { rating: 2, text },
    false,
  );
  await readResponse(
    createAccountClient(reporter).POST('/reviews/{reviewId}/reports', {
      params: { path: { reviewId: review.id } },
      body: { reason: 'spam' },
    }),
  );

  await signInAsEditor(page);
  await page.getByRole('link', { name: 'Reviews' }).click();
  await expect(page.getByText(text)).toBeVisible();
  await captureConsole(page, 'reviews');

  const card = page.getByRole('article').filter({ hasText: text });
  await card.getByRole('button', { name: 'Hide review' }).click();
  await expect(card).toHaveCount(0);
  await captureConsole(page, 'reviews-empty');
});

test('console spreadsheets', async ({ page }) => {
  const place = await findPlace(await createTestAccount(), ({ hours }) => hours === null);
  await signInAsEditor(page);

  await uploadSpreadsheet(page, ['id,name,lat,lon,tags', 'new,,16.65,56.87,cats']);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureConsole(page, 'import-errors');

  await uploadSpreadsheet(page, ['id,popularity,tags,notes', `${place.id},99,dog,call back`]);
  await expect(page.getByRole('button', { name: 'Import 1 place' })).toBeVisible();
  await captureConsole(page, 'import-preview');

  await page.getByRole('link', { name: 'Spreadsheets' }).first().click();
  await captureConsole(page, 'spreadsheets');
});
