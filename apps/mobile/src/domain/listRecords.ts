import type { TripList } from '../api/types';
import { type ListChange, type ListEdit, replayEdits, stampAfterList } from './listEdits';
import { containsPlace } from './listRules';

export interface ListRejection {
  code: string;
  /** Null if a proxy refused the request instead of the API. */
  message: string | null;
}

/** What one device knows about one list. */
export interface ListRecord {
  /** The server's latest known copy. Unlike the server's tombstone, it keeps name and items. */
  baseList: TripList;
  /** Edits that the server has not confirmed, oldest first. */
  edits: ListEdit[];
  /** The unanswered write: `baseList` with the first `editCount` edits. It is resent unchanged. */
  mutation: { id: string; editCount: number } | null;
  rejection: ListRejection | null;
  /** Confirmed overflow that the user has not dismissed. */
  overflowPlaceIds: string[];
}

/** A list as the user sees it, with its queued edits applied. */
export interface LocalList extends TripList {
  rejection: ListRejection | null;
  overflowPlaceIds: string[];
}

/** Each of these overwrites all that the previous edit of its type changed. */
const REPLACEABLE_EDIT_TYPES: ListChange['type'][] = ['rename', 'reorder', 'setDeparture'];

export function createRecord(baseList: TripList): ListRecord {
  return { baseList, edits: [], mutation: null, rejection: null, overflowPlaceIds: [] };
}

export function getLocalList(record: ListRecord): LocalList {
  const { list, overflowPlaceIds } = replayEdits(record.baseList, record.edits);

  return {
    ...list,
    rejection: record.rejection,
    overflowPlaceIds: [...new Set([...record.overflowPlaceIds, ...overflowPlaceIds])].filter(
      (placeId) => !containsPlace(list, placeId),
    ),
  };
}

export function enqueueEdit(record: ListRecord, change: ListChange, now: Date): ListRecord {
  const edit = { ...change, editedAt: stampAfterList(getLocalList(record), now.getTime()) };

  const lastIndex = record.edits.length - 1;
  const replacesLastEdit =
    lastIndex >= (record.mutation?.editCount ?? 0) &&
    record.edits[lastIndex]?.type === change.type &&
    REPLACEABLE_EDIT_TYPES.includes(change.type);

  return {
    ...record,
    edits: [...(replacesLastEdit ? record.edits.slice(0, -1) : record.edits), edit],
  };
}

/** Returns the list that `record.mutation` writes. */
export function getMutatedList({ baseList, edits, mutation }: ListRecord): TripList {
  return replayEdits(baseList, edits.slice(0, mutation?.editCount ?? 0)).list;
}

export function confirmMutation(record: ListRecord): ListRecord {
  const editCount = record.mutation?.editCount ?? 0;
  const confirmed = getLocalList({ ...record, edits: record.edits.slice(0, editCount) });

  return {
    ...createRecord(getMutatedList(record)),
    edits: record.edits.slice(editCount),
    overflowPlaceIds: confirmed.overflowPlaceIds,
  };
}

/** Keeps the edits queued. `rejection` is null for a conflict that a replay resolves. */
export function rejectMutation(record: ListRecord, rejection: ListRejection | null): ListRecord {
  return { ...record, mutation: null, rejection };
}

/** Makes `serverList` the base of `record`, which must have no unanswered mutation. */
export function rebaseRecord(record: ListRecord, serverList: TripList | undefined): ListRecord {
  const { baseList, edits } = record;

  if (!serverList) {
    // The server never forgets a list, unless it was restored from a backup: send it again.
    const isMissing = edits.length === 0 && baseList.deletedAt === null;
    return {
      ...record,
      baseList: { ...baseList, revision: 0 },
      edits: isMissing ? [{ type: 'restore', editedAt: baseList.updatedAt }] : edits,
    };
  }

  if (serverList.revision === baseList.revision && serverList.updatedAt === baseList.updatedAt) {
    return record;
  }

  if (serverList.deletedAt !== null) {
    const { deletedAt, updatedAt, revision } = serverList;
    return { ...record, baseList: { ...baseList, deletedAt, updatedAt, revision } };
  }

  return { ...record, baseList: serverList };
}
