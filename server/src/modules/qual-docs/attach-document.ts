import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { createFieldError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { pinRenewedQualDoc } from '../dispatches/pinned-qual-docs.js';
import { requireContentExists } from '../files/read-file.js';
import { listCurrentDocuments } from './current-documents.js';
import { refreshVerification } from './refresh-verification.js';
import { retireDocuments } from './remove-documents.js';
import type { QualDoc, QualDocInput } from './schemas.js';
import { requireOwnSubject } from './subjects.js';

type NewDocument = Omit<QualDocInput, 'isRegistrationAndInspection'>;

/** The lock keeps the file's mask status unchanged, and the file in existence, until the document is saved. */
async function lockOwnUpload(transaction: Database, user: CurrentUser, fileKey: string): Promise<void> {
  const file = await transaction
    .selectFrom('files')
    .select(['key', 'contentDeletedAt'])
    .where('key', '=', fileKey)
    .where('ownerUserId', '=', user.id)
    .where('purpose', '=', 'qualDoc')
    .forShare()
    .executeTakeFirst();
  if (file) return requireContentExists(file);
  throw createFieldError('fileKey', 'uploadUnavailable', `fileKey ${fileKey} is not a qualification upload of yours.`);
}

/** A current file can be attached again, to correct its date. A retired one cannot. */
async function requireUnretiredUpload(transaction: Database, { subjectId, fileKey }: QualDocInput): Promise<void> {
  const uses = await transaction
    .selectFrom('qualDocs')
    .select('retiredAt')
    .where('subjectId', '=', subjectId)
    .where('fileKey', '=', fileKey)
    .execute();
  if (uses.length === 0 || uses.some((use) => use.retiredAt === null)) return;
  throw createFieldError('fileKey', 'uploadUnavailable', `fileKey ${fileKey} belongs to a retired document.`);
}

function listNewDocuments(input: QualDocInput): Pick<QualDoc, 'docType' | 'expiresOn'>[] {
  if (!input.isRegistrationAndInspection) return [{ docType: input.docType, expiresOn: input.expiresOn }];
  return [
    { docType: 'registration', expiresOn: null },
    { docType: 'inspection', expiresOn: input.expiresOn },
  ];
}

/** Notices that were sent named the previous date, so the new one gets its own. */
async function correctExpiryDate(transaction: Database, qualDocId: string, expiresOn: string | null): Promise<void> {
  await transaction.updateTable('qualDocs').set({ expiresOn }).where('id', '=', qualDocId).execute();
  await transaction.deleteFrom('expiryNotices').where('qualDocId', '=', qualDocId).execute();
}

/** The same file again is a corrected date, not a renewal. */
async function saveDocument(context: AppContext, transaction: Database, document: NewDocument): Promise<void> {
  const { subjectId, docType, fileKey, expiresOn } = document;
  const current = await transaction
    .selectFrom('qualDocs')
    .select(['id', 'expiresOn'])
    .where((builder) => builder.and({ subjectId, docType, fileKey, retiredAt: null }))
    .executeTakeFirst();
  if (current) {
    if (current.expiresOn !== expiresOn) await correctExpiryDate(transaction, current.id, expiresOn);
    return;
  }

  await retireDocuments(context, transaction, { subjectId, docType });
  const renewal = await transaction
    .insertInto('qualDocs')
    .values({ ...document, uploadedAt: context.clock.getNow() })
    .returning(['id', 'subjectId'])
    .executeTakeFirstOrThrow();
  await pinRenewedQualDoc(transaction, renewal);
}

/** Saves a first document or a renewal, and returns the subject's current documents that use the file. */
export function attachDocument(context: AppContext, user: CurrentUser, input: QualDocInput): Promise<QualDoc[]> {
  const { subjectType, subjectId, fileKey } = input;
  return runInTransaction(context.db, async (transaction) => {
    await lockOwnUpload(transaction, user, fileKey);
    await requireOwnSubject(transaction, user.id, input);
    await requireUnretiredUpload(transaction, input);

    for (const document of listNewDocuments(input)) {
      await saveDocument(context, transaction, { subjectType, subjectId, fileKey, ...document });
    }
    await refreshVerification(context, transaction, input);

    const documents = await listCurrentDocuments(transaction, [subjectId], getToday(context.clock));
    return documents.filter((document) => document.fileKey === fileKey);
  });
}
