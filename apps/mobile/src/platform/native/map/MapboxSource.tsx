import { CircleLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import { useLayoutEffect, useMemo, useRef, type ComponentProps, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';

import { HITBOX_SIZE, type FeaturePress } from '../../mapRendering/featurePress';
import type { MapLayer } from '../../mapRendering/layers';
import { MAX_ZOOM } from '../../mapRendering/useMapCamera';
import { CLUSTER_RADIUS, type MapSource } from '../../mapRendering/useMapSources';

type PressHandler = NonNullable<ComponentProps<typeof ShapeSource>['onPress']>;

interface MapboxSourceProps {
  source: MapSource;
  onPress: (press: FeaturePress) => void;
}

export function MapboxSource({ source, onPress }: MapboxSourceProps): ReactElement {
  const sourceRef = useRef<ShapeSource>(null);
  const onPressRef = useRef(onPress);

  useLayoutEffect(() => {
    onPressRef.current = onPress;
  });

  // ShapeSource serializes its whole shape on every render, so only a new source renders it.
  return useMemo(() => {
    const handlePress: PressHandler = ({ features, coordinates }) => {
      const shapeSource = sourceRef.current;

      if (shapeSource) {
        onPressRef.current({
          features,
          coordinates: { lat: coordinates.latitude, lon: coordinates.longitude },
          getClusterExpansionZoom: (cluster) => shapeSource.getClusterExpansionZoom(cluster),
          getClusterLeaves: async (cluster, limit) => {
            const leaves: FeatureCollection = await shapeSource.getClusterLeaves(cluster, limit, 0);
            return leaves.features;
          },
        });
      }
    };

    // Android measures the hitbox in pixels, and iOS in points.
    const hitboxSize = Platform.OS === 'android' ? HITBOX_SIZE * PixelRatio.get() : HITBOX_SIZE;

    return (
      <ShapeSource
        ref={sourceRef}
        id={source.id}
        shape={source.shape}
        cluster={source.isClustered}
        clusterRadius={CLUSTER_RADIUS}
        clusterMaxZoomLevel={MAX_ZOOM}
        hitbox={{ width: hitboxSize, height: hitboxSize }}
        onPress={source.isPressable ? handlePress : undefined}
      >
        {source.layers.map(renderLayer)}
      </ShapeSource>
    );
  }, [source]);
}

function renderLayer({ id, type, filter, layout, paint }: MapLayer): ReactElement {
  switch (type) {
    case 'circle':
      return <CircleLayer key={id} id={id} filter={filter} style={{ ...layout, ...paint }} />;
    case 'line':
      return <LineLayer key={id} id={id} filter={filter} style={{ ...layout, ...paint }} />;
    case 'symbol':
      return <SymbolLayer key={id} id={id} filter={filter} style={{ ...layout, ...paint }} />;
  }
}
