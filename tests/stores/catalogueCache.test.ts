import type { Place } from '../../apps/mobile/src/api/types';
import { createCatalogueCache } from '../../apps/mobile/src/stores/catalogueCache';
import { createMemoryStorage, type MemoryStorage } from '../../dev/fakes/memoryStorage';
import { buildPlace } from '../support/places';

// Ten of these places fill a chunk.
function buildLargePlace(id: string): Place {
  return buildPlace({ id, description: { en: 'a'.repeat(24_000) } });
}

function getChunkKeys(storage: MemoryStorage): string[] {
  return [...storage.values.keys()].filter((key) => key.includes('/chunk/'));
}

/** Returns a cache that has read three full chunks, as after a restart. */
async function setUpCache() {
  const storage = createMemoryStorage();
  const places = Array.from({ length: 30 }, (_, index) => buildLargePlace(`place-${index}`));
  await createCatalogueCache(storage).write({
    placesById: new Map(places.map((place) => [place.id, place])),
    syncedAt: 'first',
  });

  const cache = createCatalogueCache(storage);
  const placesById = new Map((await cache.read())!.placesById);
  const write = () => cache.write({ placesById, syncedAt: 'later' });
  const readAfterRestart = () => createCatalogueCache(storage).read();

  return { storage, placesById, write, readAfterRestart };
}

describe('incremental cache writes', () => {
  it('rewrites only the chunk of a changed place', async () => {
    const { storage, placesById, write } = await setUpCache();
    const oldKeys = getChunkKeys(storage);
    placesById.set('place-15', buildLargePlace('place-15'));

    await write();

    expect(getChunkKeys(storage).filter((key) => !oldKeys.includes(key))).toHaveLength(1);
  });

  it('reads back a change, a removal and an addition', async () => {
    const { placesById, write, readAfterRestart } = await setUpCache();
    placesById.set('place-1', buildPlace({ id: 'place-1', name: 'Renamed' }));
    await write();
    placesById.delete('place-15');
    await write();
    placesById.set('new', buildPlace({ id: 'new' }));
    await write();

    expect(await readAfterRestart()).toEqual({ placesById, syncedAt: 'later' });
  });

  it('collects single additions in one chunk', async () => {
    const { storage, placesById, write } = await setUpCache();

    for (const id of ['new-1', 'new-2', 'new-3']) {
      placesById.set(id, buildPlace({ id }));
      await write();
    }

    expect(getChunkKeys(storage)).toHaveLength(4);
  });

  it('keeps the old catalogue when the manifest write fails', async () => {
    const { storage, placesById, write, readAfterRestart } = await setUpCache();
    const oldCatalogue = await readAfterRestart();
    placesById.set('place-1', buildPlace({ id: 'place-1', name: 'Renamed' }));
    const { setItem } = storage;
    storage.setItem = (key, value) => {
      storage.isFull = key.endsWith('manifest');
      return setItem(key, value);
    };

    await expect(write()).rejects.toThrow('disk is full');

    expect(await readAfterRestart()).toEqual(oldCatalogue);
  });
});
