import type { Place } from '../api/types';
import type { KeyValueStorage } from '../platform/types';
import * as v from '../treeShaken/valibot';
import { readStoredValue, writeStoredValue } from './storage';

export interface CachedCatalogue {
  places: Place[];
  syncedAt: string;
}

const MANIFEST_KEY = 'catalogue/manifest';
const CHUNK_KEY_PREFIX = 'catalogue/chunk/';
// Android cannot read an AsyncStorage value above about 2 MB. A character takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 250_000;

const manifestSchema = v.object({
  version: v.literal(1),
  generation: v.number(),
  syncedAt: v.string(),
  chunks: v.array(v.object({ key: v.string(), length: v.number() })),
});

type Manifest = v.InferOutput<typeof manifestSchema>;

function serializeChunks(places: Place[]): string[] {
  const chunks: string[][] = [];
  let chunkLength = Infinity;

  for (const place of places) {
    const json = JSON.stringify(place);
    if (chunkLength + json.length > MAX_CHUNK_LENGTH) {
      chunks.push([]);
      chunkLength = 0;
    }
    chunks.at(-1)?.push(json);
    chunkLength += json.length;
  }

  return chunks.map((placeJsons) => `[${placeJsons.join(',')}]`);
}

async function readChunk(
  storage: KeyValueStorage,
  { key, length }: Manifest['chunks'][number],
): Promise<Place[]> {
  const json = await storage.getItem(key);
  if (json?.length !== length) {
    throw new Error(`Catalogue chunk key=${key} has length=${json?.length}, expected ${length}.`);
  }

  return JSON.parse(json) as Place[];
}

/** Returns null if nothing is cached. Rejects if a chunk is missing or corrupt. */
export async function readCatalogueCache(
  storage: KeyValueStorage,
): Promise<CachedCatalogue | null> {
  const manifest = await readStoredValue(storage, MANIFEST_KEY, manifestSchema);
  if (!manifest) {
    return null;
  }

  const chunks = await Promise.all(manifest.chunks.map((chunk) => readChunk(storage, chunk)));
  return { places: chunks.flat(), syncedAt: manifest.syncedAt };
}

/** Writes new chunks and then the manifest, so an interrupted write leaves the old cache whole. */
export async function writeCatalogueCache(
  storage: KeyValueStorage,
  { places, syncedAt }: CachedCatalogue,
): Promise<void> {
  const oldManifest = await readStoredValue(storage, MANIFEST_KEY, manifestSchema);
  const generation = (oldManifest?.generation ?? 0) + 1;
  const manifest: Manifest = { version: 1, generation, syncedAt, chunks: [] };

  for (const [index, json] of serializeChunks(places).entries()) {
    const key = `${CHUNK_KEY_PREFIX}${generation}/${index}`;
    await storage.setItem(key, json);
    manifest.chunks.push({ key, length: json.length });
  }
  await writeStoredValue(storage, MANIFEST_KEY, manifest);

  const currentKeys = new Set(manifest.chunks.map((chunk) => chunk.key));
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter((key) => key.startsWith(CHUNK_KEY_PREFIX) && !currentKeys.has(key)),
  );
}
