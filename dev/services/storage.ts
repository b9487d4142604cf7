import type { KeyValueStorage } from '../../src/services/storage';
import { getSwitch } from '../switches';

const STALL_POLL_INTERVAL_MS = 100;

async function applyDeletionSwitch(): Promise<void> {
  while (getSwitch('deletion') === 'stalls') {
    await new Promise(resolve => setTimeout(resolve, STALL_POLL_INTERVAL_MS));
  }
  if (getSwitch('deletion') === 'fails') {
    throw new Error('The deletion switch is set to "fails".');
  }
}

/** Stores each item in `localStorage` under `prefix` and its key. */
export function createStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    getMany: async keys =>
      Object.fromEntries(
        keys.map(key => [key, localStorage.getItem(prefix + key)]),
      ),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    async removeMany(keys) {
      await applyDeletionSwitch();
      keys.forEach(key => localStorage.removeItem(prefix + key));
    },
  };
}
