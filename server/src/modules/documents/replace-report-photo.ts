import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import { computeSha256 } from '../../domain/hash.js';
import { enqueueJob, type QueuedJob } from '../../jobs/job.js';
import type { Approval } from '../../pdf/inputs.js';
import { deleteBlobJob } from '../files/delete-files.js';
import { buildDocumentInput } from './document-input.js';
import { loadDocuments, type LoadedDocument } from './load-documents.js';
import { renderDocumentsJob } from './render-documents.js';

// In the first two functions, `context.db` is the transaction.

/** Deletes the content of the PDF that the approver saw. Its row keeps the hash that the record page prints. */
async function discardReviewedFile(context: AppContext, document: LoadedDocument): Promise<Approval | null> {
  const { reviewedFileKey, approverName, approvedAt, isSelfApproval } = document;
  if (!reviewedFileKey || !approverName || !approvedAt) return null;

  const photoMaskedAt = context.clock.getNow();
  const { blobId, sha256 } = await context.db
    .updateTable('files')
    .set({ contentDeletedAt: photoMaskedAt })
    .where('key', '=', reviewedFileKey)
    .returning(['blobId', 'sha256'])
    .executeTakeFirstOrThrow();
  await enqueueJob(context.db, deleteBlobJob, blobId);
  const approverCompanyName = document.snapshot.lessee.companyName;
  return { approverName, approverCompanyName, approvedAt, reviewedSha256: sha256, isSelfApproval, photoMaskedAt };
}

async function replaceDocumentFile(context: AppContext, document: LoadedDocument): Promise<void> {
  const approval = await discardReviewedFile(context, document);
  const content = await context.pdfPool.renderDocument(await buildDocumentInput(context, document, approval));
  const previousFile = await context.db
    .selectFrom('files')
    .select('blobId')
    .where('key', '=', document.fileKey)
    .executeTakeFirstOrThrow();
  await context.db
    .updateTable('files')
    .set({ blobId: await context.fileStore.writeBlob(content), sha256: computeSha256(content) })
    .where('key', '=', document.fileKey)
    .execute();
  await enqueueJob(context.db, deleteBlobJob, previousFile.blobId);
}

/** Renders every version of the reports that carry the photo again, under the same file keys. */
async function replaceReportPhoto(context: AppContext, photoKey: string): Promise<void> {
  const reports = await context.db
    .selectFrom('workReports')
    .select(['id', 'dispatchId'])
    .where('photoKey', '=', photoKey)
    .execute();
  for (const { id, dispatchId } of reports) {
    // Once each document has a file, a rendering that began with the previous photo discards its result.
    await renderDocumentsJob.run(context, dispatchId);
    await runInTransaction(context.db, async (transaction) => {
      await transaction.selectFrom('dispatches').select('id').where('id', '=', dispatchId).forNoKeyUpdate().execute();
      for (const document of await loadDocuments(transaction, { dispatchId, workReportId: id })) {
        if (document.includesPhoto && document.fileKey)
          await replaceDocumentFile({ ...context, db: transaction }, document);
      }
    });
  }
}

/** Enqueue it when more of a released work photo is masked, because report PDFs embed a copy. */
export const replaceReportPhotoJob: QueuedJob = { name: 'replaceReportPhoto', run: replaceReportPhoto };
