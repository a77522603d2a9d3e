import { createStore, type StoreApi } from 'zustand/vanilla';

import { readResponse, type ApiClient } from '../api/client';
import type { Place } from '../api/types';
import type { KeyValueStorage } from '../platform/types';
import { createCatalogueCache } from './catalogueCache';
import { coalesceCalls } from './coalesceCalls';

export interface CatalogueState {
  /** `loading` until the cache or the first sync delivers places, and `failed` if neither did. */
  status: 'loading' | 'ready' | 'failed';
  /** A place keeps its object identity until it changes. */
  places: Place[];
  placesById: ReadonlyMap<string, Place>;
  isSyncing: boolean;
  /** The error of the latest sync, or null. */
  syncError: unknown;
  /** Reads the cache if it is unread, then fetches the changes. It never rejects. */
  sync(): Promise<void>;
}

export type CatalogueStore = StoreApi<CatalogueState>;

interface CatalogueDependencies {
  api: ApiClient;
  storage: KeyValueStorage;
  reportError(error: unknown): void;
  onStorageError(error: unknown): void;
}

export function createCatalogueStore({
  api,
  storage,
  reportError,
  onStorageError,
}: CatalogueDependencies): CatalogueStore {
  const cache = createCatalogueCache(storage);
  let syncedAt: string | undefined;
  let isCacheRead = false;
  let isCacheOutdated = false;

  const store = createStore<CatalogueState>(() => ({
    status: 'loading',
    places: [],
    placesById: new Map(),
    isSyncing: false,
    syncError: null,
    sync: coalesceCalls(syncCatalogue),
  }));

  function setPlaces(placesById: ReadonlyMap<string, Place>): void {
    store.setState({ status: 'ready', places: [...placesById.values()], placesById });
  }

  async function readCache(): Promise<void> {
    // A corrupt cache leaves `syncedAt` unset, so the whole catalogue is fetched again.
    const catalogue = await cache.read().catch(reportError);
    isCacheRead = true;

    if (catalogue) {
      syncedAt = catalogue.syncedAt;
      setPlaces(catalogue.placesById);
    }
  }

  async function fetchChanges(): Promise<void> {
    const changes = await readResponse(
      api.GET('/places', { params: { query: { since: syncedAt } } }),
    );
    const { isFullSnapshot, places, removedPlaceIds } = changes;
    syncedAt = changes.syncedAt;

    if (isFullSnapshot || places.length > 0 || removedPlaceIds.length > 0) {
      const placesById = new Map(isFullSnapshot ? [] : store.getState().placesById);
      removedPlaceIds.forEach((placeId) => placesById.delete(placeId));
      places.forEach((place) => placesById.set(place.id, place));
      setPlaces(placesById);
      isCacheOutdated = true;
    }
  }

  async function writeCache(): Promise<void> {
    if (isCacheOutdated && syncedAt !== undefined) {
      await cache.write({ placesById: store.getState().placesById, syncedAt });
      isCacheOutdated = false;
    }
  }

  async function syncCatalogue(): Promise<void> {
    if (!isCacheRead) {
      await readCache();
    }

    const hasPlaces = store.getState().status === 'ready';
    store.setState({ isSyncing: true, status: hasPlaces ? 'ready' : 'loading' });
    try {
      await fetchChanges();
      store.setState({ isSyncing: false, syncError: null });
    } catch (syncError) {
      store.setState({ isSyncing: false, syncError, status: hasPlaces ? 'ready' : 'failed' });
    }

    await writeCache().catch(onStorageError);
  }

  return store;
}
