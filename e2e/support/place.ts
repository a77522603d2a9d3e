import { expect, type Page } from '@playwright/test';

import { createApiClient, readResponse } from '../../apps/mobile/src/api/client';
import type { Place } from '../../apps/mobile/src/api/types';
import { TEST_STACK } from '../../dev/stack/addresses';
import type { TestAccount } from '../../dev/stack/testAccounts';
import { openLink } from './app';

export function createAccountClient({ session }: TestAccount) {
  return createApiClient(TEST_STACK.apiUrl, (request) => {
    request.headers.set('Authorization', `Bearer ${session.sessionToken}`);
    return fetch(request);
  });
}

/** Selects by property, so that a test does not depend on one row of the starter catalogue. */
export async function findPlace(account: TestAccount, isMatch: (place: Place) => unknown) {
  const { places } = await readResponse(createAccountClient(account).GET('/places'));
  const place = places.find(isMatch);
  if (!place) {
    throw new Error(`No place in the catalogue matches ${isMatch}.`);
  }
  return place;
}

export async function openPlace(page: Page, place: Place) {
  await openLink(page, `smultron://places/${place.id}`);
  await expect(page.getByRole('heading', { name: place.name, exact: true })).toBeVisible();
}

export function pressExactButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Syncs run one after another, so an incremental one proves that the first has been stored. */
export async function waitForCatalogueCache(page: Page) {
  const incrementalSync = page.waitForRequest(/\/places\?since=/, { timeout: 60_000 });
  await page.evaluate(() => {
    window.fakeDevice.setForeground(false);
    window.fakeDevice.setForeground(true);
  });
  await incrementalSync;
}
