import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { connectClient } from './connect-client.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Applies pending migrations. Concurrent callers take turns on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    const session = drizzle(client);
    await session.execute(
      sql`select pg_advisory_lock(hashtext('lipcue migrations'))`,
    );
    await migrate(session, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Ending the session releases the lock.
    await client.end();
  }
}
