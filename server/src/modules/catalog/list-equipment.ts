import type { Database } from '../../db/database.js';
import { formatCapacity } from '../../domain/equipment.js';
import { createPage, decodeCursor, timestampCursorSchema, type Page } from '../../http/pagination.js';
import { isEquipmentFree } from '../availability/bookings.js';
import { getDateRange, isListed, matchesClass } from './filters.js';
import type { CatalogListQuery, ListedEquipment } from './schemas.js';

/** Newest first. */
export async function listEquipment(db: Database, filter: CatalogListQuery): Promise<Page<ListedEquipment>> {
  const range = getDateRange(filter);
  let query = db
    .selectFrom('equipment')
    .select(['id', 'kind', 'model', 'tonnage', 'region', 'district', 'dailyRate', 'verification', 'createdAt'])
    .where(isListed)
    .where(matchesClass(filter))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(filter.limit + 1);
  if (filter.region) query = query.where('region', '=', filter.region);
  if (filter.district) query = query.where('district', '=', filter.district);
  if (range) query = query.where(isEquipmentFree(range));
  if (filter.cursor) {
    const [createdAt, id] = decodeCursor(timestampCursorSchema, filter.cursor);
    query = query.where((builder) => builder(builder.refTuple('createdAt', 'id'), '<', builder.tuple(createdAt, id)));
  }
  const units = (await query.execute()).map((row) => ({ ...row, capacity: formatCapacity(row.tonnage) }));
  return createPage(units, filter.limit, (unit) => [unit.createdAt, unit.id]);
}
