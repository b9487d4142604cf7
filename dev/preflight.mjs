import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const EXAMPLE_DATABASE_URL = 'postgres://user:password@127.0.0.1:5432/lipcue';

export function checkServerPackages() {
  if (!existsSync('server/node_modules/hono')) {
    throw new Error(
      "The server's packages are missing. Run: npm ci --prefix server",
    );
  }
}

export async function checkDatabase(connectionString) {
  if (!connectionString) {
    throw new Error(
      `DATABASE_URL is not set. Set it to a PostgreSQL database, such as ${EXAMPLE_DATABASE_URL}`,
    );
  }
  if (!/^postgres(ql)?:\/\//.test(connectionString)) {
    throw new Error(
      `DATABASE_URL is not a PostgreSQL URL. Write it as ${EXAMPLE_DATABASE_URL}`,
    );
  }
  try {
    const client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect().finally(() => client.end());
  } catch (error) {
    throw new Error(
      `Cannot connect to DATABASE_URL (${error.message || error.code}). ` +
        'Start PostgreSQL, and check that the user and the database exist.',
    );
  }
}

export async function checkPort(variableName, port) {
  try {
    const server = createServer().listen(port);
    await once(server, 'listening');
    await once(server.close(), 'close');
  } catch (error) {
    throw new Error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the process that uses it, or set ${variableName} to a free port.`
        : `Cannot listen on port ${port} (${error.code}). Set ${variableName} to a free port.`,
    );
  }
}
