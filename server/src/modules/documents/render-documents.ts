import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { enqueueJob, type QueuedJob } from '../../jobs/job.js';
import { storeFile } from '../files/store-file.js';
import { buildDocumentInput } from './document-input.js';
import { loadDocuments, type LoadedDocument } from './load-documents.js';
import { DOCUMENT_TITLES } from './titles.js';

/** Returns the file's key. */
export function storeDocumentFile(
  context: AppContext,
  transaction: Database,
  { docType, reportDate, version }: LoadedDocument,
  content: Uint8Array,
): Promise<string> {
  const fileName = `${[DOCUMENT_TITLES[docType].ko, reportDate, `v${version}`].filter(Boolean).join('_')}.pdf`;
  return storeFile(
    { ...context, db: transaction },
    {
      ownerUserId: null,
      purpose: 'generatedDoc',
      fileName,
      contentType: 'application/pdf',
      maskStatus: 'notApplicable',
      content,
    },
  );
}

/** Renders outside the transaction, then stores the PDF unless another process did so first. */
async function renderDocument(context: AppContext, document: LoadedDocument): Promise<void> {
  const content = await context.pdfPool.renderDocument(await buildDocumentInput(context, document, null));
  await runInTransaction(context.db, async (transaction) => {
    const { fileKey, standing } = await transaction
      .selectFrom('generatedDocs')
      .select(['fileKey', 'standing'])
      .where('id', '=', document.id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    // An agreement during the rendering adds a signature that `content` lacks, and queues another rendering.
    const wasSignedDuringRendering = document.standing === 'proposed' && standing !== 'proposed' && standing !== 'void';
    if (fileKey || wasSignedDuringRendering) return;

    await transaction
      .updateTable('generatedDocs')
      .set({ fileKey: await storeDocumentFile(context, transaction, document, content) })
      .where('id', '=', document.id)
      .execute();
  });
}

/** Attempts every document that has no PDF, then throws if any failed. */
async function renderDocuments(context: AppContext, dispatchId: string): Promise<void> {
  const documents = await loadDocuments(context.db, { dispatchId, fileKey: null });
  const errors: unknown[] = [];
  for (const document of documents) {
    await renderDocument(context, document).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new Error(`Rendering failed for ${errors.length} documents of dispatch ${dispatchId}`, { cause: errors[0] });
  }
}

export const renderDocumentsJob: QueuedJob = { name: 'renderDocuments', run: renderDocuments };

/** Call after the commit. A failure is only logged, because `renderDocumentsJob` retries it. */
export async function renderPendingDocuments(context: AppContext, dispatchId: string): Promise<void> {
  try {
    await renderDocuments(context, dispatchId);
  } catch (error) {
    context.logger.warn({ error, dispatchId }, 'Documents are pending after a rendering failure');
  }
}

/** Caps the retry delay at one sweep interval, and recovers documents whose worker crashed. */
export async function requeuePendingDocuments({ db }: AppContext): Promise<void> {
  const rows = await db
    .selectFrom('generatedDocs')
    .select('dispatchId')
    .distinct()
    .where('fileKey', 'is', null)
    .execute();
  for (const { dispatchId } of rows) await enqueueJob(db, renderDocumentsJob, dispatchId);
}
