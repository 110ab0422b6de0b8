import { sql } from 'kysely';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { CurrentUser } from '../../http/authentication.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { selectOwnBalances } from './balances.js';
import { loadStatements } from './load-statements.js';
import type { MonthlyStatements, MonthQuery, StatementKey } from './schemas.js';

const COUNTERPARTY_COLUMNS = { supplier: 'requesterCompanyId', requester: 'supplierId' } as const;
const SORT_COLUMNS = ['groupTotal', 'groupId', 'siteId', 'supplierId'] as const;
const cursorSchema = z.tuple([z.int(), z.uuid(), z.uuid(), z.uuid()]);

interface GroupedKey extends StatementKey {
  groupId: string;
  groupTotal: number;
}

/** A group's total only grows, so a later page never repeats a statement. */
async function listGroupedKeys(
  db: Database,
  user: CurrentUser,
  { side, month, groupBy, cursor, limit }: MonthQuery,
): Promise<Page<GroupedKey>> {
  const groupId = sql.ref<string>(groupBy === 'site' ? 'siteId' : COUNTERPARTY_COLUMNS[side]);
  const groupedKeys = selectOwnBalances(db, user, side)
    .select(['siteId', 'supplierId', 'month', groupId.as('groupId')])
    .select(sql<number>`sum(billed_amount) over (partition by ${groupId})`.as('groupTotal'))
    .where('month', '=', month);

  let query = db
    .selectFrom(groupedKeys.as('keys'))
    .selectAll()
    .limit(limit + 1);
  for (const column of SORT_COLUMNS) query = query.orderBy(column, 'desc');
  if (cursor) {
    const sortKey = decodeCursor(cursorSchema, cursor);
    query = query.where((builder) => builder(builder.refTuple(...SORT_COLUMNS), '<', builder.tuple(...sortKey)));
  }
  return createPage(await query.execute(), limit, (key) => SORT_COLUMNS.map((column) => key[column]));
}

async function sumMonth(
  db: Database,
  user: CurrentUser,
  { side, month }: MonthQuery,
): Promise<Pick<MonthlyStatements, 'totals' | 'outstandingAmount'>> {
  const { total, vat, paidAmount } = await selectOwnBalances(db, user, side)
    .select([
      sql<number>`coalesce(sum(billed_amount), 0)`.as('total'),
      sql<number>`coalesce(sum(billed_vat), 0)`.as('vat'),
      sql<number>`coalesce(sum(paid_amount), 0)`.as('paidAmount'),
    ])
    .where('month', '=', month)
    .executeTakeFirstOrThrow();
  return { totals: { amount: total - vat, vat, total }, outstandingAmount: total - paidAmount };
}

/** The order and the totals come from the stored balances, so only the page's reports are read and priced. */
export async function listMonthlyStatements(
  context: AppContext,
  user: CurrentUser,
  query: MonthQuery,
): Promise<MonthlyStatements> {
  const [keyPage, sums] = await Promise.all([
    listGroupedKeys(context.db, user, query),
    sumMonth(context.db, user, query),
  ]);
  const items = await loadStatements(context, user, keyPage.items);
  return { items, nextCursor: keyPage.nextCursor, groupBy: query.groupBy, ...sums };
}
