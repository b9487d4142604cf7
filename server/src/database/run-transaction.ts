import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import type { Database } from './database.js';
import { isDatabaseUnavailable } from './is-database-unavailable.js';

export type Transaction = Omit<NodePgDatabase, 'transaction'>;

/**
 * Runs `work` in a transaction on one pooled connection. Drizzle's own pooled
 * transaction never releases the connection when BEGIN fails, so database
 * restarts would exhaust the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  let shouldDestroyClient = false;
  try {
    return await drizzle(client).transaction(work, config);
  } catch (error) {
    // After a timeout, the connection may still be inside the transaction.
    shouldDestroyClient = isDatabaseUnavailable(error);
    throw error;
  } finally {
    client.release(shouldDestroyClient);
  }
}
