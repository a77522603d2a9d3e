import { FERRY_ISLANDS } from './ferryIslands';
import type { Bounds, Coordinates } from './geo';

export type WaterCrossing = 'gotlandFerry' | 'localFerry' | 'olandBridge';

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
