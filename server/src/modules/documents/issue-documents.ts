import { isDeepStrictEqual } from 'node:util';
import type { Insertable } from 'kysely';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { GeneratedDocs } from '../../db/generated/schema.js';
import type { TermsSnapshot, WorkDetails } from '../../domain/terms.js';
import { enqueueJob } from '../../jobs/job.js';
import { getTermsOfReport, listAgreedTerms } from '../dispatches/agreed-terms.js';
import { deleteFile } from '../files/delete-files.js';
import { loadDocuments } from './load-documents.js';
import { getPrintedWorkDetails, JOB_DOC_TYPES, listPrintedValues } from './printed-content.js';
import { renderDocumentsJob } from './render-documents.js';
import { recallApprovalRequests } from './status.js';

// Callers hold the dispatch's lock, which keeps version numbers and standings consistent.

type NewDocument = Pick<
  Insertable<GeneratedDocs>,
  'dispatchId' | 'termsId' | 'docType' | 'standing' | 'authorName' | 'confirmerName' | 'workReportId'
> & { workDetails?: WorkDetails };

interface DocumentSource {
  dispatchId: string;
  termsId: string;
  snapshot: TermsSnapshot;
  workDetails: WorkDetails;
  authorName: string;
}

/** The requester receives the PDF, so a photo that needs review stays out of it. */
async function hasReleasedPhoto(transaction: Database, workReportId: string): Promise<boolean> {
  const photo = await transaction
    .selectFrom('workReports')
    .innerJoin('files', 'files.key', 'workReports.photoKey')
    .select('files.maskStatus')
    .where('workReports.id', '=', workReportId)
    .executeTakeFirst();
  return photo !== undefined && photo.maskStatus !== 'needsReview';
}

/** Inserts the next version as a draft, queues its rendering, and returns its id. */
export async function insertDocumentVersion(
  context: AppContext,
  transaction: Database,
  document: NewDocument,
): Promise<string> {
  const { dispatchId, docType, workReportId = null } = document;
  const { lastVersion } = await transaction
    .selectFrom('generatedDocs')
    .select((builder) => builder.fn.max<number | null>('version').as('lastVersion'))
    .where((builder) => builder.and({ dispatchId, docType, workReportId }))
    .executeTakeFirstOrThrow();
  const includesPhoto = workReportId !== null && (await hasReleasedPhoto(transaction, workReportId));
  const { id } = await transaction
    .insertInto('generatedDocs')
    .values({ ...document, includesPhoto, version: (lastVersion ?? 0) + 1, createdAt: context.clock.getNow() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, renderDocumentsJob, dispatchId);
  return id;
}

export async function supersedeDocument(transaction: Database, documentId: string): Promise<void> {
  await recallApprovalRequests(transaction, { id: documentId });
  await transaction.updateTable('generatedDocs').set({ standing: 'superseded' }).where('id', '=', documentId).execute();
}

/** Issues a version of each job document that does not exist yet or that prints something other than `source`. */
export async function issueChangedDocuments(
  context: AppContext,
  transaction: Database,
  { snapshot, ...source }: DocumentSource,
): Promise<void> {
  const workDetails = getPrintedWorkDetails(snapshot, source.workDetails);
  const documents = await loadDocuments(transaction, {
    dispatchId: source.dispatchId,
    standing: 'current',
    workReportId: null,
  });
  for (const docType of JOB_DOC_TYPES) {
    const current = documents.find((document) => document.docType === docType);
    const isNeeded = docType !== 'signalmanForm' || snapshot.hire.signalman;
    const currentValues = current && listPrintedValues(docType, current.snapshot, current.workDetails);
    if (isNeeded && isDeepStrictEqual(currentValues, listPrintedValues(docType, snapshot, workDetails))) continue;

    if (current) await supersedeDocument(transaction, current.id);
    if (isNeeded) await insertDocumentVersion(context, transaction, { ...source, docType, workDetails });
  }
}

/** Replaces the current contract with the proposed one, and renders that again to show the second signature. */
export async function adoptProposedContract(transaction: Database, dispatchId: string): Promise<void> {
  const contracts = await loadDocuments(transaction, { dispatchId, docType: 'rentalContract', standing: 'current' });
  for (const contract of contracts) await supersedeDocument(transaction, contract.id);
  const { id, fileKey: unsignedFileKey } = await transaction
    .updateTable('generatedDocs')
    .set({ standing: 'current' })
    .where((builder) => builder.and({ dispatchId, standing: 'proposed' }))
    .returning(['id', 'fileKey'])
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, renderDocumentsJob, dispatchId);
  if (!unsignedFileKey) return;

  await transaction.updateTable('generatedDocs').set({ fileKey: null }).where('id', '=', id).execute();
  await deleteFile(transaction, unsignedFileKey);
}

export async function voidProposedContract(transaction: Database, dispatchId: string): Promise<void> {
  await transaction
    .updateTable('generatedDocs')
    .set({ standing: 'void' })
    .where((builder) => builder.and({ dispatchId, standing: 'proposed' }))
    .execute();
}

/** Issues the PDF of a report whose row is already confirmed, on the terms of its date. Returns the document's id. */
export async function createWorkReportDocument(
  context: AppContext,
  transaction: Database,
  report: { id: string; dispatchId: string; date: string },
): Promise<string> {
  const { dispatchId } = report;
  const termsByDispatchId = await listAgreedTerms(transaction, [dispatchId]);
  const signerNames = await transaction
    .selectFrom('workReports')
    .innerJoin('users as submitter', 'submitter.id', 'workReports.submittedBy')
    .innerJoin('users as confirmer', 'confirmer.id', 'workReports.confirmedBy')
    .select(['submitter.displayName as authorName', 'confirmer.displayName as confirmerName'])
    .where('workReports.id', '=', report.id)
    .executeTakeFirstOrThrow();
  return insertDocumentVersion(context, transaction, {
    ...signerNames,
    dispatchId,
    termsId: getTermsOfReport(termsByDispatchId, report).id,
    docType: 'workReport',
    workReportId: report.id,
  });
}
