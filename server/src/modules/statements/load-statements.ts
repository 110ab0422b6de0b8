import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { DB } from '../../db/generated/schema.js';
import { getMonthRange } from '../../domain/calendar.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { isDispatchParty } from '../dispatches/access.js';
import { getTermsOfReport, listAgreedTerms } from '../dispatches/agreed-terms.js';
import { buildStatement, type StatementContent, type StatementSource } from './build-statement.js';
import type { StatementKey } from './schemas.js';

/** A path can give an id in upper case. */
function formatKey({ siteId, supplierId, month }: StatementKey): string {
  return `${siteId}/${supplierId}/${month}`.toLowerCase();
}

function matchesKey(
  builder: ExpressionBuilder<DB, 'dispatches' | 'workReports'>,
  { month, siteId, supplierId }: StatementKey,
): Expression<SqlBool> {
  const { startDate, endDate } = getMonthRange(month);
  return builder.and([
    builder.and({ siteId, supplierId }),
    builder.between('workReports.date', startDate, endDate),
    // Implied by the report's date, but lets the planner skip the dispatches of other months.
    builder('dispatches.endDate', '>=', startDate),
    builder('dispatches.startDate', '<=', endDate),
  ]);
}

/** Returns, in the order of `keys`, each statement that exists and is the caller's, with its key's other properties. */
export async function loadStatements<Key extends StatementKey>(
  { db, clock }: AppContext,
  user: CurrentUser,
  keys: Key[],
): Promise<(Key & StatementContent)[]> {
  const reportMonth = sql<string>`to_char(work_reports.date, 'YYYY-MM')`;
  const rows = await db
    .selectFrom('dispatches')
    .innerJoin('workReports', 'workReports.dispatchId', 'dispatches.id')
    .innerJoin('sites', 'sites.id', 'dispatches.siteId')
    .select(['siteId', 'supplierId', reportMonth.as('month'), 'sites.name as siteName', 'endDate as hireEndDate'])
    .select(['dispatchId', 'date', 'dayType', 'hours', 'overtime', 'billsTransport', 'workReports.status'])
    .select((builder) =>
      builder
        .selectFrom('statementBalances as balances')
        .select('paidAmount')
        .whereRef('balances.siteId', '=', 'dispatches.siteId')
        .whereRef('balances.supplierId', '=', 'dispatches.supplierId')
        .where('balances.month', '=', reportMonth)
        .as('paidAmount'),
    )
    .where(isDispatchParty(user))
    .where((builder) => builder.or(keys.map((key) => matchesKey(builder, key))))
    .orderBy('date')
    .orderBy('dispatchId')
    .execute();
  const termsByDispatchId = await listAgreedTerms(db, [...new Set(rows.map((row) => row.dispatchId))]);

  const sources = new Map<string, StatementSource>();
  for (const { siteId, supplierId, month, siteName, paidAmount, ...columns } of rows) {
    const terms = getTermsOfReport(termsByDispatchId, columns).snapshot;
    const report = { ...columns, terms };
    const sourceKey = formatKey({ siteId, supplierId, month });
    const source = sources.get(sourceKey);
    if (source) {
      source.reports.push(report);
    } else {
      sources.set(sourceKey, { siteId, supplierId, month, siteName, paidAmount: paidAmount ?? 0, reports: [report] });
    }
  }
  const today = getToday(clock);
  return keys.flatMap((key) => {
    const source = sources.get(formatKey(key));
    return source ? [{ ...key, ...buildStatement(source, today) }] : [];
  });
}

export async function loadStatement(
  context: AppContext,
  user: CurrentUser,
  key: StatementKey,
): Promise<StatementContent> {
  const [statement] = await loadStatements(context, user, [key]);
  if (!statement) throw createNotFoundError('Statement', formatKey(key));
  return statement;
}
