import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import type { CurrentUser } from '../../http/authentication.js';
import { requireOwnSubject } from '../qual-docs/subjects.js';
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

export async function updateOperator(
  context: AppContext,
  user: CurrentUser,
  id: string,
  input: OperatorInput,
): Promise<OwnOperator> {
  await runInTransaction(context.db, async (transaction) => {
    await requireOwnSubject(transaction, user.id, { subjectType: 'operator', subjectId: id });
    await transaction.updateTable('operators').set(input).where('id', '=', id).execute();
  });
  return getOwnOperator(context, user, id);
}
