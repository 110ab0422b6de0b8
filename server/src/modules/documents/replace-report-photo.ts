import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import type { QueuedJob } from '../../jobs/job.js';
import type { Approval } from '../../pdf/inputs.js';
import { deleteFileContent } from '../files/delete-files.js';
import { replaceFileContent } from '../files/store-file.js';
import { buildDocumentInput } from './document-input.js';
import { loadDocuments, type LoadedDocument } from './load-documents.js';
import { renderDocumentsJob } from './render-documents.js';

// In the first two functions, `context.db` is the transaction.

/** Deletes the content of the PDF that the approver saw. Its row keeps the hash that the record page prints. */
async function discardReviewedFile(context: AppContext, document: LoadedDocument): Promise<Approval | null> {
  const { reviewedFileKey, approverName, approvedAt, isSelfApproval } = document;
  if (!reviewedFileKey || !approverName || !approvedAt) return null;

  const photoMaskedAt = context.clock.getNow();
  const reviewedSha256 = await deleteFileContent(context.db, reviewedFileKey, photoMaskedAt);
  const approverCompanyName = document.snapshot.lessee.companyName;
  return { approverName, approverCompanyName, approvedAt, reviewedSha256, isSelfApproval, photoMaskedAt };
}

async function replaceDocumentFile(context: AppContext, document: LoadedDocument): Promise<void> {
  if (!document.includesPhoto || !document.fileKey) return;
  const approval = await discardReviewedFile(context, document);
  const content = await context.pdfPool.renderDocument(await buildDocumentInput(context, document, approval));
  await replaceFileContent(context, document.fileKey, content);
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
        await replaceDocumentFile({ ...context, db: transaction }, document);
      }
    });
  }
}

/** Enqueue it when more of a released work photo is masked, because report PDFs embed a copy. */
export const replaceReportPhotoJob: QueuedJob = { name: 'replaceReportPhoto', run: replaceReportPhoto };
