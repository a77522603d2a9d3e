import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';

import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

afterEach(clearAllMockStorages);

describe('createStorage', () => {
  it('returns null for an unknown key', async () => {
    const { getItem } = createStorage();

    expect(await getItem('unknown')).toBeNull();
  });

  it('reads a value that an earlier launch stored', async () => {
    await createStorage().setItem('town', 'Växjö');

    expect(await createStorage().getItem('town')).toBe('Växjö');
  });

  it('removes only the given keys', async () => {
    const { setItem, removeMany, getAllKeys } = createStorage();
    await Promise.all(['first', 'second', 'third'].map((key) => setItem(key, 'value')));

    await removeMany(['first', 'third']);

    expect(await getAllKeys()).toEqual(['second']);
  });
});
