import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TextStore } from '../types';

function getService(key: string): string {
  return `app.gatelight.guard.${key}`;
}

/**
 * Items have no biometric access control: the outbox and the panic alert need the refresh token
 * and the encryption key while the app is locked.
 */
export const keychain: TextStore = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: getService(key) });
    return credentials ? credentials.password : null;
  },

  async removeItem(key) {
    await resetGenericPassword({ service: getService(key) });
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      service: getService(key),
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword did not store key "${key}"`);
    }
  },
};
