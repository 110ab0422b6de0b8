import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import type { Verification } from '../../domain/equipment.js';
import { createNotFoundError } from '../../http/api-error.js';
import { withdrawOpenOffers } from '../offers/withdraw-offers.js';
import { refreshVerification } from './refresh-verification.js';
import { getSubjectFilter, SUBJECT_TABLES, type Subject } from './subjects.js';

/** Rejects the subject, or clears its rejection when `rejectReason` is null. Returns the resulting verification. */
export function setRejection(
  context: AppContext,
  subject: Subject,
  rejectReason: string | null,
): Promise<Verification> {
  return runInTransaction(context.db, async (transaction) => {
    const row = await transaction
      .updateTable(SUBJECT_TABLES[subject.subjectType])
      .set({ rejectReason })
      .where('id', '=', subject.subjectId)
      .where('deletedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!row) throw createNotFoundError(subject.subjectType, subject.subjectId);
    if (rejectReason !== null) await withdrawOpenOffers(context, transaction, getSubjectFilter(subject));
    return refreshVerification(context, transaction, subject);
  });
}
