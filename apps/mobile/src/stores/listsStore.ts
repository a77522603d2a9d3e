import { v4 as generateUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api/client';
import { isRequestError } from '../api/errors';
import { createEmptyList, type ListChange } from '../domain/listEdits';
import {
  createRecord,
  enqueueEdit,
  getLocalList,
  type ListRecord,
  type LocalList,
} from '../domain/listRecords';
import type { KeyValueStorage } from '../platform/types';
import { coalesceCalls } from './coalesceCalls';
import { createRecordStorage, type ListRecords } from './lists/recordStorage';
import { syncRecords } from './lists/syncRecords';

export interface ListsState {
  /** Whether the phone's stored lists have been read. */
  status: 'loading' | 'ready' | 'failed';
  /** Newest first, without deleted lists. A list keeps its object identity until it changes. */
  lists: LocalList[];
  savedPlaceIds: ReadonlySet<string>;
  pendingEditCount: number;
  isSyncing: boolean;
  /** Whether a sync has ever succeeded on this phone. */
  hasSynced: boolean;
  /** The error of the latest sync, or null. */
  syncError: unknown;
  /** Reads the stored lists if they are unread. It never rejects. */
  load(): Promise<void>;
  /** Loads, sends the queued edits and fetches the server's lists. It never rejects. */
  sync(): Promise<void>;
  /** Returns the id of the new list. `name` must be normalized and valid. */
  createList(name: string): string;
  /** Applies `change` at once, then stores it, then sends it. */
  editList(listId: string, change: ListChange): void;
  dismissOverflow(listId: string): void;
}

export type ListsStore = StoreApi<ListsState>;

interface ListsDependencies {
  api: ApiClient;
  /** The signed-in user's own storage. */
  storage: KeyValueStorage;
  reportError(error: unknown): void;
  onStorageError(error: unknown): void;
  getCurrentTime?: () => Date;
}

function compareNewestFirst(first: LocalList, second: LocalList): number {
  return (
    Date.parse(second.createdAt) - Date.parse(first.createdAt) || (first.id < second.id ? -1 : 1)
  );
}

export function createListsStore({
  api,
  storage,
  reportError,
  onStorageError,
  getCurrentTime = () => new Date(),
}: ListsDependencies): ListsStore {
  const recordStorage = createRecordStorage(storage, reportError);
  const localLists = new WeakMap<ListRecord, LocalList>();
  let records: ListRecords = new Map();

  // A failed write does not stop the sync, because the server is then the only durable copy.
  const persistRecords = coalesceCalls(() =>
    recordStorage.writeRecords(records).catch(onStorageError),
  );
  const load = coalesceCalls(loadRecords);
  const sync = coalesceCalls(syncWithServer);

  const store = createStore<ListsState>(() => ({
    status: 'loading',
    lists: [],
    savedPlaceIds: new Set(),
    pendingEditCount: 0,
    isSyncing: false,
    hasSynced: false,
    syncError: null,
    load,
    sync,

    createList(name) {
      const list = createEmptyList(generateUuid(), name, getCurrentTime());
      submitEdit(createRecord(list), { type: 'restore' });
      return list.id;
    },

    editList: (listId, change) => submitEdit(getRecord(listId), change),
    dismissOverflow: (listId) => void saveRecords([{ ...getRecord(listId), overflowPlaceIds: [] }]),
  }));

  function getRecord(listId: string): ListRecord {
    const record = records.get(listId);
    if (!record) {
      throw new Error(`No list has listId=${listId}.`);
    }
    return record;
  }

  function getCachedLocalList(record: ListRecord): LocalList {
    const list = localLists.get(record) ?? getLocalList(record);
    localLists.set(record, list);
    return list;
  }

  function setRecords(changedRecords: Iterable<ListRecord>): void {
    const nextRecords = new Map(records);
    for (const record of changedRecords) {
      nextRecords.set(record.baseList.id, record);
    }
    records = nextRecords;

    const lists = [...records.values()]
      .map(getCachedLocalList)
      .filter((list) => list.deletedAt === null)
      .sort(compareNewestFirst);
    store.setState({
      lists,
      savedPlaceIds: new Set(lists.flatMap((list) => list.items.map((item) => item.placeId))),
      pendingEditCount: [...records.values()].reduce((sum, { edits }) => sum + edits.length, 0),
    });
  }

  function saveRecords(changedRecords: ListRecord[]): Promise<void> {
    setRecords(changedRecords);
    return persistRecords();
  }

  function submitEdit(record: ListRecord, change: ListChange): void {
    void saveRecords([enqueueEdit(record, change, getCurrentTime())]).then(sync);
  }

  async function loadRecords(): Promise<void> {
    if (store.getState().status === 'ready') {
      return;
    }

    try {
      const hasSynced = await recordStorage.hasSyncMarker();
      const storedRecords = await recordStorage.readRecords();
      // A list that was created during the read is newer than its stored copy.
      setRecords([...storedRecords.values(), ...records.values()]);
      store.setState({ status: 'ready', hasSynced });
    } catch (error) {
      reportError(error);
      store.setState({ status: 'failed' });
    }
  }

  async function syncWithServer(): Promise<void> {
    await load();
    // The server's lists would overwrite the queued edits that could not be read.
    if (store.getState().status !== 'ready') {
      return;
    }

    store.setState({ isSyncing: true });
    try {
      await syncRecords({ api, getRecords: () => records, saveRecords });
      if (!store.getState().hasSynced) {
        await recordStorage.writeSyncMarker().catch(onStorageError);
      }
      store.setState({ isSyncing: false, hasSynced: true, syncError: null });
    } catch (syncError) {
      store.setState({ isSyncing: false, syncError });
      if (!isRequestError(syncError)) {
        reportError(syncError);
      }
    }
  }

  return store;
}
