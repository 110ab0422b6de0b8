import { subDays } from 'date-fns';
import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import { enqueueJob, type QueuedJob } from '../../jobs/job.js';
import { detachFile } from '../qual-docs/refresh-verification.js';
import { UPLOAD_RETENTION_DAYS } from './read-file.js';

/** Enqueued with the change that frees a blob, so that neither a crash nor a rollback can separate the two. */
export const deleteBlobJob: QueuedJob = {
  name: 'deleteBlob',
  run: (context, blobId) => context.fileStore.deleteBlob(blobId),
};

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

export async function deleteUnattachedUploads(context: AppContext): Promise<void> {
  await runInTransaction(context.db, async (transaction) => {
    const files = await transaction
      .deleteFrom('files')
      .where('purpose', '<>', 'generatedDoc')
      .where('createdAt', '<=', getRetentionCutoff(context))
      .where((builder) =>
        builder.not(builder.exists(builder.selectFrom('qualDocs').whereRef('fileKey', '=', 'files.key'))),
      )
      .where((builder) =>
        builder.not(builder.exists(builder.selectFrom('workReports').whereRef('photoKey', '=', 'files.key'))),
      )
      .returning('blobId')
      .execute();
    for (const { blobId } of files) await enqueueJob(transaction, deleteBlobJob, blobId);
  });
}
