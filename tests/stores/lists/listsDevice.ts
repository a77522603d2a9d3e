import { createApiClient, readResponse } from '../../../apps/mobile/src/api/client';
import { NetworkError } from '../../../apps/mobile/src/api/errors';
import type { TripList } from '../../../apps/mobile/src/api/types';
import type { ListChange } from '../../../apps/mobile/src/domain/listEdits';
import type { KeyValueStorage } from '../../../apps/mobile/src/platform/types';
import {
  createListsStore,
  type ListsState,
  type ListsStore,
} from '../../../apps/mobile/src/stores/listsStore';
import { createFakeServer, FAKE_API_URL } from '../../../dev/fake-server/fakeServer';
import { startSession } from '../../../dev/fake-server/routes/auth';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';

export type Connection = 'online' | 'offline' | 'dropsResponses';
export type ListsAccount = ReturnType<typeof createListsAccount>;

/** One signed-in account on a new fake server. */
export function createListsAccount() {
  const server = createFakeServer();
  const account = server.state.addAccount('anna@example.com', 'correct horse');
  const { sessionToken } = startSession(server.state, account);

  function sendRequest(request: Request) {
    request.headers.set('Authorization', `Bearer ${sessionToken}`);
    return server.fetch(request);
  }

  async function fetchLiveLists() {
    const { lists } = await readResponse(createApiClient(FAKE_API_URL, sendRequest).GET('/lists'));
    return lists.filter((list) => list.deletedAt === null);
  }

  return { server, sendRequest, fetchLiveLists };
}

export function buildAddition(placeId: string): ListChange {
  return { type: 'addPlace', placeId, beforePlaceId: null, visitMinutes: null };
}

export function getPlaceIds(list: Pick<TripList, 'items'> | undefined) {
  return list?.items.map((item) => item.placeId);
}

/** A lists store with the storage, clock and connection of one phone. */
export class ListsDevice {
  connection: Connection = 'online';
  clockOffsetMs = 0;
  readonly storage: KeyValueStorage = createMemoryStorage();
  readonly errors: unknown[] = [];
  private store!: ListsStore;
  private processId = 0;

  constructor(private readonly account: Pick<ListsAccount, 'sendRequest'>) {}

  static async start(account: Pick<ListsAccount, 'sendRequest'>) {
    const device = new ListsDevice(account);
    await device.restart();
    return device;
  }

  get state(): ListsState {
    return this.store.getState();
  }

  getList(listId: string) {
    return this.state.lists.find((list) => list.id === listId);
  }

  /** Ends the running process wherever it is: its later writes and requests never happen. */
  async restart() {
    this.processId += 1;
    const { processId } = this;
    const runIfAlive = <Result>(operation: () => Promise<Result>) =>
      processId === this.processId ? operation() : new Promise<Result>(() => undefined);

    this.store = createListsStore({
      api: createApiClient(FAKE_API_URL, (request) => runIfAlive(() => this.sendRequest(request))),
      storage: {
        getAllKeys: () => this.storage.getAllKeys(),
        getItem: (key) => this.storage.getItem(key),
        setItem: (key, value) => runIfAlive(() => this.storage.setItem(key, value)),
        removeMany: (keys) => runIfAlive(() => this.storage.removeMany(keys)),
      },
      getCurrentTime: () => new Date(Date.now() + this.clockOffsetMs),
      reportError: (error) => this.errors.push(error),
      onStorageError: (error) => this.errors.push(error),
    });
    await this.state.load();
  }

  async createList(name: string, placeIds: string[] = []) {
    const listId = this.state.createList(name);
    await this.edit(listId, ...placeIds.map(buildAddition));
    return listId;
  }

  /** Resolves when the edits are stored, and the attempt to send them has ended. */
  async edit(listId: string, ...changes: ListChange[]) {
    changes.forEach((change) => this.state.editList(listId, change));
    await waitForMicrotasks();
    await this.state.sync();
  }

  async reconnect() {
    this.connection = 'online';
    await this.state.sync();
  }

  private async sendRequest(request: Request) {
    const response = this.connection === 'offline' ? null : await this.account.sendRequest(request);
    if (!response || this.connection !== 'online') {
      throw new NetworkError(`No response, because connection=${this.connection}.`);
    }
    return response;
  }
}

/** The memory storage finishes each write within the current task. */
export function waitForMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}
