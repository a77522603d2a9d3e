import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '../types';

const SERVICE = 'app.smultron.session';
// The library requires a user name beside each password.
const USER_NAME = 'session';

export const keychain: Keychain = {
  async readSecret() {
    const credentials = await getGenericPassword({ service: SERVICE });

    return credentials ? credentials.password : null;
  },

  async writeSecret(secret) {
    const result = await setGenericPassword(USER_NAME, secret, {
      service: SERVICE,
      // A session belongs to one device, so a backup must not copy it to another.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // AES_GCM would ask for biometrics on every read.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });

    if (!result) {
      throw new Error(`The keychain did not store the secret of service ${SERVICE}.`);
    }
  },

  async deleteSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
