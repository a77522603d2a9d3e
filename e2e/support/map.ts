import { expect, type Page } from '@playwright/test';
import type { Map as MapLibreMap } from 'maplibre-gl';

type MapElement = HTMLElement & { map: MapLibreMap };

function getMapElement(page: Page) {
  return page.getByTestId('map-canvas').first();
}

/** Waits until the camera rests and every tile is drawn. */
export async function waitForMap(page: Page) {
  await expect
    .poll(() =>
      getMapElement(page).evaluate(({ map }: MapElement) => map?.loaded() && !map.isMoving()),
    )
    .toBe(true);
}

export function readCamera(page: Page) {
  return getMapElement(page).evaluate(({ map }: MapElement) => ({
    lat: map.getCenter().lat,
    lon: map.getCenter().lng,
    zoom: map.getZoom(),
  }));
}

/** Returns the id of every place on the map, including those inside clusters. */
export function readMapPlaceIds(page: Page) {
  return getMapElement(page).evaluate(({ map }: MapElement) =>
    map.getStyle().sources.places.data.features.map((feature) => feature.properties.placeId),
  );
}

/** Returns the drawn pins or clusters that the controls and the sheet leave uncovered. */
export function readMarkers(page: Page, layerId: 'place-pins' | 'cluster-circles') {
  return getMapElement(page).evaluate(({ map, clientWidth, clientHeight }: MapElement, layer) => {
    const { top, bottom } = map.getPadding();

    return map
      .queryRenderedFeatures({ layers: [layer] })
      .map(({ properties, geometry }) => ({ ...properties, ...map.project(geometry.coordinates) }))
      .filter(({ x, y }) => x > 0 && x < clientWidth - 60 && y > top && y < clientHeight - bottom);
  }, layerId);
}

export async function dragTouch(page: Page, from: [number, number], to: [number, number]) {
  const stepCount = 12;
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x: from[0], y: from[1] }]);
  for (let step = 1; step <= stepCount; step += 1) {
    const [x, y] = from.map((start, axis) => start + ((to[axis] - start) * step) / stepCount);
    await dispatchTouch('touchMove', [{ x, y }]);
  }
  await dispatchTouch('touchEnd', []);
}

export async function searchFor(page: Page, query: string) {
  await page.getByRole('button', { name: 'Search a town or place' }).click();
  await page.getByRole('searchbox').fill(query);
}

export async function selectTown(page: Page, name: string) {
  await searchFor(page, name);
  await page.getByTestId('town-result').filter({ hasText: name }).first().click();
  await expect(page.getByText(new RegExp(`50 km of ${name}`))).toBeVisible();
}

/** Replaces the first sync's places with the result of `changePlaces`. */
export async function changeCatalogue(page: Page, changePlaces) {
  await page.route('**/places', async (route) => {
    const response = await route.fetch();
    const changes = await response.json();

    await route.fulfill({ response, json: { ...changes, places: changePlaces(changes.places) } });
  });
}

export const SHARED_POSITION = { lat: 56.8793, lon: 16.6563 };

/** Leaves a farm shop and a café in the catalogue, both at `SHARED_POSITION`. */
export function keepTwoPlacesAtOnePosition(places) {
  return ['farm_shop', 'fika'].map((category) => ({
    ...places.find((place) => place.category === category),
    ...SHARED_POSITION,
  }));
}
