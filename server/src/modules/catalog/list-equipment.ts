import type { Database } from '../../db/database.js';
import { formatCapacity } from '../../domain/equipment.js';
import { mapPage, readPage, type Page } from '../../http/pagination.js';
import { isEquipmentFree } from '../availability/bookings.js';
import { getDateRange, isListed, matchesClass } from './filters.js';
import type { CatalogListQuery, ListedEquipment } from './schemas.js';

export async function listEquipment(db: Database, filter: CatalogListQuery): Promise<Page<ListedEquipment>> {
  const range = getDateRange(filter);
  let query = db
    .selectFrom('equipment')
    .select(['id', 'kind', 'model', 'tonnage', 'region', 'district', 'dailyRate', 'verification', 'createdAt'])
    .where(isListed)
    .where(matchesClass(filter));
  if (filter.region) query = query.where('region', '=', filter.region);
  if (filter.district) query = query.where('district', '=', filter.district);
  if (range) query = query.where(isEquipmentFree(range));
  const page = await readPage(query, filter, { table: 'equipment', timestampColumn: 'createdAt', direction: 'desc' });
  return mapPage(page, (row) => ({ ...row, capacity: formatCapacity(row.tonnage) }));
}
