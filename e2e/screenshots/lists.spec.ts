import { expect, test, type Page } from '@playwright/test';

import { createTestAccount } from '../../dev/stack/testAccounts';
import {
  launchApp,
  launchSignedIn,
  openLink,
  openTab,
  pressButton,
  setAirplaneMode,
  submitSignIn,
} from '../support/app';
import {
  getDragHandleCenter,
  getListCard,
  openList,
  putLists,
  startTouchDrag,
} from '../support/lists';
import { captureScreenshots } from '../support/screenshots';

const OLAND_TRIP = {
  name: 'Summer on Öland',
  placeIds: ['pataholm', 'solberga-gard', 'vickleby', 'kaffetorpet', 'lange-jan'],
  departureAt: '2027-07-10T07:30:00Z',
};
const LONG_TRIP = {
  name: 'Every stop between Småland and Gotland that we must not miss',
  placeIds: [
    'manangens-gardsbutik-och-musteri',
    'former-flea-market',
    'bla-jungfrun',
    'norra-kvills-nationalpark',
    'stensjo-by',
    'figeholm',
    'kalmar-slott',
    'gettlinge-gravfalt',
    'eketorps-borg',
    'himmelsberga',
    'sandviks-kvarn',
    'byxelkrok',
    'trollskogen',
  ],
};
const LISTS = [
  OLAND_TRIP,
  { name: 'Flea markets', placeIds: ['cliw-loppis-cafe', 'lyckans-loppis-antikt'] },
  { name: 'Next year', placeIds: [] },
  LONG_TRIP,
];

test.describe.configure({ timeout: 300_000 });

async function launchWithLists(page: Page, lists: Parameters<typeof putLists>[1] = LISTS) {
  const account = await createTestAccount();
  await putLists(account, lists);
  await launchSignedIn(page, account);
  await openTab(page, 'Lists');

  return account;
}

test('lists: empty and new list', async ({ page }) => {
  await launchWithLists(page, []);
  await expect(page.getByText('No lists yet')).toBeVisible();
  await captureScreenshots(page, 'lists-empty');

  await pressButton(page, 'New list');
  await pressButton(page, 'Create list');
  await captureScreenshots(page, 'lists-new-invalid');
});

test('lists: loading and failed', async ({ page }) => {
  let failRequests!: () => void;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route('**/lists', (route) => failure.then(() => route.abort()));
  await launchApp(page);
  await submitSignIn(page, await createTestAccount());
  await openTab(page, 'Lists');
  await captureScreenshots(page, 'lists-loading');

  failRequests();
  await expect(page.getByText('Your lists couldn’t be loaded')).toBeVisible();
  await captureScreenshots(page, 'lists-failed');
});

test('lists: cards', async ({ page }) => {
  await launchWithLists(page);
  await expect(getListCard(page, OLAND_TRIP.name)).toBeVisible();
  await captureScreenshots(page, 'lists');

  await setAirplaneMode(page, true);
  await pressButton(page, 'Options for Flea markets');
  await captureScreenshots(page, 'lists-menu');

  await pressButton(page, 'Delete list');
  await captureScreenshots(page, 'lists-offline');
});

test('save to list', async ({ page }) => {
  await launchWithLists(page);
  await openLink(page, 'smultron://places/vickleby');
  await pressButton(page, 'Saved. Change lists');
  await captureScreenshots(page, 'save-to-list');

  await page.getByRole('dialog').getByRole('button', { name: 'New list' }).click();
  await captureScreenshots(page, 'save-to-new-list');
});

test('list detail: route', async ({ page }) => {
  const placeIds = [
    'pataholm',
    'borgholms-slottsruin',
    'vickleby',
    'gettlinge-gravfalt',
    'lange-jan',
  ];
  await launchWithLists(page, [{ ...OLAND_TRIP, placeIds }]);
  await openList(page, OLAND_TRIP.name);
  await captureScreenshots(page, 'list-detail');
});

test('list detail: planning', async ({ page }) => {
  await launchWithLists(page);
  await openList(page, OLAND_TRIP.name);
  await page.getByTestId('stop').nth(1).click();
  await captureScreenshots(page, 'list-detail-stop');
  await pressButton(page, 'Close');

  await pressButton(page, 'Best order');
  await captureScreenshots(page, 'best-order');
  await pressButton(page, 'Use this order');
  await pressButton(page, 'Best order');
  await captureScreenshots(page, 'best-order-optimal');
});

test('list detail: departure', async ({ page }) => {
  await launchWithLists(page);
  await openList(page, OLAND_TRIP.name);
  await pressButton(page, /^Departure/);
  await pressButton(page, /^Date/);
  await captureScreenshots(page, 'departure-date');

  await pressButton(page, /^Time/);
  await captureScreenshots(page, 'departure-time');
});

test('list detail: long content', async ({ page }) => {
  await launchWithLists(page, [LONG_TRIP]);
  await openList(page, LONG_TRIP.name);
  await pressButton(page, 'Show more stops');
  await captureScreenshots(page, 'list-detail-long');

  await pressButton(page, /^Options for/);
  await pressButton(page, /^Open route in Google Maps/);
  await captureScreenshots(page, 'list-export-sections');
});

test('list detail: gestures', async ({ page }) => {
  await launchWithLists(page);
  await openList(page, OLAND_TRIP.name);
  await pressButton(page, 'Show more stops');

  const handle = await getDragHandleCenter(page, 'vickleby');
  const drop = await startTouchDrag(page, handle, { ...handle, y: handle.y - 90 });
  await page.screenshot({ path: 'screenshots/list-detail-dragging.light.png' });
  await drop();

  const { y } = await getDragHandleCenter(page, 'kaffetorpet');
  const release = await startTouchDrag(page, { x: 280, y }, { x: 140, y });
  await release();
  await captureScreenshots(page, 'list-detail-swiped');
});

test('list detail: empty and deleted', async ({ page }) => {
  const account = await launchWithLists(page, [{ name: 'Next year', placeIds: [] }]);
  await openList(page, 'Next year');
  await captureScreenshots(page, 'list-detail-empty');

  await putLists(account, [{ name: '', placeIds: [], deletedAt: new Date().toISOString() }]);
  await expect(page.getByText('This list has been deleted')).toBeVisible();
  await captureScreenshots(page, 'list-detail-deleted');
});

test('lists: a place that did not fit', async ({ page }) => {
  const account = await launchWithLists(page, [OLAND_TRIP]);
  await openList(page, OLAND_TRIP.name);
  await pressButton(page, 'Along the way');
  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: /^Add / }).first().click();
  await pressButton(page, 'Back');

  const otherPlaceIds = Array.from({ length: 45 }, (_, index) => `other-${index}`);
  await putLists(account, [
    { ...OLAND_TRIP, placeIds: [...OLAND_TRIP.placeIds, ...otherPlaceIds] },
  ]);
  await setAirplaneMode(page, false);
  await expect(page.getByTestId('stop-list')).toContainText('Not added');
  await pressButton(page, 'Back');
  await captureScreenshots(page, 'lists-overflow');
});

test('along the way', async ({ page }) => {
  await launchWithLists(page);
  await openList(page, OLAND_TRIP.name);
  await pressButton(page, 'Along the way');
  await captureScreenshots(page, 'along-the-way');

  await page.getByRole('checkbox', { name: 'Dog' }).click();
  await page.getByRole('checkbox', { name: 'Rain' }).click();
  await captureScreenshots(page, 'along-the-way-no-matches');
});
