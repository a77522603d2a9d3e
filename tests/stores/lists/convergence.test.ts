/** @jest-environment node */
import fc from 'fast-check';

import type { ListChange } from '../../../apps/mobile/src/domain/listEdits';
import {
  getListNameKey,
  isListFull,
  MAX_PLACES_PER_LIST,
} from '../../../apps/mobile/src/domain/listRules';
import {
  buildAddition,
  createListsAccount,
  getPlaceIds,
  ListsDevice,
  waitForMicrotasks,
  type Connection,
} from './listsDevice';

const SEED = 2027;
const RUN_COUNT = 200;
const DAY_MS = 86_400_000;
// One list starts nearly full, so that concurrent additions exceed the limit.
const INITIAL_PLACE_IDS = Array.from(
  { length: MAX_PLACES_PER_LIST - 2 },
  (_, index) => `initial-${index}`,
);
const NAMES = ['Summer', 'SUMMER', 'Winter', 'Öland'];
const CONNECTIONS: Connection[] = ['online', 'offline', 'offline', 'dropsResponses'];
const CLOCK_OFFSETS_MS = [0, -DAY_MS, DAY_MS, -5000];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom(
    ...([
      'add',
      'add',
      'add',
      'add',
      'remove',
      'reorder',
      'rename',
      'setDeparture',
      'create',
    ] as const),
    ...([
      'delete',
      'undoDelete',
      'setConnection',
      'setConnection',
      'sync',
      'restart',
      'skewClock',
    ] as const),
  ),
  listChoice: fc.nat(5),
  valueChoice: fc.nat(59),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function pickItem<Item>(items: readonly Item[], choice: number): Item {
  return items[choice % items.length];
}

/** Runs the steps without waiting for requests, so that they overlap, then reconnects both. */
async function runScenario(steps: Step[]) {
  const account = createListsAccount();
  const devices = [await ListsDevice.start(account), await ListsDevice.start(account)];
  const nearlyFullListId = await devices[0].createList('Nearly full', INITIAL_PLACE_IDS);
  await devices[1].reconnect();

  const addedPlaces = INITIAL_PLACE_IDS.map((placeId) => ({ listId: nearlyFullListId, placeId }));
  const removedPlaceIds = new Set<string>();
  const deletedListIds = new Set<string>();
  const undoableListIds = new Map<ListsDevice, string>();

  function buildChange({ action, valueChoice }: Step, placeIds: string[]): ListChange | null {
    switch (action) {
      case 'add':
        return buildAddition(`added-${addedPlaces.length}`);
      case 'remove':
        // The last places are the recent additions, which a repeated write would bring back.
        return placeIds.length > 0
          ? { type: 'removePlace', placeId: pickItem(placeIds.slice(-2), valueChoice) }
          : null;
      case 'reorder':
        return { type: 'reorder', placeIds: [...placeIds].reverse() };
      case 'rename':
        return { type: 'rename', name: pickItem(NAMES, valueChoice) };
      case 'setDeparture':
        return { type: 'setDeparture', departureAt: new Date(valueChoice * DAY_MS).toISOString() };
      case 'delete':
        return { type: 'delete' };
      default:
        return null;
    }
  }

  function editList(device: ListsDevice, step: Step) {
    // Ids are random, so the choice must not depend on their order.
    const list = device.getList(pickItem(listIds, step.listChoice));
    const change = list && buildChange(step, getPlaceIds(list)!);
    if (!change || (change.type === 'addPlace' && isListFull(list))) {
      return;
    }

    device.state.editList(list.id, change);
    if (change.type === 'addPlace') {
      addedPlaces.push({ listId: list.id, placeId: change.placeId });
    } else if (change.type === 'removePlace') {
      removedPlaceIds.add(change.placeId);
    } else if (change.type === 'delete') {
      deletedListIds.add(list.id);
      undoableListIds.set(device, list.id);
    }
  }

  const listIds = [nearlyFullListId];
  for (const step of steps) {
    const device = devices[step.deviceIndex];

    if (step.action === 'create') {
      listIds.push(device.state.createList(pickItem(NAMES, step.valueChoice)));
    } else if (step.action === 'undoDelete' && undoableListIds.has(device)) {
      device.state.editList(undoableListIds.get(device)!, { type: 'restore' });
    } else if (step.action === 'setConnection') {
      device.connection = pickItem(CONNECTIONS, step.valueChoice);
    } else if (step.action === 'skewClock') {
      device.clockOffsetMs = pickItem(CLOCK_OFFSETS_MS, step.valueChoice);
    } else if (step.action === 'sync') {
      void device.state.sync();
    } else if (step.action === 'restart') {
      undoableListIds.delete(device);
      await device.restart();
    } else {
      editList(device, step);
    }

    jest.setSystemTime(Date.now() + 1000);
    await waitForMicrotasks();
  }

  for (const device of [...devices, ...devices]) {
    await device.reconnect();
  }

  const expectedPlaces = addedPlaces.filter(
    ({ listId, placeId }) => !deletedListIds.has(listId) && !removedPlaceIds.has(placeId),
  );
  const survivingListIds = listIds.filter((listId) => !deletedListIds.has(listId));
  return {
    devices,
    serverLists: await account.fetchLiveLists(),
    expectedPlaces,
    survivingListIds,
    removedPlaceIds,
    deletedListIds,
  };
}

function assertForScenarios(check: (outcome: Awaited<ReturnType<typeof runScenario>>) => void) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => check(await runScenario(steps))),
    { seed: SEED, numRuns: RUN_COUNT },
  );
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

it('converges on the lists of the server, with empty queues', () =>
  assertForScenarios(({ devices, serverLists }) => {
    for (const device of devices) {
      expect(serverLists.map((list) => device.getList(list.id))).toMatchObject(serverLists);
      expect(device.state.lists).toHaveLength(serverLists.length);
      expect(device.state.pendingEditCount).toBe(0);
      expect(device.errors).toEqual([]);
    }
  }));

it('keeps or reports every added place that nobody removed', () =>
  assertForScenarios(({ devices, expectedPlaces }) => {
    const lostPlaces = expectedPlaces.filter(({ listId, placeId }) =>
      devices.every((device) => {
        const list = device.getList(listId);
        return !getPlaceIds(list)?.includes(placeId) && !list?.overflowPlaceIds.includes(placeId);
      }),
    );

    expect(lostPlaces).toEqual([]);
  }));

it('never brings back a removed place, unless its list was deleted and restored', () =>
  assertForScenarios(({ serverLists, removedPlaceIds, deletedListIds }) => {
    const placeIds = serverLists
      .filter((list) => !deletedListIds.has(list.id))
      .flatMap((list) => getPlaceIds(list)!);

    expect(placeIds.filter((placeId) => removedPlaceIds.has(placeId))).toEqual([]);
  }));

it('keeps every list that nobody deleted, under a unique name', () =>
  assertForScenarios(({ serverLists, survivingListIds }) => {
    expect(serverLists.map((list) => list.id)).toEqual(expect.arrayContaining(survivingListIds));
    expect(new Set(serverLists.map((list) => getListNameKey(list.name))).size).toBe(
      serverLists.length,
    );
  }));
