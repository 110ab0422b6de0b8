import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { PG_MIGRATE_LOCK_ID, runner as runSqlMigrations } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';
import { createJobLogger } from '../jobs/job-logger.js';

export const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Safe to call from several processes at once. graphile-worker's migrator takes no lock, so one lock covers both. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
    await runSqlMigrations({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      noLock: true,
      singleTransaction: true,
      log: (message) => logger.debug(message),
    });
    await migrateJobQueue({ connectionString: databaseUrl, logger: createJobLogger(logger) });
  } finally {
    await client.end();
  }
}
