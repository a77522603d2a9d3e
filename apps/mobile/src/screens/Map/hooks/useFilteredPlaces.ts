import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Place } from '../../../api/types';
import { filterPlaces } from '../../../domain/placeFilters';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { useExplore } from '../../../hooks/useExplore';
import { useCatalogue } from '../../../hooks/useServices';

/** Returns the places that pass the filters. The array changes only when its content does. */
export function useFilteredPlaces(): Place[] {
  const filters = useExplore((state) => state.filters);
  const places = useCatalogue((state) => state.places);
  const now = useCurrentMinute();
  const filteredPlaces = useMemo(() => filterPlaces(places, filters, now), [places, filters, now]);

  // A new array would make the map cluster its pins again every minute.
  return useShallow((latestPlaces: Place[]) => latestPlaces)(filteredPlaces);
}
