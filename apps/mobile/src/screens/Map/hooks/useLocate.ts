import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { computeDistanceKm, type Coordinates } from '../../../domain/geo';
import { computeNearbyZoom } from '../../../domain/nearbyPlaces';
import { useLocation } from '../../../hooks/useExplore';
import {
  useCatalogue,
  useFeedback,
  useIsForeground,
  usePlatform,
  useUserServices,
} from '../../../hooks/useServices';
import { INITIAL_CAMERA } from '../../../stores/exploreStore';

/** A new position this close to the one on screen does not move the camera again. */
const MIN_RECENTER_DISTANCE_KM = 0.5;

function useShowPosition(): (position: Coordinates) => void {
  const { catalogueStore, exploreStore } = useUserServices();

  return useCallback(
    (position) => {
      const zoom = computeNearbyZoom(catalogueStore.getState().places, position);

      exploreStore.getState().showUserPosition({ center: position, zoom });
    },
    [catalogueStore, exploreStore],
  );
}

/** Keeps the position current without prompting, and opens the map on the first one. */
export function useLocationUpdates(): void {
  const { exploreStore } = useUserServices();
  const isForeground = useIsForeground();
  const isCatalogueLoading = useCatalogue((state) => state.status === 'loading');
  const position = useLocation((state) => state.position);
  const refresh = useLocation((state) => state.refresh);
  const showPosition = useShowPosition();

  useEffect(() => {
    if (isForeground) {
      void refresh();
    }
  }, [isForeground, refresh]);

  useEffect(() => {
    if (position && !isCatalogueLoading && exploreStore.getState().camera === INITIAL_CAMERA) {
      showPosition(position);
    }
  }, [position, isCatalogueLoading, exploreStore, showPosition]);
}

export function useOpenLocationSettings(): () => void {
  const { location, crashReporter } = usePlatform();

  return () => void location.openSettings().catch(crashReporter.reportError);
}

/** Returns a function that moves the map to the user, or says why it cannot. */
export function useLocate(): () => Promise<void> {
  const { t } = useTranslation('map');
  const { showToast } = useFeedback();
  const { exploreStore, locationStore } = useUserServices();
  const openSettings = useOpenLocationSettings();
  const showPosition = useShowPosition();

  return async () => {
    const lastPosition = locationStore.getState().position;
    if (lastPosition) {
      showPosition(lastPosition);
    }

    const requestedCamera = exploreStore.getState().camera;
    const status = await locationStore.getState().locate();
    const { position } = locationStore.getState();

    // The user may have chosen a town while the position was pending.
    if (exploreStore.getState().camera !== requestedCamera) {
      return;
    }

    if (status === 'located' && position) {
      if (!lastPosition || computeDistanceKm(lastPosition, position) > MIN_RECENTER_DISTANCE_KM) {
        showPosition(position);
      }
    } else if (status === 'blocked') {
      const action = { label: t('location.openSettings'), onPress: openSettings };
      showToast({ message: t('location.blocked'), action });
    } else if (status === 'abroad') {
      exploreStore.getState().showSweden();
      showToast({ message: t('location.abroad') });
    } else if (status === 'unavailable') {
      showToast({ message: t('location.unavailable') });
    }
  };
}
