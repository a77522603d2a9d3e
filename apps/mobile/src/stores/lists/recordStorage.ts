import type { ListRecord } from '../../domain/listRecords';
import type { KeyValueStorage } from '../../platform/types';
import * as v from '../../treeShaken/valibot';
import { readStoredValue, writeStoredValue } from '../storage';

export type ListRecords = ReadonlyMap<string, ListRecord>;

// One key per list keeps each value far below Android's read limit, and each write small.
const KEY_PREFIX = 'lists/';
const UNREADABLE_KEY_PREFIX = 'unreadable/';
const SYNC_MARKER_KEY = 'listsSynced';
const FORMAT_VERSION = 1;

const timestamp = v.pipe(v.string(), v.isoTimestamp());
const visitMinutes = v.nullable(v.number());

const listSchema = v.object({
  id: v.string(),
  name: v.string(),
  items: v.array(v.object({ placeId: v.string(), position: v.number(), visitMinutes })),
  departureAt: v.nullable(timestamp),
  createdAt: timestamp,
  updatedAt: timestamp,
  nameUpdatedAt: timestamp,
  orderUpdatedAt: timestamp,
  departureUpdatedAt: timestamp,
  deletedAt: v.nullable(timestamp),
  revision: v.number(),
});

function defineEdit<Type extends string, Fields extends v.ObjectEntries>(
  type: Type,
  fields: Fields,
) {
  return v.object({ type: v.literal(type), editedAt: timestamp, ...fields });
}

const editSchema = v.variant('type', [
  defineEdit('restore', {}),
  defineEdit('delete', {}),
  defineEdit('rename', { name: v.string() }),
  defineEdit('addPlace', {
    placeId: v.string(),
    beforePlaceId: v.nullable(v.string()),
    visitMinutes,
  }),
  defineEdit('removePlace', { placeId: v.string() }),
  defineEdit('reorder', { placeIds: v.array(v.string()) }),
  defineEdit('setDeparture', { departureAt: v.nullable(timestamp) }),
  defineEdit('setVisitMinutes', { placeId: v.string(), visitMinutes }),
]);

const storedRecordSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  record: v.object({
    baseList: listSchema,
    edits: v.array(editSchema),
    mutation: v.nullable(v.object({ id: v.string(), editCount: v.number() })),
    rejection: v.nullable(v.object({ code: v.string(), message: v.nullable(v.string()) })),
    overflowPlaceIds: v.array(v.string()),
  }),
});

interface RecordStorage {
  readRecords(): Promise<ListRecords>;
  /** Writes the records that changed since they were last read or written. */
  writeRecords(records: ListRecords): Promise<void>;
  /** The marker tells an account without lists from one whose lists were never fetched. */
  hasSyncMarker(): Promise<boolean>;
  writeSyncMarker(): Promise<void>;
}

export function createRecordStorage(
  storage: KeyValueStorage,
  reportError: (error: unknown) => void,
): RecordStorage {
  const storedRecords = new Map<string, ListRecord>();

  /** Keeps a value that cannot be parsed, because the server's copy will take over its key. */
  async function moveUnreadableValue(key: string): Promise<void> {
    reportError(new Error(`A stored list does not match format version ${FORMAT_VERSION}.`));
    await storage.setItem(UNREADABLE_KEY_PREFIX + key, (await storage.getItem(key)) ?? '');
    await storage.removeMany([key]);
  }

  async function readRecord(key: string): Promise<void> {
    const stored = await readStoredValue(storage, key, storedRecordSchema);
    if (!stored) {
      return moveUnreadableValue(key);
    }

    // A deleted list keeps its content only for undo, which does not outlive the process.
    const { baseList, edits } = stored.record;
    if (baseList.deletedAt !== null && edits.length === 0) {
      return storage.removeMany([key]).catch(reportError);
    }
    storedRecords.set(baseList.id, stored.record);
  }

  return {
    hasSyncMarker: async () => (await storage.getItem(SYNC_MARKER_KEY)) !== null,
    writeSyncMarker: () => writeStoredValue(storage, SYNC_MARKER_KEY, { version: FORMAT_VERSION }),

    async readRecords() {
      const keys = await storage.getAllKeys();
      await Promise.all(keys.filter((key) => key.startsWith(KEY_PREFIX)).map(readRecord));
      return new Map(storedRecords);
    },

    async writeRecords(records) {
      for (const [listId, record] of records) {
        if (storedRecords.get(listId) !== record) {
          await writeStoredValue(storage, KEY_PREFIX + listId, { version: FORMAT_VERSION, record });
          storedRecords.set(listId, record);
        }
      }
    },
  };
}
