import { useMemo } from 'react';

import type { Place } from '../../../api/types';
import { buildSearchIndex, searchPlaces } from '../../../domain/placeSearch';
import { useCatalogue } from '../../../hooks/useServices';

export function usePlaceSearch(query: string): Place[] {
  const places = useCatalogue((state) => state.places);
  const index = useMemo(() => buildSearchIndex(places), [places]);

  return useMemo(() => searchPlaces(index, query), [index, query]);
}
