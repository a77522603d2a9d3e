import { useMemo } from 'react';

import { resolveNearbyOrigin, type NearbyOrigin } from '../../../domain/nearbyPlaces';
import { useExplore, useLocation } from '../../../hooks/useExplore';

/** Returns the origin of distances. Panning changes it only while it is the map center. */
export function useNearbyOrigin(): NearbyOrigin {
  const selection = useExplore((state) => state.originSelection);
  const position = useLocation((state) => state.position);
  const coordinates = useExplore(
    (state) => resolveNearbyOrigin(selection, position, state.mapCenter).coordinates,
  );

  return useMemo(
    () => resolveNearbyOrigin(selection, position, coordinates),
    [selection, position, coordinates],
  );
}
