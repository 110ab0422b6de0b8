import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.js';
import type { DateRange } from '../../domain/calendar.js';
import type { EquipmentKind } from '../../domain/equipment.js';
import { getProvinceCode } from '../../domain/regions.js';
import { getDateRange, isListed, matchesClass } from './filters.js';
import type { CatalogFilter, EquipmentCounts } from './schemas.js';

/** Exactly one of `district` and `kind` is set. */
interface CountRow {
  district: string | null;
  kind: EquipmentKind | null;
  unitCount: number;
}

/**
 * Gives -1 for each listed unit that is booked within the range, in the columns of `equipment_counts`. The array forces
 * index lookups: with `in`, the planner overestimates the bookings and scans every unit.
 */
function selectBookedUnits({ startDate, endDate }: DateRange): RawBuilder<unknown> {
  return sql`
    select district, kind, tonnage, -1 from equipment
    where ${isListed} and id = any(array(
      select equipment_id from bookings
      where equipment_id is not null and end_date >= ${startDate} and start_date <= ${endDate}
    ))
  `;
}

/** One statement, so the sums and the bookings come from the same snapshot. */
export async function countEquipment(db: Database, filter: CatalogFilter): Promise<EquipmentCounts> {
  const range = getDateRange(filter);
  const { rows } = await sql<CountRow>`
    select district, kind, sum(unit_count) as unit_count
    from (
      select district, kind, tonnage, unit_count from equipment_counts
      ${range ? sql`union all ${selectBookedUnits(range)}` : sql``}
    ) as counts
    where ${matchesClass(filter)}
    group by grouping sets (district, kind)
    having sum(unit_count) > 0
  `.execute(db);

  const counts: EquipmentCounts = { total: 0, byKind: {}, byRegion: {}, byDistrict: {} };
  for (const { district, kind, unitCount } of rows) {
    if (kind) counts.byKind[kind] = unitCount;
    if (district) {
      const region = getProvinceCode(district);
      counts.byDistrict[district] = unitCount;
      counts.byRegion[region] = (counts.byRegion[region] ?? 0) + unitCount;
      counts.total += unitCount;
    }
  }
  return counts;
}

/** Replaces each group's rows with their sum. Rows that other transactions append meanwhile are left as they are. */
export async function mergeEquipmentCounts(db: Database): Promise<void> {
  await sql`
    with deleted_rows as (
      delete from equipment_counts
      where (district, kind, tonnage) in (
        select district, kind, tonnage from equipment_counts group by district, kind, tonnage having count(*) > 1
      )
      returning *
    )
    insert into equipment_counts
    select district, kind, tonnage, sum(unit_count) from deleted_rows
    group by district, kind, tonnage
    having sum(unit_count) <> 0
  `.execute(db);
}
