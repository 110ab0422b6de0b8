import type { ExpressionBuilder, Expression, Selectable, SqlBool } from 'kysely';
import type { Database } from '../../db/database.js';
import type { DB, Sites } from '../../db/generated/schema.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';

/** A site is visible to its whole company until it is deleted. */
export function isVisibleSite(user: CurrentUser): (builder: ExpressionBuilder<DB, 'sites'>) => Expression<SqlBool> {
  return (builder) => builder('sites.companyId', '=', user.companyId).and('sites.deletedAt', 'is', null);
}

/** Keeps the site from being edited or deleted until `transaction` ends. Rows that refer to it can still be inserted. */
export function lockSite(transaction: Database, user: CurrentUser, siteId: string): Promise<Selectable<Sites>> {
  return transaction
    .selectFrom('sites')
    .selectAll()
    .where('id', '=', siteId)
    .where(isVisibleSite(user))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Site', siteId));
}
