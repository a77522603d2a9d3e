import type { KeyValueStorage } from '../platform/types';
import * as v from '../treeShaken/valibot';

export const USER_KEY_PREFIX = 'user/';

export interface UserStorage extends KeyValueStorage {
  /** Removes the user's keys, and discards the writes of requests that are still in flight. */
  erase(): Promise<void>;
}

/** Returns null if the key is missing or its value does not match `schema`. */
export async function readStoredValue<Schema extends v.GenericSchema>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema,
): Promise<v.InferOutput<Schema> | null> {
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), await storage.getItem(key));
  const result = json.success ? v.safeParse(schema, json.output) : null;

  return result?.success ? result.output : null;
}

export function writeStoredValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}

/** A view of `storage` that holds the keys of one user. */
export function createUserStorage(storage: KeyValueStorage, userId: string): UserStorage {
  const prefix = `${USER_KEY_PREFIX}${userId}/`;
  let isErased = false;

  async function getPrefixedKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    getItem: (key) => storage.getItem(prefix + key),
    removeMany: (keys) => storage.removeMany(keys.map((key) => prefix + key)),
    getAllKeys: async () => (await getPrefixedKeys()).map((key) => key.slice(prefix.length)),

    async setItem(key, value) {
      if (!isErased) {
        await storage.setItem(prefix + key, value);
      }
    },

    async erase() {
      isErased = true;
      await storage.removeMany(await getPrefixedKeys());
    },
  };
}
