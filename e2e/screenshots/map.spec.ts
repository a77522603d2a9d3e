import { expect, test } from '@playwright/test';

import { FAKE_POSITIONS } from '../../dev/fakes/fakeLocation';
import { createTestAccount } from '../../dev/stack/testAccounts';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import {
  changeCatalogue,
  dragTouch,
  keepTwoPlacesAtOnePosition,
  readMarkers,
  searchFor,
  selectTown,
  SHARED_POSITION,
  waitForMap,
} from '../support/map';
import { captureScreenshots } from '../support/screenshots';

const GRANTED = { location: { permission: 'granted' } } as const;

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: 480_000 });
test.beforeEach(({ page }) => page.clock.setSystemTime('2027-07-09T13:00+02:00'));

async function captureMap(page, name) {
  await waitForMap(page);
  await captureScreenshots(page, name);
}

test('map without a position', async ({ page }) => {
  await launchSignedIn(page, await createTestAccount(), { location: { promptResult: 'blocked' } });
  await expect(page.getByTestId('place-row').first()).toBeVisible();
  await captureMap(page, 'map-sweden');

  await page.getByRole('button', { name: 'Allow' }).click();
  await captureMap(page, 'map-location-blocked');

  await page.getByRole('tab', { name: 'Popular' }).click();
  await waitForMap(page);
  await page.getByRole('button', { name: 'Resize the list' }).click();
  await captureMap(page, 'map-popular-expanded');
});

test('map with a position', async ({ page }) => {
  await launchSignedIn(page, await createTestAccount(), GRANTED);
  await expect(page.getByText(/within 50 km of you/)).toBeVisible();
  await captureMap(page, 'map-nearby');

  await page.getByRole('tab', { name: 'Hidden gems' }).click();
  await dragTouch(page, [300, 230], [60, 400]);
  await setAirplaneMode(page, true);
  await captureMap(page, 'map-gems-offline');
});

test('map at street level', async ({ page }) => {
  await launchSignedIn(page, await createTestAccount(), {
    location: { permission: 'granted', position: FAKE_POSITIONS.stockholm },
  });
  await expect(page.getByText(/within 50 km of you/)).toBeVisible();
  await captureMap(page, 'map-city');
});

test('map filters', async ({ page }) => {
  await launchSignedIn(page, await createTestAccount(), GRANTED);
  await selectTown(page, 'Visby');
  await page.getByRole('checkbox', { name: 'Kids' }).click();
  await captureMap(page, 'map-town');

  await page.getByRole('button', { name: 'Filter by kind' }).click();
  await expect(page.getByRole('button', { name: /^Show \d+ place/ })).toBeInViewport({ ratio: 1 });
  await page.getByRole('checkbox', { name: /^Nature reserve/ }).click();
  await captureMap(page, 'map-category-filter');

  await page.getByRole('button', { name: /^Show \d+ place/ }).click();
  await page.getByRole('checkbox', { name: 'Dog' }).click();
  await page.getByRole('checkbox', { name: 'Rain' }).click();
  await captureMap(page, 'map-no-results');
});

test('map of a region', async ({ page }) => {
  await launchSignedIn(page, await createTestAccount());
  await searchFor(page, 'oland');
  await captureScreenshots(page, 'search-region');

  await page.getByTestId('region-result').click();
  await captureMap(page, 'map-region');
});

test('map far from any place', async ({ page }) => {
  await changeCatalogue(page, (places) => places.filter((place) => place.lat < 66));
  await launchSignedIn(page, await createTestAccount(), {
    location: { permission: 'granted', position: FAKE_POSITIONS.sarek },
  });
  await expect(page.getByText(/These are the closest/)).toBeVisible();
  await captureMap(page, 'map-closest');
});

test('map from abroad', async ({ page }) => {
  await launchSignedIn(page, await createTestAccount(), {
    location: { permission: 'granted', position: FAKE_POSITIONS.amsterdam },
  });
  await expect(page.getByText(/outside Sweden/)).toBeVisible();
  await captureMap(page, 'map-abroad');
});

test('first sync', async ({ page }) => {
  await page.route('**/places', () => undefined);
  await launchSignedIn(page, await createTestAccount());
  await captureScreenshots(page, 'map-loading');

  await setAirplaneMode(page, true);
  await page.reload();
  await expect(page.getByText('Couldn’t load the places')).toBeVisible();
  await captureMap(page, 'map-sync-failed');
});

test('places at one position', async ({ page }) => {
  await changeCatalogue(page, keepTwoPlacesAtOnePosition);
  await launchSignedIn(page, await createTestAccount(), {
    location: { permission: 'granted', position: SHARED_POSITION },
  });
  await expect(page.getByText('2 places within 50 km of you')).toBeVisible();
  await waitForMap(page);

  const [cluster] = await readMarkers(page, 'cluster-circles');
  await page.touchscreen.tap(cluster.x, cluster.y);
  await expect(page.getByRole('heading', { name: '2 places here' })).toBeVisible();
  await captureMap(page, 'map-picker');
});

test('search', async ({ page }) => {
  await launchSignedIn(page, await createTestAccount(), GRANTED);
  await selectTown(page, 'Ystad');
  await searchFor(page, '');
  await captureScreenshots(page, 'search-suggestions');

  await page.getByRole('searchbox').fill('vis');
  await expect(page.getByTestId('town-result').first()).toContainText('Visby');
  await captureScreenshots(page, 'search-results');

  await page.getByRole('searchbox').fill('qqqq');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreenshots(page, 'search-no-matches');

  await setAirplaneMode(page, true);
  await page.getByRole('searchbox').fill('butik');
  await captureScreenshots(page, 'search-offline');
});
