import { useEffect, type ReactElement } from 'react';

import { usePlace, useUserServices } from '../../hooks/useServices';
import type { MainScreenProps } from '../../navigation/types';
import { MissingPlace } from './components/MissingPlace';
import { PlaceContent } from './components/PlaceContent';

export function PlaceDetailScreen({ route }: MainScreenProps<'PlaceDetail'>): ReactElement {
  const { placeId } = route.params;
  const place = usePlace(placeId);
  const { trackUsage } = useUserServices();

  useEffect(() => trackUsage('place_opened'), [placeId, trackUsage]);

  // A link can change the route's place, which must reset the scroll position and the carousel.
  return place ? <PlaceContent key={placeId} place={place} /> : <MissingPlace key={placeId} />;
}
