import { keychain } from './keychain';

const mockEntries = new Map();
const mockNativeModule = {
  setGenericPasswordForOptions: jest.fn(async (options, username, password) => {
    mockEntries.set(options.service, { username, password, options });
    return { service: options.service };
  }),
};

// Only the native module is replaced, so the library's own option handling runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const nativeModule = {
    setGenericPasswordForOptions: (...args) =>
      mockNativeModule.setGenericPasswordForOptions(...args),
    getGenericPasswordForOptions: async ({ service }) => mockEntries.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) => mockEntries.delete(service),
  };
  const getModule = (name) => (name.includes('Keychain') ? nativeModule : registry.get(name));

  return { get: getModule, getEnforcing: getModule };
});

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
    mockNativeModule.setGenericPasswordForOptions.mockResolvedValueOnce(false);

    await expect(keychain.writeSecret('tokens')).rejects.toThrow('did not store');
  });
});
