import type { Feature, FeatureCollection } from 'geojson';

import gazetteerCsv from '../../../servers/api/content/gazetteer/towns.csv?raw';

/** The first zoom level that labels a town of at least `population` inhabitants. */
const MIN_ZOOMS = [
  { population: 250_000, zoom: 4 },
  { population: 60_000, zoom: 5 },
  { population: 15_000, zoom: 6 },
  { population: 4_000, zoom: 7 },
  { population: 1_000, zoom: 8 },
];
const VILLAGE_MIN_ZOOM = 9;

// The gazetteer has no quoted cells.
function parseTown(line: string): Feature {
  const [name, lat, lon, , population] = line.split(',');
  const minZoom = MIN_ZOOMS.find((level) => Number(population) >= level.population)?.zoom;

  return {
    type: 'Feature',
    properties: { name, population: Number(population), minZoom: minZoom ?? VILLAGE_MIN_ZOOM },
    geometry: { type: 'Point', coordinates: [Number(lon), Number(lat)] },
  };
}

export const TOWN_LABELS: FeatureCollection = {
  type: 'FeatureCollection',
  features: gazetteerCsv.trim().split('\n').slice(1).map(parseTown),
};
