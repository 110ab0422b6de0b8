import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import { createFieldError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { withdrawOpenOffers } from '../offers/withdraw-offers.js';
import { resetVerification } from '../qual-docs/remove-documents.js';
import { requireOwnSubject, type Subject } from '../qual-docs/subjects.js';
import { getOwnOperator } from './read-operators.js';
import type { OperatorInput, OwnOperator } from './schemas.js';

export async function createOperator(
  context: AppContext,
  user: CurrentUser,
  { name, phone, licenseKinds }: OperatorInput,
): Promise<OwnOperator> {
  const now = context.clock.getNow();
  const { id } = await context.db
    .insertInto('operators')
    .values({ name, phone, licenseKinds, ownerUserId: user.id, consentConfirmedAt: now, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getOwnOperator(context, user, id);
}

/** Another name may be another person, who needs their own documents and consent. */
export async function updateOperator(
  context: AppContext,
  user: CurrentUser,
  id: string,
  { hasConsent, ...columns }: OperatorInput,
): Promise<OwnOperator> {
  const subject: Subject = { subjectType: 'operator', subjectId: id };
  await runInTransaction(context.db, async (transaction) => {
    await requireOwnSubject(transaction, user.id, subject);
    const previous = await transaction
      .selectFrom('operators')
      .select('name')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const isRenamed = previous.name !== columns.name;
    if (isRenamed) {
      if (!hasConsent) throw createFieldError('hasConsent', 'consentRequired', 'A changed name requires hasConsent.');
      await withdrawOpenOffers(context, transaction, { operatorId: id });
      await resetVerification(context, transaction, subject);
    }
    await transaction
      .updateTable('operators')
      .set({ ...columns, consentConfirmedAt: isRenamed ? context.clock.getNow() : undefined })
      .where('id', '=', id)
      .execute();
  });
  return getOwnOperator(context, user, id);
}
