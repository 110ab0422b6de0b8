import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.js';
import type { DB, Dispatches, DispatchSide } from '../../db/generated/schema.js';
import { ApiError, createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';

export type DispatchRow = Selectable<Dispatches>;
export type DispatchActor = DispatchSide | 'approver';
type DispatchUser = Pick<CurrentUser, 'id' | 'companyId' | 'roles'>;

interface DispatchAccess {
  /** Whose view the caller has. Every member of the requester's company has that side, and one account can have both. */
  sides: DispatchSide[];
  /** What the caller may act as: the requester's side acts only through its roles. */
  actors: DispatchActor[];
}

export type AccessibleDispatch = DispatchRow & DispatchAccess;

/** A predicate on the table `dispatches`: true for the rows that `user` may see. */
export function isDispatchParty(user: Pick<CurrentUser, 'id' | 'companyId'>): RawBuilder<boolean> {
  return sql`(dispatches.supplier_id = ${user.id} or dispatches.requester_company_id = ${user.companyId})`;
}

export function getDispatchAccess(
  user: DispatchUser,
  dispatch: Pick<DispatchRow, 'supplierId' | 'requesterCompanyId'>,
): DispatchAccess {
  const sides: DispatchSide[] = [];
  const actors: DispatchActor[] = [];
  if (dispatch.requesterCompanyId === user.companyId) {
    sides.push('requester');
    actors.push(...user.roles.filter((role) => role !== 'supplier'));
  }
  if (dispatch.supplierId === user.id) {
    sides.push('supplier');
    actors.push('supplier');
  }
  return { sides, actors };
}

/** Throws 403 unless the caller may act as `actor` on the dispatch. */
export function requireActor(dispatch: AccessibleDispatch, actor: DispatchActor): void {
  if (dispatch.actors.includes(actor)) return;
  throw new ApiError('forbidden', `This operation requires the ${actor} of dispatch ${dispatch.id}.`);
}

export function requireNotCancelled({ id, status }: Pick<DispatchRow, 'id' | 'status'>): void {
  if (status === 'cancelled') throw new ApiError('invalidTransition', `Dispatch ${id} is cancelled.`);
}

export function getOppositeSide(side: DispatchSide): DispatchSide {
  return side === 'requester' ? 'supplier' : 'requester';
}

/** Returns the side that the caller acts for, which is the requester's for an account with both. Throws 403 for none. */
export function getActingSide({ actors }: DispatchAccess): DispatchSide {
  const side = actors.find((actor) => actor !== 'approver');
  if (!side) throw new ApiError('forbidden', "Only the dispatch's supplier or a requester of its company may do this.");
  return side;
}

async function loadDispatch(
  query: SelectQueryBuilder<DB, 'dispatches', object>,
  user: DispatchUser,
  dispatchId: string,
): Promise<AccessibleDispatch> {
  const dispatch = await query.selectAll().where('id', '=', dispatchId).where(isDispatchParty(user)).executeTakeFirst();
  if (!dispatch) throw createNotFoundError('Dispatch', dispatchId);
  return { ...dispatch, ...getDispatchAccess(user, dispatch) };
}

/** Throws 404 unless `user` is a party. */
export function getDispatchForUser(db: Database, user: DispatchUser, dispatchId: string): Promise<AccessibleDispatch> {
  return loadDispatch(db.selectFrom('dispatches'), user, dispatchId);
}

/** Throws 404 unless `user` is a party. The lock serialises changes to the dispatch's terms, documents and reports. */
export function lockDispatchForUser(
  transaction: Database,
  user: DispatchUser,
  dispatchId: string,
): Promise<AccessibleDispatch> {
  return loadDispatch(transaction.selectFrom('dispatches').forNoKeyUpdate(), user, dispatchId);
}
