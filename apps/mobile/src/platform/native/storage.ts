import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../types';

// Renaming the database orphans every user's cached catalogue and unsynced edits.
const DATABASE_NAME = 'smultron';

export function createStorage(): KeyValueStorage {
  const database = createAsyncStorage(DATABASE_NAME);

  return {
    getItem: (key) => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    removeMany: (keys) => database.removeMany(keys),
    getAllKeys: () => database.getAllKeys(),
  };
}
