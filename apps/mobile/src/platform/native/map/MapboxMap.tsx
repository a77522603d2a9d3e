import { Camera, Images, MapView, type CameraStop, type MapState } from '@rnmapbox/maps';
import { useCallback, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Size } from '../../../domain/mapProjection';
import type { MapViewProps } from '../../map';
import {
  handleFeaturePress,
  logFeaturePressError,
  type FeaturePress,
} from '../../mapRendering/featurePress';
import { PIN_IMAGES } from '../../mapRendering/pinImages';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  NO_PADDING,
  useMapCamera,
  type CameraMove,
} from '../../mapRendering/useMapCamera';
import { useMapSources } from '../../mapRendering/useMapSources';
import { MapboxSource } from './MapboxSource';
import { useMapboxStyle } from './useMapboxStyle';

const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

export function MapboxMap(props: MapViewProps & { size: Size }): ReactElement {
  const { camera, size, padding = NO_PADDING, isInteractive = true } = props;
  const { colorScheme, onPlacesPress, onCameraIdle } = props;

  const mapStyle = useMapboxStyle(colorScheme);
  const sources = useMapSources(props, mapStyle.fonts);

  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  // MapView mounts its children only after its own layout, so earlier moves wait for the camera.
  const [hasCamera, setHasCamera] = useState(false);
  const attachCamera = useCallback((instance: ComponentRef<typeof Camera> | null) => {
    cameraRef.current = instance;
    setHasCamera(instance !== null);
  }, []);
  const moveCamera = useCallback(
    (move: CameraMove) => {
      if (hasCamera) {
        cameraRef.current?.setCamera(toCameraStop(move));
      }
    },
    [hasCamera],
  );

  const { initialViewpoint, releaseCamera, zoomToBounds } = useMapCamera({
    camera,
    padding,
    size,
    moveCamera,
  });
  const [initialStop] = useState(() =>
    toCameraStop({ viewpoint: initialViewpoint, padding, durationMs: 0 }),
  );

  function handleCameraChanged({ gestures }: MapState): void {
    if (gestures.isGestureActive) {
      releaseCamera();
    }
  }

  function handleMapIdle({ properties }: MapState): void {
    const [lon = 0, lat = 0] = properties.center;

    onCameraIdle?.({ center: { lat, lon }, zoom: properties.zoom });
  }

  function handlePress(press: FeaturePress): void {
    handleFeaturePress(press, { zoomToBounds, onPlacesPress }).catch(logFeaturePressError);
  }

  const ornamentBottom = padding.bottom + ORNAMENT_MARGIN;
  const ornamentLeft = padding.left + ORNAMENT_MARGIN;

  return (
    <MapView
      style={styles.map}
      styleURL={mapStyle.urlOrJson}
      projection="mercator"
      // A SurfaceView ignores rounded corners and screen transitions on Android.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: ornamentLeft }}
      attributionPosition={{ bottom: ornamentBottom, left: ornamentLeft + LOGO_WIDTH }}
      onCameraChanged={handleCameraChanged}
      onMapIdle={handleMapIdle}
      onDidFinishLoadingStyle={mapStyle.handleStyleLoaded}
      onMapLoadingError={mapStyle.handleLoadingError}
    >
      <Camera
        ref={attachCamera}
        defaultSettings={initialStop}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <Images images={PIN_IMAGES} />
      {sources.map((source) => (
        // Adding every source again when the set of layers changes preserves the drawing order.
        <MapboxSource
          key={`${source.id}:${mapStyle.fonts ? 'text' : 'no-text'}`}
          source={source}
          onPress={handlePress}
        />
      ))}
    </MapView>
  );
}

function toCameraStop({ viewpoint, padding, durationMs }: CameraMove): CameraStop {
  return {
    centerCoordinate: viewpoint && [viewpoint.center.lon, viewpoint.center.lat],
    zoomLevel: viewpoint?.zoom,
    padding: {
      paddingTop: padding.top,
      paddingRight: padding.right,
      paddingBottom: padding.bottom,
      paddingLeft: padding.left,
    },
    animationMode: durationMs > 0 ? 'easeTo' : 'none',
    animationDuration: durationMs,
  };
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
