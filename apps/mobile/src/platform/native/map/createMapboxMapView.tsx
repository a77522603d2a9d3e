import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState, type ComponentType } from 'react';

import type { MapViewProps } from '../../map';
import { MapFrame } from '../../mapRendering/MapFrame';
import { MapboxMap } from './MapboxMap';
import { OutlineMap } from './OutlineMap';

/** Resolves to whether a Mapbox view can be mounted. */
async function initializeMapbox(accessToken: string): Promise<boolean> {
  // On Android, both the map view and the telemetry call throw natively without a token.
  if (accessToken.trim() === '') {
    return false;
  }

  try {
    await setAccessToken(accessToken);
    // Mapbox's attribution menu can enable telemetry, so every launch disables it again.
    setTelemetryEnabled(false);
    return true;
  } catch (error) {
    console.warn('Failed to initialize Mapbox.', error);
    return false;
  }
}

export function createMapboxMapView(accessToken: string): ComponentType<MapViewProps> {
  // Deferred to the first map, so that nothing reaches Mapbox before sign-in.
  let initialization: Promise<boolean> | undefined;

  return function MapboxMapView(props) {
    const [isMapboxAvailable, setIsMapboxAvailable] = useState<boolean | null>(null);

    useEffect(() => {
      initialization ??= initializeMapbox(accessToken);
      void initialization.then(setIsMapboxAvailable);
    }, []);

    const MapComponent = isMapboxAvailable ? MapboxMap : OutlineMap;

    return (
      <MapFrame {...props}>
        {(size) => isMapboxAvailable !== null && <MapComponent {...props} size={size} />}
      </MapFrame>
    );
  };
}
