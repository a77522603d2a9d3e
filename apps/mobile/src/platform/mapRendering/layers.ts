import type { CircleLayerStyle, LineLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';

import type { MapColors } from './mapColors';
import { PIN_IMAGE_SCALE } from './pinImageSize';

type Filter = ['has', string] | ['!', ['has', string]] | ['all'];

interface Layer<Type, Style> {
  id: string;
  type: Type;
  filter: Filter;
  layout?: Style;
  paint?: Style;
}

/** A Mapbox style layer with camel-case property names. */
export type MapLayer =
  | Layer<'circle', CircleLayerStyle>
  | Layer<'line', LineLayerStyle>
  | Layer<'symbol', SymbolLayerStyle>;

/** Font names in order of preference. They depend on the style that supplies the glyphs. */
export type FontStack = string[];

const ALL_FEATURES: Filter = ['all'];
const CLUSTERS: Filter = ['has', 'point_count'];
const SINGLE_PLACES: Filter = ['!', ['has', 'point_count']];

const MIN_PLACE_NAME_ZOOM = 9;

export function buildClusterLayers(colors: MapColors, fonts: FontStack): MapLayer[] {
  return [
    {
      id: 'cluster-circles',
      type: 'circle',
      filter: CLUSTERS,
      paint: {
        circleColor: colors.accent,
        // Smaller on a small phone's view of the whole country, where they would overlap.
        circleRadius: [
          'interpolate',
          ['linear'],
          ['zoom'],
          2,
          14,
          3,
          ['interpolate', ['linear'], ['get', 'point_count'], 2, 14, 20, 16, 150, 19],
        ],
        circleStrokeColor: colors.accent,
        circleStrokeOpacity: 0.28,
        circleStrokeWidth: 4,
      },
    },
    {
      id: 'cluster-counts',
      type: 'symbol',
      filter: CLUSTERS,
      layout: {
        textField: ['to-string', ['get', 'point_count']],
        textFont: fonts,
        textSize: 13,
        textAllowOverlap: true,
        // Reserves the whole circle, so that no label is drawn beneath it.
        textPadding: 9,
      },
      paint: { textColor: colors.onAccent },
    },
  ];
}

export function buildPinLayer(): MapLayer {
  return {
    id: 'place-pins',
    type: 'symbol',
    filter: SINGLE_PLACES,
    layout: {
      iconImage: ['get', 'pinImage'],
      iconSize: [
        'interpolate',
        ['linear'],
        ['zoom'],
        4,
        0.8 / PIN_IMAGE_SCALE,
        8,
        1 / PIN_IMAGE_SCALE,
      ],
      iconAllowOverlap: true,
      iconPadding: 0,
    },
  };
}

export function buildPlaceNameLayer(colors: MapColors, fonts: FontStack): MapLayer {
  return {
    id: 'place-names',
    type: 'symbol',
    filter: SINGLE_PLACES,
    layout: {
      textField: ['step', ['zoom'], '', MIN_PLACE_NAME_ZOOM, ['get', 'name']],
      textFont: fonts,
      textSize: 12,
      textMaxWidth: 9,
      textPadding: 0,
      textVariableAnchor: ['top', 'bottom', 'left', 'right'],
      textRadialOffset: 2,
      textJustify: 'auto',
    },
    paint: { textColor: colors.label, textHaloColor: colors.labelHalo, textHaloWidth: 1.5 },
  };
}

export function buildRouteLayers(colors: MapColors): MapLayer[] {
  const layout: LineLayerStyle = { lineCap: 'round', lineJoin: 'round' };

  return [
    {
      id: 'route-casing',
      type: 'line',
      filter: ALL_FEATURES,
      layout,
      paint: { lineColor: colors.labelHalo, lineWidth: 7 },
    },
    {
      id: 'route-line',
      type: 'line',
      filter: ALL_FEATURES,
      layout,
      paint: { lineColor: colors.accent, lineWidth: 4 },
    },
  ];
}

export function buildStopCircleLayer(colors: MapColors): MapLayer {
  return {
    id: 'stop-circles',
    type: 'circle',
    filter: ALL_FEATURES,
    paint: {
      circleColor: colors.accent,
      circleRadius: 12,
      circleStrokeColor: colors.markerOutline,
      circleStrokeWidth: 2,
    },
  };
}

export function buildStopLabelLayer(colors: MapColors, fonts: FontStack): MapLayer {
  return {
    id: 'stop-labels',
    type: 'symbol',
    filter: ALL_FEATURES,
    layout: { textField: ['get', 'label'], textFont: fonts, textSize: 13, textPadding: 1 },
    paint: { textColor: colors.onAccent },
  };
}

export function buildUserPositionLayers(colors: MapColors): MapLayer[] {
  return [
    {
      id: 'user-position-halo',
      type: 'circle',
      filter: ALL_FEATURES,
      paint: { circleColor: colors.accent, circleOpacity: 0.18, circleRadius: 21 },
    },
    {
      id: 'user-position-dot',
      type: 'circle',
      filter: ALL_FEATURES,
      paint: {
        circleColor: colors.accent,
        circleRadius: 6,
        circleStrokeColor: colors.markerOutline,
        circleStrokeWidth: 3,
      },
    },
  ];
}
