import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';

import type { Place, TripList } from '../../api/types';
import { useListActions } from '../../hooks/useListActions';
import { usePlatform } from '../../hooks/useServices';
import { useStartNavigation } from '../../hooks/useStartNavigation';
import { usePlaceName } from '../../hooks/useTrip';

export interface StopActions {
  canMoveTo(index: number): boolean;
  moveStop(fromIndex: number, toIndex: number): void;
  removeStop(placeId: string): void;
  setVisitMinutes(placeId: string, visitMinutes: number): void;
  navigateTo(place: Place): void;
}

export function useStopActions(list: TripList): StopActions {
  const { t } = useTranslation('lists');
  const { haptics } = usePlatform();
  const { editList, removePlace } = useListActions();
  const getPlaceName = usePlaceName();
  const startNavigation = useStartNavigation();
  const placeIds = list.items.map((item) => item.placeId);

  return {
    canMoveTo: (index) => index >= 0 && index < placeIds.length,

    moveStop(fromIndex, toIndex) {
      const placeId = placeIds[fromIndex];
      // Another device can shorten the list during a drag.
      if (placeId === undefined) {
        return;
      }

      editList(list.id, { type: 'reorder', placeIds: reorderItems(placeIds, fromIndex, toIndex) });
      haptics.trigger('impact');
      AccessibilityInfo.announceForAccessibility(
        t('stop.moved', { place: getPlaceName(placeId), number: toIndex + 1 }),
      );
    },

    removeStop: (placeId) => removePlace(list, placeId),

    setVisitMinutes(placeId, visitMinutes) {
      editList(list.id, { type: 'setVisitMinutes', placeId, visitMinutes });
    },

    navigateTo: (place) => startNavigation(place),
  };
}
