import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 10_000;

/** For a transaction, call runTransaction. */
export type Database = Omit<NodePgDatabase, 'transaction'> & {
  $client: pg.Pool;
};

/** Creates a pool that connects on first use and replaces lost connections. */
export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. Every client emits
  // one when its connection is lost, and the pool repeats it for idle clients.
  pool.on('connect', client => {
    client.on('error', error => {
      logger.warn({ err: error }, 'Database connection lost');
    });
  });
  pool.on('error', () => {});
  return drizzle(pool);
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}
