/** @jest-environment node */
import { buildAddition, createListsAccount, getPlaceIds, ListsDevice } from './listsDevice';

const HOUR_MS = 3_600_000;

let first: ListsDevice;
let second: ListsDevice;
let listId: string;

function advanceClock() {
  jest.setSystemTime(Date.now() + HOUR_MS);
}

async function reconnectInOrder(...devices: ListsDevice[]) {
  for (const device of [...devices, ...devices]) {
    await device.reconnect();
  }
}

// Both devices know the list [a], and are offline.
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

  const account = createListsAccount();
  [first, second] = [await ListsDevice.start(account), await ListsDevice.start(account)];
  listId = await first.createList('Zomer', ['a']);
  await second.reconnect();
  first.connection = second.connection = 'offline';
  advanceClock();
});

afterEach(() => jest.useRealTimers());

describe.each([
  ['earlier', () => reconnectInOrder(first, second)],
  ['later', () => reconnectInOrder(second, first)],
])('when the device with the %s edit syncs first', (_description, reconnectBoth) => {
  it('keeps both additions, in one order', async () => {
    await first.edit(listId, buildAddition('b'));
    advanceClock();
    await second.edit(listId, buildAddition('c'));

    await reconnectBoth();

    expect(getPlaceIds(first.getList(listId))?.sort()).toEqual(['a', 'b', 'c']);
    expect(second.state.lists).toEqual(first.state.lists);
  });

  it('keeps an addition and a removal', async () => {
    await first.edit(listId, { type: 'removePlace', placeId: 'a' });
    advanceClock();
    await second.edit(listId, buildAddition('c'));

    await reconnectBoth();

    expect(getPlaceIds(first.getList(listId))).toEqual(['c']);
  });

  it('keeps the later name', async () => {
    await first.edit(listId, { type: 'rename', name: 'Earlier' });
    advanceClock();
    await second.edit(listId, { type: 'rename', name: 'Later' });
    advanceClock();
    await first.edit(listId, buildAddition('b'));

    await reconnectBoth();

    expect(first.getList(listId)?.name).toBe('Later');
  });

  it('restores a deleted list whole after a later edit', async () => {
    await first.edit(listId, { type: 'delete' });
    advanceClock();
    await second.edit(listId, buildAddition('c'));

    await reconnectBoth();

    expect(first.state.lists).toMatchObject([
      { name: 'Zomer', items: [{ placeId: 'a' }, { placeId: 'c' }] },
    ]);
  });

  it('deletes a list after an earlier edit', async () => {
    await first.edit(listId, buildAddition('b'));
    advanceClock();
    await second.edit(listId, { type: 'delete' });

    await reconnectBoth();

    expect([first.state.lists, second.state.lists]).toEqual([[], []]);
  });

  it('keeps an addition when the other device deletes the list and undoes that', async () => {
    await first.edit(listId, buildAddition('b'));
    advanceClock();
    await second.edit(listId, { type: 'delete' }, { type: 'restore' });

    await reconnectBoth();

    expect(getPlaceIds(second.getList(listId))).toEqual(['a', 'b']);
  });

  it('keeps two new lists of the same name, one with a suffix', async () => {
    await first.createList('Summer');
    await second.createList('Summer');

    await reconnectBoth();

    expect(first.state.lists.map((list) => list.name).sort()).toEqual([
      'Summer',
      'Summer (2)',
      'Zomer',
    ]);
  });
});

it('does not restore a deleted list from an unchanged copy', async () => {
  await first.edit(listId, { type: 'delete' });
  advanceClock();

  await reconnectInOrder(first, second);

  expect([first.state.lists, second.state.lists]).toEqual([[], []]);
});

it('applies a rename from a device whose clock is a day behind', async () => {
  second.clockOffsetMs = -24 * HOUR_MS;
  await second.edit(listId, { type: 'rename', name: 'Slow' });

  await reconnectInOrder(second, first);

  expect(first.getList(listId)?.name).toBe('Slow');
});

it('applies a rename after one from a device whose clock is a day ahead', async () => {
  first.clockOffsetMs = 24 * HOUR_MS;
  await first.edit(listId, { type: 'rename', name: 'Fast' });
  await first.reconnect();
  advanceClock();
  await second.edit(listId, { type: 'rename', name: 'Later' });

  await reconnectInOrder(second, first);

  expect(first.getList(listId)?.name).toBe('Later');
});

it('does not repeat an addition whose response was lost', async () => {
  first.connection = 'dropsResponses';
  await first.edit(listId, buildAddition('b'));
  await second.reconnect();
  await second.edit(listId, { type: 'removePlace', placeId: 'b' });

  await first.restart();
  await first.reconnect();

  expect(getPlaceIds(first.getList(listId))).toEqual(['a']);
});

describe('when the other device has filled the list', () => {
  beforeEach(async () => {
    await first.edit(
      listId,
      ...Array.from({ length: 49 }, (_, index) => buildAddition(`place-${index}`)),
    );
    await second.edit(listId, buildAddition('extra'));
    await reconnectInOrder(first, second);
  });

  it('reports the addition that did not fit, also after a restart', async () => {
    await second.restart();

    expect(second.getList(listId)?.overflowPlaceIds).toEqual(['extra']);
  });

  it('ends the report when the place is added again', async () => {
    await second.edit(listId, { type: 'removePlace', placeId: 'a' }, buildAddition('extra'));

    expect(second.getList(listId)?.overflowPlaceIds).toEqual([]);
  });
});
