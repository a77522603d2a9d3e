import { expect, test } from '@playwright/test';

import type { Schemas } from '../apps/mobile/src/api/types';
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from '../apps/mobile/src/domain/geo';
import { createTestAccount } from '../dev/stack/testAccounts';
import { launchSignedIn, openLink, openTab, readDeviceLog, setAirplaneMode } from './support/app';
import {
  expectLegs,
  expectStops,
  fetchPlaceIds,
  getDragHandleCenter,
  getListCard,
  openList,
  putLists,
  startTouchDrag,
} from './support/lists';
import { waitForCatalogueCache } from './support/place';

const SUMMER = { name: 'Summer', placeIds: ['pataholm', 'figeholm', 'vickleby'] };

test('acceptance check 6: a place saved to a new list shows on the Lists tab', async ({ page }) => {
  await launchSignedIn(page, await createTestAccount());
  await openLink(page, 'smultron://places/vickleby');

  await page.getByRole('button', { name: 'Save to list' }).click();
  await page.getByRole('textbox', { name: 'List name' }).fill('Summer');
  await page.getByRole('button', { name: 'Create and save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Lists');

  await expect(getListCard(page, 'Summer')).toHaveAccessibleName('Summer, 1 place');
});

test('acceptance check 7: a dragged order survives a restart, with new legs', async ({ page }) => {
  const account = await createTestAccount();
  await putLists(account, [SUMMER]);
  await launchSignedIn(page, account);
  await openList(page, 'Summer');
  await expectLegs(page, account, ['pataholm', 'figeholm', 'vickleby']);

  const lastHandle = await getDragHandleCenter(page, 'vickleby');
  const firstHandle = await getDragHandleCenter(page, 'pataholm');
  const drop = await startTouchDrag(page, lastHandle, { ...firstHandle, y: firstHandle.y - 20 });
  await drop();
  await expectStops(page, ['Vickleby', 'Pataholm', 'Figeholm']);
  expect((await readDeviceLog(page)).haptics).toContain('impact');

  await expect.poll(() => fetchPlaceIds(account)).toEqual(['vickleby', 'pataholm', 'figeholm']);

  await page.reload();
  await openList(page, 'Summer');

  await expectStops(page, ['Vickleby', 'Pataholm', 'Figeholm']);
  await expectLegs(page, account, ['vickleby', 'pataholm', 'figeholm']);
});

test('acceptance check 8: places 70 km apart read 91 km and about 78 min', async ({ page }) => {
  // No two catalogue places are exactly 70 km apart, so two are moved in the response.
  const latitudes: Record<string, number> = {
    pataholm: 56,
    figeholm: 56 + 70 / EARTH_RADIUS_KM / RADIANS_PER_DEGREE,
  };
  await page.route(/\/places(\?|$)/, async (route) => {
    const response = await route.fetch();
    const changes: Schemas['CatalogueChanges'] = await response.json();
    const places = changes.places.map((place) =>
      place.id in latitudes ? { ...place, lat: latitudes[place.id], lon: 15 } : place,
    );
    await route.fulfill({ response, json: { ...changes, places } });
  });
  const account = await createTestAccount();
  await putLists(account, [{ name: 'Summer', placeIds: Object.keys(latitudes) }]);
  await launchSignedIn(page, account);

  await openList(page, 'Summer');

  await expect(page.getByText('91 km · approx. 78 min')).toBeVisible();
});

test('a swiped stop is removed, and returns on undo', async ({ page }) => {
  const account = await createTestAccount();
  await putLists(account, [SUMMER]);
  await launchSignedIn(page, account);
  await openList(page, 'Summer');

  const { y } = await getDragHandleCenter(page, 'pataholm');
  const release = await startTouchDrag(page, { x: 280, y }, { x: 140, y });
  await release();
  await page.getByText('Remove', { exact: true }).first().click();
  await expectStops(page, ['Figeholm', 'Vickleby']);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expectStops(page, ['Pataholm', 'Figeholm', 'Vickleby']);
});

test('the stops scroll by touch', async ({ page }) => {
  const account = await createTestAccount();
  const placeIds = [...SUMMER.placeIds, 'byxelkrok', 'trollskogen'];
  await putLists(account, [{ ...SUMMER, placeIds }]);
  await launchSignedIn(page, account);
  await openList(page, 'Summer');

  const { y } = await getDragHandleCenter(page, 'figeholm');
  const release = await startTouchDrag(page, { x: 200, y }, { x: 200, y: y - 400 });
  await release();

  await expect(page.getByText('Trollskogen')).toBeInViewport();
});

test('two phones converge after offline edits, a restart, a lost response and a slow clock', async ({
  page: firstPhone,
  browser,
}) => {
  const account = await createTestAccount();
  await putLists(account, [SUMMER]);
  test.slow();
  const secondPhone = await browser.newPage();
  await secondPhone.clock.install({ time: Date.now() - 86_400_000 });

  for (const [phone, placeName] of [
    [firstPhone, 'Byxelkrok'],
    [secondPhone, 'Trollskogen'],
  ] as const) {
    await launchSignedIn(phone, account);
    await openList(phone, 'Summer');
    await expectStops(phone, ['Pataholm', 'Figeholm', 'Vickleby']);
    await waitForCatalogueCache(phone);
    await setAirplaneMode(phone, true);
    await openLink(phone, `smultron://places/${placeName.toLowerCase()}`);
    await phone.getByRole('button', { name: 'Save to list' }).click();
    await phone.getByRole('checkbox', { name: 'Summer' }).click();
    await phone.getByRole('button', { name: 'Done' }).click();
    await phone.getByRole('button', { name: 'Back' }).click();
    await expect(phone.getByTestId('stop-list')).toContainText('1 change will sync later');

    await phone.reload();
    await openList(phone, 'Summer');
    await expectStops(phone, ['Pataholm', 'Figeholm', 'Vickleby', placeName]);
  }
  await secondPhone.getByTestId('stop').first().click();
  await secondPhone.getByRole('button', { name: 'Remove from list' }).click();

  const lostResponse = firstPhone.waitForEvent(
    'requestfailed',
    (request) => request.method() === 'PUT',
  );
  await firstPhone.route('**/lists', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await setAirplaneMode(firstPhone, false);
  await lostResponse;
  await setAirplaneMode(secondPhone, false);

  for (const phone of [firstPhone, secondPhone]) {
    await expectStops(phone, ['Figeholm', 'Vickleby', 'Byxelkrok', 'Trollskogen']);
    await expect(phone.getByText(/sync/)).toHaveCount(0);
  }
  await secondPhone.close();
});
