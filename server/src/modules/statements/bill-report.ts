import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import { getMonth } from '../../domain/calendar.js';
import { getTermsOfReport, listAgreedTerms } from '../dispatches/agreed-terms.js';
import { priceReport, sumRows, type BillableReport } from './pricing.js';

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
  const termsByDispatchId = await listAgreedTerms(transaction, [id]);
  const { snapshot } = getTermsOfReport(termsByDispatchId, { dispatchId: id, date: report.date });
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
