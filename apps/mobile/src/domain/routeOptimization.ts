import { computeDistanceKm, type Coordinates } from './geo';
import { findShortestPath } from './shortestPath/exactSearch';
import { findShortPath } from './shortestPath/iteratedLocalSearch';

// The exact search doubles in cost with each stop.
const MAX_EXACT_STOP_COUNT = 11;
const DISTANCE_TOLERANCE_KM = 1e-6;

function computePathKm(places: readonly Coordinates[]): number {
  return places.reduce(
    (total, place, index) => total + computeDistanceKm(places[index - 1] ?? place, place),
    0,
  );
}

/**
 * Returns `places` in the order with the least driving. The first stop stays first, and the
 * current order is kept unless another is shorter. The same input always gives the same result.
 */
export function optimizeStopOrder<Point extends Coordinates>(places: readonly Point[]): Point[] {
  if (places.length <= 2) {
    return [...places];
  }

  const distances = places.map((from) => places.map((to) => computeDistanceKm(from, to)));
  const path =
    places.length <= MAX_EXACT_STOP_COUNT ? findShortestPath(distances) : findShortPath(distances);
  const orderedPlaces = path.flatMap((index) => places[index] ?? []);

  const isShorter = computePathKm(orderedPlaces) < computePathKm(places) - DISTANCE_TOLERANCE_KM;
  return isShorter ? orderedPlaces : [...places];
}
