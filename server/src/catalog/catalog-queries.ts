import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import {
  runTransaction,
  type Transaction,
} from '../database/run-transaction.js';
import {
  audioFiles,
  catalogVersion,
  dailyFeatures,
  sounds,
  type SoundRow,
} from './catalog-tables.js';
import type { DailyFeature } from './sound-schema.js';

export interface LiveCatalog {
  version: string;
  sounds: SoundRow[];
  schedule: DailyFeature[];
}

const UNPUBLISHED_VERSION = 'unpublished';

export async function readCatalogVersion(
  database: Database | Transaction,
): Promise<string> {
  const [row] = await database.select().from(catalogVersion);
  return row?.version ?? UNPUBLISHED_VERSION;
}

/** Reads from one snapshot, so a concurrent publication is seen whole or not at all. */
export function readLiveCatalog(database: Database): Promise<LiveCatalog> {
  return runTransaction(
    database,
    async transaction => ({
      version: await readCatalogVersion(transaction),
      sounds: await transaction
        .select()
        .from(sounds)
        .orderBy(sql`${sounds.id} collate "C"`),
      schedule: await transaction
        .select()
        .from(dailyFeatures)
        .orderBy(dailyFeatures.date),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

export async function readAudio(
  database: Database,
  audioHash: string,
): Promise<Buffer<ArrayBuffer> | undefined> {
  const [row] = await database
    .select({ content: audioFiles.content })
    .from(audioFiles)
    .where(eq(audioFiles.hash, audioHash));
  return row?.content;
}
