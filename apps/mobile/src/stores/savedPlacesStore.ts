import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Place } from '../api/types';
import type { KeyValueStorage, PlatformAdapters, Unsubscribe } from '../platform/types';
import * as v from '../treeShaken/valibot';
import type { CatalogueStore } from './catalogueStore';
import { coalesceCalls } from './coalesceCalls';
import type { ListsStore } from './listsStore';
import { readStoredValue, writeStoredValue } from './storage';

const STORAGE_KEY = 'savedPlaceNames';

const storedNamesSchema = v.object({
  version: v.literal(1),
  names: v.array(v.tuple([v.string(), v.string()])),
});

interface SavedPlacesState {
  /** The last known name of each place that has been saved, for when it leaves the catalogue. */
  placeNames: ReadonlyMap<string, string>;
  /** Records the names of saved places, and fetches their photos for offline use. */
  startListening(): Unsubscribe;
}

export type SavedPlacesStore = StoreApi<SavedPlacesState>;

interface SavedPlacesDependencies {
  platform: Pick<PlatformAdapters, 'config' | 'imageCache'>;
  storage: KeyValueStorage;
  catalogueStore: CatalogueStore;
  listsStore: ListsStore;
  onStorageError(error: unknown): void;
}

export function createSavedPlacesStore({
  platform,
  storage,
  catalogueStore,
  listsStore,
  onStorageError,
}: SavedPlacesDependencies): SavedPlacesStore {
  const prefetchedPaths = new Set<string>();
  let areNamesRead = false;

  const store = createStore<SavedPlacesState>(() => ({
    placeNames: new Map(),

    startListening() {
      const updateNames = coalesceCalls(() => storeNames().catch(onStorageError));
      const handleChange = (): void => {
        prefetchPhotos();
        void updateNames();
      };
      const subscriptions = [
        listsStore.subscribe(handleChange),
        catalogueStore.subscribe(handleChange),
      ];

      handleChange();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  }));

  function getSavedPlaces(): Place[] {
    const { placesById } = catalogueStore.getState();

    return [...listsStore.getState().savedPlaceIds].flatMap((id) => placesById.get(id) ?? []);
  }

  /** The image cache reports no failures, so this runs only while syncs reach the server. */
  function prefetchPhotos(): void {
    const { hasSynced, isSyncing, syncError } = listsStore.getState();
    if (syncError !== null) {
      prefetchedPaths.clear();
    }
    if (!hasSynced || isSyncing || syncError !== null) {
      return;
    }

    const paths = getSavedPlaces()
      .flatMap((place) => place.photos.flatMap((photo) => [photo.thumbnailUrl, photo.url]))
      .filter((path) => !prefetchedPaths.has(path));
    if (paths.length > 0) {
      paths.forEach((path) => prefetchedPaths.add(path));
      platform.imageCache.prefetch(
        [...new Set(paths)].map((path) => platform.config.apiUrl + path),
      );
    }
  }

  async function storeNames(): Promise<void> {
    if (!areNamesRead) {
      const stored = await readStoredValue(storage, STORAGE_KEY, storedNamesSchema);
      areNamesRead = true;
      store.setState({ placeNames: new Map(stored?.names) });
    }

    const { placeNames } = store.getState();
    const changedNames = getSavedPlaces()
      .filter((place) => placeNames.get(place.id) !== place.name)
      .map((place) => [place.id, place.name] as const);
    if (changedNames.length > 0) {
      const names = new Map([...placeNames, ...changedNames]);
      store.setState({ placeNames: names });
      await writeStoredValue(storage, STORAGE_KEY, { version: 1, names: [...names] });
    }
  }

  return store;
}
