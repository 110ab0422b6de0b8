import { sql, type RawBuilder } from 'kysely';
import type { DateRange } from '../../domain/calendar.js';
import type { CatalogFilter } from './schemas.js';

/** Literal, not parameterised, so that it matches the predicate of the partial indexes. */
export const isListed = sql<boolean>`equipment.verification = 'verified' and equipment.active`;

/** For any table with `kind` and `tonnage` columns. */
export function matchesClass({ kind, minTonnage, maxTonnage }: CatalogFilter): RawBuilder<boolean> {
  const conditions = [sql`true`];
  if (kind) conditions.push(sql`kind = ${kind}`);
  if (minTonnage !== undefined) conditions.push(sql`tonnage >= ${minTonnage}`);
  if (maxTonnage !== undefined) conditions.push(sql`tonnage <= ${maxTonnage}`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

export function getDateRange(filter: CatalogFilter): DateRange | undefined {
  const startDate = filter.startDate ?? filter.endDate;
  return startDate ? { startDate, endDate: filter.endDate ?? startDate } : undefined;
}
