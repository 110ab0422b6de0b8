import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { DB, Equipment } from '../../db/generated/schema.js';
import { formatCapacity } from '../../domain/equipment.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { readPage, type Page, type PageQuery } from '../../http/pagination.js';
import { isOperatorQualifiedFor } from '../operators/eligible-operators.js';
import { addQualifications } from '../qual-docs/current-documents.js';
import { hasActiveDispatch } from '../qual-docs/subjects.js';
import type { FleetSummary, OwnEquipment } from './schemas.js';

type EquipmentRow = Selectable<Equipment> & { hasActiveDispatch: boolean; hasOperator: boolean };

const hasOperator = sql<boolean>`exists (
  select from operators
  where operators.owner_user_id = equipment.owner_user_id and ${isOperatorQualifiedFor(sql.ref('equipment.kind'))}
)`;

function selectOwnEquipment(db: Database, user: CurrentUser): SelectQueryBuilder<DB, 'equipment', EquipmentRow> {
  return db
    .selectFrom('equipment')
    .selectAll()
    .select([hasActiveDispatch('equipment').as('hasActiveDispatch'), hasOperator.as('hasOperator')])
    .where('ownerUserId', '=', user.id)
    .where('deletedAt', 'is', null);
}

function buildOwnEquipment(context: AppContext, rows: EquipmentRow[]): Promise<OwnEquipment[]> {
  const rowsWithCapacity = rows.map((row) => ({ ...row, capacity: formatCapacity(row.tonnage) }));
  return addQualifications(context.db, 'equipment', rowsWithCapacity, getToday(context.clock));
}

export async function listOwnEquipment(
  context: AppContext,
  user: CurrentUser,
  query: PageQuery,
): Promise<Page<OwnEquipment>> {
  const page = await readPage(selectOwnEquipment(context.db, user), query, {
    table: 'equipment',
    timestampColumn: 'createdAt',
    direction: 'desc',
  });
  return { ...page, items: await buildOwnEquipment(context, page.items) };
}

export async function getOwnEquipment(context: AppContext, user: CurrentUser, id: string): Promise<OwnEquipment> {
  const rows = await selectOwnEquipment(context.db, user).where('id', '=', id).execute();
  const [equipment] = await buildOwnEquipment(context, rows);
  if (!equipment) throw createNotFoundError('Equipment', id);
  return equipment;
}

async function countOwnRows(db: Database, table: 'equipment' | 'operators', user: CurrentUser): Promise<number> {
  const { rowCount } = await db
    .selectFrom(table)
    .select((builder) => builder.fn.countAll<number>().as('rowCount'))
    .where('ownerUserId', '=', user.id)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return rowCount;
}

export async function getFleetSummary({ db }: AppContext, user: CurrentUser): Promise<FleetSummary> {
  return {
    equipmentCount: await countOwnRows(db, 'equipment', user),
    operatorCount: await countOwnRows(db, 'operators', user),
  };
}
