import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../services/storage';

/** A keychain service holds one value, so each key has its own. */
function getServiceName(key: string): string {
  return `com.lipcue.${key}`;
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const entry = await getGenericPassword({ service: getServiceName(key) });
    return entry ? entry.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android's other storage types can show a biometric prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the key "${key}".`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
