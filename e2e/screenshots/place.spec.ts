import { expect, test, type Page } from '@playwright/test';

import { saveReview } from '../../apps/mobile/src/api/reviews';
import type { Place } from '../../apps/mobile/src/api/types';
import { createTestAccount, type TestAccount } from '../../dev/stack/testAccounts';
import { launchSignedIn, openLink, openTab, setAirplaneMode } from '../support/app';
import { createAccountClient, findPlace, openPlace, pressExactButton } from '../support/place';
import { captureScreenshots } from '../support/screenshots';

const REVIEWS_URL = /\/reviews(\?|$)/;
const HEADER_HEIGHT = 128;

let account: TestAccount;

test.describe.configure({ timeout: 300_000 });

test.beforeEach(async () => {
  account = await createTestAccount();
});

const isPopular = ({ reviewCount, photos }: Place) => reviewCount > 20 && photos.length > 1;

async function launchPlace(page: Page, isMatch: (place: Place) => unknown) {
  const place = await findPlace(account, isMatch);
  const position = { lat: place.lat + 0.05, lon: place.lon + 0.1 };
  await launchSignedIn(page, account, { location: { permission: 'granted', position } });
  await openPlace(page, place);

  return place;
}

/** Holds a section below the header, also while captureScreenshots changes the layout. */
async function scrollToSection(page: Page, name: string) {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading, headerHeight) => {
    heading.style.scrollMarginTop = `${headerHeight}px`;
    const observer = new ResizeObserver(() => heading.scrollIntoView());
    observer.observe(heading);
    observer.observe(heading.parentElement!.parentElement!);
  }, HEADER_HEIGHT);
}

test('place detail', async ({ page }) => {
  await launchPlace(page, isPopular);
  await captureScreenshots(page, 'place-detail');

  await pressExactButton(page, 'Navigate with…');
  await captureScreenshots(page, 'place-navigation-apps');
  await pressExactButton(page, 'Close');

  await page.getByRole('button', { name: 'Enlarge picture 1' }).click();
  await captureScreenshots(page, 'place-photo-viewer');
  await pressExactButton(page, 'Close');

  await scrollToSection(page, 'Reviews');
  await captureScreenshots(page, 'place-reviews');
  await scrollToSection(page, 'Also nearby');
  await captureScreenshots(page, 'place-nearby');
});

test.describe('abroad', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('opening hours', async ({ page }) => {
    await page.clock.install({ time: new Date('2027-06-22T20:30+02:00') });
    await launchPlace(
      page,
      ({ hoursCheckedAt, website, reviewCount, name }) =>
        hoursCheckedAt && website && reviewCount && name.length > 20,
    );
    await captureScreenshots(page, 'place-closed');

    await scrollToSection(page, 'Opening hours');
    await captureScreenshots(page, 'place-hours');
  });
});

test('unknown hours and no reviews', async ({ page }) => {
  await launchPlace(page, ({ hours, reviewCount, isGem }) => !hours && reviewCount === 0 && isGem);
  await captureScreenshots(page, 'place-hours-unknown');

  await scrollToSection(page, 'Reviews');
  await captureScreenshots(page, 'place-reviews-empty');
});

test('reviews that have not loaded', async ({ page }) => {
  let releaseRequest = () => {};
  const released = new Promise<void>((resolve) => (releaseRequest = resolve));
  await page.route(REVIEWS_URL, (route) => released.then(() => route.abort()));
  await launchPlace(page, isPopular);
  await scrollToSection(page, 'Reviews');
  await captureScreenshots(page, 'place-reviews-loading');

  releaseRequest();
  await captureScreenshots(page, 'place-reviews-error');

  await setAirplaneMode(page, true);
  await captureScreenshots(page, 'place-reviews-offline');
});

test('missing place', async ({ page }) => {
  await launchSignedIn(page, account);
  await openLink(page, 'smultron://places/removed-place');
  await expect(page.getByText('This place is no longer listed')).toBeVisible();
  await captureScreenshots(page, 'place-removed');

  await setAirplaneMode(page, true);
  await openLink(page, 'smultron://places/uncached-place');
  await captureScreenshots(page, 'place-unavailable');
});

test('place that has not loaded', async ({ page }) => {
  await page.route(/\/places(\?|$)/, () => undefined);
  await launchSignedIn(page, account);
  await openLink(page, 'smultron://places/smogen');
  await captureScreenshots(page, 'place-loading');
});

test('review form', async ({ page }) => {
  await launchPlace(page, isPopular);
  await pressExactButton(page, 'Write review');
  await captureScreenshots(page, 'review-form');

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page
    .getByRole('textbox', { name: 'Your review' })
    .fill('We came for an hour and stayed all afternoon.');
  await page.route(REVIEWS_URL, (route) => route.abort(), { times: 1 });
  await pressExactButton(page, 'Post review');
  await captureScreenshots(page, 'review-form-error');

  await pressExactButton(page, 'Post review');
  await pressExactButton(page, 'Edit your review');
  await expect(page.getByText('Your review is posted')).toBeHidden();
  await captureScreenshots(page, 'review-form-edit');

  await pressExactButton(page, 'Delete review');
  await captureScreenshots(page, 'review-form-delete');
});

test('all reviews and moderation', async ({ page }) => {
  const place = await launchPlace(page, isPopular);
  const text =
    'We came for an hour and stayed all afternoon, and then came back the next morning. '.repeat(6);
  await saveReview(createAccountClient(account), place.id, { rating: 5, text }, false);
  await pressExactButton(page, 'Show all reviews');
  await captureScreenshots(page, 'reviews-all');

  await page.getByRole('button', { name: 'Options for the review' }).first().click();
  await captureScreenshots(page, 'review-options');
  await pressExactButton(page, /Report review/);
  await expect(page.getByRole('button', { name: 'Shares personal details' })).toBeInViewport();
  await captureScreenshots(page, 'review-report');
});

test('hidden own review', async ({ page }) => {
  await page.route(REVIEWS_URL, async (route) => {
    const response = await route.fetch();
    const reviewPage = await response.json();
    const ownReview = { ...reviewPage.reviews[0], id: 'own-review', isHidden: true };
    await route.fulfill({ response, json: { ...reviewPage, ownReview } });
  });
  await launchPlace(page, isPopular);
  await pressExactButton(page, 'Show all reviews');
  await captureScreenshots(page, 'review-hidden');
});

test('blocked authors', async ({ page }) => {
  await launchPlace(page, isPopular);
  await pressExactButton(page, /Options for the review/);
  await pressExactButton(page, /Block author/);
  await pressExactButton(page, 'Back');
  await expect(page.getByText('is blocked')).toBeHidden();
  await openTab(page, 'Settings');
  await pressExactButton(page, /Blocked authors/);
  await captureScreenshots(page, 'blocked-authors');

  await pressExactButton(page, /Unblock/);
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await expect(page.getByText('is no longer blocked')).toBeHidden();
  await captureScreenshots(page, 'blocked-authors-empty');
});

test('blocked authors that have not loaded', async ({ page }) => {
  let releaseRequest = () => {};
  const released = new Promise<void>((resolve) => (releaseRequest = resolve));
  await page.route('**/blocked-authors', (route) => released.then(() => route.abort()));
  await launchSignedIn(page, account);
  await openTab(page, 'Settings');
  await pressExactButton(page, /Blocked authors/);
  await captureScreenshots(page, 'blocked-authors-loading');

  releaseRequest();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreenshots(page, 'blocked-authors-error');
});
