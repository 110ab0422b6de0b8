import type { ExpressionBuilder, Expression, SqlBool } from 'kysely';
import type { DB } from '../../db/generated/schema.js';
import type { CurrentUser } from '../../http/authentication.js';

/** A site is visible to its whole company until it is deleted. */
export function isVisibleSite(user: CurrentUser): (builder: ExpressionBuilder<DB, 'sites'>) => Expression<SqlBool> {
  return (builder) => builder('sites.companyId', '=', user.companyId).and('sites.deletedAt', 'is', null);
}
