import path from 'node:path';
import { expect, test } from '@playwright/test';

import { saveReview } from '../apps/mobile/src/api/reviews';
import { TEST_STACK } from '../dev/stack/addresses';
import { runServerCommand } from '../dev/stack/serverCommand';
import { createTestAccount, type TestAccount } from '../dev/stack/testAccounts';
import {
  launchApp,
  launchSignedIn,
  openLink,
  readDeviceLog,
  setAirplaneMode,
  submitSignIn,
} from './support/app';
import {
  createAccountClient,
  findPlace,
  openPlace,
  pressExactButton,
  waitForCatalogueCache,
} from './support/place';

let account: TestAccount;

test.beforeAll(() => {
  const fixturePath = path.join(__dirname, 'fixtures/fridayShop.csv');

  expect(runServerCommand(TEST_STACK, ['catalogue', 'import', fixturePath])).toBe(0);
});

test.beforeEach(async () => {
  account = await createTestAccount();
});

for (const timezoneId of ['Europe/Stockholm', 'America/New_York', 'Asia/Tokyo']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('acceptance check 4: the badge is Open on Friday at 15:59 and Closed at 16:00', async ({
      page,
    }) => {
      const place = await findPlace(account, ({ id }) => id === 'test-friday-shop');
      await page.clock.install({ time: new Date('2027-07-09T15:50+02:00') });
      await launchSignedIn(page, account);
      await openPlace(page, place);

      await page.clock.pauseAt(new Date('2027-07-09T15:59:58+02:00'));
      await expect(page.getByRole('status').filter({ hasText: 'Open now' })).toContainText(
        'Closes 16:00',
      );

      await page.clock.runFor(2000);
      await expect(page.getByRole('status').filter({ hasText: 'Closed' })).toBeVisible();
      await expect(page.getByText('Swedish time')).toHaveCount(
        timezoneId === 'Europe/Stockholm' ? 0 : 1,
      );
    });
  });
}

test('acceptance check 9: Waze opens by its web link, which needs no installed app', async ({
  page,
}) => {
  const place = await findPlace(account, ({ parking }) => parking === null);
  await launchSignedIn(page, account);
  await openPlace(page, place);

  await pressExactButton(page, 'Navigate with…');
  await pressExactButton(page, 'Waze');

  expect((await readDeviceLog(page)).openedUrls).toEqual([
    `https://waze.com/ul?ll=${place.lat}%2C${place.lon}&navigate=yes`,
  ]);
});

test('acceptance check 10: the form opens in edit mode with the existing review', async ({
  page,
}) => {
  const place = await findPlace(account, ({ reviewCount }) => reviewCount > 20);
  await saveReview(
    createAccountClient(account),
    place.id,
    { rating: 4, text: 'Worth the drive' },
    false,
  );
  await launchSignedIn(page, account);
  await openPlace(page, place);

  await pressExactButton(page, 'Edit your review');

  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Your review' })).toHaveValue('Worth the drive');
  await expect(page.getByRole('button', { name: 'Delete review' })).toBeVisible();
});

test('acceptance check 11: offline, a cached place opens and Write review is disabled', async ({
  page,
}) => {
  const place = await findPlace(account, ({ description }) => description.en);
  await launchSignedIn(page, account);
  await waitForCatalogueCache(page);

  await setAirplaneMode(page, true);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
  await openPlace(page, place);

  await expect(page.getByText(place.description.en!)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Write review' })).toBeDisabled();
  await expect(page.getByText('Writing a review needs a connection')).toBeVisible();
});

test('a posted review appears first and counts towards the rating', async ({ page }) => {
  const place = await findPlace(account, ({ reviewCount }) => reviewCount === 2);
  await launchSignedIn(page, account);
  await openPlace(page, place);

  await pressExactButton(page, 'Write review');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill('Smultron 🍓');
  await pressExactButton(page, 'Post review');

  await expect(page.getByRole('button', { name: /out of 5 stars 3 reviews/ })).toBeVisible();
  await expect(page.getByText('Smultron 🍓')).toBeVisible();
});

test('scrolling the list of all reviews loads the next page', async ({ page }) => {
  const place = await findPlace(account, ({ reviewCount }) => reviewCount > 20);
  await launchSignedIn(page, account);
  await openPlace(page, place);
  await pressExactButton(page, 'Show all reviews');
  let hasNextPageLoaded = false;
  page.on('response', (response) => {
    hasNextPageLoaded ||= response.url().includes('cursor=') && response.ok();
  });

  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    expect(hasNextPageLoaded).toBe(true);
  }).toPass();
});

test('a shared link opens its place after sign-in', async ({ page }) => {
  const place = await findPlace(account, ({ isGem }) => isGem);
  await launchApp(page);
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await openLink(page, `${TEST_STACK.apiUrl}/p/${place.id}`);

  await submitSignIn(page, account);

  await expect(page.getByRole('heading', { name: place.name, exact: true })).toBeVisible();
});
