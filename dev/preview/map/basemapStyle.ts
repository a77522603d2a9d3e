import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

import { MAP_COLORS } from '../../../apps/mobile/src/platform/mapRendering/mapColors';
import type { ColorScheme } from '../../../apps/mobile/src/theme';
import countryBordersUrl from './basemap/country_borders.geojson?url';
import countyBordersUrl from './basemap/county_borders.geojson?url';
import lakeIslandsUrl from './basemap/lake_islands.geojson?url';
import lakesUrl from './basemap/lakes.geojson?url';
import landUrl from './basemap/land.geojson?url';
import roadsUrl from './basemap/roads.geojson?url';
import urbanAreasUrl from './basemap/urban_areas.geojson?url';
import { MAP_FONT } from './mapAssets';
import { TOWN_LABELS } from './townLabels';

const DETAIL_COLORS = {
  light: { urban: '#E7E3D6', road: '#FFFFFF', roadCasing: '#D9D6C7', town: '#555B63' },
  dark: { urban: '#363C40', road: '#4B5257', roadCasing: '#24292C', town: '#A9B0B6' },
};

const SOURCE_DATA = {
  land: landUrl,
  urbanAreas: urbanAreasUrl,
  lakes: lakesUrl,
  lakeIslands: lakeIslandsUrl,
  countyBorders: countyBordersUrl,
  countryBorders: countryBordersUrl,
  roads: roadsUrl,
  towns: TOWN_LABELS,
};

// The data has no more detail beyond this zoom level.
const SOURCE_MAX_ZOOM = 11;

function buildFillLayer(source: keyof typeof SOURCE_DATA, color: string): LayerSpecification {
  return { id: source, type: 'fill', source, paint: { 'fill-color': color } };
}

function buildRoadLayer(id: string, color: string, extraWidth: number): LayerSpecification {
  return {
    id,
    type: 'line',
    source: 'roads',
    minzoom: 4.5,
    filter: ['!', ['in', 'Ferry', ['to-string', ['get', 'type']]]],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['linear'],
        ['zoom'],
        4.5,
        0.3,
        8,
        2 + extraWidth,
        13,
        5 + extraWidth,
      ],
    },
  };
}

export function buildBasemapStyle(colorScheme: ColorScheme): StyleSpecification {
  const colors = { ...MAP_COLORS[colorScheme], ...DETAIL_COLORS[colorScheme] };

  return {
    version: 8,
    // A screenshot after a theme change would otherwise catch the colors halfway.
    transition: { duration: 0 },
    sources: Object.fromEntries(
      Object.entries(SOURCE_DATA).map(([id, data]): [string, GeoJSONSourceSpecification] => [
        id,
        { type: 'geojson', data, maxzoom: SOURCE_MAX_ZOOM },
      ]),
    ),
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': colors.water } },
      buildFillLayer('land', colors.land),
      // The urban areas are too coarse for closer zoom levels.
      { ...buildFillLayer('urbanAreas', colors.urban), minzoom: 4, maxzoom: 8 },
      buildFillLayer('lakes', colors.water),
      buildFillLayer('lakeIslands', colors.land),
      {
        id: 'countyBorders',
        type: 'line',
        source: 'countyBorders',
        minzoom: 5,
        paint: { 'line-color': colors.border, 'line-opacity': 0.35, 'line-dasharray': [3, 3] },
      },
      {
        id: 'countryBorders',
        type: 'line',
        source: 'countryBorders',
        paint: { 'line-color': colors.border, 'line-width': 0.8, 'line-dasharray': [3, 2] },
      },
      buildRoadLayer('roadCasings', colors.roadCasing, 1.5),
      buildRoadLayer('roads', colors.road, 0),
      {
        id: 'towns',
        type: 'symbol',
        source: 'towns',
        filter: ['>=', ['zoom'], ['get', 'minZoom']],
        layout: {
          'text-field': ['get', 'name'],
          'text-font': [MAP_FONT],
          'text-size': ['interpolate', ['linear'], ['get', 'minZoom'], 4, 13, 9, 11],
          'text-padding': 6,
          'text-variable-anchor': ['center', 'left', 'right', 'top', 'bottom'],
          'text-radial-offset': 2,
          'symbol-sort-key': ['-', ['get', 'population']],
        },
        paint: {
          'text-color': colors.town,
          'text-halo-color': colors.land,
          'text-halo-width': 1.2,
        },
      },
    ],
  };
}
