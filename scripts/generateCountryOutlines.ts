// Usage: npx tsx scripts/generateCountryOutlines.ts
// Writes the outlines that the app draws without Mapbox. Source: Natural Earth (public domain).
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { FeatureCollection, GeoJSON, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';

const REPOSITORY_ROOT = path.join(__dirname, '..');
const INPUT_PATH = path.join(REPOSITORY_ROOT, 'node_modules/world-atlas/countries-50m.json');
const OUTPUT_PATH = path.join(REPOSITORY_ROOT, 'apps/mobile/src/assets/map/countryOutlines.json');

const COUNTRY_NAMES = new Set([
  ...['Sweden', 'Norway', 'Denmark', 'Finland', 'Åland'],
  ...['Estonia', 'Latvia', 'Lithuania', 'Poland', 'Germany'],
]);

// Excludes Svalbard and Jan Mayen.
function isInScandinavianView([outerRing = []]: Position[][]): boolean {
  return outerRing.every(([lon = 0, lat = 0]) => lon > 0 && lat < 72);
}

function roundPosition(position: Position): Position {
  return position.map((degrees) => Number(degrees.toFixed(2)));
}

const topology = JSON.parse(readFileSync(INPUT_PATH, 'utf8'));
const countries = feature(topology, 'countries') as GeoJSON as FeatureCollection<
  Polygon | MultiPolygon
>;

const outlines: MultiPolygon = {
  type: 'MultiPolygon',
  coordinates: countries.features
    .filter((country) => COUNTRY_NAMES.has(country.properties?.name))
    .flatMap(({ geometry }) =>
      geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
    )
    .filter(isInScandinavianView)
    .map((polygon) => polygon.map((ring) => ring.map(roundPosition))),
};

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, `${JSON.stringify(outlines)}\n`);
