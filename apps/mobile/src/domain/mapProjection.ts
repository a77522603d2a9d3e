import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Bounds, type Coordinates } from './geo';

export interface Size {
  width: number;
  height: number;
}

/** The width of the whole world at zoom level 0, in points. */
const WORLD_SIZE = 512;

/** Returns the Web Mercator position of `coordinates` at zoom level 0, in points. */
export function projectCoordinates({ lat, lon }: Coordinates): { x: number; y: number } {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));

  return {
    x: WORLD_SIZE * (0.5 + lon / 360),
    y: WORLD_SIZE * (0.5 - mercatorY / (2 * Math.PI)),
  };
}

function unprojectLatitude(y: number): number {
  const mercatorY = (0.5 - y / WORLD_SIZE) * 2 * Math.PI;

  return Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE;
}

/** Returns the center and the highest zoom, up to `maxZoom`, at which `bounds` fit into `size`. */
export function fitBounds(
  bounds: Bounds,
  size: Size,
  maxZoom: number,
): { center: Coordinates; zoom: number } {
  const topLeft = projectCoordinates({ lat: bounds.north, lon: bounds.west });
  const bottomRight = projectCoordinates({ lat: bounds.south, lon: bounds.east });
  const scale = Math.min(
    Math.max(size.width, 1) / (bottomRight.x - topLeft.x),
    Math.max(size.height, 1) / (bottomRight.y - topLeft.y),
  );

  return {
    center: {
      lat: unprojectLatitude((topLeft.y + bottomRight.y) / 2),
      lon: (bounds.west + bounds.east) / 2,
    },
    zoom: Math.min(Math.log2(scale), maxZoom),
  };
}

/** Returns the zoom level at which `distanceKm` at `latitude` spans `length` points. */
export function computeZoom(latitude: number, distanceKm: number, length: number): number {
  const parallelKm = 2 * Math.PI * EARTH_RADIUS_KM * Math.cos(latitude * RADIANS_PER_DEGREE);

  return Math.log2((parallelKm / distanceKm) * (length / WORLD_SIZE));
}
