import { expect, test, type Page, type Request } from '@playwright/test';

import { FAKE_POSITIONS } from '../dev/fakes/fakeLocation';
import { TEST_STACK } from '../dev/stack/addresses';
import { createTestAccount } from '../dev/stack/testAccounts';
import { launchSignedIn, openTab } from './support/app';
import { pressButton } from './support/place';

const POSITION = FAKE_POSITIONS.stockholm;

async function launchAndRecord(page: Page) {
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));
  const location = { permission: 'granted', position: POSITION } as const;
  await launchSignedIn(page, await createTestAccount(), { location });

  return requests;
}

/** Filters, searches, opens a place, starts directions and saves the place to a new list. */
async function runJourney(page: Page) {
  await openTab(page, 'Map');
  await page.getByRole('checkbox', { name: 'Kids' }).click();
  await pressButton(page, 'Search a town or place');
  await page.getByRole('searchbox').fill('Smögen');
  await page.getByTestId('place-result').first().click();
  await pressButton(page, 'Directions');
  await pressButton(page, 'Save to list');
  await page.getByLabel('List name').fill('Summer');

  const listSync = page.waitForResponse((response) => response.request().method() === 'PUT');
  await pressButton(page, 'Create and save');
  await listSync;
}

function selectUsageRequests(requests: Request[]) {
  return requests.filter((request) => request.url().endsWith('/usage-events'));
}

test('with sharing off, a journey sends no usage event and contacts no other host', async ({
  page,
}) => {
  const requests = await launchAndRecord(page);

  await runJourney(page);

  const origins = requests.map((request) => new URL(request.url()).origin);
  expect(selectUsageRequests(requests)).toEqual([]);
  expect(new Set(origins)).toEqual(new Set([TEST_STACK.previewUrl, TEST_STACK.apiUrl]));
});

test('with sharing on, a journey sends event names and never the position', async ({ page }) => {
  const requests = await launchAndRecord(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Privacy & data');
  await page.getByRole('switch').click();
  await pressButton(page, 'Back');

  await runJourney(page);

  const usageBodies = selectUsageRequests(requests).map((request) => request.postData());
  const traffic = requests.map((request) => request.url() + request.postData()).join();
  expect(new Set(usageBodies)).toEqual(
    new Set(
      [
        'filter_used',
        'search_used',
        'place_opened',
        'directions_opened',
        'list_created',
        'place_saved',
      ].map((name) => JSON.stringify({ events: [{ name }] })),
    ),
  );
  expect(traffic).not.toContain(String(POSITION.lat));
});
