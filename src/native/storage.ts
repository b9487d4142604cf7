import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/storage';

/** Each key is an SQL variable, and SQLite allows 999 per statement before Android 12. */
const MAX_BATCH_SIZE = 999;

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let index = 0; index < keys.length; index += MAX_BATCH_SIZE) {
    batches.push(keys.slice(index, index + MAX_BATCH_SIZE));
  }
  return batches;
}

/**
 * The default instance is excluded from iCloud backups, like the files that its
 * records name. A restored phone therefore has no record without its file.
 */
export const storage: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
  async getMany(keys) {
    const valuesByKey: Record<string, string | null> = {};
    for (const batch of splitIntoBatches(keys)) {
      Object.assign(valuesByKey, await AsyncStorage.getMany(batch));
    }
    return valuesByKey;
  },
  async removeMany(keys) {
    for (const batch of splitIntoBatches(keys)) {
      await AsyncStorage.removeMany(batch);
    }
  },
};
