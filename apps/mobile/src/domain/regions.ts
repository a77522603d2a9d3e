import type { Place } from '../api/types';
import type { Bounds, Coordinates } from './geo';
import { fitBounds } from './mapProjection';
import { foldText, parseQuery } from './searchText';

export interface Region {
  name: string;
  /** An approximate bounding box, which also covers parts of the neighboring regions. */
  bounds: Bounds;
}

/** The 25 historical provinces (landskap). Travellers search for these rather than for counties. */
export const REGIONS: readonly Region[] = [
  { name: 'Blekinge', bounds: { south: 55.99, west: 14.38, north: 56.5, east: 16.07 } },
  { name: 'Bohuslän', bounds: { south: 57.6, west: 10.95, north: 59.1, east: 12.15 } },
  { name: 'Dalarna', bounds: { south: 59.85, west: 12.1, north: 62.27, east: 16.7 } },
  { name: 'Dalsland', bounds: { south: 58.4, west: 11.65, north: 59.27, east: 12.8 } },
  { name: 'Gotland', bounds: { south: 56.89, west: 17.95, north: 58.4, east: 19.36 } },
  { name: 'Gästrikland', bounds: { south: 60.19, west: 16.15, north: 61.1, east: 17.4 } },
  { name: 'Halland', bounds: { south: 56.32, west: 11.88, north: 57.6, east: 13.45 } },
  { name: 'Hälsingland', bounds: { south: 61, west: 14.7, north: 62.33, east: 17.55 } },
  { name: 'Härjedalen', bounds: { south: 61.56, west: 12.05, north: 62.97, east: 15 } },
  { name: 'Jämtland', bounds: { south: 62.3, west: 11.97, north: 65.1, east: 17 } },
  { name: 'Lappland', bounds: { south: 63.88, west: 14.3, north: 69.06, east: 23.3 } },
  { name: 'Medelpad', bounds: { south: 62.13, west: 14.8, north: 62.95, east: 17.75 } },
  { name: 'Norrbotten', bounds: { south: 65.05, west: 19.6, north: 68.15, east: 24.17 } },
  { name: 'Närke', bounds: { south: 58.65, west: 14.3, north: 59.47, east: 15.85 } },
  { name: 'Skåne', bounds: { south: 55.33, west: 12.44, north: 56.54, east: 14.6 } },
  { name: 'Småland', bounds: { south: 56.3, west: 13.07, north: 58.2, east: 16.8 } },
  { name: 'Södermanland', bounds: { south: 58.6, west: 15.6, north: 59.52, east: 18.6 } },
  { name: 'Uppland', bounds: { south: 59.2, west: 16.7, north: 60.7, east: 19.4 } },
  { name: 'Värmland', bounds: { south: 58.75, west: 11.68, north: 61.07, east: 14.8 } },
  { name: 'Västerbotten', bounds: { south: 63.55, west: 18.75, north: 65.4, east: 21.6 } },
  { name: 'Västergötland', bounds: { south: 57.15, west: 11.7, north: 59.03, east: 14.7 } },
  { name: 'Västmanland', bounds: { south: 59.2, west: 14.3, north: 60.2, east: 16.95 } },
  { name: 'Ångermanland', bounds: { south: 62.48, west: 15.3, north: 64.55, east: 19.8 } },
  { name: 'Öland', bounds: { south: 56.19, west: 16.38, north: 57.37, east: 17.15 } },
  { name: 'Östergötland', bounds: { south: 57.7, west: 14.55, north: 59.02, east: 17.1 } },
];

const MIN_QUERY_LENGTH = 3;

/** About the size of the map that the controls and the half sheet leave visible, in points. */
const VISIBLE_MAP_SIZE = { width: 320, height: 270 };

/** Returns the regions whose name starts with `query`. */
export function searchRegions(query: string): Region[] {
  const prefixes = parseQuery(query)
    .map((terms) => terms.join(' '))
    .filter((prefix) => prefix.length >= MIN_QUERY_LENGTH);

  return REGIONS.filter(({ name }) => prefixes.some((prefix) => foldText(name).startsWith(prefix)));
}

export function filterByRegion(places: readonly Place[], { bounds }: Region): Place[] {
  return places.filter(
    ({ lat, lon }) =>
      lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east,
  );
}

export function computeRegionViewpoint({ bounds }: Region): { center: Coordinates; zoom: number } {
  return fitBounds(bounds, VISIBLE_MAP_SIZE, Infinity);
}
