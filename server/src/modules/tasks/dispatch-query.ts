import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.js';
import type { DB } from '../../db/generated/schema.js';
import type { EquipmentKind } from '../../domain/equipment.js';
import { MAX_TASKS_PER_SOURCE } from './task-source.js';

interface TaskDispatch {
  dispatchId: string;
  siteName: string;
  kind: EquipmentKind;
  tonnage: number;
}

type DispatchQuery = SelectQueryBuilder<DB, 'dispatches' | 'sites' | 'equipment', TaskDispatch>;

/** Dispatches that are not cancelled, with the columns that describe a job in a task. */
export function selectDispatches(db: Database): DispatchQuery {
  return db
    .selectFrom('dispatches')
    .innerJoin('sites', 'sites.id', 'dispatches.siteId')
    .innerJoin('equipment', 'equipment.id', 'dispatches.equipmentId')
    .select(['dispatches.id as dispatchId', 'sites.name as siteName', 'equipment.kind', 'equipment.tonnage'])
    .where('dispatches.status', '<>', 'cancelled')
    .limit(MAX_TASKS_PER_SOURCE);
}
