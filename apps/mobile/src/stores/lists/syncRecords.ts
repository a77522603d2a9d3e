import { v4 as generateUuid } from 'uuid';

import { type ApiClient, readResponse } from '../../api/client';
import { ApiError } from '../../api/errors';
import type { Schemas, TripList } from '../../api/types';
import {
  confirmMutation,
  createRecord,
  getLocalList,
  getMutatedList,
  type ListRecord,
  type ListRejection,
  rebaseRecord,
  rejectMutation,
} from '../../domain/listRecords';
import type { ListRecords } from './recordStorage';

const MAX_LISTS_PER_REQUEST = 25;
const MAX_CONFLICT_COUNT = 10;
/** These statuses refuse the body itself, so no attempt to send it was ever applied. */
const REFUSED_BODY_STATUSES = [400, 413, 422];

interface SyncContext {
  api: ApiClient;
  getRecords(): ListRecords;
  /** Replaces the given records at once, and resolves when the write to storage has ended. */
  saveRecords(changedRecords: ListRecord[]): Promise<void>;
}

/** Resends the unanswered mutations if there are any, and otherwise starts new ones. */
function selectBatch(
  records: ListRecords,
  excludedIds: Set<string>,
  maxSize: number,
): ListRecord[] {
  const unansweredRecords = [...records.values()].filter((record) => record.mutation);
  if (unansweredRecords.length > 0) {
    return unansweredRecords;
  }

  // Deletions go first, because they free names and room for the other lists.
  const getPriority = (record: ListRecord) => (getLocalList(record).deletedAt === null ? 1 : 0);
  return [...records.values()]
    .filter(({ baseList, edits }) => edits.length > 0 && !excludedIds.has(baseList.id))
    .sort((first, second) => getPriority(first) - getPriority(second))
    .slice(0, maxSize)
    .map((record) => ({
      ...record,
      mutation: { id: generateUuid(), editCount: record.edits.length },
    }));
}

function buildWrite(record: ListRecord): Schemas['TripListWrite'] {
  const { revision, ...list } = getMutatedList(record);

  return { ...list, baseRevision: revision, mutationId: record.mutation?.id };
}

function settleMutation(record: ListRecord, rejection: ListRejection | undefined): ListRecord {
  if (!record.mutation) {
    return record;
  }
  if (!rejection) {
    return confirmMutation(record);
  }

  const { code, message } = rejection;
  return rejectMutation(record, code === 'revision_conflict' ? null : { code, message });
}

function mergeResponse(
  records: ListRecords,
  serverLists: TripList[],
  rejectedLists: Schemas['RejectedList'][] = [],
): ListRecord[] {
  const knownRecords = [...records].map(([listId, record]) => {
    const hasListId = ({ id }: { id: string }) => id === listId;

    return rebaseRecord(
      settleMutation(record, rejectedLists.find(hasListId)),
      serverLists.find(hasListId),
    );
  });
  const newLists = serverLists.filter((list) => !records.has(list.id) && list.deletedAt === null);

  return [...knownRecords, ...newLists.map(createRecord)];
}

/**
 * Sends every queued edit and adopts the server's lists (docs/sync.md). It rejects if a request
 * fails; the edits then stay queued. Two calls must never overlap.
 */
export async function syncRecords({ api, getRecords, saveRecords }: SyncContext): Promise<void> {
  const rejectedIds = new Set<string>();
  let maxBatchSize = MAX_LISTS_PER_REQUEST;
  let conflictCount = 0;
  let hasServerLists = false;

  async function sendBatch(batch: ListRecord[]): Promise<void> {
    const { lists, rejectedLists } = await readResponse(
      api.PUT('/lists', { body: { lists: batch.map(buildWrite) } }),
    );
    hasServerLists = true;

    const refusals = rejectedLists.filter(({ code }) => code !== 'revision_conflict');
    refusals.forEach(({ id }) => rejectedIds.add(id));
    conflictCount += refusals.length < rejectedLists.length ? 1 : 0;
    await saveRecords(mergeResponse(getRecords(), lists, rejectedLists));
  }

  /** Finds the list at fault by sending one list per request from here on. */
  async function handleBatchError(error: unknown): Promise<void> {
    const isRefusal = error instanceof ApiError && REFUSED_BODY_STATUSES.includes(error.status);
    if (!isRefusal) {
      throw error;
    }

    const batch = [...getRecords().values()].filter((record) => record.mutation);
    const rejection = batch.length > 1 ? null : { code: error.code, message: error.userMessage };
    if (rejection) {
      batch.forEach((record) => rejectedIds.add(record.baseList.id));
    }
    maxBatchSize = 1;
    await saveRecords(batch.map((record) => rejectMutation(record, rejection)));
  }

  while (conflictCount < MAX_CONFLICT_COUNT) {
    const batch = selectBatch(getRecords(), rejectedIds, maxBatchSize);

    if (batch.length > 0) {
      await saveRecords(batch);
      await sendBatch(batch).catch(handleBatchError);
    } else if (!hasServerLists) {
      const { lists } = await readResponse(api.GET('/lists'));
      hasServerLists = true;
      await saveRecords(mergeResponse(getRecords(), lists));
    } else {
      return;
    }
  }
  throw new Error(`List sync stopped after ${MAX_CONFLICT_COUNT} revision conflicts.`);
}
