import { expect, test } from '@playwright/test';

import { createTestAccount } from '../dev/stack/testAccounts';
import { launchSignedIn } from './support/app';
import {
  changeCatalogue,
  dragTouch,
  keepTwoPlacesAtOnePosition,
  readCamera,
  readMapPlaceIds,
  readMarkers,
  searchFor,
  SHARED_POSITION,
  waitForMap,
} from './support/map';

/** Signs in, and returns the catalogue that the server sent. */
async function launchMap(page, location = {}) {
  const catalogueResponse = page.waitForResponse('**/places');
  await launchSignedIn(page, await createTestAccount(), { location });
  await expect(page.getByTestId('place-row').first()).toBeVisible();
  await waitForMap(page);

  return (await (await catalogueResponse).json()).places;
}

test('acceptance check 3: the dog and rain chips leave only places with both tags', async ({
  page,
}) => {
  const places = await launchMap(page);
  const expectedPlaces = places.filter(({ tags }) => tags.includes('dog') && tags.includes('rain'));
  expect(expectedPlaces.length).toBeGreaterThan(0);

  await page.getByRole('checkbox', { name: 'Dog' }).tap();
  await page.getByRole('checkbox', { name: 'Rain' }).tap();

  await expect(page.getByTestId('place-row')).toHaveCount(expectedPlaces.length);
  for (const { name } of expectedPlaces) {
    await expect(page.getByTestId('place-row').filter({ hasText: name })).toHaveCount(1);
  }
  await expect.poll(() => readMapPlaceIds(page)).toEqual(expectedPlaces.map(({ id }) => id));
});

test('acceptance check 5: choosing a town moves the map there with Nearby active', async ({
  page,
}) => {
  await launchMap(page);
  await page.getByRole('tab', { name: 'Popular' }).tap();

  await searchFor(page, 'Visby');
  await expect(page.getByRole('heading', { name: 'Towns' })).toBeVisible();
  await page.getByTestId('town-result').filter({ hasText: 'Visby' }).tap();

  await expect(page.getByRole('tab', { name: 'Nearby', selected: true })).toBeVisible();
  await expect(page.getByText(/places within 50 km of Visby/)).toBeVisible();
  await expect
    .poll(() => readCamera(page))
    .toMatchObject({ lat: expect.closeTo(57.64, 1), lon: expect.closeTo(18.29, 1) });
});

test('tapping a cluster zooms into it', async ({ page }) => {
  await launchMap(page);
  const { zoom } = await readCamera(page);
  const [cluster] = await readMarkers(page, 'cluster-circles');

  await page.touchscreen.tap(cluster.x, cluster.y);

  await expect.poll(async () => (await readCamera(page)).zoom).toBeGreaterThan(zoom + 0.5);
});

test('tapping a pin opens its place', async ({ page }) => {
  await launchMap(page, { permission: 'granted' });
  const [pin] = await readMarkers(page, 'place-pins');

  await page.touchscreen.tap(pin.x, pin.y);

  await expect(page.getByRole('heading', { name: pin.name, exact: true })).toBeVisible();
});

test('tapping places at one position opens a picker with both', async ({ page }) => {
  await changeCatalogue(page, keepTwoPlacesAtOnePosition);
  await launchMap(page, { permission: 'granted', position: SHARED_POSITION });
  const [cluster] = await readMarkers(page, 'cluster-circles');

  await page.touchscreen.tap(cluster.x, cluster.y);

  const picker = page.getByRole('dialog', { name: '2 places here' });
  await expect(picker.getByTestId('place-row')).toHaveCount(2);
});

test('dragging the sheet down keeps the map center', async ({ page }) => {
  await launchMap(page, { permission: 'granted' });
  const { lat, lon } = await readCamera(page);
  const tab = page.getByRole('tab', { name: 'Popular' });
  const { y } = await tab.boundingBox();

  await dragTouch(page, [195, y + 20], [195, y + 200]);

  await expect.poll(async () => (await tab.boundingBox()).y).toBeGreaterThan(y + 100);
  await waitForMap(page);
  expect(await readCamera(page)).toMatchObject({
    lat: expect.closeTo(lat, 3),
    lon: expect.closeTo(lon, 3),
  });
});

test('the camera, tab and scroll position survive a visit to Place detail', async ({ page }) => {
  await launchMap(page);
  await dragTouch(page, [200, 250], [120, 350]);
  await page.getByRole('tab', { name: 'Popular' }).tap();
  await waitForMap(page);
  await page.getByRole('button', { name: 'Resize the list' }).click();
  const tab = page.getByRole('tab', { name: 'Popular', selected: true });
  await expect.poll(async () => (await tab.boundingBox()).y).toBeLessThan(180);

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 2000);
  await page.waitForTimeout(1000);
  const readRowAtCenter = () =>
    page.evaluate(
      () => document.elementFromPoint(195, 500).closest('[data-testid="place-row"]')?.textContent,
    );
  await expect(page.getByText(/most popular first/)).not.toBeInViewport();
  const rowText = await readRowAtCenter();
  const camera = await readCamera(page);

  await page.touchscreen.tap(195, 500);
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(tab).toBeVisible();
  await expect.poll(readRowAtCenter).toBe(rowText);
  expect(await readCamera(page)).toEqual(camera);
});

test('the list mounts only the rows near the viewport', async ({ page }) => {
  const places = await launchMap(page);

  await page.getByRole('tab', { name: 'Popular' }).tap();

  await expect(page.getByText(`${places.length} places, most popular first`)).toBeVisible();
  expect(await page.getByTestId('place-row').count()).toBeLessThan(40);
});
