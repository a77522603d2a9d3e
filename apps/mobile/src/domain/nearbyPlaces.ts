import type { Place } from '../api/types';
import { computeDistanceKm, type Coordinates } from './geo';
import { computeZoom } from './mapProjection';
import { sortByDistance, type PlaceDistance } from './placeSorting';
import type { Region } from './regions';

export const NEARBY_RADIUS_KM = 50;
const FALLBACK_PLACE_COUNT = 20;

/** An origin that the user selected in preference to their own position. */
export type OriginSelection =
  | { type: 'town'; name: string; coordinates: Coordinates }
  | ({ type: 'region'; coordinates: Coordinates } & Region)
  | { type: 'mapCenter' };

export type NearbyOrigin = (OriginSelection | { type: 'user' }) & { coordinates: Coordinates };

/** Returns true for an origin that was chosen in Search, and therefore has a name. */
export function isSearchResult(
  origin: OriginSelection | NearbyOrigin | null,
): origin is Extract<OriginSelection, { name: string }> {
  return origin?.type === 'town' || origin?.type === 'region';
}

/** Returns the selected origin, else the user's position, else the map center. */
export function resolveNearbyOrigin(
  selection: OriginSelection | null,
  userPosition: Coordinates | null,
  mapCenter: Coordinates,
): NearbyOrigin {
  if (isSearchResult(selection)) {
    return selection;
  }

  if (selection === null && userPosition !== null) {
    return { type: 'user', coordinates: userPosition };
  }

  return { type: 'mapCenter', coordinates: mapCenter };
}

export interface NearbyResult {
  entries: PlaceDistance[];
  /** True if no place is within `NEARBY_RADIUS_KM`, so that `entries` are the closest beyond it. */
  isFallback: boolean;
}

export function findNearbyPlaces(places: readonly Place[], origin: Coordinates): NearbyResult {
  const entries = sortByDistance(places, origin);
  const entriesInRadius = entries.filter((entry) => entry.distanceKm <= NEARBY_RADIUS_KM);

  if (entriesInRadius.length > 0) {
    return { entries: entriesInRadius, isFallback: false };
  }

  return { entries: entries.slice(0, FALLBACK_PLACE_COUNT), isFallback: entries.length > 0 };
}

export function countNearbyPlaces(places: readonly Place[], origin: Coordinates): number {
  return places.filter((place) => computeDistanceKm(origin, place) <= NEARBY_RADIUS_KM).length;
}

const FRAMED_PLACE_COUNT = 12;
const CLOSEST_PLACE_MARGIN = 1.4;
const MIN_FRAMED_RADIUS_KM = 1.5;
/** About half the height of the map that the controls and the sheet leave visible, in points. */
const FRAMED_RADIUS = 160;

/**
 * Returns a zoom level that shows the places closest to `origin`: streets in a city, at most
 * `NEARBY_RADIUS_KM` in the countryside, and more only where no place is that close.
 */
export function computeNearbyZoom(places: readonly Place[], origin: Coordinates): number {
  const distancesKm = sortByDistance(places, origin)
    .slice(0, FRAMED_PLACE_COUNT)
    .map((entry) => entry.distanceKm);
  const closestKm = distancesKm[0] ?? NEARBY_RADIUS_KM;
  const farthestKm = Math.max(closestKm, ...distancesKm);
  const radiusKm = Math.max(
    MIN_FRAMED_RADIUS_KM,
    Math.min(farthestKm, NEARBY_RADIUS_KM),
    closestKm * CLOSEST_PLACE_MARGIN,
  );

  // Clusters are computed for whole zoom levels, so the most pins show just above one.
  return Math.round(computeZoom(origin.lat, radiusKm, FRAMED_RADIUS)) + 0.05;
}
