/** @jest-environment node */
import { readResponse, type ApiClient } from '../../apps/mobile/src/api/client';
import type { Schemas } from '../../apps/mobile/src/api/types';
import {
  MAX_LIST_NAME_LENGTH,
  MAX_LISTS_PER_USER,
  MAX_PLACES_PER_LIST,
} from '../../apps/mobile/src/domain/listRules';
import { CONTRACT_TARGETS, signUp } from './contractTargets';

type ListWrite = Schemas['TripListWrite'];

const MORNING = '2025-07-01T09:00:00.000Z';
const NOON = '2025-07-01T12:00:00.000Z';

function buildItems(count: number) {
  return Array.from({ length: count }, (_, position) => ({
    placeId: `place-${position}`,
    position,
  }));
}

function buildWrite(fields: Partial<ListWrite> = {}): ListWrite {
  const id = crypto.randomUUID();

  return { id, name: id, items: [], updatedAt: NOON, ...fields };
}

/** Returns the stored copy of `write`, and the code of its rejection. */
async function putList(api: ApiClient, write: ListWrite) {
  const { lists, rejectedLists } = await readResponse(
    api.PUT('/lists', { body: { lists: [write] } }),
  );

  return { list: lists.find(({ id }) => id === write.id), code: rejectedLists[0]?.code };
}

describe.each(CONTRACT_TARGETS)('lists on the $name', (target) => {
  let api: ApiClient;

  beforeAll(async () => {
    api = (await signUp(target)).api;
  });

  it('stores a list with defaults for the optional fields', async () => {
    const write = buildWrite({ name: ' Defaults ', items: [{ placeId: 'a', position: 7 }] });
    await putList(api, write);

    expect((await readResponse(api.GET('/lists'))).lists).toContainEqual({
      id: write.id,
      name: 'Defaults',
      items: [{ placeId: 'a', position: 0, visitMinutes: null }],
      departureAt: null,
      createdAt: NOON,
      updatedAt: NOON,
      nameUpdatedAt: NOON,
      orderUpdatedAt: NOON,
      departureUpdatedAt: NOON,
      deletedAt: null,
      revision: 1,
    });
  });

  it('accepts the longest name and the most places', async () => {
    const write = buildWrite({
      name: '🍓'.repeat(MAX_LIST_NAME_LENGTH),
      items: buildItems(MAX_PLACES_PER_LIST),
    });

    expect((await putList(api, write)).list).toMatchObject(write);
  });

  it.each<[string, Partial<ListWrite>]>([
    ['revision_conflict', { baseRevision: 0 }],
    ['outdated_update', { updatedAt: MORNING }],
    ['invalid_list_name', { name: 'x'.repeat(MAX_LIST_NAME_LENGTH + 1) }],
    ['duplicate_place', { items: [...buildItems(1), ...buildItems(1)] }],
    ['list_full', { items: buildItems(MAX_PLACES_PER_LIST + 1) }],
  ])('rejects a second write with %s', async (code, fields) => {
    const write = buildWrite();
    await putList(api, write);

    expect(await putList(api, { ...write, ...fields })).toMatchObject({
      code,
      list: { revision: 1 },
    });
  });

  it('acknowledges a resent mutation without applying it', async () => {
    const write = buildWrite({ baseRevision: 0, mutationId: 'first' });
    await putList(api, write);
    await putList(api, { ...write, baseRevision: 1, mutationId: 'second' });

    expect(await putList(api, write)).toMatchObject({ code: undefined, list: { revision: 2 } });
  });

  it('clamps a future timestamp', async () => {
    const { list } = await putList(api, buildWrite({ updatedAt: '2999-01-01T00:00:00.000Z' }));

    expect(Date.parse(list!.updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  it('keeps no content in a tombstone', async () => {
    const write = buildWrite({ items: buildItems(1), departureAt: NOON, deletedAt: NOON });

    expect((await putList(api, write)).list).toMatchObject({
      name: '',
      items: [],
      departureAt: null,
      deletedAt: NOON,
    });
  });

  it('adds a suffix to a name that is taken', async () => {
    await putList(api, buildWrite({ name: 'Straße' }));

    expect((await putList(api, buildWrite({ name: 'STRASSE' }))).list?.name).toBe('STRASSE (2)');
  });

  it('applies the list limit to each user separately', async () => {
    await putList(api, buildWrite());
    const otherApi = (await signUp(target)).api;
    const lists = Array.from({ length: MAX_LISTS_PER_USER + 1 }, () => buildWrite());

    const result = await readResponse(otherApi.PUT('/lists', { body: { lists } }));

    expect(result.lists).toHaveLength(MAX_LISTS_PER_USER);
    expect(result.rejectedLists).toMatchObject([
      { id: lists.at(-1)?.id, code: 'list_limit_reached' },
    ]);
  });
});
