import { computeDrivingMinutes, computeLegs, computeRoadKm, type RoutePoint } from './legs';
import { findFerryIsland, findWaterCrossing } from './waterCrossings';

export const MAX_ADDED_MINUTES = 90;

export interface Detour<Point extends RoutePoint> {
  place: Point;
  /** The growth of the route's total driving time. */
  addedMinutes: number;
  previousStop: Point;
  /** Null when the place costs least at the end of the route. */
  nextStop: Point | null;
}

/**
 * Ranks `candidates` by the driving minutes that their cheapest insertion adds to `stops`. The
 * first stop stays first, and no insertion adds a ferry crossing.
 */
export function findDetours<Point extends RoutePoint>(
  stops: readonly Point[],
  candidates: readonly Point[],
): Detour<Point>[] {
  const stopIds = new Set(stops.map((stop) => stop.id));
  const stopIslands = stops.map(findFerryIsland);
  const legMinutes = computeLegs(stops).map((leg) => leg.minutes);

  function findCheapestDetour(place: Point): Detour<Point> | null {
    const island = findFerryIsland(place);
    const minutesToStops = stops.map((stop) => computeDrivingMinutes(computeRoadKm(stop, place)));
    let cheapest: Detour<Point> | null = null;

    for (const [index, previousStop] of stops.entries()) {
      if (island !== stopIslands[index] && island !== stopIslands[index + 1]) {
        continue;
      }

      // After the last stop, there is neither an onward leg nor a leg to replace.
      const addedMinutes =
        (minutesToStops[index] ?? 0) + (minutesToStops[index + 1] ?? 0) - (legMinutes[index] ?? 0);
      if (!cheapest || addedMinutes < cheapest.addedMinutes) {
        cheapest = { place, addedMinutes, previousStop, nextStop: stops[index + 1] ?? null };
      }
    }
    return cheapest;
  }

  return candidates
    .filter((place) => !stopIds.has(place.id))
    .flatMap((place) => findCheapestDetour(place) ?? [])
    .filter((detour) => detour.addedMinutes <= MAX_ADDED_MINUTES)
    .sort((first, second) => first.addedMinutes - second.addedMinutes);
}

/** Whether the detour crosses the Kalmar Strait where the route does not, and so takes longer. */
export function addsBridgeCrossing({ place, previousStop, nextStop }: Detour<RoutePoint>): boolean {
  return [previousStop, nextStop ?? previousStop].every(
    (stop) => findWaterCrossing(stop, place) === 'olandBridge',
  );
}
