/** @jest-environment node */
import { buildErrorResponse } from '../../../dev/fake-server/http';
import {
  buildAddition,
  createListsAccount,
  getPlaceIds,
  ListsDevice,
  type ListsAccount,
} from './listsDevice';

let account: ListsAccount;
let device: ListsDevice;

async function fetchServerNames() {
  return (await account.fetchLiveLists()).map((list) => list.name);
}

async function createLists(creator: ListsDevice, count: number) {
  Array.from({ length: count }, (_, index) => creator.state.createList(`List ${index}`));
  await creator.reconnect();
}

beforeEach(async () => {
  account = createListsAccount();
  device = await ListsDevice.start(account);
});

it('shows an edit before it is stored or sent', () => {
  const listId = device.state.createList('Summer');

  device.state.editList(listId, buildAddition('a'));

  expect(device.state.savedPlaceIds).toEqual(new Set(['a']));
});

it('sends an edit without a call to sync', async () => {
  const serverEvent = new Promise((resolve) => account.server.state.listeners.add(resolve));

  device.state.createList('Summer');

  expect(await serverEvent).toMatchObject({ type: 'listsChanged' });
});

it('stores an edit before it sends it', async () => {
  const storedValues: (string | null)[] = [];
  const observedDevice = await ListsDevice.start({
    async sendRequest(request) {
      const [key] = await observedDevice.storage.getAllKeys();
      storedValues.push(await observedDevice.storage.getItem(key));
      return account.sendRequest(request);
    },
  });

  await observedDevice.createList('Summer');

  expect(storedValues[0]).toContain('Summer');
});

it('keeps a manual order through a rename and an offline restart', async () => {
  const listId = await device.createList('Summer', ['vaxjo', 'kalmar', 'borgholm']);
  device.connection = 'offline';
  await device.edit(
    listId,
    { type: 'reorder', placeIds: ['borgholm', 'vaxjo', 'kalmar'] },
    { type: 'rename', name: 'Zomer' },
  );

  await device.restart();

  expect(getPlaceIds(device.getList(listId))).toEqual(['borgholm', 'vaxjo', 'kalmar']);
  expect(device.state.pendingEditCount).toBe(2);
});

it('sends queued edits after a restart and a reconnection', async () => {
  device.connection = 'offline';
  await device.createList('Summer', ['a']);
  await device.restart();

  await device.reconnect();

  expect((await account.fetchLiveLists()).map(getPlaceIds)).toEqual([['a']]);
  expect(device.state.pendingEditCount).toBe(0);
});

it('keeps an edit that is made while a request is in flight', async () => {
  const listId = await device.createList('Summer');
  account.server.state.listeners.add(function addPlaceOnce() {
    account.server.state.listeners.delete(addPlaceOnce);
    device.state.editList(listId, buildAddition('b'));
  });

  await device.edit(listId, buildAddition('a'));

  expect((await account.fetchLiveLists()).map(getPlaceIds)).toEqual([['a', 'b']]);
});

it('queues only the last of several unsent reorders', async () => {
  device.connection = 'offline';
  const listId = await device.createList('Summer', ['a', 'b']);
  const previousCount = device.state.pendingEditCount;

  await device.edit(
    listId,
    { type: 'reorder', placeIds: ['b', 'a'] },
    { type: 'reorder', placeIds: ['a', 'b'] },
  );

  expect(device.state.pendingEditCount).toBe(previousCount + 1);
});

it('undoes a deletion that has reached the server', async () => {
  const listId = await device.createList('Summer', ['a']);
  await device.edit(listId, { type: 'delete' });

  await device.edit(listId, { type: 'restore' });

  expect(await account.fetchLiveLists()).toMatchObject([
    { name: 'Summer', items: [{ placeId: 'a' }] },
  ]);
});

it('erases the content of a deleted list at the next start', async () => {
  const listId = await device.createList('Summer');
  await device.edit(listId, { type: 'delete' });

  await device.restart();

  expect(await device.storage.getItem(`lists/${listId}`)).toBeNull();
});

it('sends a list again that the server has lost', async () => {
  const connection = { sendRequest: account.sendRequest };
  const movedDevice = await ListsDevice.start(connection);
  await movedDevice.createList('Summer');
  account = createListsAccount();
  connection.sendRequest = account.sendRequest;

  await movedDevice.reconnect();

  expect(await fetchServerNames()).toEqual(['Summer']);
});

it.each([401, 429, 503])('keeps edits queued through status %d', async (status) => {
  account.server.switches.errorStatus = status;
  await device.createList('Summer');
  account.server.switches.errorStatus = null;

  await device.reconnect();

  expect(await fetchServerNames()).toEqual(['Summer']);
});

it('reports a list whose body is refused, and sends the others', async () => {
  const refusedDevice = await ListsDevice.start({
    sendRequest: async (request) =>
      (await request.clone().text()).includes('Refused')
        ? buildErrorResponse(422, 'invalid_request', 'Not valid.')
        : account.sendRequest(request),
  });
  const listId = refusedDevice.state.createList('Refused');

  await refusedDevice.createList('Accepted');

  expect(refusedDevice.getList(listId)?.rejection?.message).toBe('Not valid.');
  expect(await fetchServerNames()).toEqual(['Accepted']);
});

describe('when another device has reached the list limit', () => {
  let listId: string;

  beforeEach(async () => {
    await createLists(await ListsDevice.start(account), 100);
    listId = await device.createList('Extra', ['a']);
  });

  it('keeps the rejected list on the phone, with the reason', () => {
    expect(device.getList(listId)).toMatchObject({
      items: [{ placeId: 'a' }],
      rejection: { code: 'list_limit_reached' },
    });
  });

  it('sends the list once another is deleted', async () => {
    const otherList = device.state.lists.find((list) => list.id !== listId)!;

    await device.edit(otherList.id, { type: 'delete' });

    expect(await fetchServerNames()).toContain('Extra');
    expect(device.getList(listId)?.rejection).toBeNull();
  });
});

describe('storage faults', () => {
  it('sends an edit that cannot be stored, and reports the failure', async () => {
    const error = new Error('The disk is full.');
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(error);

    await device.createList('Summer');

    expect(await fetchServerNames()).toEqual(['Summer']);
    expect(device.errors).toContain(error);
  });

  it('keeps queued edits through a failed read', async () => {
    const listId = await device.createList('Summer');
    device.connection = 'offline';
    await device.edit(listId, buildAddition('a'));
    const failingRead = jest.spyOn(device.storage, 'getItem').mockRejectedValue(new Error('I/O'));
    await device.restart();
    await device.reconnect();
    failingRead.mockRestore();

    await device.reconnect();

    expect((await account.fetchLiveLists()).map(getPlaceIds)).toEqual([['a']]);
  });

  it('sets an unreadable list aside and fetches it again', async () => {
    const listId = await device.createList('Summer');
    await device.storage.setItem(`lists/${listId}`, '{"version":2}');

    await device.restart();
    await device.reconnect();

    expect(device.getList(listId)?.name).toBe('Summer');
    expect(await device.storage.getItem(`unreadable/lists/${listId}`)).toBe('{"version":2}');
  });
});
