import type { AppContext } from '../../context.js';
import type { CurrentUser } from '../../http/authentication.js';
import { loadStatement } from './load-statements.js';
import type { Statement, StatementKey } from './schemas.js';

export async function getStatement(context: AppContext, user: CurrentUser, key: StatementKey): Promise<Statement> {
  const statement = await loadStatement(context, user, key);
  const allowedActions: Statement['allowedActions'] = [];
  if (user.id === key.supplierId && statement.outstandingAmount > 0) allowedActions.push('markPaid');
  if (user.id === key.supplierId && statement.paidAmount > 0) allowedActions.push('markUnpaid');
  return { ...statement, allowedActions };
}
