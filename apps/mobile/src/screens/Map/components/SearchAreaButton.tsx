import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { computeDistanceKm } from '../../../domain/geo';
import { NEARBY_RADIUS_KM } from '../../../domain/nearbyPlaces';
import { useExplore } from '../../../hooks/useExplore';
import { useNearbyOrigin } from '../hooks/useNearbyOrigin';
import { FloatingPill } from './FloatingPill';

const MIN_PAN_DISTANCE_KM = NEARBY_RADIUS_KM / 2;

/** Offers to measure from the map center once the user has panned away from the origin. */
export function SearchAreaButton({ top }: { top: number }): ReactElement | null {
  const { t } = useTranslation('map');
  const origin = useNearbyOrigin();
  const selectOrigin = useExplore((state) => state.selectOrigin);
  const isVisible = useExplore(
    ({ tab, mapCenter }) =>
      tab !== 'popular' && computeDistanceKm(origin.coordinates, mapCenter) > MIN_PAN_DISTANCE_KM,
  );

  if (!isVisible) {
    return null;
  }

  return (
    <FloatingPill
      icon={faMagnifyingGlass}
      label={t('searchThisArea')}
      position={{ top }}
      onPress={() => selectOrigin({ type: 'mapCenter' })}
    />
  );
}
