import { expect, type Page } from '@playwright/test';

import { readResponse } from '../../apps/mobile/src/api/client';
import type { Schemas } from '../../apps/mobile/src/api/types';
import { computeLegs } from '../../apps/mobile/src/domain/legs';
import type { TestAccount } from '../../dev/stack/testAccounts';
import { openTab } from './app';
import { createAccountClient } from './place';

const DRAG_STEP_COUNT = 12;
const DRAG_STEP_MS = 30;

interface ListFixture {
  name: string;
  placeIds: string[];
  departureAt?: string;
  deletedAt?: string;
}

/** Writes lists straight to the server. The first one is the newest. */
export async function putLists(account: TestAccount, fixtures: ListFixture[]) {
  const lists = fixtures.map(({ placeIds, ...fields }, index): Schemas['TripListWrite'] => ({
    ...fields,
    id: `list-${index}`,
    items: placeIds.map((placeId, position) => ({ placeId, position })),
    updatedAt: new Date(Date.now() - index * 1000).toISOString(),
  }));

  const result = await readResponse(
    createAccountClient(account).PUT('/lists', { body: { lists } }),
  );
  expect(result.rejectedLists).toEqual([]);
}

export async function fetchPlaceIds(account: TestAccount) {
  const { lists } = await readResponse(createAccountClient(account).GET('/lists'));

  return lists.flatMap((list) => list.items.map((item) => item.placeId));
}

export function getListCard(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}, `) });
}

export async function openList(page: Page, name: string) {
  await openTab(page, 'Lists');
  await getListCard(page, name).click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function expectStops(page: Page, placeNames: string[]) {
  await expect(page.getByTestId('stop')).toHaveText(placeNames.map((name) => new RegExp(name)));
}

/** Takes the coordinates from the catalogue. Each leg must be from 10 km to two hours long. */
export async function expectLegs(page: Page, account: TestAccount, placeIds: string[]) {
  const { places } = await readResponse(createAccountClient(account).GET('/places'));
  const legs = computeLegs(placeIds.flatMap((id) => places.find((place) => place.id === id) ?? []));

  await expect(page.getByText(/^\d+ km · approx/)).toHaveText(
    legs.map(({ km, minutes }) => `${Math.round(km)} km · approx. ${minutes} min`),
  );
}

interface Point {
  x: number;
  y: number;
}

/** Moves one finger from `from` to `to`, and returns a function that lifts it. */
export async function startTouchDrag(page: Page, from: Point, to: Point) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  await page.waitForTimeout(10 * DRAG_STEP_MS);

  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    const point = {
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    };
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    await page.waitForTimeout(DRAG_STEP_MS);
  }

  return () => devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function getDragHandleCenter(page: Page, placeId: string): Promise<Point> {
  const handle = (await page.getByTestId(`drag-handle-${placeId}`).elementHandle())!;
  await expect(page.getByTestId(`drag-handle-${placeId}`)).toBeInViewport();
  await handle.waitForElementState('stable');
  const box = (await handle.boundingBox())!;

  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
