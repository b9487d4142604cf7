import pg from 'pg';
import { OperatorError } from '../operator-error.js';
import { CONNECTION_TIMEOUT_MS } from './database.js';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/** Opens one connection, or throws an OperatorError that omits the password. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection also rejects the pending query, which reports it.
  client.on('error', () => {});
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    const { code, message } = error as NodeJS.ErrnoException;
    const remedy =
      code === UNKNOWN_DATABASE_SQLSTATE
        ? `Create it with "createdb ${client.database}"`
        : 'Check that PostgreSQL is running';
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${
        message || code
      }). ${remedy}, or correct DATABASE_URL.`,
    );
  }
}
