import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432';

/** Returns the address of database `name` on the server that `DATABASE_URL` names. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_SERVER_URL);
  url.pathname = name;
  return url.href;
}

async function runAdminQuery(text: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Ends the process with a one-line instruction if PostgreSQL is unreachable. */
export async function requireDatabaseServer(): Promise<void> {
  try {
    await runAdminQuery('select 1');
  } catch (error) {
    const { host } = new URL(getDatabaseUrl('postgres'));
    const cause = error instanceof pg.DatabaseError ? error.message : 'no connection';
    console.error(`Cannot use PostgreSQL at ${host} (${cause}). Start it, or set DATABASE_URL to its address.`);
    process.exit(1);
  }
}

export async function hasDatabase(name: string): Promise<boolean> {
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  return rowCount === 1;
}

export async function createNamedDatabase(name: string, templateName = 'template0'): Promise<void> {
  await runAdminQuery(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

/** Returns the new database's name. */
export async function createTemporaryDatabase(purpose: string, templateName?: string): Promise<string> {
  const name = `jangbiro_${purpose}_${randomBytes(4).toString('hex')}`;
  await createNamedDatabase(name, templateName);
  return name;
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
