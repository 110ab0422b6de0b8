import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeychainAdapter } from './types';

export const phoneKeychain: KeychainAdapter = {
  async getSecret(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setSecret(key, value) {
    // Background fetch reads the tokens while the phone is locked.
    const result = await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store the secret with key=${key}`);
  },

  async removeSecret(key) {
    await resetGenericPassword({ service: key });
  },
};
