import type { Place } from '../../apps/mobile/src/api/types';
import { buildPlace } from '../support/places';
import { createTestPhone, storeSession, type TestPhone } from '../support/testPhone';
import { restoreUserServices } from '../support/userServices';

const SMOGEN = buildPlace({ id: 'smogen' });
const VISBY = buildPlace({ id: 'visby' });

async function restartAndSync(phone: TestPhone) {
  const { catalogueStore } = await restoreUserServices(phone);
  await catalogueStore.getState().sync();

  return catalogueStore;
}

async function setUpSyncedPhone(places: Place[] = [SMOGEN, VISBY]) {
  const phone = createTestPhone({ places });
  await storeSession(phone);

  return { phone, server: phone.server, store: await restartAndSync(phone) };
}

function findChunkKeys({ storage }: TestPhone) {
  return [...storage.values.keys()].filter((key) => key.includes('catalogue/chunk/'));
}

describe('catalogue sync', () => {
  it('applies a changed place', async () => {
    const { server, store } = await setUpSyncedPhone();
    server.state.savePlace({ ...VISBY, name: 'Visby ringmur' });

    await store.getState().sync();

    expect(store.getState().placesById.get('visby')?.name).toBe('Visby ringmur');
  });

  it('applies a removal', async () => {
    const { server, store } = await setUpSyncedPhone();
    server.state.removePlace('visby');

    await store.getState().sync();

    expect(store.getState().places).toEqual([SMOGEN]);
  });

  it('keeps the identity of an unchanged place', async () => {
    const { server, store } = await setUpSyncedPhone();
    const smogen = store.getState().placesById.get('smogen');
    server.state.savePlace({ ...VISBY, popularity: 99 });

    await store.getState().sync();

    expect(store.getState().placesById.get('smogen')).toBe(smogen);
  });

  it('replaces the cache with a full snapshot', async () => {
    const { server, store } = await setUpSyncedPhone();
    const snapshot = { places: [VISBY], removedPlaceIds: [], syncedAt: '', isFullSnapshot: true };
    server.fetch = async () => Response.json(snapshot);

    await store.getState().sync();

    expect(store.getState().places).toEqual([VISBY]);
  });

  it('sends the stored cursor after a restart', async () => {
    const { phone, server } = await setUpSyncedPhone();

    await restartAndSync(phone);

    const since = new URL(server.requests.at(-1)!.url).searchParams.get('since');
    expect(since).toBe(new Date(server.state.catalogueVersion).toISOString());
  });

  it('fails when there is neither a cache nor a connection', async () => {
    const phone = createTestPhone({ places: [SMOGEN], isOnline: false });
    await storeSession(phone);

    const store = await restartAndSync(phone);

    expect(store.getState().status).toBe('failed');
  });
});

describe('catalogue cache', () => {
  it('provides the places after an offline restart', async () => {
    const { phone } = await setUpSyncedPhone();
    phone.device.setOnline(false);

    const store = await restartAndSync(phone);

    expect(store.getState()).toMatchObject({ status: 'ready', places: [SMOGEN, VISBY] });
  });

  it('reads back 600 places that exceed the size limit of one value', async () => {
    const description = { en: 'å'.repeat(6000) };
    const places = Array.from({ length: 600 }, (_, index) =>
      buildPlace({ id: `place-${index}`, description }),
    );
    const { phone } = await setUpSyncedPhone(places);
    phone.device.setOnline(false);

    const store = await restartAndSync(phone);

    expect(store.getState().places).toHaveLength(600);
  });

  it.each(['[{"id":"smo', '[]', '{}'])('is fetched again if a chunk reads %s', async (json) => {
    const { phone } = await setUpSyncedPhone();
    phone.storage.values.set(findChunkKeys(phone)[0]!, json);

    const store = await restartAndSync(phone);

    expect(store.getState().places).toEqual([SMOGEN, VISBY]);
  });

  it('stays whole when a write fails', async () => {
    const { phone, server, store } = await setUpSyncedPhone();
    server.state.removePlace('visby');
    phone.storage.isFull = true;
    await store.getState().sync();
    phone.device.setOnline(false);

    const restartedStore = await restartAndSync(phone);

    expect(restartedStore.getState().places).toEqual([SMOGEN, VISBY]);
  });

  it('is written by the next sync after a failed write', async () => {
    const { phone, server, store } = await setUpSyncedPhone();
    server.state.removePlace('visby');
    phone.storage.isFull = true;
    await store.getState().sync();
    phone.storage.isFull = false;

    await store.getState().sync();

    phone.device.setOnline(false);
    expect((await restartAndSync(phone)).getState().places).toEqual([SMOGEN]);
  });

  it('removes the chunks that it has replaced', async () => {
    const { phone, server, store } = await setUpSyncedPhone();
    server.state.removePlace('visby');

    await store.getState().sync();

    expect(findChunkKeys(phone)).toHaveLength(1);
  });
});
