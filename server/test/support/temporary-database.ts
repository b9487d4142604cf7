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

  await runStatement(`create database ${name}`);
  return {
    url: url.href,
    drop: () => runStatement(`drop database ${name} with (force)`),
    /** Ends this database's connections and refuses new ones, as a restart does. */
    async startOutage() {
      await runStatement(`alter database ${name} allow_connections false`);
      await runStatement(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}' and usename = current_user`,
      );
    },
    endOutage: () =>
      runStatement(`alter database ${name} allow_connections true`),
  };
}
