import type { GenericSchema } from 'valibot';
import type { KeyValueStorage } from '../services/storage';
import { decodeRecord, encodeRecord } from './record-format';

export interface CollectionContents<Item> {
  items: Item[];
  /** The ids of all records, including unreadable ones, whose files must be kept. */
  storedIds: string[];
}

export interface StoredCollection<Item> {
  readAll(storage: KeyValueStorage): Promise<CollectionContents<Item>>;
  write(storage: KeyValueStorage, item: Item): Promise<void>;
  remove(storage: KeyValueStorage, id: string): Promise<void>;
}

/** One record per item, under `<name>/<id>`, so that a write touches no other item. */
export function defineCollection<Item extends { id: string }>(
  name: string,
  schema: GenericSchema<unknown, Item>,
): StoredCollection<Item> {
  const keyPrefix = `${name}/`;
  return {
    async readAll(storage) {
      const keys = (await storage.getAllKeys()).filter(key =>
        key.startsWith(keyPrefix),
      );
      const texts = await storage.getMany(keys);
      return {
        items: keys
          .map(key => decodeRecord(schema, texts[key]))
          .filter(item => item !== null),
        storedIds: keys.map(key => key.slice(keyPrefix.length)),
      };
    },
    write: (storage, item) =>
      storage.setItem(keyPrefix + item.id, encodeRecord(item)),
    remove: (storage, id) => storage.removeItem(keyPrefix + id),
  };
}
