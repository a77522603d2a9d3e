import type { Feature, Point } from 'geojson';

import { computeBounds, computeDistanceKm, type Bounds, type Coordinates } from '../../domain/geo';
import { MAX_ZOOM } from './useMapCamera';

/** The side of the square around a touch in which features count as pressed, in points. */
export const HITBOX_SIZE = 20;

export interface FeaturePress {
  /** Every feature that intersects the hitbox. */
  features: Feature[];
  coordinates: Coordinates;
  getClusterExpansionZoom: (cluster: Feature) => Promise<number>;
  getClusterLeaves: (cluster: Feature, limit: number) => Promise<Feature[]>;
}

interface FeaturePressHandlers {
  zoomToBounds: (bounds: Bounds, minZoom: number) => void;
  onPlacesPress?: (placeIds: string[]) => void;
}

/** Zooms into the cluster, or reports the places, closest to the touch. */
export async function handleFeaturePress(
  press: FeaturePress,
  { zoomToBounds, onPlacesPress }: FeaturePressHandlers,
): Promise<void> {
  const closestFeatures = findClosestFeatures(press.features, press.coordinates);
  const cluster = closestFeatures.find((feature) => feature.properties?.point_count);

  if (!cluster) {
    if (closestFeatures.length > 0) {
      onPlacesPress?.(getPlaceIds(closestFeatures));
    }
    return;
  }

  const [expansionZoom, leaves] = await Promise.all([
    press.getClusterExpansionZoom(cluster),
    press.getClusterLeaves(cluster, Number(cluster.properties?.point_count)),
  ]);

  if (expansionZoom > MAX_ZOOM) {
    onPlacesPress?.(getPlaceIds(leaves));
  } else {
    zoomToBounds(computeBounds(leaves.filter(isPoint).map(getCoordinates)), expansionZoom);
  }
}

/** A cluster query fails if the source was reclustered after the touch; the user can tap again. */
export function logFeaturePressError(error: unknown): void {
  console.warn('Failed to query the pressed cluster.', error);
}

function findClosestFeatures(features: Feature[], coordinates: Coordinates): Feature[] {
  const points = features.filter(isPoint);
  const distances = points.map((point) => computeDistanceKm(coordinates, getCoordinates(point)));
  const minDistance = Math.min(...distances);

  return points.filter((_point, index) => distances[index] === minDistance);
}

// A feature is reported once for each of its layers.
function getPlaceIds(features: Feature[]): string[] {
  return [...new Set(features.map((feature) => String(feature.properties?.placeId)))];
}

function isPoint(feature: Feature): feature is Feature<Point> {
  return feature.geometry.type === 'Point';
}

function getCoordinates({ geometry }: Feature<Point>): Coordinates {
  const [lon = 0, lat = 0] = geometry.coordinates;

  return { lat, lon };
}
