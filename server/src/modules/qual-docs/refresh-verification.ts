import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { Verification } from '../../domain/equipment.js';
import { listCurrentDocuments } from './current-documents.js';
import { SUBJECT_TABLES, type Subject } from './subjects.js';
import { evaluateVerification } from './verification.js';

/** Stores the verification that follows from the subject's current documents, and returns it. */
export async function refreshVerification(
  context: AppContext,
  transaction: Database,
  { subjectType, subjectId }: Subject,
): Promise<Verification> {
  const today = getToday(context.clock);
  const { rejectReason } = await transaction
    .selectFrom(SUBJECT_TABLES[subjectType])
    .select('rejectReason')
    .where('id', '=', subjectId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const documents = await listCurrentDocuments(transaction, [subjectId], today);
  const { verification, documentsValidUntil } = evaluateVerification({ subjectType, rejectReason, documents }, today);
  await transaction
    .updateTable(SUBJECT_TABLES[subjectType])
    .set({ verification, documentsValidUntil })
    .where('id', '=', subjectId)
    .execute();
  return verification;
}

/** Ordered so that concurrent callers lock the subjects in the same order. */
function listSubjectsUsingFile(transaction: Database, fileKey: string): Promise<Subject[]> {
  return transaction
    .selectFrom('qualDocs')
    .select(['subjectType', 'subjectId'])
    .distinct()
    .where('fileKey', '=', fileKey)
    .where('retiredAt', 'is', null)
    .orderBy('subjectType')
    .orderBy('subjectId')
    .execute();
}

/** Call after the file's `maskStatus` has changed. */
export async function refreshVerificationForFile(
  context: AppContext,
  transaction: Database,
  fileKey: string,
): Promise<void> {
  for (const subject of await listSubjectsUsingFile(transaction, fileKey)) {
    await refreshVerification(context, transaction, subject);
  }
}

/** Retires the documents that use the file, which makes them missing. Call before the file's content is deleted. */
export async function detachFile(context: AppContext, transaction: Database, fileKey: string): Promise<void> {
  for (const subject of await listSubjectsUsingFile(transaction, fileKey)) {
    await transaction
      .updateTable('qualDocs')
      .set({ retiredAt: context.clock.getNow() })
      .where('subjectId', '=', subject.subjectId)
      .where('fileKey', '=', fileKey)
      .where('retiredAt', 'is', null)
      .execute();
    await refreshVerification(context, transaction, subject);
  }
}
