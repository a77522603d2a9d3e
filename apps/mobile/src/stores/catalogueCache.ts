import type { Place } from '../api/types';
import type { KeyValueStorage } from '../platform/types';
import * as v from '../treeShaken/valibot';
import { readStoredValue, writeStoredValue } from './storage';

interface CachedCatalogue {
  placesById: ReadonlyMap<string, Place>;
  syncedAt: string;
}

interface CatalogueCache {
  /** Returns null if nothing is cached. Rejects if a chunk is missing or corrupt. */
  read(): Promise<CachedCatalogue | null>;
  /**
   * Writes the chunks whose places have changed identity, and then the manifest, so an
   * interrupted write leaves the old cache whole. Call it after `read`, one call at a time.
   */
  write(catalogue: CachedCatalogue): Promise<void>;
}

const MANIFEST_KEY = 'catalogue/manifest';
const CHUNK_KEY_PREFIX = 'catalogue/chunk/';
// Android cannot read an AsyncStorage value above about 2 MB. A character takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 250_000;
// Every write merges the shorter chunks, which bounds the number of chunks.
const MIN_REUSED_CHUNK_LENGTH = MAX_CHUNK_LENGTH / 2;

const manifestSchema = v.object({
  version: v.literal(1),
  generation: v.number(),
  syncedAt: v.string(),
  chunks: v.array(v.object({ key: v.string(), length: v.number() })),
});

type Manifest = v.InferOutput<typeof manifestSchema>;
type ChunkReference = Manifest['chunks'][number];

interface StoredChunk extends ChunkReference {
  places: Place[];
}

function serializeChunks(places: Place[]): { places: Place[]; json: string }[] {
  const chunks: { place: Place; json: string }[][] = [];
  let chunkLength = Infinity;

  for (const place of places) {
    const json = JSON.stringify(place);
    if (chunkLength + json.length > MAX_CHUNK_LENGTH) {
      chunks.push([]);
      chunkLength = 0;
    }
    chunks.at(-1)?.push({ place, json });
    chunkLength += json.length;
  }

  return chunks.map((entries) => ({
    places: entries.map(({ place }) => place),
    json: `[${entries.map(({ json }) => json).join(',')}]`,
  }));
}

async function readChunk(
  storage: KeyValueStorage,
  { key, length }: ChunkReference,
): Promise<StoredChunk> {
  const json = await storage.getItem(key);
  if (json?.length !== length) {
    throw new Error(`Catalogue chunk key=${key} has length=${json?.length}, expected ${length}.`);
  }

  return { key, length, places: JSON.parse(json) as Place[] };
}

function isChunkReusable(chunk: StoredChunk, placesById: CachedCatalogue['placesById']): boolean {
  return (
    chunk.length >= MIN_REUSED_CHUNK_LENGTH &&
    chunk.places.every((place) => placesById.get(place.id) === place)
  );
}

async function removeOtherChunks(storage: KeyValueStorage, chunks: StoredChunk[]): Promise<void> {
  const currentKeys = new Set(chunks.map((chunk) => chunk.key));
  const keys = await storage.getAllKeys();

  await storage.removeMany(
    keys.filter((key) => key.startsWith(CHUNK_KEY_PREFIX) && !currentKeys.has(key)),
  );
}

export function createCatalogueCache(storage: KeyValueStorage): CatalogueCache {
  let generation = 0;
  let storedChunks: StoredChunk[] = [];

  async function read(): Promise<CachedCatalogue | null> {
    const manifest = await readStoredValue(storage, MANIFEST_KEY, manifestSchema);
    if (!manifest) {
      return null;
    }

    generation = manifest.generation;
    storedChunks = await Promise.all(manifest.chunks.map((chunk) => readChunk(storage, chunk)));
    const places = storedChunks.flatMap((chunk) => chunk.places);
    return {
      placesById: new Map(places.map((place) => [place.id, place])),
      syncedAt: manifest.syncedAt,
    };
  }

  async function write({ placesById, syncedAt }: CachedCatalogue): Promise<void> {
    const chunks = storedChunks.filter((chunk) => isChunkReusable(chunk, placesById));
    const storedPlaces = new Set(chunks.flatMap((chunk) => chunk.places));
    const unstoredPlaces = [...placesById.values()].filter((place) => !storedPlaces.has(place));

    generation += 1;
    for (const [index, { places, json }] of serializeChunks(unstoredPlaces).entries()) {
      const key = `${CHUNK_KEY_PREFIX}${generation}/${index}`;
      await storage.setItem(key, json);
      chunks.push({ key, length: json.length, places });
    }

    const references = chunks.map(({ key, length }) => ({ key, length }));
    const manifest: Manifest = { version: 1, generation, syncedAt, chunks: references };
    await writeStoredValue(storage, MANIFEST_KEY, manifest);
    storedChunks = chunks;
    await removeOtherChunks(storage, chunks);
  }

  return { read, write };
}
