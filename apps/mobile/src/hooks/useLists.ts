import { useStore } from 'zustand';

import type { LocalList } from '../domain/listRecords';
import type { ListsState } from '../stores/listsStore';
import { useUserServices } from './useServices';

export function useLists<Value>(selector: (state: ListsState) => Value): Value {
  return useStore(useUserServices().listsStore, selector);
}

export function useList(listId: string): LocalList | undefined {
  return useLists((state) => state.lists.find((list) => list.id === listId));
}
