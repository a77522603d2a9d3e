import type { Bounds } from './geo';

/**
 * The islands without a bridge that the catalogue covers, south to north. A box must hold no land
 * that a car reaches without a ferry. Add one for each place on another such island.
 */
export const FERRY_ISLANDS: (Bounds & { name: string })[] = [
  { name: 'Ven', south: 55.88, west: 12.65, north: 55.93, east: 12.74 },
  { name: 'Hanö', south: 55.99, west: 14.82, north: 56.03, east: 14.87 },
  { name: 'Aspö', south: 56.09, west: 15.51, north: 56.135, east: 15.575 },
  { name: 'Tjärö', south: 56.155, west: 15.035, north: 56.178, east: 15.065 },
  { name: 'Hallands Väderö', south: 56.42, west: 12.53, north: 56.46, east: 12.59 },
  { name: 'Gotland', south: 56.85, west: 17.9, north: 58.05, east: 19.4 },
  { name: 'Blå Jungfrun', south: 57.23, west: 16.77, north: 57.27, east: 16.82 },
  { name: 'Southern Gothenburg islands', south: 57.55, west: 11.58, north: 57.66, east: 11.82 },
  { name: 'Marstrand', south: 57.878, west: 11.56, north: 57.894, east: 11.586 },
  { name: 'Åstol', south: 57.918, west: 11.578, north: 57.928, east: 11.595 },
  { name: 'Visingsö', south: 57.99, west: 14.27, north: 58.12, east: 14.42 },
  { name: 'Käringön', south: 58.1, west: 11.35, north: 58.12, east: 11.38 },
  { name: 'Harstena', south: 58.24, west: 16.98, north: 58.27, east: 17.05 },
  { name: 'Gotska Sandön', south: 58.3, west: 19.1, north: 58.45, east: 19.4 },
  { name: 'Väderöarna', south: 58.53, west: 10.98, north: 58.64, east: 11.11 },
  { name: 'Öja', south: 58.735, west: 17.85, north: 58.778, east: 17.88 },
  { name: 'Koster', south: 58.85, west: 10.95, north: 58.92, east: 11.08 },
  { name: 'Utö', south: 58.88, west: 18.15, north: 58.99, east: 18.42 },
  { name: 'Ornö', south: 59, west: 18.33, north: 59.12, east: 18.52 },
  { name: 'Sandhamn', south: 59.26, west: 18.87, north: 59.3, east: 18.96 },
  { name: 'Björkö', south: 59.31, west: 17.52, north: 59.342, east: 17.57 },
  { name: 'Möja', south: 59.38, west: 18.82, north: 59.46, east: 18.97 },
  { name: 'Rindö', south: 59.385, west: 18.385, north: 59.41, east: 18.445 },
  { name: 'Grinda', south: 59.4, west: 18.53, north: 59.425, east: 18.585 },
  { name: 'Ulvön', south: 62.99, west: 18.58, north: 63.08, east: 18.73 },
  { name: 'Trysunda', south: 63.125, west: 18.76, north: 63.155, east: 18.82 },
  { name: 'Norderön', south: 63.13, west: 14.27, north: 63.17, east: 14.38 },
  { name: 'Norrbyskär', south: 63.54, west: 19.85, north: 63.565, east: 19.9 },
  { name: 'Holmön', south: 63.65, west: 20.8, north: 63.83, east: 21 },
];
