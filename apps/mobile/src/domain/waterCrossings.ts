import type { Bounds, Coordinates } from './geo';

export type WaterCrossing = 'gotlandFerry' | 'localFerry' | 'olandBridge';

interface Island extends Bounds {
  name: string;
}

/** Islands without a road connection. Each box holds no land that a car can reach. */
const FERRY_ISLANDS: Island[] = [
  { name: 'Gotland', south: 56.85, west: 17.9, north: 58.05, east: 19.4 },
  { name: 'Gotska Sandön', south: 58.3, west: 19.1, north: 58.45, east: 19.4 },
  { name: 'Blå Jungfrun', south: 57.23, west: 16.77, north: 57.27, east: 16.82 },
  { name: 'Hanö', south: 55.99, west: 14.82, north: 56.03, east: 14.87 },
  { name: 'Ven', south: 55.88, west: 12.65, north: 55.93, east: 12.74 },
  { name: 'Hallands Väderö', south: 56.42, west: 12.53, north: 56.46, east: 12.59 },
  { name: 'Southern Gothenburg islands', south: 57.55, west: 11.58, north: 57.66, east: 11.82 },
  { name: 'Koster', south: 58.85, west: 10.95, north: 58.92, east: 11.08 },
  { name: 'Visingsö', south: 57.99, west: 14.27, north: 58.12, east: 14.42 },
  { name: 'Utö', south: 58.88, west: 18.15, north: 58.99, east: 18.42 },
  { name: 'Sandhamn', south: 59.26, west: 18.87, north: 59.3, east: 18.96 },
  { name: 'Möja', south: 59.38, west: 18.82, north: 59.46, east: 18.97 },
  { name: 'Ulvön', south: 62.99, west: 18.58, north: 63.08, east: 18.73 },
  { name: 'Holmön', south: 63.65, west: 20.8, north: 63.83, east: 21 },
];

const OLAND_BOUNDS: Bounds = { south: 56.15, west: 16.2, north: 57.4, east: 17.2 };

/** The middle of the Kalmar Strait, south to north. Öland's box also holds mainland west of it. */
const KALMAR_STRAIT: Coordinates[] = [
  { lat: 56.15, lon: 16.2 },
  { lat: 56.6, lon: 16.35 },
  { lat: 56.67, lon: 16.43 },
  { lat: 56.75, lon: 16.495 },
  { lat: 56.8, lon: 16.53 },
  { lat: 56.95, lon: 16.6 },
  { lat: 57.2, lon: 16.85 },
  { lat: 57.4, lon: 16.92 },
];

function isInBounds({ lat, lon }: Coordinates, { south, west, north, east }: Bounds): boolean {
  return south <= lat && lat <= north && west <= lon && lon <= east;
}

function isOnOland(point: Coordinates): boolean {
  if (!isInBounds(point, OLAND_BOUNDS)) {
    return false;
  }

  const northIndex = KALMAR_STRAIT.findIndex(({ lat }) => lat > point.lat);
  const [south, north] = [KALMAR_STRAIT[northIndex - 1], KALMAR_STRAIT[northIndex]];
  if (!south || !north) {
    return false;
  }

  const fraction = (point.lat - south.lat) / (north.lat - south.lat);
  return point.lon > south.lon + fraction * (north.lon - south.lon);
}

/** Returns the name of the ferry-only island at `point`, or null on the road network. */
export function findFerryIsland(point: Coordinates): string | null {
  return FERRY_ISLANDS.find((island) => isInBounds(point, island))?.name ?? null;
}

/** Returns the crossing that the straight-line leg formula ignores between `from` and `to`. */
export function findWaterCrossing(from: Coordinates, to: Coordinates): WaterCrossing | null {
  const islands = [findFerryIsland(from), findFerryIsland(to)];
  if (islands[0] !== islands[1]) {
    return islands.includes('Gotland') ? 'gotlandFerry' : 'localFerry';
  }

  return isOnOland(from) === isOnOland(to) ? null : 'olandBridge';
}
