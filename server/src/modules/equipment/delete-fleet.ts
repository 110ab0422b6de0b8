import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import type { CurrentUser } from '../../http/authentication.js';
import { withdrawOpenOffers } from '../offers/withdraw-offers.js';
import { refreshVerification } from '../qual-docs/refresh-verification.js';
import { deleteDocuments } from '../qual-docs/remove-documents.js';
import {
  BOOKING_COLUMNS,
  getSubjectFilter,
  requireNoActiveDispatch,
  requireOwnSubject,
  SUBJECT_TABLES,
  type Subject,
} from '../qual-docs/subjects.js';

/** The row remains for the offers and dispatches that refer to it. The caller has locked it. */
async function softDeleteSubject(context: AppContext, transaction: Database, subject: Subject): Promise<void> {
  const { subjectType, subjectId } = subject;
  const deletedAt = context.clock.getNow();
  await requireNoActiveDispatch(transaction, subject);
  await transaction
    .updateTable(SUBJECT_TABLES[subjectType])
    .set(subjectType === 'equipment' ? { deletedAt, active: false } : { deletedAt, name: '', phone: null })
    .where('id', '=', subjectId)
    .execute();
  await transaction
    .deleteFrom('bookings')
    .where(BOOKING_COLUMNS[subjectType], '=', subjectId)
    .where('dispatchId', 'is', null)
    .execute();
  await withdrawOpenOffers(context, transaction, getSubjectFilter(subject));
  await deleteDocuments(context, transaction, { subjectId });
  await refreshVerification(context, transaction, subject);
}

export function deleteOwnSubject(context: AppContext, user: CurrentUser, subject: Subject): Promise<void> {
  return runInTransaction(context.db, async (transaction) => {
    await requireOwnSubject(transaction, user.id, subject);
    await softDeleteSubject(context, transaction, subject);
  });
}

/** Deletes every unit, operator and document of the user. Throws 409 if one of them has an active dispatch. */
export async function deleteFleetOfUser(context: AppContext, transaction: Database, userId: string): Promise<void> {
  const subjects: Subject[] = [];
  for (const subjectType of ['equipment', 'operator'] as const) {
    const rows = await transaction
      .selectFrom(SUBJECT_TABLES[subjectType])
      .select('id')
      .where('ownerUserId', '=', userId)
      .where('deletedAt', 'is', null)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    subjects.push(...rows.map(({ id }) => ({ subjectType, subjectId: id })));
  }
  for (const subject of subjects) await softDeleteSubject(context, transaction, subject);
}
