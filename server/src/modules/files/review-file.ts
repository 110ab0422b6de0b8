import type { Updateable } from 'kysely';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import type { Files } from '../../db/generated/schema.js';
import { computeSha256 } from '../../domain/hash.js';
import { ApiError, createFieldError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { enqueueJob } from '../../jobs/job.js';
import { burnBoxes, type ManualBox } from '../../masking/output/burn-boxes.js';
import { buildStoredDocument } from '../../masking/output/stored-document.js';
import { replaceReportPhotoJob } from '../documents/replace-report-photo.js';
import { refreshVerificationForFile } from '../qual-docs/refresh-verification.js';
import { deleteBlobJob } from './delete-files.js';
import { describeUpload, getOwnUpload, readPages, type FileRow } from './read-file.js';
import type { UploadedFile } from './schemas.js';

/** Applies `changes` only if the content is still the one that `file` names, so that no concurrent mask is lost. */
async function completeReview(
  context: AppContext,
  transaction: Database,
  file: FileRow,
  changes: Updateable<Files>,
): Promise<FileRow> {
  const updatedFile = await transaction
    .updateTable('files')
    .set({ ...changes, reviewPageIndexes: [], canConfirmNoNumber: false })
    .where((builder) => builder.and({ key: file.key, blobId: file.blobId, contentDeletedAt: null }))
    .returningAll()
    .executeTakeFirst();
  if (!updatedFile) throw new ApiError('staleVersion', `File ${file.key} changed during the request.`);
  await refreshVerificationForFile(context, transaction, file.key);
  return updatedFile;
}

/** Burns `boxes` into the file, which keeps its key, and deletes the previous copy. */
export async function addMasks(
  context: AppContext,
  user: CurrentUser,
  key: string,
  boxes: ManualBox[],
): Promise<UploadedFile> {
  const file = await getOwnUpload(context, user, key);
  const previousPages = await readPages(context, file);
  if (boxes.some(({ pageIndex }) => pageIndex >= previousPages.length)) {
    throw createFieldError('boxes', 'invalid', `pageIndex must be below the page count, ${previousPages.length}.`);
  }
  const pages = await burnBoxes(previousPages, boxes);
  const { content } = await buildStoredDocument(pages, file.contentType === 'application/pdf');
  const blobId = await context.fileStore.writeBlob(content);

  try {
    return await runInTransaction(context.db, async (transaction) => {
      const changes = { blobId, sha256: computeSha256(content), maskStatus: 'masked' } as const;
      const maskedFile = await completeReview(context, transaction, file, changes);
      await enqueueJob(transaction, deleteBlobJob, file.blobId);
      const mayBeInReport = file.purpose === 'workPhoto' && file.maskStatus !== 'needsReview';
      if (mayBeInReport) await enqueueJob(transaction, replaceReportPhotoJob, key);
      return describeUpload(maskedFile, pages);
    });
  } catch (error) {
    // After any other error the commit may have succeeded, and the blob may be in use.
    if (error instanceof ApiError) await context.fileStore.deleteBlob(blobId);
    throw error;
  }
}

export async function confirmNoNumber(context: AppContext, user: CurrentUser, key: string): Promise<UploadedFile> {
  const file = await getOwnUpload(context, user, key);
  if (!file.canConfirmNoNumber) {
    throw new ApiError('invalidTransition', `File ${key} needs no review, is an ID card, or shows signs of a number.`);
  }
  const pages = await readPages(context, file);
  return runInTransaction(context.db, async (transaction) =>
    describeUpload(await completeReview(context, transaction, file, { maskStatus: 'notApplicable' }), pages),
  );
}
