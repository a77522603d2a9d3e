import { addEventListener } from '@react-native-community/netinfo';
import { useEffect, useMemo, useState } from 'react';

import type { MapViewProps } from '../../map';
import type { FontStack } from '../../mapRendering/layers';
import { buildFallbackStyle } from './fallbackStyle';

const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/outdoors-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

const MAPBOX_FONTS: FontStack = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

// @rnmapbox/maps 10.3.5 never emits onMapLoadingError on Android, so only this detects a failure.
export const STYLE_TIMEOUT_MS = 8_000;

interface MapboxStyle {
  urlOrJson: string;
  fonts: FontStack | null;
  handleStyleLoaded: () => void;
  handleLoadingError: () => void;
}

type StyleStatus = 'loading' | 'loaded' | 'failed';

/** Selects Mapbox's style, or the bundled one from a failure until the connection changes. */
export function useMapboxStyle(colorScheme: MapViewProps['colorScheme']): MapboxStyle {
  const [status, setStatus] = useState<StyleStatus>('loading');
  const [requestedScheme, setRequestedScheme] = useState(colorScheme);

  if (requestedScheme !== colorScheme) {
    setRequestedScheme(colorScheme);
    setStatus('loading');
  }

  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }

    const timer = setTimeout(() => setStatus('failed'), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, colorScheme]);

  useEffect(() => {
    let previousType: string | undefined;

    // NetInfo also calls the listener once on subscription, which is not a change.
    return addEventListener(({ type, isConnected }) => {
      if (isConnected && previousType !== undefined && previousType !== type) {
        setStatus((current) => (current === 'failed' ? 'loading' : current));
      }
      previousType = type;
    });
  }, []);

  const hasFailed = status === 'failed';
  const urlOrJson = useMemo(
    () => (hasFailed ? buildFallbackStyle(colorScheme) : STYLE_URLS[colorScheme]),
    [hasFailed, colorScheme],
  );

  // Later events concern single tiles or the bundled style.
  function settleLoading(result: StyleStatus): void {
    setStatus((current) => (current === 'loading' ? result : current));
  }

  return {
    urlOrJson,
    fonts: hasFailed ? null : MAPBOX_FONTS,
    handleStyleLoaded: () => settleLoading('loaded'),
    handleLoadingError: () => settleLoading('failed'),
  };
}
