import type { Database } from '../../db/database.js';
import type { SubjectType } from '../../db/generated/schema.js';
import { getReviewDeadline } from '../files/read-file.js';
import type { QualDoc, Qualification } from './schemas.js';
import { evaluateVerification, getCheckStatus, isExpiryDateRequired, REQUIRED_DOC_TYPES } from './verification.js';

interface SubjectRow {
  id: string;
  rejectReason: string | null;
  hasActiveDispatch: boolean;
}

const ACTIONS_WITHOUT_ACTIVE_DISPATCH: Record<SubjectType, Qualification['allowedActions']> = {
  equipment: ['delete', 'deleteDocuments', 'changePlateOrKind'],
  operator: ['delete', 'deleteDocuments', 'changeName'],
};

export async function listCurrentDocuments(db: Database, subjectIds: string[], today: string): Promise<QualDoc[]> {
  if (subjectIds.length === 0) return [];
  const rows = await db
    .selectFrom('qualDocs')
    .innerJoin('files', 'files.key', 'qualDocs.fileKey')
    .selectAll('qualDocs')
    .select(['files.maskStatus', 'files.createdAt'])
    .where('qualDocs.subjectId', 'in', subjectIds)
    .where('qualDocs.retiredAt', 'is', null)
    .orderBy('qualDocs.docType')
    .execute();
  return rows.map((row) => ({
    ...row,
    checkStatus: getCheckStatus(row.expiresOn, today),
    reviewDeadline: getReviewDeadline(row),
  }));
}

/** Evaluates as of `today` rather than reading the stored status, which lags between midnight and the daily job. */
export async function addQualifications<Row extends SubjectRow>(
  db: Database,
  subjectType: SubjectType,
  rows: Row[],
  today: string,
): Promise<(Row & Qualification)[]> {
  const subjectIds = rows.map((row) => row.id);
  const allDocuments = await listCurrentDocuments(db, subjectIds, today);

  return rows.map((row) => {
    const documents = allDocuments.filter((document) => document.subjectId === row.id);
    const requiredDocuments = REQUIRED_DOC_TYPES[subjectType].map((docType) => {
      const document = documents.find((candidate) => candidate.docType === docType) ?? null;
      const checkStatus = document?.checkStatus ?? 'missing';
      return { docType, checkStatus, isExpiryDateRequired: isExpiryDateRequired(docType), document };
    });
    return {
      ...row,
      ...evaluateVerification({ subjectType, rejectReason: row.rejectReason, documents }, today),
      requiredDocuments,
      allowedActions: row.hasActiveDispatch ? [] : ACTIONS_WITHOUT_ACTIVE_DISPATCH[subjectType],
    };
  });
}
