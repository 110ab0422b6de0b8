import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { getMonth } from '../../domain/calendar.js';
import { ApiError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { getTermsOnDate, listAgreedTerms } from '../dispatches/agreed-terms.js';
import { loadStatement } from './load-statements.js';
import { priceReport, sumRows, type BillableReport } from './pricing.js';
import type { StatementKey } from './schemas.js';

interface BilledDispatch {
  id: string;
  siteId: string;
  supplierId: string;
  requesterCompanyId: string;
}

/** Adds a newly confirmed report to its statement's balance. A revision never reprices it afterwards. */
export async function billReport(
  transaction: Database,
  { id, siteId, supplierId, requesterCompanyId }: BilledDispatch,
  report: BillableReport,
): Promise<void> {
  const termsByDispatch = await listAgreedTerms(transaction, [id]);
  const { snapshot } = getTermsOnDate(termsByDispatch.get(id) ?? [], report.date);
  const { total } = sumRows(priceReport(report, snapshot));
  await transaction
    .insertInto('statementBalances')
    .values({ siteId, supplierId, month: getMonth(report.date), requesterCompanyId, billedAmount: total })
    .onConflict((conflict) =>
      conflict
        .columns(['siteId', 'supplierId', 'month'])
        .doUpdateSet({ billedAmount: sql`statement_balances.billed_amount + excluded.billed_amount` }),
    )
    .execute();
}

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
