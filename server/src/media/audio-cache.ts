import { LRUCache } from 'lru-cache';
import { readAudio } from '../catalog/catalog-queries.js';
import type { Database } from '../database/database.js';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;

export type AudioCache = LRUCache<string, Buffer<ArrayBuffer>>;

/** Keys are content hashes, so an entry is never stale. Concurrent misses share one query. */
export function createAudioCache(database: Database): AudioCache {
  return new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: audio => audio.length,
    // An eviction must not fail the requests that wait for the entry.
    ignoreFetchAbort: true,
    fetchMethod: audioHash => readAudio(database, audioHash),
  });
}
