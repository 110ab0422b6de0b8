import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { createJobLogger } from '../jobs/job-logger.js';

export const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Safe to call from several processes at once: both migrators serialise on a database lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runSqlMigrations({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: (message) => logger.debug(message),
  });
  await migrateJobQueue({ connectionString: databaseUrl, logger: createJobLogger(logger) });
}
