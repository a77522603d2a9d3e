import { useTranslation } from 'react-i18next';

import type { TripList } from '../api/types';
import type { ListChange } from '../domain/listEdits';
import { isListFull, MAX_LISTS_PER_USER, MAX_PLACES_PER_LIST } from '../domain/listRules';
import { useFeedback, useUserServices } from './useServices';
import { usePlaceName } from './useTrip';

interface ListActions {
  /** Returns false, and tells the user why, if they cannot have another list. */
  checkListLimit(): boolean;
  createList(name: string): string;
  deleteList(list: TripList): void;
  /** Returns false, and tells the user why, if the list is full. */
  addPlace(listId: string, placeId: string, beforePlaceId?: string): boolean;
  removePlace(list: TripList, placeId: string): void;
  editList(listId: string, change: ListChange): void;
  offerUndo(message: string, listId: string, inverseChange: ListChange): void;
}

/** The list edits that screens make, with their limits, undo offers and usage events. */
export function useListActions(): ListActions {
  const { t } = useTranslation(['lists', 'common']);
  const { listsStore, trackUsage } = useUserServices();
  const { showToast } = useFeedback();
  const getPlaceName = usePlaceName();
  const { createList, editList } = listsStore.getState();

  function offerUndo(message: string, listId: string, inverseChange: ListChange): void {
    showToast({
      message,
      action: { label: t('common:actions.undo'), onPress: () => editList(listId, inverseChange) },
    });
  }

  return {
    editList,
    offerUndo,

    checkListLimit() {
      const isBelowLimit = listsStore.getState().lists.length < MAX_LISTS_PER_USER;
      if (!isBelowLimit) {
        showToast({ message: t('limits.lists', { max: MAX_LISTS_PER_USER }) });
      }
      return isBelowLimit;
    },

    createList(name) {
      trackUsage('list_created');
      return createList(name);
    },

    deleteList(list) {
      editList(list.id, { type: 'delete' });
      offerUndo(t('toasts.listDeleted', { list: list.name }), list.id, { type: 'restore' });
    },

    addPlace(listId, placeId, beforePlaceId) {
      const list = listsStore.getState().lists.find(({ id }) => id === listId);
      if (list && isListFull(list)) {
        showToast({ message: t('limits.places', { max: MAX_PLACES_PER_LIST }) });
        return false;
      }

      editList(listId, {
        type: 'addPlace',
        placeId,
        beforePlaceId: beforePlaceId ?? null,
        visitMinutes: null,
      });
      trackUsage('place_saved');
      return true;
    },

    removePlace({ id, items }, placeId) {
      const index = items.findIndex((item) => item.placeId === placeId);

      editList(id, { type: 'removePlace', placeId });
      offerUndo(t('toasts.placeRemoved', { place: getPlaceName(placeId) }), id, {
        type: 'addPlace',
        placeId,
        beforePlaceId: items[index + 1]?.placeId ?? null,
        visitMinutes: items[index]?.visitMinutes ?? null,
      });
    },
  };
}
