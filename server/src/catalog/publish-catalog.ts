import { and, inArray, isNull, lt, notInArray, sql } from 'drizzle-orm';
import { computeSha256 } from '../compute-sha256.js';
import type { Database } from '../database/database.js';
import {
  runTransaction,
  type Transaction,
} from '../database/run-transaction.js';
import { URL_LIFETIME_SECONDS } from '../media/media-url.js';
import {
  audioFiles,
  catalogVersion,
  dailyFeatures,
  sounds,
} from './catalog-tables.js';
import type { Catalog, CatalogSound } from './read-catalog.js';

/** Keeps an INSERT below PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_INSERT = 1_000;

/** Replaces the live catalog in one transaction. */
export async function publishCatalog(
  database: Database,
  catalog: Catalog,
): Promise<void> {
  const soundRows = catalog.sounds.map(sound => sound.row);
  const version = computeSha256(
    JSON.stringify([soundRows, catalog.schedule]),
  ).slice(0, 16);

  await runTransaction(database, async transaction => {
    // Written first: the row's lock makes concurrent publications take turns.
    await transaction
      .insert(catalogVersion)
      .values({ version })
      .onConflictDoUpdate({ target: catalogVersion.id, set: { version } });

    await transaction.delete(dailyFeatures);
    await transaction.delete(sounds);
    await insertNewAudio(transaction, catalog.sounds);
    for (const rows of splitIntoBatches(soundRows)) {
      await transaction.insert(sounds).values(rows);
    }
    for (const rows of splitIntoBatches(catalog.schedule)) {
      await transaction.insert(dailyFeatures).values(rows);
    }
    await pruneAudio(transaction);
  });
}

async function insertNewAudio(
  transaction: Transaction,
  catalogSounds: CatalogSound[],
): Promise<void> {
  const storedRows = await transaction
    .select({ hash: audioFiles.hash })
    .from(audioFiles);
  const storedHashes = new Set(storedRows.map(row => row.hash));
  for (const { row, audio } of catalogSounds) {
    if (!storedHashes.has(row.audioHash)) {
      await transaction
        .insert(audioFiles)
        .values({ hash: row.audioHash, content: audio });
      storedHashes.add(row.audioHash);
    }
  }
}

/** Deletes audio that no sound uses, once every URL signed for it has expired. */
async function pruneAudio(transaction: Transaction): Promise<void> {
  const referencedHashes = transaction
    .select({ hash: sounds.audioHash })
    .from(sounds);
  await transaction
    .update(audioFiles)
    .set({ unreferencedAt: null })
    .where(inArray(audioFiles.hash, referencedHashes));
  await transaction
    .update(audioFiles)
    .set({ unreferencedAt: sql`now()` })
    .where(
      and(
        notInArray(audioFiles.hash, referencedHashes),
        isNull(audioFiles.unreferencedAt),
      ),
    );
  await transaction
    .delete(audioFiles)
    .where(
      lt(
        audioFiles.unreferencedAt,
        sql`now() - make_interval(secs => ${URL_LIFETIME_SECONDS})`,
      ),
    );
}

function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  const batches = [];
  for (let index = 0; index < rows.length; index += ROWS_PER_INSERT) {
    batches.push(rows.slice(index, index + ROWS_PER_INSERT));
  }
  return batches;
}
