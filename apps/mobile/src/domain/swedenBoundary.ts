import type { Polygon } from 'geojson';

import { booleanPointInPolygon } from '../treeShaken/turf';
import type { Coordinates } from './geo';

// Runs through open water and slightly outside the land border, so that an approximate position
// on an island or in a border town counts as Sweden. Positions are [lon, lat].
// prettier-ignore
const SWEDEN_BOUNDARY: Polygon = {
  type: 'Polygon',
  coordinates: [[
    // Öresund, Kattegat and Skagerrak
    [12.65, 55.2], [12.7, 55.45], [12.88, 55.62], [12.64, 55.9], [12.655, 56.04], [12.2, 56.3],
    [12.0, 56.8], [11.4, 57.5], [10.7, 58.6], [10.9, 58.97], [11.15, 59.1], [11.38, 59.12],
    // Norway
    [11.48, 59.0], [11.62, 58.95], [11.73, 59.25], [11.62, 59.6], [11.8, 59.92], [12.15, 59.95],
    [12.42, 60.15], [12.5, 60.5], [12.15, 61.03], [12.62, 61.1], [12.78, 61.35], [12.05, 61.72],
    [12.2, 62.27], [11.98, 62.6], [11.9, 63.28], [12.1, 63.62], [12.65, 64.02], [13.2, 64.14],
    [13.95, 64.07], [14.0, 64.42], [13.58, 64.57], [14.25, 65.13], [14.45, 66.16], [15.0, 66.2],
    [15.32, 66.5], [16.25, 67.05], [16.0, 67.45], [16.7, 67.95], [17.28, 68.17], [17.85, 68.05],
    [18.02, 68.56], [18.45, 68.63], [19.85, 68.42], [20.0, 69.08], [20.6, 69.1],
    // Finland
    [22.0, 68.56], [22.55, 68.48], [23.15, 68.3], [23.74, 67.96], [23.62, 67.55], [23.86, 67.4],
    [23.72, 67.15], [24.06, 66.8], [23.95, 66.55], [23.72, 66.38], [23.8, 66.2], [24.02, 66.14],
    [24.135, 65.85], [24.2, 65.8], [24.15, 65.4],
    // Gulf of Bothnia and the Baltic Sea
    [22.3, 64.3], [20.9, 63.5], [19.2, 62.0], [19.1, 60.3], [19.7, 59.6], [19.9, 58.2],
    [19.0, 56.8], [16.3, 55.8], [14.7, 55.45], [14.2, 55.2], [12.65, 55.2],
  ]],
};

export function isInSweden({ lat, lon }: Coordinates): boolean {
  return booleanPointInPolygon([lon, lat], SWEDEN_BOUNDARY);
}
