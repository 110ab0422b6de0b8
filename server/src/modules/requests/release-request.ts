import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { lockRequest, transitionRequest } from './transitions.js';

/** For a dispatch that its supplier cancelled: the requester can pick another unit. */
export async function reopenRequest(context: AppContext, transaction: Database, requestId: string): Promise<void> {
  const request = await lockRequest(context, transaction, requestId);
  await transitionRequest(transaction, request, 'reopen', {
    reopenedAt: context.clock.getNow(),
    preferredEquipmentId: null,
  });
}

/** For a dispatch that the requester's side cancelled. */
export async function cancelMatchedRequest(
  context: AppContext,
  transaction: Database,
  requestId: string,
): Promise<void> {
  const request = await lockRequest(context, transaction, requestId);
  await transitionRequest(transaction, request, 'cancelMatched', { cancelledAt: context.clock.getNow() });
}
