import { v4 as createUuid } from 'uuid';
import type { GenericSchema } from 'valibot';
import type { KeyValueStorage } from '../services/storage';
import { decodeRecord, encodeRecord } from './record-format';

export interface StoredDocument<Data> {
  /** Returns null when nothing readable is stored. */
  read(storage: KeyValueStorage): Promise<Data | null>;
  write(storage: KeyValueStorage, data: Data): Promise<void>;
}

/**
 * One record under one key. Reading moves an unreadable record to a key under
 * `unreadable/`, so that the next write cannot overwrite it.
 */
export function defineDocument<Data>(
  key: string,
  schema: GenericSchema<unknown, Data>,
): StoredDocument<Data> {
  return {
    async read(storage) {
      const text = await storage.getItem(key);
      const data = decodeRecord(schema, text);
      if (text !== null && data === null) {
        await storage.setItem(`unreadable/${key}/${createUuid()}`, text);
        await storage.removeItem(key);
      }
      return data;
    },
    write: (storage, data) => storage.setItem(key, encodeRecord(data)),
  };
}
