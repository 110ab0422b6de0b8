import { sql } from 'kysely';
import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { isDispatchParty } from '../dispatches/access.js';
import { getTermsOfReport, listAgreedTerms } from '../dispatches/agreed-terms.js';
import {
  buildStatement,
  type StatementContent,
  type StatementReport,
  type StatementSource,
} from './build-statement.js';
import type { StatementKey } from './schemas.js';

interface ReportRow extends Omit<StatementReport, 'terms'> {
  keyIndex: number;
  siteName: string;
  paidAmount: number;
}

/**
 * The keys are a table, because a condition for each would take longer to plan than to run. `offset 0` keeps each key a
 * lookup in `dispatches_by_statement`, where the planner could otherwise read all of the caller's dispatches.
 */
async function listReportRows(db: Database, user: CurrentUser, keys: StatementKey[]): Promise<ReportRow[]> {
  const { rows } = await sql<ReportRow>`
    select key_number - 1 as key_index, sites.name as site_name, coalesce(paid_amount, 0) as paid_amount,
      dispatch_id, dispatches.end_date as hire_end_date, date, day_type, hours, overtime, bills_transport, status
    from unnest(
      ${keys.map((key) => key.siteId)}::uuid[],
      ${keys.map((key) => key.supplierId)}::uuid[],
      ${keys.map((key) => key.month)}::text[]
    ) with ordinality as keys (site_id, supplier_id, month, key_number)
    left join statement_balances using (site_id, supplier_id, month)
    join sites on sites.id = keys.site_id
    cross join lateral (
      select id, end_date, supplier_id, requester_company_id from dispatches
      where site_id = keys.site_id and supplier_id = keys.supplier_id and end_date >= to_date(keys.month, 'YYYY-MM')
      offset 0
    ) as dispatches
    join work_reports on dispatch_id = dispatches.id and to_char(date, 'YYYY-MM') = keys.month
    where ${isDispatchParty(user)}
    order by date, dispatch_id
  `.execute(db);
  return rows;
}

/** Returns, in the order of `keys`, each statement that exists and is the caller's, with its key's other properties. */
export async function loadStatements<Key extends StatementKey>(
  { db, clock }: AppContext,
  user: CurrentUser,
  keys: Key[],
): Promise<(Key & StatementContent)[]> {
  if (keys.length === 0) return [];
  const rows = await listReportRows(db, user, keys);
  const termsByDispatchId = await listAgreedTerms(db, [...new Set(rows.map((row) => row.dispatchId))]);
  const today = getToday(clock);

  return keys.flatMap((key, keyIndex) => {
    const [firstReport, ...laterReports] = rows
      .filter((row) => row.keyIndex === keyIndex)
      .map((row) => Object.assign(row, { terms: getTermsOfReport(termsByDispatchId, row).snapshot }));
    if (!firstReport) return [];
    const { siteName, paidAmount } = firstReport;
    const source: StatementSource = { ...key, siteName, paidAmount, reports: [firstReport, ...laterReports] };
    return [Object.assign(buildStatement(source, today), key)];
  });
}

export async function loadStatement(
  context: AppContext,
  user: CurrentUser,
  key: StatementKey,
): Promise<StatementContent> {
  const [statement] = await loadStatements(context, user, [key]);
  if (!statement) throw createNotFoundError('Statement', `${key.siteId}/${key.supplierId}/${key.month}`);
  return statement;
}
