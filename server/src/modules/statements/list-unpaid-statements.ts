import { z } from 'zod';
import type { AppContext } from '../../context.js';
import type { CurrentUser } from '../../http/authentication.js';
import { monthSchema } from '../../http/input-schemas.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { selectOwnBalances } from './balances.js';
import { loadStatements } from './load-statements.js';
import type { StatementSummary, UnpaidQuery } from './schemas.js';

const unpaidCursorSchema = z.tuple([monthSchema, z.uuid(), z.uuid()]);

/** Lists the statements with an outstanding amount, oldest month first. */
export async function listUnpaidStatements(
  context: AppContext,
  user: CurrentUser,
  { side, cursor, limit }: UnpaidQuery,
): Promise<Page<StatementSummary>> {
  let query = selectOwnBalances(context.db, user, side)
    .select(['month', 'siteId', 'supplierId'])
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
