import { setGenericPassword } from 'react-native-keychain';

import { keychain } from './keychain';

const mockEntries = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: async ({ service }) => mockEntries.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockEntries.delete(service),
  setGenericPassword: jest.fn(async (username, password, options) => {
    mockEntries.set(options.service, { username, password, options });
    return { service: options.service };
  }),
}));

afterEach(() => mockEntries.clear());

describe('keychain', () => {
  it('returns null when no secret is stored', async () => {
    expect(await keychain.readSecret()).toBeNull();
  });

  it('returns the stored secret', async () => {
    await keychain.writeSecret('tokens');

    expect(await keychain.readSecret()).toBe('tokens');
  });

  it('deletes the secret', async () => {
    await keychain.writeSecret('tokens');

    await keychain.deleteSecret();

    expect(await keychain.readSecret()).toBeNull();
  });

  it('stores the secret for this device only, without biometrics', async () => {
    await keychain.writeSecret('tokens');

    expect([...mockEntries.values()][0].options).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  it('rejects when the keychain refuses the write', async () => {
    setGenericPassword.mockResolvedValueOnce(false);

    await expect(keychain.writeSecret('tokens')).rejects.toThrow('did not store');
  });
});
