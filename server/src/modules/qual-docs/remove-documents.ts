import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import type { QualDocType } from '../../domain/equipment.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { refreshVerification } from './refresh-verification.js';
import { requireNoActiveDispatch, requireOwnSubject, type Subject } from './subjects.js';

/** The documents of one subject: all of them, or those of one type. */
interface DocumentFilter {
  subjectId: string;
  docType?: QualDocType;
}

/** Sets `retiredAt` on the current documents. Their rows and files remain. */
export async function retireDocuments(
  context: AppContext,
  transaction: Database,
  filter: DocumentFilter,
): Promise<void> {
  await transaction
    .updateTable('qualDocs')
    .set({ retiredAt: context.clock.getNow() })
    .where((builder) => builder.and(filter))
    .where('retiredAt', 'is', null)
    .execute();
}

/** For a subject that became another machine or person, which its documents do not describe. The caller has locked it. */
export async function resetVerification(context: AppContext, transaction: Database, subject: Subject): Promise<void> {
  await requireNoActiveDispatch(transaction, subject);
  await retireDocuments(context, transaction, { subjectId: subject.subjectId });
  await refreshVerification(context, transaction, subject);
}

/** Deletes every version that no dispatch pinned, which leaves its file to the clean-up of unattached uploads. */
export async function deleteDocuments(
  context: AppContext,
  transaction: Database,
  filter: DocumentFilter,
): Promise<void> {
  await retireDocuments(context, transaction, filter);
  await transaction
    .deleteFrom('qualDocs')
    .where((builder) => builder.and(filter))
    .where((builder) =>
      builder.not(
        builder.exists(
          builder.selectFrom('pinnedQualDocs').select('qualDocId').whereRef('qualDocId', '=', 'qualDocs.id'),
        ),
      ),
    )
    .execute();
}

export function deleteQualDoc(context: AppContext, user: CurrentUser, qualDocId: string): Promise<void> {
  return runInTransaction(context.db, async (transaction) => {
    const document = await transaction
      .selectFrom('qualDocs')
      .innerJoin('files', 'files.key', 'qualDocs.fileKey')
      .select(['qualDocs.subjectType', 'qualDocs.subjectId', 'qualDocs.docType'])
      .where('qualDocs.id', '=', qualDocId)
      .where('qualDocs.retiredAt', 'is', null)
      .where('files.ownerUserId', '=', user.id)
      .executeTakeFirst();
    if (!document) throw createNotFoundError('QualDoc', qualDocId);

    await requireOwnSubject(transaction, user.id, document);
    await requireNoActiveDispatch(transaction, document);
    await deleteDocuments(context, transaction, { subjectId: document.subjectId, docType: document.docType });
    await refreshVerification(context, transaction, document);
  });
}
