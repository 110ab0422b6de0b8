import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { DB } from '../../db/generated/schema.js';
import type { DateRange } from '../../domain/calendar.js';
import type { EquipmentKind } from '../../domain/equipment.js';
import { isOperatorFree } from '../availability/bookings.js';

interface OperatorCriteria extends DateRange {
  kind: EquipmentKind;
  /** Disregards the bookings of this dispatch, to test a revision of it. */
  ignoredDispatchId?: string;
}

export interface EligibleOperator {
  id: string;
  name: string;
  phone: string | null;
  documentsValidUntil: string | null;
}

/** True for a row of `operators` that is verified and licensed for `kind`. */
export function isOperatorQualifiedFor(kind: EquipmentKind | Expression<EquipmentKind>): RawBuilder<boolean> {
  return sql`(operators.verification = 'verified' and operators.deleted_at is null
    and ${kind}::text = any(operators.license_kinds))`;
}

/** True when no document of the row in `table` expires before `date`. */
export function hasDocumentsValidOn(table: 'equipment' | 'operators', date: string): RawBuilder<boolean> {
  const validUntil = sql.ref(`${table}.documentsValidUntil`);
  return sql`(${validUntil} is null or ${validUntil} >= ${date})`;
}

/**
 * Selects the operators who are verified, licensed for the kind and free on the dates, longest-valid documents first.
 * The expiry date is tested too, because `verification` is stale between midnight and the daily job.
 */
export function selectEligibleOperators(
  db: Database,
  criteria: OperatorCriteria,
  today: string,
): SelectQueryBuilder<DB, 'operators', EligibleOperator> {
  return db
    .selectFrom('operators')
    .select(['operators.id', 'operators.name', 'operators.phone', 'operators.documentsValidUntil'])
    .where(isOperatorQualifiedFor(criteria.kind))
    .where(hasDocumentsValidOn('operators', today))

    .where(isOperatorFree(criteria))
    .orderBy('operators.documentsValidUntil', 'desc')
    .orderBy('operators.id');
}

export function listEligibleOperators(
  context: AppContext,
  transaction: Database,
  criteria: OperatorCriteria & { supplierId: string },
): Promise<EligibleOperator[]> {
  return selectEligibleOperators(transaction, criteria, getToday(context.clock))
    .where('operators.ownerUserId', '=', criteria.supplierId)
    .execute();
}
