import { subDays } from 'date-fns';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { hasIdIn } from '../../db/id-lookup.js';
import { runInBatches } from '../../jobs/batches.js';
import { enqueueJob, type QueuedJob } from '../../jobs/job.js';
import { detachFile } from '../qual-docs/refresh-verification.js';
import { UPLOAD_RETENTION_DAYS } from './read-file.js';

const BATCH_SIZE = 500;

/** Enqueued with the change that frees a blob, so that neither a crash nor a rollback can separate the two. */
export const deleteBlobJob: QueuedJob = {
  name: 'deleteBlob',
  run: (context, blobId) => context.fileStore.deleteBlob(blobId),
};

/** The caller has removed every reference to the file. */
export async function deleteFile(transaction: Database, key: string): Promise<void> {
  const { blobId } = await transaction
    .deleteFrom('files')
    .where('key', '=', key)
    .returning('blobId')
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, deleteBlobJob, blobId);
}

/** Keeps the file's row, and returns the hash of the deleted content. */
export async function deleteFileContent(transaction: Database, key: string, deletedAt: Date): Promise<string> {
  const { blobId, sha256 } = await transaction
    .updateTable('files')
    .set({ contentDeletedAt: deletedAt })
    .where('key', '=', key)
    .returning(['blobId', 'sha256'])
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, deleteBlobJob, blobId);
  return sha256;
}

function getRetentionCutoff({ clock }: AppContext): Date {
  return subDays(clock.getNow(), UPLOAD_RETENTION_DAYS);
}

export async function deleteUnreviewedContent(context: AppContext): Promise<void> {
  await runInTransaction(context.db, async (transaction) => {
    const files = await transaction
      .updateTable('files')
      .set({ contentDeletedAt: context.clock.getNow() })
      .where((builder) => builder.and({ maskStatus: 'needsReview', contentDeletedAt: null }))
      .where('createdAt', '<=', getRetentionCutoff(context))
      .returning(['key', 'blobId'])
      .execute();
    for (const { key, blobId } of files) {
      await detachFile(context, transaction, key);
      await enqueueJob(transaction, deleteBlobJob, blobId);
    }
  });
}

/** Removes one batch from the queue that the triggers of `upload_checks` fill. */
async function takeDueFileKeys(context: AppContext, transaction: Database): Promise<string[]> {
  const dueChecks = transaction
    .selectFrom('uploadChecks')
    .select('id')
    .where('uploadedAt', '<=', getRetentionCutoff(context))
    .orderBy('uploadedAt')
    .limit(BATCH_SIZE);
  const checks = await transaction.deleteFrom('uploadChecks').where(hasIdIn(dueChecks)).returning('fileKey').execute();
  return checks.map(({ fileKey }) => fileKey);
}

async function deleteIfUnattached(transaction: Database, fileKeys: string[]): Promise<void> {
  // Waits for an attachment in progress, which the next statement then sees.
  await transaction.selectFrom('files').select('key').where('key', 'in', fileKeys).forUpdate().execute();
  const files = await transaction
    .deleteFrom('files')
    .where('key', 'in', fileKeys)
    .where((builder) =>
      builder.not(builder.exists(builder.selectFrom('qualDocs').whereRef('fileKey', '=', 'files.key'))),
    )
    .where((builder) =>
      builder.not(builder.exists(builder.selectFrom('workReports').whereRef('photoKey', '=', 'files.key'))),
    )
    .returning('blobId')
    .execute();
  for (const { blobId } of files) await enqueueJob(transaction, deleteBlobJob, blobId);
}

export function deleteUnattachedUploads(context: AppContext): Promise<void> {
  return runInBatches(context.db, (transaction) => takeDueFileKeys(context, transaction), deleteIfUnattached);
}
