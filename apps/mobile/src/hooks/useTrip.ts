import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { TripList } from '../api/types';
import { buildTrip, type Trip } from '../domain/trip';
import { useCatalogue, useUserServices } from './useServices';

export function useTrip({ items, departureAt }: Pick<TripList, 'items' | 'departureAt'>): Trip {
  const placesById = useCatalogue((state) => state.placesById);

  return useMemo(
    () => buildTrip({ items, departureAt }, placesById),
    [items, departureAt, placesById],
  );
}

/** Returns a function that names a saved place, also after it has left the catalogue. */
export function usePlaceName(): (placeId: string) => string {
  const { t } = useTranslation('lists');
  const placesById = useCatalogue((state) => state.placesById);
  const placeNames = useStore(useUserServices().savedPlacesStore, (state) => state.placeNames);

  return useCallback(
    (placeId) => placesById.get(placeId)?.name ?? placeNames.get(placeId) ?? t('stop.unknownPlace'),
    [placeNames, placesById, t],
  );
}
