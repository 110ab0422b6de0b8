import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { GeneratedDocType } from '../../db/generated/schema.js';
import { formatInSeoul } from '../../domain/calendar.js';
import type { Approval, GeneratedDocumentInput, WorkReportInput } from '../../pdf/inputs.js';
import { getCardUrl } from '../cards/card-url.js';
import type { LoadedDocument } from './load-documents.js';

const DOCUMENT_NO_SUFFIXES: Record<GeneratedDocType, string> = {
  rentalContract: 'C',
  workPlan: 'P',
  realNameCard: 'N',
  signalmanForm: 'S',
  workReport: 'R',
};

/** Every version of a document has the same number, such as `270520-3FA9C2-C`. */
function formatDocumentNo(dispatchCreatedAt: Date, { dispatchId, docType, reportDate }: LoadedDocument): string {
  const suffix = DOCUMENT_NO_SUFFIXES[docType] + (reportDate?.slice(2).replaceAll('-', '') ?? '');
  return `${formatInSeoul(dispatchCreatedAt, 'yyMMdd')}-${dispatchId.slice(0, 6).toUpperCase()}-${suffix}`;
}

async function loadSignatures(db: Database, termsId: string): Promise<GeneratedDocumentInput['signatures']> {
  const signatures = await db
    .selectFrom('dispatchSignatures')
    .select(['side', 'signerName', 'signedAt'])
    .where('termsId', '=', termsId)
    .execute();
  return {
    lessor: signatures.find(({ side }) => side === 'supplier') ?? null,
    lessee: signatures.find(({ side }) => side === 'requester') ?? null,
  };
}

async function loadReport(context: AppContext, document: LoadedDocument): Promise<WorkReportInput['report']> {
  const { photoBlobId, submittedAt, confirmedAt, ...report } = await context.db
    .selectFrom('workReports')
    .leftJoin('files as photo', 'photo.key', 'workReports.photoKey')
    .select(['date', 'dayType', 'hours', 'overtime', 'description', 'submittedAt', 'confirmedAt'])
    .select('photo.blobId as photoBlobId')
    .where('workReports.id', '=', document.workReportId)
    .$narrowType<{ confirmedAt: Date }>()
    .executeTakeFirstOrThrow();
  return {
    ...report,
    photoJpeg: document.includesPhoto && photoBlobId ? await context.fileStore.readBlob(photoBlobId) : null,
    submission: { signerName: document.authorName, signedAt: submittedAt },
    confirmation: { signerName: document.confirmerName, signedAt: confirmedAt },
  };
}

export async function buildDocumentInput(
  context: AppContext,
  document: LoadedDocument,
  approval: Approval | null,
): Promise<GeneratedDocumentInput> {
  const { docType, workDetails } = document;
  const dispatch = await context.db
    .selectFrom('dispatches')
    .select(['createdAt', 'cardToken'])
    .where('id', '=', document.dispatchId)
    .executeTakeFirstOrThrow();
  const input = {
    documentNo: formatDocumentNo(dispatch.createdAt, document),
    version: document.version,
    authorName: document.authorName,
    createdAt: document.createdAt,
    terms: document.snapshot,
    signatures: await loadSignatures(context.db, document.termsId),
    effectiveFrom: document.revision > 1 && docType !== 'workReport' ? document.effectiveFrom : null,
    approval,
  };
  switch (docType) {
    case 'rentalContract':
      return { ...input, docType };
    case 'workPlan':
    case 'signalmanForm':
      return { ...input, docType, workDetails };
    case 'realNameCard':
      return { ...input, docType, workDetails, cardUrl: getCardUrl(context.config, dispatch.cardToken) };
    case 'workReport':
      return { ...input, docType, report: await loadReport(context, document) };
  }
}
