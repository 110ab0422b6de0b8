import type { Selectable, SelectQueryBuilder } from 'kysely';
import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { DB, Operators } from '../../db/generated/schema.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { readPage, type Page, type PageQuery } from '../../http/pagination.js';
import { addQualifications } from '../qual-docs/current-documents.js';
import { hasActiveDispatch } from '../qual-docs/subjects.js';
import type { OwnOperator } from './schemas.js';

type OperatorRow = Selectable<Operators> & { hasActiveDispatch: boolean };

function selectOwnOperators(db: Database, user: CurrentUser): SelectQueryBuilder<DB, 'operators', OperatorRow> {
  return db
    .selectFrom('operators')
    .selectAll()
    .select(hasActiveDispatch('operator').as('hasActiveDispatch'))
    .where('ownerUserId', '=', user.id)
    .where('deletedAt', 'is', null);
}

export async function listOwnOperators(
  { db, clock }: AppContext,
  user: CurrentUser,
  query: PageQuery,
): Promise<Page<OwnOperator>> {
  const page = await readPage(selectOwnOperators(db, user), query, {
    table: 'operators',
    timestampColumn: 'createdAt',
    direction: 'desc',
  });
  return { ...page, items: await addQualifications(db, 'operator', page.items, getToday(clock)) };
}

export async function getOwnOperator({ db, clock }: AppContext, user: CurrentUser, id: string): Promise<OwnOperator> {
  const rows = await selectOwnOperators(db, user).where('id', '=', id).execute();
  const [operator] = await addQualifications(db, 'operator', rows, getToday(clock));
  if (!operator) throw createNotFoundError('Operator', id);
  return operator;
}
