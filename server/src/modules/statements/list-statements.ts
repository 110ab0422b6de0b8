import { z } from 'zod';
import type { AppContext } from '../../context.js';
import type { DispatchSide } from '../../db/generated/schema.js';
import type { CurrentUser } from '../../http/authentication.js';
import { monthSchema } from '../../http/input-schemas.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { loadStatements } from './load-statements.js';
import { sumRows } from './pricing.js';
import type { MonthlyStatements, MonthQuery, StatementSummary, UnpaidQuery } from './schemas.js';

const unpaidCursorSchema = z.tuple([monthSchema, z.uuid(), z.uuid()]);

function getSideFilter(user: CurrentUser, side: DispatchSide): { supplierId?: string; requesterCompanyId?: string } {
  return side === 'supplier' ? { supplierId: user.id } : { requesterCompanyId: user.companyId };
}

export async function listMonthlyStatements(
  context: AppContext,
  user: CurrentUser,
  { side, month }: MonthQuery,
): Promise<MonthlyStatements> {
  const items = await loadStatements(context, user, [{ month, ...getSideFilter(user, side) }]);
  return {
    items,
    totals: sumRows(items.map((statement) => statement.totals)),
    outstandingAmount: items.reduce((sum, statement) => sum + statement.outstandingAmount, 0),
  };
}

/** Lists the statements with an outstanding amount, oldest month first. */
export async function listUnpaidStatements(
  context: AppContext,
  user: CurrentUser,
  { side, cursor, limit }: UnpaidQuery,
): Promise<Page<StatementSummary>> {
  let query = context.db
    .selectFrom('statementBalances')
    .select(['month', 'siteId', 'supplierId'])
    .where((builder) => builder.and(getSideFilter(user, side)))
    .whereRef('paidAmount', '<', 'billedAmount')
    .orderBy('month')
    .orderBy('siteId')
    .orderBy('supplierId')
    .limit(limit + 1);
  if (cursor) {
    const sortKey = decodeCursor(unpaidCursorSchema, cursor);
    query = query.where((builder) =>
      builder(builder.refTuple('month', 'siteId', 'supplierId'), '>', builder.tuple(...sortKey)),
    );
  }
  const keyPage = createPage(await query.execute(), limit, (key) => [key.month, key.siteId, key.supplierId]);
  return { items: await loadStatements(context, user, keyPage.items), nextCursor: keyPage.nextCursor };
}
