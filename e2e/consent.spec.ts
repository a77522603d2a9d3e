import { expect, test, type Page } from '@playwright/test';

import { FAKE_POSITIONS } from '../dev/fakes/fakeLocation';
import { TEST_STACK } from '../dev/stack/addresses';
import { createTestAccount } from '../dev/stack/testAccounts';
import { launchSignedIn, openTab } from './support/app';
import { pressExactButton } from './support/place';

const POSITION = FAKE_POSITIONS.stockholm;

interface Traffic {
  urls: string[];
  bodies: { url: string; text: string }[];
}

declare global {
  interface Window {
    recordBody(body: Traffic['bodies'][number]): Promise<void>;
  }
}

async function launchAndRecord(page: Page) {
  const traffic: Traffic = { urls: [], bodies: [] };
  page.on('request', (request) => traffic.urls.push(request.url()));

  // Playwright cannot read the body of a cloned Request, so the page reports each body.
  await page.exposeFunction('recordBody', (body: Traffic['bodies'][number]) =>
    traffic.bodies.push(body),
  );
  await page.addInitScript(() => {
    const fetchRequest = window.fetch;
    window.fetch = async (input, options) => {
      const request = new Request(input, options);
      await window.recordBody({ url: request.url, text: await request.clone().text() });
      return fetchRequest(request);
    };
  });

  const location = { permission: 'granted', position: POSITION } as const;
  await launchSignedIn(page, await createTestAccount(), { location });

  return traffic;
}

/** Filters, searches, opens a place, starts directions and saves the place to a new list. */
async function runJourney(page: Page) {
  await openTab(page, 'Map');
  await page.getByRole('checkbox', { name: 'Kids' }).click();
  await pressExactButton(page, 'Search a town or place');
  await page.getByRole('searchbox').fill('Smögen');
  await page.getByTestId('place-result').first().click();
  await pressExactButton(page, 'Directions');
  await pressExactButton(page, 'Save to list');
  await page.getByLabel('List name').fill('Summer');

  const listSync = page.waitForResponse((response) => response.request().method() === 'PUT');
  await pressExactButton(page, 'Create and save');
  await listSync;
}

function selectUsageBodies({ bodies }: Traffic) {
  return bodies.filter(({ url }) => url.endsWith('/usage-events')).map(({ text }) => text);
}

test('with sharing off, a journey sends no usage event and contacts no other host', async ({
  page,
}) => {
  const traffic = await launchAndRecord(page);

  await runJourney(page);

  const origins = traffic.urls.map((url) => new URL(url).origin);
  expect(selectUsageBodies(traffic)).toEqual([]);
  expect(new Set(origins)).toEqual(new Set([TEST_STACK.previewUrl, TEST_STACK.apiUrl]));
});

test('with sharing on, a journey sends event names and never the position', async ({ page }) => {
  const traffic = await launchAndRecord(page);
  await openTab(page, 'Settings');
  await pressExactButton(page, 'Privacy & data');
  await page.getByRole('switch').click();
  await pressExactButton(page, 'Back');

  await runJourney(page);

  expect(new Set(selectUsageBodies(traffic))).toEqual(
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
  expect(JSON.stringify(traffic)).not.toContain(String(POSITION.lat));
});
