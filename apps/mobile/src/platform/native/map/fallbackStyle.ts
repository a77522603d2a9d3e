import countryOutlines from '../../../assets/map/countryOutlines.json';
import type { MapViewProps } from '../../map';
import { MAP_COLORS } from '../../mapRendering/mapColors';

/** Returns a Mapbox style, as JSON, that needs no tiles, sprites or glyphs. */
export function buildFallbackStyle(colorScheme: MapViewProps['colorScheme']): string {
  const colors = MAP_COLORS[colorScheme];

  return JSON.stringify({
    version: 8,
    sources: {
      countries: { type: 'geojson', data: countryOutlines, attribution: 'Natural Earth' },
    },
    layers: [
      { id: 'water', type: 'background', paint: { 'background-color': colors.water } },
      { id: 'land', type: 'fill', source: 'countries', paint: { 'fill-color': colors.land } },
      { id: 'borders', type: 'line', source: 'countries', paint: { 'line-color': colors.border } },
    ],
  });
}
