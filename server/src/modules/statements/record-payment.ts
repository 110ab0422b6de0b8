import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { loadStatement } from './load-statements.js';
import type { StatementKey } from './schemas.js';

async function requireOwnStatement(context: AppContext, user: CurrentUser, key: StatementKey): Promise<void> {
  await loadStatement(context, user, key);
  if (key.supplierId !== user.id) throw new ApiError('forbidden', "Only the statement's supplier records its payment.");
}

export async function markStatementPaid(
  context: AppContext,
  user: CurrentUser,
  key: StatementKey,
  seenTotal: number,
): Promise<void> {
  await requireOwnStatement(context, user, key);
  const { numUpdatedRows } = await context.db
    .updateTable('statementBalances')
    .set({ paidAmount: seenTotal })
    .where((builder) => builder.and({ ...key, billedAmount: seenTotal }))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new ApiError('staleVersion', `The statement's total is not ${seenTotal}.`);
}

export async function markStatementUnpaid(context: AppContext, user: CurrentUser, key: StatementKey): Promise<void> {
  await requireOwnStatement(context, user, key);
  await context.db
    .updateTable('statementBalances')
    .set({ paidAmount: 0 })
    .where((builder) => builder.and(key))
    .execute();
}
