import type { Updateable } from 'kysely';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import type { DispatchRequests, Offers, WithdrawalReason } from '../../db/generated/schema.js';
import { applyTransition } from '../../domain/status-machine.js';
import { ApiError } from '../../http/api-error.js';
import { getCurrentOfferStatus, OFFER_MACHINE, type OfferAction, type OfferRow } from '../offers/status.js';
import { getExpiryTime, REQUEST_MACHINE, type RequestAction, type RequestRow } from './status.js';

// An offer changes only while its request's row is locked, so that lock guards both.

export interface LockedRequest extends RequestRow {
  openOffer: OfferRow | undefined;
}

/** The caller has already checked who is acting. Throws 409 for a transition that is not declared. */
export async function transitionRequest(
  transaction: Database,
  request: RequestRow,
  action: RequestAction,
  changes: Updateable<DispatchRequests> = {},
): Promise<RequestRow> {
  if (request.status === 'expired') {
    throw new ApiError('requestExpired', `Request ${request.id} expired after ${request.startDate}.`);
  }
  const status = applyTransition(REQUEST_MACHINE, action, request.status, REQUEST_MACHINE[action].by);
  return transaction
    .updateTable('dispatchRequests')
    .set({ ...changes, status })
    .where('id', '=', request.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The caller has already checked who is acting. Throws 409 for a transition that is not declared. */
export async function transitionOffer(
  transaction: Database,
  offer: OfferRow,
  action: OfferAction,
  changes: Updateable<Offers> = {},
): Promise<void> {
  const status = applyTransition(OFFER_MACHINE, action, offer.status, OFFER_MACHINE[action].by);
  await transaction
    .updateTable('offers')
    .set({ ...changes, status })
    .where('id', '=', offer.id)
    .execute();
}

/** Locks in id order. A transaction that changes several requests calls this first, to prevent deadlocks. */
export async function lockRequestRows(transaction: Database, requestIds: string[]): Promise<void> {
  await transaction
    .selectFrom('dispatchRequests')
    .select('id')
    .where((builder) => builder('id', '=', builder.fn.any(builder.val(requestIds))))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Locks the request, and first stores any lapse or expiry that is due. */
export async function lockRequest(
  context: AppContext,
  transaction: Database,
  requestId: string,
): Promise<LockedRequest> {
  let request = await transaction
    .selectFrom('dispatchRequests')
    .selectAll()
    .where('id', '=', requestId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const sentOffer = await transaction
    .selectFrom('offers')
    .selectAll()
    .where((builder) => builder.and({ requestId, status: 'sent' }))
    .executeTakeFirst();

  const now = context.clock.getNow();
  if (sentOffer) {
    if (getCurrentOfferStatus(sentOffer, now) === 'sent') return { ...request, openOffer: sentOffer };
    await transitionOffer(transaction, sentOffer, 'lapse');
    request = await transitionRequest(transaction, request, 'releaseOffer');
  }
  if (request.status === 'open' && getExpiryTime(request) <= now) {
    request = await transitionRequest(transaction, request, 'expire');
  }
  return { ...request, openOffer: undefined };
}

/** Withdraws the request's open offer, if it has one, and returns the request as it then is. */
export async function withdrawOpenOffer(
  context: AppContext,
  transaction: Database,
  request: LockedRequest,
  withdrawalReason: WithdrawalReason,
): Promise<RequestRow> {
  if (!request.openOffer) return request;
  const respondedAt = context.clock.getNow();
  await transitionOffer(transaction, request.openOffer, 'withdraw', { withdrawalReason, respondedAt });
  return transitionRequest(transaction, request, 'releaseOffer');
}

/** Locking a request stores what is due. One transaction per request keeps each lock short. */
export async function storeDueTransitions(context: AppContext, rows: { requestId: string }[]): Promise<void> {
  for (const { requestId } of rows) {
    await runInTransaction(context.db, (transaction) => lockRequest(context, transaction, requestId));
  }
}
