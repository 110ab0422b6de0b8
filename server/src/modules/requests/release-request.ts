import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { DateRange } from '../../domain/calendar.js';
import { lockRequest, transitionRequest } from './transitions.js';

/** For a dispatch that its supplier cancelled. The request takes the dispatch's dates, which a revision may have moved. */
export async function reopenRequest(
  context: AppContext,
  transaction: Database,
  { requestId, startDate, endDate }: DateRange & { requestId: string },
): Promise<void> {
  const request = await lockRequest(context, transaction, requestId);
  await transitionRequest(transaction, request, 'reopen', {
    startDate,
    endDate,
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
