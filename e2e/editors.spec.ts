import { expect, test as base, type Page } from '@playwright/test';

import { readResponse } from '../apps/mobile/src/api/client';
import type { Place } from '../apps/mobile/src/api/types';
import { createTestAccount } from '../dev/stack/testAccounts';
import { launchSignedIn } from './support/app';
import {
  CONSOLE_URL,
  DESKTOP_OPTIONS,
  signInAsEditor,
  uploadPhoto,
  uploadSpreadsheet,
} from './support/console';
import { waitForMap } from './support/map';
import { createAccountClient, openPlace } from './support/place';

const LIVE_UPDATE_TIMEOUT_MS = 5000;

const test = base.extend<{ consolePage: Page; shownPlace: Place }>({
  async consolePage({ browser }, provide) {
    const consolePage = await browser.newPage(DESKTOP_OPTIONS);
    await signInAsEditor(consolePage);
    await provide(consolePage);
    await consolePage.close();
  },

  async shownPlace({ page }, provide) {
    const account = await createTestAccount();
    const { places } = await readResponse(createAccountClient(account).GET('/places'));
    // Other tests take their first match, so they never read the place that these tests change.
    const [place] = places.filter(({ hours }) => hours === null).slice(-1);

    await launchSignedIn(page, account);
    // The preview draws its maps on the CPU, which would count towards the five seconds.
    await waitForMap(page);
    await openPlace(page, place);
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
    await provide(place);
  },
});

test('an open app shows changed hours and an uploaded photo within five seconds', async ({
  page,
  consolePage,
  shownPlace,
}) => {
  await consolePage.goto(`${CONSOLE_URL}/places/${shownPlace.id}`);
  await consolePage.getByLabel('Wednesday').fill('9.15 - 17.45');
  await consolePage.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText(/09:15\s*.\s*17:45/)).toBeVisible({
    timeout: LIVE_UPDATE_TIMEOUT_MS,
  });

  await consolePage.getByRole('link', { name: 'Photos' }).click();
  await uploadPhoto(consolePage, 'Credit of the new photo');

  await expect(page.getByText(/Credit of the new photo/)).toBeVisible({
    timeout: LIVE_UPDATE_TIMEOUT_MS,
  });
});

test('a checked and confirmed spreadsheet reaches an open app', async ({
  page,
  consolePage,
  shownPlace,
}) => {
  const tip = `Imported at ${new Date().toISOString()}.`;

  await uploadSpreadsheet(consolePage, ['ID;Tip EN', `${shownPlace.id};${tip}`]);
  await consolePage.getByRole('button', { name: 'Import 1 place' }).click();

  await expect(page.getByText(tip)).toBeVisible();
});
