import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { ApiError, createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { selectCompanyRequests } from '../requests/access.js';
import { changeRequest } from '../requests/change-request.js';
import type { RequestDetail } from '../requests/schemas.js';
import { lockRequest, transitionOffer, transitionRequest, withdrawOpenOffer } from '../requests/transitions.js';
import { getIncomingOffer, getIncomingOfferRow } from './incoming-offers.js';
import { enqueueOfferMail } from './mail.js';
import type { OfferDetail } from './schemas.js';
import type { OfferRow } from './status.js';

/** Call it with the offer's request locked. Throws 409, with a code that says why, unless the offer is open. */
export async function requireOpenOffer(transaction: Database, offerId: string): Promise<OfferRow> {
  const offer = await transaction.selectFrom('offers').selectAll().where('id', '=', offerId).executeTakeFirstOrThrow();
  if (offer.status === 'sent') return offer;

  const detail = `Offer ${offerId} is ${offer.status}.`;
  if (offer.status === 'lapsed') throw new ApiError('offerLapsed', detail);
  if (offer.status === 'withdrawn') throw new ApiError('offerWithdrawn', detail);
  throw new ApiError('invalidTransition', detail);
}

export async function declineOffer(context: AppContext, user: CurrentUser, offerId: string): Promise<OfferDetail> {
  const { requestId } = await getIncomingOfferRow(context.db, user, offerId);
  await runInTransaction(context.db, async (transaction) => {
    const request = await lockRequest(context, transaction, requestId);
    const offer = await requireOpenOffer(transaction, offerId);
    await transitionOffer(transaction, offer, 'decline', { respondedAt: context.clock.getNow() });
    await transitionRequest(transaction, request, 'releaseOffer');
    await enqueueOfferMail(context, transaction, 'offerDeclined', offerId);
  });
  return getIncomingOffer(context, user, offerId);
}

export async function withdrawOffer(context: AppContext, user: CurrentUser, offerId: string): Promise<RequestDetail> {
  const offerRequest = await selectCompanyRequests(context.db, user)
    .innerJoin('offers', 'offers.requestId', 'dispatchRequests.id')
    .where('offers.id', '=', offerId)
    .executeTakeFirst();
  if (!offerRequest) throw createNotFoundError('Offer', offerId);

  return changeRequest(context, user, offerRequest.id, async (transaction, request) => {
    await requireOpenOffer(transaction, offerId);
    await withdrawOpenOffer(context, transaction, request, 'byRequester');
  });
}
