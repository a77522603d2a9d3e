import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place } from '../../../api/types';
import { computeDistanceKm, type Coordinates } from '../../../domain/geo';
import { findNearbyPlaces, NEARBY_RADIUS_KM } from '../../../domain/nearbyPlaces';
import { sortByDistance, sortByPopularity } from '../../../domain/placeSorting';
import { filterByRegion, type Region } from '../../../domain/regions';
import { useExplore } from '../../../hooks/useExplore';
import type { ExploreTab } from '../../../stores/exploreStore';
import { useNearbyOrigin } from './useNearbyOrigin';

export interface PlaceEntry {
  place: Place;
  distanceKm?: number;
}

interface TabContent {
  entries: PlaceEntry[];
  /** Names the number of entries, their order and their origin. */
  summary: string;
}

/** A region limits every tab. Its center is no landmark, so the rows show no distance. */
function selectRegionPlaces(
  places: Place[],
  region: Region & { coordinates: Coordinates },
  tab: ExploreTab,
): Place[] {
  const regionPlaces = filterByRegion(places, region);

  if (tab === 'popular') {
    return sortByPopularity(regionPlaces);
  }

  return sortByDistance(regionPlaces, region.coordinates)
    .map((entry) => entry.place)
    .filter((place) => tab === 'nearby' || place.isGem);
}

/** Returns the rows of the selected tab from the filtered `places`. */
export function useTabContent(places: Place[]): TabContent {
  const { t } = useTranslation('map');
  const tab = useExplore((state) => state.tab);
  const origin = useNearbyOrigin();

  return useMemo(() => {
    if (origin.type === 'region') {
      const entries = selectRegionPlaces(places, origin, tab).map((place) => ({ place }));
      const values = { count: entries.length, region: origin.name };

      return {
        entries,
        summary: t(`summary.region.${tab === 'gems' ? 'gems' : 'places'}`, values),
      };
    }

    const town = origin.type === 'town' ? origin.name : '';

    if (tab === 'popular') {
      // A distance from the map center would mean little in a list that covers the country.
      const hasDistances = origin.type !== 'mapCenter';
      const entries = sortByPopularity(places).map((place) => ({
        place,
        distanceKm: hasDistances ? computeDistanceKm(origin.coordinates, place) : undefined,
      }));

      return { entries, summary: t('summary.popular', { count: entries.length }) };
    }

    if (tab === 'gems') {
      const gems = places.filter((place) => place.isGem);

      return {
        entries: sortByDistance(gems, origin.coordinates),
        summary: t(`summary.gems.${origin.type}`, { count: gems.length, town }),
      };
    }

    const { entries, isFallback } = findNearbyPlaces(places, origin.coordinates);
    const values = { radius: NEARBY_RADIUS_KM, town };

    return {
      entries,
      summary: isFallback
        ? t(`summary.closest.${origin.type}`, values)
        : t(`summary.nearby.${origin.type}`, { ...values, count: entries.length }),
    };
  }, [places, tab, origin, t]);
}
