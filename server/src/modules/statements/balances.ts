import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.js';
import type { DB, DispatchSide } from '../../db/generated/schema.js';
import { getMonth } from '../../domain/calendar.js';
import type { CurrentUser } from '../../http/authentication.js';
import { getTermsOfReport, listAgreedTerms } from '../dispatches/agreed-terms.js';
import { priceReport, sumRows, type BillableReport } from './pricing.js';

interface BilledDispatch {
  id: string;
  siteId: string;
  supplierId: string;
  requesterCompanyId: string;
}

export function selectOwnBalances(
  db: Database,
  user: CurrentUser,
  side: DispatchSide,
): SelectQueryBuilder<DB, 'statementBalances', object> {
  const filter = side === 'supplier' ? { supplierId: user.id } : { requesterCompanyId: user.companyId };
  return db.selectFrom('statementBalances').where((builder) => builder.and(filter));
}

async function addToBalance(
  transaction: Database,
  { siteId, supplierId, requesterCompanyId }: BilledDispatch,
  date: string,
  { total, vat }: { total: number; vat: number },
): Promise<void> {
  await transaction
    .insertInto('statementBalances')
    .values({ siteId, supplierId, month: getMonth(date), requesterCompanyId, billedAmount: total, billedVat: vat })
    .onConflict((conflict) =>
      conflict.columns(['siteId', 'supplierId', 'month']).doUpdateSet({
        billedAmount: sql`statement_balances.billed_amount + excluded.billed_amount`,
        billedVat: sql`statement_balances.billed_vat + excluded.billed_vat`,
      }),
    )
    .execute();
}

/** Makes the statement of `date` appear in its month's list, before any of its reports is confirmed. */
export function openStatement(transaction: Database, dispatch: BilledDispatch, date: string): Promise<void> {
  return addToBalance(transaction, dispatch, date, { total: 0, vat: 0 });
}

/** Adds a newly confirmed report to its statement's balance. A revision never reprices it afterwards. */
export async function billReport(
  transaction: Database,
  dispatch: BilledDispatch,
  report: BillableReport,
): Promise<void> {
  const termsByDispatchId = await listAgreedTerms(transaction, [dispatch.id]);
  const { snapshot } = getTermsOfReport(termsByDispatchId, { dispatchId: dispatch.id, date: report.date });
  await addToBalance(transaction, dispatch, report.date, sumRows(priceReport(report, snapshot)));
}
