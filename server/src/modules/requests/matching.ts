import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { isEquipmentFree } from '../availability/bookings.js';
import { hasDocumentsValidOn } from '../operators/eligible-operators.js';
import {
  buildCandidate,
  getChordDistance,
  getDistanceKm,
  isUnitListed,
  selectOwnerOperators,
  selectUnitDetails,
  selectUnits,
  type MatchCriteria,
  type UnitQuery,
} from './candidate.js';
import type { Candidate, CandidateQuery } from './schemas.js';

/** The cursor holds only the last unit's id: its exact distance would reveal where the unit is based. */
const candidateCursorSchema = z.tuple([z.uuid()]);

function getSortKey(criteria: MatchCriteria, distanceKm: RawBuilder<number>): RawBuilder<unknown> {
  return sql`${distanceKm}, abs(equipment.daily_rate - ${criteria.offeredRate}), equipment.id`;
}

/** The negation of each label in `listLabels`. The first two conditions are columns of `equipment_matching`. */
export function excludeLabelledUnits(context: AppContext, query: UnitQuery, criteria: MatchCriteria): UnitQuery {
  const operators = selectOwnerOperators(context, criteria).where(hasDocumentsValidOn('operators', criteria.endDate));
  return query
    .where('equipment.tonnage', '>=', criteria.tonnage)
    .where('equipment.documentsValidUntil', '>=', criteria.endDate)
    .where('equipment.companyId', '<>', criteria.companyId)
    .where((builder) => builder.exists(operators.limit(1)));
}

/**
 * Selects the nearest `limit + 1` available units, and of any others at the same distance as the last.
 *
 * The order is the distance alone, because PostgreSQL before 17 reads `equipment_matching` nearest-first only for
 * exactly that order; `with ties` keeps the rows that the rate then decides between. The radius is not a condition here:
 * the scan would continue through the whole country for rows that pass it. The cost is therefore one page of index
 * entries and availability lookups, whatever the radius and the density.
 */
function selectNearestUnits(context: AppContext, criteria: MatchCriteria, page: CandidateQuery): UnitQuery {
  let query = selectUnits(context, getDistanceKm(criteria))
    .where(isUnitListed(getToday(context.clock)))
    .where('equipment.kind', '=', criteria.kind)
    .where(isEquipmentFree(criteria));
  if (page.hideLabelled) query = excludeLabelledUnits(context, query, criteria);
  if (page.cursor) {
    const [lastId] = decodeCursor(candidateCursorSchema, page.cursor);
    const sortKey = getSortKey(criteria, getDistanceKm(criteria));
    query = query.where(sql<boolean>`(${sortKey}) > (select ${sortKey} from equipment where equipment.id = ${lastId})`);
  }
  return query.orderBy(getChordDistance(criteria)).fetch(page.limit + 1, 'with ties');
}

/** Completes `units`, drops those outside the radius, and returns the first `limit` in the list's order. */
export async function listCandidates(
  context: AppContext,
  criteria: MatchCriteria,
  units: UnitQuery,
  limit: number,
): Promise<Candidate[]> {
  const distanceKm = sql.ref<number>('equipment.distanceKm');
  const sortKey = getSortKey(criteria, distanceKm);
  // A yard's units all tie on distance, so the limit comes before the supplier and operator lookups.
  const pageUnits = context.db
    .selectFrom(units.as('equipment'))
    .selectAll()
    .where(distanceKm, '<=', criteria.radiusKm)
    .orderBy(sortKey)
    .limit(limit);
  const rows = await selectUnitDetails(context, criteria, pageUnits).orderBy(sortKey).execute();
  return rows.map((row) => buildCandidate(row, criteria));
}

/** Lists the units that match, by great-circle distance, then by the gap between their rate and the offered rate. */
export async function findCandidates(
  context: AppContext,
  criteria: MatchCriteria,
  page: CandidateQuery,
): Promise<Page<Candidate>> {
  const candidates = await listCandidates(
    context,
    criteria,
    selectNearestUnits(context, criteria, page),
    page.limit + 1,
  );
  return createPage(candidates, page.limit, (candidate) => [candidate.equipmentId]);
}
