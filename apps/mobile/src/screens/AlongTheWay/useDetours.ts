import { useMemo } from 'react';

import type { Place } from '../../api/types';
import { findDetours, type Detour } from '../../domain/alongTheWay';
import { filterPlaces, type PlaceFilters } from '../../domain/placeFilters';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useCatalogue } from '../../hooks/useServices';

interface Detours {
  /** Every place along the route, whatever the filters. */
  reachablePlaces: Place[];
  matchingDetours: Detour<Place>[];
}

export function useDetours(stopPlaces: Place[], filters: PlaceFilters): Detours {
  const places = useCatalogue((state) => state.places);
  const now = useCurrentMinute();
  const detours = useMemo(() => findDetours(stopPlaces, places), [stopPlaces, places]);

  return useMemo(() => {
    const reachablePlaces = detours.map((detour) => detour.place);
    const matchingPlaces = new Set(filterPlaces(reachablePlaces, filters, now));
    const matchingDetours = detours.filter((detour) => matchingPlaces.has(detour.place));

    return { reachablePlaces, matchingDetours };
  }, [detours, filters, now]);
}
