import type { Place } from '../api/types';
import type { Coordinates } from './geo';

export const NAVIGATION_APPS = ['google', 'apple', 'waze'] as const;

export type NavigationApp = (typeof NAVIGATION_APPS)[number];

/** Directions end at the car park when the place has one. */
export function getDestination(place: Pick<Place, 'lat' | 'lon' | 'parking'>): Coordinates {
  return place.parking ?? { lat: place.lat, lon: place.lon };
}

/** Returns `lat,lon` for a query parameter, with decimal points in every locale. */
export function encodeCoordinates({ lat, lon }: Coordinates): string {
  return encodeURIComponent(`${lat},${lon}`);
}

/** Apple Maps accepts `/directions` from iOS 18.4. */
function requiresLegacyAppleUrl(iosVersion: string): boolean {
  const [major = 0, minor = 0] = iosVersion.split('.').map(Number);

  return major < 18 || (major === 18 && minor < 4);
}

/**
 * Returns an HTTPS link, which opens the app if it is installed and its web page otherwise.
 * The link has no origin, so the route starts at the user's position.
 */
export function buildNavigationUrl(
  app: NavigationApp,
  destination: Coordinates,
  iosVersion?: string,
): string {
  const coordinates = encodeCoordinates(destination);

  switch (app) {
    case 'google':
      return `https://www.google.com/maps/dir/?api=1&destination=${coordinates}&travelmode=driving`;
    case 'apple':
      return iosVersion !== undefined && requiresLegacyAppleUrl(iosVersion)
        ? `https://maps.apple.com/?daddr=${coordinates}&dirflg=d`
        : `https://maps.apple.com/directions?destination=${coordinates}&mode=driving`;
    case 'waze':
      return `https://waze.com/ul?ll=${coordinates}&navigate=yes`;
  }
}
