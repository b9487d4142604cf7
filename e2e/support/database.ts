import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { checkDatabase } from '../../dev/preflight.mjs';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

async function runStatement(statement: string): Promise<void> {
  const client = new Client({ connectionString: process.env.DATABASE_URL });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  await checkDatabase(process.env.DATABASE_URL);
  const name = `lipcue_e2e_${randomBytes(6).toString('hex')}`;
  await runStatement(`create database ${name}`);
  const url = new URL(process.env.DATABASE_URL!);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => runStatement(`drop database ${name} with (force)`),
  };
}
