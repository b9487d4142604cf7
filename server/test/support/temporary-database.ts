import { randomUUID } from 'node:crypto';
import { connectClient } from '../../src/database/connect-client.js';
import {
  databaseEnvironmentSchema,
  readEnvironment,
} from '../../src/environment.js';

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createTemporaryDatabase() {
  const { DATABASE_URL } = readEnvironment(databaseEnvironmentSchema);
  const name = `lipcue_test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(DATABASE_URL);
  url.pathname = name;

  async function runStatement(statement: string) {
    const client = await connectClient(DATABASE_URL);
    try {
      await client.query(statement);
    } finally {
      await client.end();
    }
  }

  async function endConnections(timeoutMs: number) {
    await runStatement(`alter database ${name} allow_connections false`);
    await runStatement(
      `select pg_terminate_backend(pid, ${timeoutMs}) from pg_stat_activity where datname = '${name}' and usename = current_user`,
    );
  }

  await runStatement(`create database ${name}`);
  return {
    url: url.href,
    async drop() {
      // "with (force)" fails for an ordinary role while autovacuum is connected.
      await endConnections(0);
      await runStatement(`drop database ${name}`);
    },
    /** Ends this database's connections and refuses new ones, as a restart does. */
    startOutage: () => endConnections(5000),
    endOutage: () =>
      runStatement(`alter database ${name} allow_connections true`),
  };
}
