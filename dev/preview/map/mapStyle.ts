import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import type { MapLayer } from '../../../apps/mobile/src/platform/mapRendering/layers';
import { MAX_ZOOM } from '../../../apps/mobile/src/platform/mapRendering/useMapCamera';
import {
  CLUSTER_RADIUS,
  type MapSource,
} from '../../../apps/mobile/src/platform/mapRendering/useMapSources';
import type { ColorScheme } from '../../../apps/mobile/src/theme';
import { buildBasemapStyle } from './basemapStyle';

function toKebabCaseKeys(properties: object = {}): object {
  return Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [
      name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
      value,
    ]),
  );
}

function toLayerSpecification(layer: MapLayer, source: string): LayerSpecification {
  const layout = toKebabCaseKeys(layer.layout);
  const paint = toKebabCaseKeys(layer.paint);

  return { ...layer, source, layout, paint } as LayerSpecification;
}

/** Returns the basemap with the app's own `sources` drawn over it. */
export function buildMapStyle(colorScheme: ColorScheme, sources: MapSource[]): StyleSpecification {
  const style = buildBasemapStyle(colorScheme);

  for (const { id, shape, isClustered, layers } of sources) {
    style.sources[id] = {
      type: 'geojson',
      data: shape,
      cluster: isClustered,
      clusterRadius: CLUSTER_RADIUS,
      clusterMaxZoom: MAX_ZOOM,
    };
    style.layers.push(...layers.map((layer) => toLayerSpecification(layer, id)));
  }

  return style;
}
