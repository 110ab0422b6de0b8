import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { CurrentUser } from '../../http/authentication.js';
import { withdrawOpenOffers } from '../offers/withdraw-offers.js';
import { UNMATCHED_STATUSES } from './status.js';
import { lockRequest, transitionRequest, withdrawOpenOffer, type LockedRequest } from './transitions.js';

export async function cancelLockedRequest(
  context: AppContext,
  transaction: Database,
  lockedRequest: LockedRequest,
): Promise<void> {
  const request = await withdrawOpenOffer(context, transaction, lockedRequest, 'requestCancelled');
  await transitionRequest(transaction, request, 'cancel', { cancelledAt: context.clock.getNow() });
}

async function cancelUnmatchedRequests(
  context: AppContext,
  transaction: Database,
  filter: { siteId: string } | { requesterId: string; companyId: string },
): Promise<void> {
  const rows = await transaction
    .selectFrom('dispatchRequests')
    .select('id')
    .where((builder) => builder.and(filter))
    .where('status', 'in', UNMATCHED_STATUSES)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  for (const { id } of rows) {
    const request = await lockRequest(context, transaction, id);
    if (request.status !== 'expired') await cancelLockedRequest(context, transaction, request);
  }
}

/** Cancels the site's unmatched requests and withdraws their offers. */
export function cancelRequestsOfSite(context: AppContext, transaction: Database, siteId: string): Promise<void> {
  return cancelUnmatchedRequests(context, transaction, { siteId });
}

/**
 * Withdraws the offers that the user has received or signed, and cancels the unmatched requests that they made. The
 * requests of a company that they have left are that company's, and stay open.
 */
export async function closeOpenWorkOfUser(
  context: AppContext,
  transaction: Database,
  user: CurrentUser,
): Promise<void> {
  await withdrawOpenOffers(context, transaction, { supplierId: user.id });
  await cancelUnmatchedRequests(context, transaction, { requesterId: user.id, companyId: user.companyId });
  await withdrawOpenOffers(context, transaction, { senderId: user.id }, 'byRequester');
}
