import type { TripList } from '../api/types';
import { createEmptyList, type ListChange, replayEdits } from './listEdits';

const MORNING = '2027-07-09T09:00:00.000Z';
const NOON = '2027-07-09T12:00:00.000Z';
const EVENING = '2027-07-09T18:00:00.000Z';

const FULL_PLACE_IDS = Array.from({ length: 50 }, (_, index) => `place-${index}`);

function buildList(placeIds: string[], fields: Partial<TripList> = {}): TripList {
  const items = placeIds.map((placeId, position) => ({ placeId, position, visitMinutes: null }));

  return { ...createEmptyList('list', 'Summer', new Date(MORNING)), items, ...fields };
}

function buildAddition(placeId: string, beforePlaceId: string | null = null): ListChange {
  return { type: 'addPlace', placeId, beforePlaceId, visitMinutes: null };
}

function replayAtNoon(list: TripList, ...changes: ListChange[]) {
  const result = replayEdits(
    list,
    changes.map((change) => ({ ...change, editedAt: NOON })),
  );

  return { ...result, placeIds: result.list.items.map((item) => item.placeId) };
}

describe('adding a place', () => {
  it('inserts it before the named place', () => {
    expect(replayAtNoon(buildList(['a', 'c']), buildAddition('b', 'c')).placeIds).toEqual([
      'a',
      'b',
      'c',
    ]);
  });

  it('appends it when the named place is gone', () => {
    expect(replayAtNoon(buildList(['a']), buildAddition('b', 'gone')).placeIds).toEqual(['a', 'b']);
  });

  it('ignores a place that the list already has', () => {
    expect(replayAtNoon(buildList(['a', 'b']), buildAddition('a')).placeIds).toEqual(['a', 'b']);
  });

  it('reports a place that exceeds the limit', () => {
    expect(
      replayAtNoon(buildList(FULL_PLACE_IDS), buildAddition('extra', 'place-0')),
    ).toMatchObject({
      placeIds: FULL_PLACE_IDS,
      overflowPlaceIds: ['extra'],
    });
  });

  it('uses the room that a later removal makes', () => {
    const removal: ListChange = { type: 'removePlace', placeId: 'place-0' };

    const { placeIds } = replayAtNoon(buildList(FULL_PLACE_IDS), buildAddition('extra'), removal);

    expect(placeIds).toContain('extra');
  });
});

describe('reordering', () => {
  it('rewrites positions from 0', () => {
    const { list } = replayAtNoon(buildList(['a', 'b']), { type: 'reorder', placeIds: ['b', 'a'] });

    expect(list.items).toMatchObject([
      { placeId: 'b', position: 0 },
      { placeId: 'a', position: 1 },
    ]);
  });

  it('keeps the additions and removals of another device', () => {
    const reorder: ListChange = { type: 'reorder', placeIds: ['c', 'removed', 'a'] };

    expect(replayAtNoon(buildList(['a', 'added', 'c']), reorder).placeIds).toEqual([
      'c',
      'added',
      'a',
    ]);
  });
});

describe.each<[ListChange, keyof TripList, keyof TripList]>([
  [{ type: 'rename', name: 'Zomer' }, 'name', 'nameUpdatedAt'],
  [{ type: 'reorder', placeIds: ['b', 'a'] }, 'items', 'orderUpdatedAt'],
  [{ type: 'setDeparture', departureAt: EVENING }, 'departureAt', 'departureUpdatedAt'],
])('the edit %j', (change, field, timestampField) => {
  it('loses to a later change of the same field', () => {
    const list = buildList(['a', 'b'], { updatedAt: EVENING, [timestampField]: EVENING });

    expect(replayAtNoon(list, change).list[field]).toEqual(list[field]);
  });

  it('survives a later change of another field', () => {
    const list = buildList(['a', 'b'], { updatedAt: EVENING });

    expect(replayAtNoon(list, change).list[field]).not.toEqual(list[field]);
  });
});

describe('deleting', () => {
  it('wins over an earlier edit', () => {
    expect(replayAtNoon(buildList([]), { type: 'delete' }).list.deletedAt).toBe(NOON);
  });

  it('loses to a later edit', () => {
    expect(
      replayAtNoon(buildList([], { updatedAt: EVENING }), { type: 'delete' }).list.deletedAt,
    ).toBeNull();
  });

  it('is reverted by a later edit', () => {
    expect(
      replayAtNoon(buildList([], { deletedAt: MORNING }), buildAddition('a')).list.deletedAt,
    ).toBeNull();
  });

  it('is not reverted by an earlier edit', () => {
    expect(
      replayAtNoon(buildList([], { deletedAt: EVENING }), buildAddition('a')).list.deletedAt,
    ).toBe(EVENING);
  });
});

it('stamps the result later than a base from a faster clock', () => {
  const { list } = replayAtNoon(buildList([], { updatedAt: EVENING }), buildAddition('a'));

  expect(list.updatedAt).toBe('2027-07-09T18:00:00.001Z');
});
