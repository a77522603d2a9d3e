import type { Keychain, KeyValueStorage } from '../../apps/mobile/src/platform/types';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Makes every write fail, as on a phone without free space. */
  isFull: boolean;
}

// Android writes a larger value, and then fails to read it.
const MAX_READABLE_BYTES = 1024 * 1024;

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();

  const storage: MemoryStorage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),

    async getItem(key) {
      const value = values.get(key) ?? null;
      if (value !== null && new TextEncoder().encode(value).length > MAX_READABLE_BYTES) {
        throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
      }
      return value;
    },

    async setItem(key, value) {
      if (storage.isFull) {
        throw new Error(`Database or disk is full: key=${key}`);
      }
      values.set(key, value);
    },
  };

  return storage;
}

/** Keeps the secret in `storage`, unencrypted. */
export function createFakeKeychain(storage: KeyValueStorage = createMemoryStorage()): Keychain {
  return {
    readSecret: () => storage.getItem('secret'),
    writeSecret: (secret) => storage.setItem('secret', secret),
    deleteSecret: () => storage.removeMany(['secret']),
  };
}
