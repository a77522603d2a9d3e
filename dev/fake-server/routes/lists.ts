import type { Schemas, TripList } from '../../../apps/mobile/src/api/types';
import {
  getListNameKey,
  getListNameLength,
  MAX_LIST_NAME_LENGTH,
  MAX_LISTS_PER_USER,
  MAX_PLACES_PER_LIST,
  normalizeListName,
} from '../../../apps/mobile/src/domain/listRules';
import type { FakeApp } from '../http';
import type { FakeState } from '../state';

type ListWrite = Schemas['TripListWrite'];
type RejectedList = Schemas['RejectedList'];

interface UserLists {
  listsById: Map<string, TripList>;
  appliedMutationKeys: Set<string>;
}

function clampToNow(timestamp: string): string {
  return new Date(Math.min(Date.parse(timestamp), Date.now())).toISOString();
}

function findOtherLiveLists(listsById: Map<string, TripList>, listId: string): TripList[] {
  return [...listsById.values()].filter((list) => list.id !== listId && list.deletedAt === null);
}

function findRejectionCode(
  write: ListWrite,
  listsById: Map<string, TripList>,
): RejectedList['code'] | null {
  const stored = listsById.get(write.id);
  const nameLength = getListNameLength(write.name);

  if (typeof write.baseRevision === 'number') {
    if (write.baseRevision !== (stored?.revision ?? 0)) {
      return 'revision_conflict';
    }
  } else if (stored && clampToNow(write.updatedAt) < stored.updatedAt) {
    return 'outdated_update';
  }

  if (write.deletedAt) {
    return null;
  }
  if (nameLength < 1 || nameLength > MAX_LIST_NAME_LENGTH) {
    return 'invalid_list_name';
  }
  if (new Set(write.items.map((item) => item.placeId)).size < write.items.length) {
    return 'duplicate_place';
  }
  if (write.items.length > MAX_PLACES_PER_LIST) {
    return 'list_full';
  }
  return findOtherLiveLists(listsById, write.id).length >= MAX_LISTS_PER_USER
    ? 'list_limit_reached'
    : null;
}

function buildStoredList(write: ListWrite, stored: TripList | undefined): TripList {
  const updatedAt = clampToNow(write.updatedAt);
  const content = {
    name: normalizeListName(write.name),
    departureAt: write.departureAt ?? null,
    items: [...write.items]
      .sort((first, second) => first.position - second.position)
      .map(({ placeId, visitMinutes = null }, position) => ({ placeId, position, visitMinutes })),
  };

  return {
    id: write.id,
    ...(write.deletedAt ? { name: '', departureAt: null, items: [] } : content),
    createdAt: stored?.createdAt ?? clampToNow(write.createdAt ?? updatedAt),
    updatedAt: stored && stored.updatedAt > updatedAt ? stored.updatedAt : updatedAt,
    nameUpdatedAt: clampToNow(write.nameUpdatedAt ?? updatedAt),
    orderUpdatedAt: clampToNow(write.orderUpdatedAt ?? updatedAt),
    departureUpdatedAt: clampToNow(write.departureUpdatedAt ?? updatedAt),
    deletedAt: write.deletedAt ? clampToNow(write.deletedAt) : null,
    revision: (stored?.revision ?? 0) + 1,
  };
}

function assignUniqueNames(listsById: Map<string, TripList>, renamedLists: TripList[]): void {
  const liveLists = [...listsById.values()].filter((list) => list.deletedAt === null);
  const takenKeys = new Set(
    liveLists
      .filter((list) => !renamedLists.includes(list))
      .map(({ name }) => getListNameKey(name)),
  );

  for (const list of renamedLists) {
    const characters = Array.from(list.name);
    for (let number = 2; takenKeys.has(getListNameKey(list.name)); number += 1) {
      const suffix = ` (${number})`;
      list.name =
        characters
          .slice(0, MAX_LIST_NAME_LENGTH - suffix.length)
          .join('')
          .trimEnd() + suffix;
    }
    takenKeys.add(getListNameKey(list.name));
  }
}

function writeLists(
  { listsById, appliedMutationKeys }: UserLists,
  writes: ListWrite[],
): RejectedList[] {
  const rejectedLists: RejectedList[] = [];
  const renamedLists: TripList[] = [];
  const deletionsFirst = [...writes].sort(
    (first, second) => Number(!first.deletedAt) - Number(!second.deletedAt),
  );

  for (const write of deletionsFirst) {
    const mutationKey = `${write.id}/${write.mutationId ?? crypto.randomUUID()}`;
    if (appliedMutationKeys.has(mutationKey)) {
      continue;
    }

    const code = findRejectionCode(write, listsById);
    if (code) {
      rejectedLists.push({ id: write.id, code, message: `The fake server answered ${code}.` });
      continue;
    }

    const stored = listsById.get(write.id);
    const list = buildStoredList(write, stored);
    listsById.set(list.id, list);
    appliedMutationKeys.add(mutationKey);
    if (
      list.deletedAt === null &&
      getListNameKey(list.name) !== getListNameKey(stored?.name ?? '')
    ) {
      renamedLists.push(list);
    }
  }

  assignUniqueNames(listsById, renamedLists);
  return rejectedLists;
}

export function registerListRoutes(app: FakeApp, state: FakeState): void {
  const listsByUserId = new Map<string, UserLists>();

  function getUserLists(userId: string): UserLists {
    const userLists = listsByUserId.get(userId) ?? {
      listsById: new Map(),
      appliedMutationKeys: new Set(),
    };
    listsByUserId.set(userId, userLists);
    return userLists;
  }

  state.listeners.add((event) => {
    if (event.type === 'accountDeleted') {
      listsByUserId.delete(event.userId);
    }
  });

  app.get('/lists', (context) => {
    const { listsById } = getUserLists(context.get('account').user.id);

    return context.json({ lists: [...listsById.values()] } satisfies Schemas['ListsResponse']);
  });

  app.put('/lists', async (context) => {
    const userId = context.get('account').user.id;
    const body = await context.req.json<Schemas['ListsWrite']>();
    const userLists = getUserLists(userId);

    const previousWriteCount = userLists.appliedMutationKeys.size;
    const rejectedLists = writeLists(userLists, body.lists);
    if (userLists.appliedMutationKeys.size > previousWriteCount) {
      state.publish({ type: 'listsChanged', userId });
    }

    const lists = [...userLists.listsById.values()];
    return context.json({ lists, rejectedLists } satisfies Schemas['ListsWriteResult']);
  });
}
