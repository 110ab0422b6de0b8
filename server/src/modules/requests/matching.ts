import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { DB } from '../../db/generated/schema.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { isEquipmentFree } from '../availability/bookings.js';
import { hasDocumentsValidOn } from '../operators/eligible-operators.js';
import {
  buildCandidate,
  getChordDistance,
  getDistanceKm,
  isUnitListed,
  selectOwnerOperators,
  selectUnits,
  type MatchCriteria,
} from './candidate.js';
import type { Candidate, CandidateQuery } from './schemas.js';

/** The cursor holds only the last unit's id: its exact distance would reveal where the unit is based. */
const candidateCursorSchema = z.tuple([z.uuid()]);

export type UnitIdQuery = SelectQueryBuilder<DB, 'equipment', { id: string }>;

function getRateGap(criteria: MatchCriteria): RawBuilder<number> {
  return sql`abs(equipment.daily_rate - ${criteria.offeredRate})`;
}

function getSortKey(criteria: MatchCriteria): RawBuilder<unknown> {
  return sql`${getChordDistance(criteria)}, ${getRateGap(criteria)}, equipment.id`;
}

/** The negation of each label in `listLabels`. The first two conditions are columns of `equipment_matching`. */
export function excludeLabelledUnits(context: AppContext, query: UnitIdQuery, criteria: MatchCriteria): UnitIdQuery {
  const operators = selectOwnerOperators(context, criteria).where(hasDocumentsValidOn('operators', criteria.endDate));
  return query
    .where('equipment.tonnage', '>=', criteria.tonnage)
    .where('equipment.documentsValidUntil', '>=', criteria.endDate)
    .where('equipment.companyId', '<>', criteria.companyId)
    .where((builder) => builder.exists(operators.limit(1)));
}

/**
 * Selects the ids of the nearest `limit + 1` available units, and of any others at the same distance as the last.
 *
 * The order is the distance alone, because PostgreSQL before 17 reads `equipment_matching` nearest-first only for
 * exactly that order; `with ties` keeps the rows that the rate then decides between. The radius is not a condition here:
 * the scan would continue through the whole country for rows that pass it. The cost is therefore one page of index
 * entries and availability lookups, whatever the radius and the density.
 */
function selectNearestUnitIds(context: AppContext, criteria: MatchCriteria, page: CandidateQuery): UnitIdQuery {
  let query = context.db
    .selectFrom('equipment')
    .select('equipment.id')
    .where(isUnitListed(getToday(context.clock)))
    .where('equipment.kind', '=', criteria.kind)
    .where(isEquipmentFree(criteria));
  if (page.hideLabelled) query = excludeLabelledUnits(context, query, criteria);
  if (page.cursor) {
    const [lastId] = decodeCursor(candidateCursorSchema, page.cursor);
    const sortKey = getSortKey(criteria);
    query = query.where(sql<boolean>`(${sortKey}) > (select ${sortKey} from equipment where equipment.id = ${lastId})`);
  }
  return query.orderBy(getChordDistance(criteria)).fetch(page.limit + 1, 'with ties');
}

/** Lists the units that match, by great-circle distance, then by the gap between their rate and the offered rate. */
export async function findCandidates(
  context: AppContext,
  criteria: MatchCriteria,
  page: CandidateQuery,
): Promise<Page<Candidate>> {
  const rows = await selectUnits(context, criteria)
    .where('equipment.id', 'in', selectNearestUnitIds(context, criteria, page))
    .where(getDistanceKm(criteria), '<=', criteria.radiusKm)
    .orderBy(getSortKey(criteria))
    .limit(page.limit + 1)
    .execute();
  const candidates = rows.map((row) => buildCandidate(row, criteria));
  return createPage(candidates, page.limit, (candidate) => [candidate.equipmentId]);
}
