import type { ListItem, TripList } from '../api/types';
import { containsPlace, MAX_PLACES_PER_LIST } from './listRules';

export type ListChange =
  /** Changes no content, so it only makes the list exist: a creation, or an undone deletion. */
  | { type: 'restore' }
  | { type: 'delete' }
  | { type: 'rename'; name: string }
  | { type: 'addPlace'; placeId: string; beforePlaceId: string | null; visitMinutes: number | null }
  | { type: 'removePlace'; placeId: string }
  | { type: 'reorder'; placeIds: string[] }
  | { type: 'setDeparture'; departureAt: string | null }
  | { type: 'setVisitMinutes'; placeId: string; visitMinutes: number | null };

export type ListEdit = ListChange & { editedAt: string };

interface ReplayResult {
  list: TripList;
  /** Additions that did not fit, because another device filled the list first. */
  overflowPlaceIds: string[];
}

export function createEmptyList(id: string, name: string, now: Date): TripList {
  const createdAt = now.toISOString();

  return {
    id,
    name,
    items: [],
    departureAt: null,
    createdAt,
    updatedAt: createdAt,
    nameUpdatedAt: createdAt,
    orderUpdatedAt: createdAt,
    departureUpdatedAt: createdAt,
    deletedAt: null,
    revision: 0,
  };
}

/** Returns `timestamp`, or 1 ms after `list.updatedAt` if a slow clock puts it no later. */
export function stampAfterList(list: TripList, timestamp: number): string {
  return new Date(Math.max(timestamp, Date.parse(list.updatedAt) + 1)).toISOString();
}

function isSuperseded(edit: ListEdit, conflictingAt: string): boolean {
  return Date.parse(edit.editedAt) < Date.parse(conflictingAt);
}

function insertItem(items: ListItem[], item: ListItem, beforePlaceId: string | null): ListItem[] {
  const index = items.findIndex(({ placeId }) => placeId === beforePlaceId);

  return index < 0 ? [...items, item] : [...items.slice(0, index), item, ...items.slice(index)];
}

/** Items that `placeIds` does not name, such as another device's additions, keep their index. */
function reorderItems(items: ListItem[], placeIds: string[]): ListItem[] {
  const namedItems = items
    .filter((item) => placeIds.includes(item.placeId))
    .sort((first, second) => placeIds.indexOf(first.placeId) - placeIds.indexOf(second.placeId));

  return items.map((item) => (placeIds.includes(item.placeId) && namedItems.shift()) || item);
}

function getChangedFields(list: TripList, edit: ListEdit): Partial<TripList> {
  switch (edit.type) {
    case 'restore':
      return {};
    case 'delete':
      return isSuperseded(edit, list.updatedAt) ? {} : { deletedAt: edit.editedAt };
    case 'rename':
      return isSuperseded(edit, list.nameUpdatedAt)
        ? {}
        : { name: edit.name, nameUpdatedAt: edit.editedAt };
    case 'addPlace': {
      const item = { placeId: edit.placeId, position: 0, visitMinutes: edit.visitMinutes };
      return containsPlace(list, edit.placeId)
        ? {}
        : { items: insertItem(list.items, item, edit.beforePlaceId) };
    }
    case 'removePlace':
      return { items: list.items.filter((item) => item.placeId !== edit.placeId) };
    case 'reorder':
      return isSuperseded(edit, list.orderUpdatedAt)
        ? {}
        : { items: reorderItems(list.items, edit.placeIds), orderUpdatedAt: edit.editedAt };
    case 'setDeparture':
      return isSuperseded(edit, list.departureUpdatedAt)
        ? {}
        : { departureAt: edit.departureAt, departureUpdatedAt: edit.editedAt };
    case 'setVisitMinutes':
      return {
        items: list.items.map((item) =>
          item.placeId === edit.placeId ? { ...item, visitMinutes: edit.visitMinutes } : item,
        ),
      };
  }
}

function applyEdit(list: TripList, edit: ListEdit): TripList {
  const restoresList =
    list.deletedAt !== null && edit.type !== 'delete' && !isSuperseded(edit, list.deletedAt);

  return {
    ...list,
    deletedAt: restoresList ? null : list.deletedAt,
    ...getChangedFields(list, edit),
  };
}

/** Applies `edits`, oldest first, to `baseList`, which may be newer than the copy they changed. */
export function replayEdits(baseList: TripList, edits: readonly ListEdit[]): ReplayResult {
  const lastEdit = edits[edits.length - 1];
  if (!lastEdit) {
    return { list: baseList, overflowPlaceIds: [] };
  }

  const editedList = edits.reduce(applyEdit, baseList);

  // The limit applies last, so that a queued removal makes room for an earlier addition.
  const excessCount = Math.max(0, editedList.items.length - MAX_PLACES_PER_LIST);
  const overflowPlaceIds = editedList.items
    .map((item) => item.placeId)
    .filter((placeId) => !containsPlace(baseList, placeId))
    .reverse()
    .slice(0, excessCount);

  const items = editedList.items
    .filter((item) => !overflowPlaceIds.includes(item.placeId))
    .map((item, position) => ({ ...item, position }));
  const updatedAt = stampAfterList(baseList, Date.parse(lastEdit.editedAt));

  return { list: { ...editedList, items, updatedAt }, overflowPlaceIds };
}
