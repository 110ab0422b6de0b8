import { subDays } from 'date-fns';
import { sql } from 'kysely';
import type { AppContext } from '../context.js';
import type { Database } from '../db/database.js';
import type { ModuleJobs } from '../jobs/job.js';

async function listReferencedIds(db: Database, blobIds: string[]): Promise<string[]> {
  const files = await db
    .selectFrom('files')
    .select('blobId')
    .where(sql<boolean>`blob_id = any(${blobIds})`)
    .where('contentDeletedAt', 'is', null)
    .execute();
  return files.map(({ blobId }) => blobId);
}

/**
 * A blob is written before its row commits, so a crash or a rollback leaves it unreferenced. The last day's files may
 * belong to an open transaction. Files older than the database are kept, so that a wrong DATABASE_URL deletes nothing.
 */
async function deleteOrphanedBlobs({ db, fileStore, logger }: AppContext): Promise<void> {
  const { databaseCreatedAt } = await db
    .selectNoFrom(sql<Date>`(select min(run_on)::timestamptz from migrations)`.as('databaseCreatedAt'))
    .executeTakeFirstOrThrow();
  // Modification times are in system time.
  const period = { start: databaseCreatedAt, end: subDays(new Date(), 1) };
  const deletedCount = await fileStore.deleteOrphans(period, (blobIds) => listReferencedIds(db, blobIds));
  logger.info({ deletedCount }, 'Orphaned files deleted');
}

export const storageJobs: ModuleJobs = {
  scheduled: [{ name: 'deleteOrphanedBlobs', schedule: 'daily', run: deleteOrphanedBlobs }],
};
