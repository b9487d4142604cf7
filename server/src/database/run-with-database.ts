import { createLogger } from '../logger.js';
import { closeDatabase, createDatabase, type Database } from './database.js';
import { migrateDatabase } from './migrate-database.js';

/** For commands: migrates the database, runs `work` on it, and disconnects. */
export async function runWithDatabase(
  databaseUrl: string,
  work: (database: Database) => Promise<void>,
): Promise<void> {
  await migrateDatabase(databaseUrl);
  const database = createDatabase(databaseUrl, createLogger('warn'));
  try {
    await work(database);
  } finally {
    await closeDatabase(database);
  }
}
