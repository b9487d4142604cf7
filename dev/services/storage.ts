import type { KeyValueStorage } from '../../src/services/storage';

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
    removeMany: async keys =>
      keys.forEach(key => localStorage.removeItem(prefix + key)),
  };
}
