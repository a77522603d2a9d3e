import { Map as MapLibreMap, type GeoJSONSource, type MapMouseEvent } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import type { Size } from '../../../apps/mobile/src/domain/mapProjection';
import type { MapViewProps } from '../../../apps/mobile/src/platform/map';
import {
  handleFeaturePress,
  HITBOX_SIZE,
  logFeaturePressError,
  type FeaturePress,
} from '../../../apps/mobile/src/platform/mapRendering/featurePress';
import { MapFrame } from '../../../apps/mobile/src/platform/mapRendering/MapFrame';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  NO_PADDING,
  useMapCamera,
  type CameraMove,
} from '../../../apps/mobile/src/platform/mapRendering/useMapCamera';
import {
  useMapSources,
  type MapSource,
} from '../../../apps/mobile/src/platform/mapRendering/useMapSources';
import { loadMapAssets, MAP_FONT, type PinImageElements } from './mapAssets';
import { buildMapStyle } from './mapStyle';

const FONTS = [MAP_FONT];

/** Draws the app's map layers with MapLibre on a bundled basemap. */
export function MapLibreMapView(props: MapViewProps): ReactElement {
  const [pinImages, setPinImages] = useState<PinImageElements | null>(null);

  useEffect(() => {
    void loadMapAssets().then(setPinImages);
  }, []);

  return (
    <MapFrame {...props}>
      {(size) => pinImages && <MapCanvas {...props} size={size} pinImages={pinImages} />}
    </MapFrame>
  );
}

function MapCanvas(
  props: MapViewProps & { size: Size; pinImages: PinImageElements },
): ReactElement {
  const { camera, size, padding = NO_PADDING, colorScheme, isInteractive = true } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const sources = useMapSources(props, FONTS);

  const moveCamera = useCallback(
    (move: CameraMove) => {
      map?.easeTo({ ...move.viewpoint, padding: move.padding, duration: move.durationMs });
    },
    [map],
  );
  const { initialViewpoint, releaseCamera, zoomToBounds } = useMapCamera({
    camera,
    padding,
    size,
    moveCamera,
  });

  const handleMoveEnd = useEffectEvent((movedMap: MapLibreMap) => {
    const { lat, lng } = movedMap.getCenter();

    props.onCameraIdle?.({ center: { lat, lon: lng }, zoom: movedMap.getZoom() });
  });

  const handleClick = useEffectEvent((event: MapMouseEvent) => {
    const handlers = { zoomToBounds, onPlacesPress: props.onPlacesPress };
    const press = findFeaturePress(event, sources);

    if (press) {
      handleFeaturePress(press, handlers).catch(logFeaturePressError);
    }
  });

  const createMap = useEffectEvent((container: HTMLElement) => {
    const newMap = new MapLibreMap({
      container,
      ...initialViewpoint,
      style: buildMapStyle(colorScheme, sources),
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      interactive: isInteractive,
      // Label fades cost many frames where WebGL runs on the CPU.
      fadeDuration: 0,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });

    newMap.setPadding(padding);
    newMap.touchZoomRotate.disableRotation();
    newMap.once('style.load', () => {
      props.pinImages.forEach((image, name) => newMap.addImage(name, image));
      setIsStyleLoaded(true);
    });
    newMap.on('movestart', (event) => event.originalEvent && releaseCamera());
    newMap.on('moveend', () => handleMoveEnd(newMap));
    newMap.on('click', (event) => handleClick(event));

    // End-to-end tests read the camera and the rendered features through this property.
    Object.assign(container, { map: newMap });

    return newMap;
  });

  useEffect(() => {
    const newMap = containerRef.current && createMap(containerRef.current);
    setMap(newMap);

    return () => newMap?.remove();
  }, []);

  useEffect(() => {
    if (isStyleLoaded) {
      map?.setStyle(buildMapStyle(colorScheme, sources), { validate: false });
    }
  }, [map, isStyleLoaded, colorScheme, sources]);

  return <div ref={containerRef} data-testid="map-canvas" style={size} />;
}

/** Like Mapbox, reports the features of the topmost pressable source under the pointer. */
function findFeaturePress(event: MapMouseEvent, sources: MapSource[]): FeaturePress | null {
  const { target: map, point, lngLat } = event;
  const radius = HITBOX_SIZE / 2;
  const layers = sources
    .filter((source) => source.isPressable)
    .flatMap((source) => source.layers.map((layer) => layer.id));
  const features = map.queryRenderedFeatures(
    [
      [point.x - radius, point.y - radius],
      [point.x + radius, point.y + radius],
    ],
    { layers },
  );
  const source = features[0] && map.getSource<GeoJSONSource>(features[0].source);

  if (!source) {
    return null;
  }

  return {
    features: features.filter((feature) => feature.source === source.id),
    coordinates: { lat: lngLat.lat, lon: lngLat.lng },
    getClusterExpansionZoom: (cluster) =>
      source.getClusterExpansionZoom(cluster.properties?.cluster_id),
    getClusterLeaves: (cluster, limit) =>
      source.getClusterLeaves(cluster.properties?.cluster_id, limit, 0),
  };
}
