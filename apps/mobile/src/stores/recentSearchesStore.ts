import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../platform/types';
import * as v from '../treeShaken/valibot';
import { readStoredValue, writeStoredValue } from './storage';

const STORAGE_KEY = 'recentSearches';
const MAX_SEARCH_COUNT = 6;

const RecentSearchSchema = v.variant('type', [
  v.object({ type: v.literal('place'), placeId: v.string() }),
  v.object({ type: v.literal('region'), name: v.string() }),
  v.object({
    type: v.literal('town'),
    town: v.object({ name: v.string(), county: v.string(), lat: v.number(), lon: v.number() }),
  }),
]);
const StoredSearchesSchema = v.object({
  version: v.literal(1),
  searches: v.array(RecentSearchSchema),
});

/** A search result that the user opened. */
type RecentSearch = v.InferOutput<typeof RecentSearchSchema>;

interface RecentSearchesState {
  /** Newest first. */
  searches: RecentSearch[];
  load(): Promise<void>;
  addSearch(search: RecentSearch): void;
  setSearches(searches: RecentSearch[]): void;
}

export type RecentSearchesStore = StoreApi<RecentSearchesState>;

interface RecentSearchesDependencies {
  storage: KeyValueStorage;
  onStorageError(error: unknown): void;
}

export function getSearchKey(search: RecentSearch): string {
  switch (search.type) {
    case 'place':
      return `place:${search.placeId}`;
    case 'region':
      return `region:${search.name}`;
    case 'town':
      return `town:${search.town.lat},${search.town.lon}`;
  }
}

export function createRecentSearchesStore({
  storage,
  onStorageError,
}: RecentSearchesDependencies): RecentSearchesStore {
  return createStore<RecentSearchesState>((set, get) => ({
    searches: [],

    async load() {
      const stored = await readStoredValue(storage, STORAGE_KEY, StoredSearchesSchema).catch(
        onStorageError,
      );

      if (stored) {
        set({ searches: stored.searches });
      }
    },

    addSearch(search) {
      const others = get().searches.filter((other) => getSearchKey(other) !== getSearchKey(search));

      get().setSearches([search, ...others].slice(0, MAX_SEARCH_COUNT));
    },

    setSearches(searches) {
      set({ searches });
      writeStoredValue(storage, STORAGE_KEY, { version: 1, searches }).catch(onStorageError);
    },
  }));
}
