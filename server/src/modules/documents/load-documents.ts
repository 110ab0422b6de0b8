import type { Selectable } from 'kysely';
import type { Database } from '../../db/database.js';
import type { DispatchSide, GeneratedDocs } from '../../db/generated/schema.js';
import { workDetailsSchema, type TermsSnapshot, type WorkDetails } from '../../domain/terms.js';
import { EMPTY_WORK_DETAILS } from './printed-content.js';

type DocumentRow = Selectable<GeneratedDocs>;
type DocumentFilter = Partial<
  Pick<DocumentRow, 'id' | 'dispatchId' | 'docType' | 'standing' | 'workReportId' | 'fileKey'>
>;

/** One version of a document, with the terms that it states. */
export interface LoadedDocument extends Omit<DocumentRow, 'workDetails'> {
  workDetails: WorkDetails;
  snapshot: TermsSnapshot;
  revision: number;
  effectiveFrom: string;
  proposedBy: DispatchSide;
  reportDate: string | null;
}

/** Returns the matching documents in type order, then by report date, with the newest version first. */
export async function loadDocuments(db: Database, filter: DocumentFilter): Promise<LoadedDocument[]> {
  const documents = db
    .selectFrom('generatedDocs')
    .selectAll()
    .where((builder) => builder.and(filter));
  const rows = await db
    .selectFrom(documents.as('documents'))
    .innerJoin('dispatchTerms as terms', 'terms.id', 'documents.termsId')
    .leftJoin('workReports', 'workReports.id', 'documents.workReportId')
    .selectAll('documents')
    .select(['terms.snapshot', 'terms.revision', 'terms.effectiveFrom', 'terms.proposedBy'])
    .select('workReports.date as reportDate')
    .orderBy('documents.docType')
    .orderBy('workReports.date')
    .orderBy('documents.version', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, workDetails: workDetailsSchema.parse(row.workDetails ?? EMPTY_WORK_DETAILS) }));
}
