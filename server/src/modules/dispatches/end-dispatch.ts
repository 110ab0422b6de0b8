import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { getEarlierDate } from '../../domain/calendar.js';
import { applyTransition } from '../../domain/status-machine.js';
import { ApiError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { releaseBookings, trimBookings } from '../availability/bookings.js';
import { recallApprovalRequests } from '../documents/status.js';
import { cancelMatchedRequest, reopenRequest } from '../requests/release-request.js';
import { lockRequestRows } from '../requests/transitions.js';
import {
  getActingSide,
  getDispatchForUser,
  getOppositeSide,
  lockDispatchForUser,
  type AccessibleDispatch,
} from './access.js';
import { lapseRevisions } from './close-revision.js';
import { notifySide, type DispatchNotice } from './mail.js';
import { createNotice } from './notices.js';
import { DISPATCH_MACHINE } from './status.js';

/** Stores the `status` and `endDate` of `dispatch` with who ended it and why, and tells the other side. */
async function recordEnding(
  context: AppContext,
  transaction: Database,
  dispatch: AccessibleDispatch,
  notice: DispatchNotice,
): Promise<void> {
  const { status, endDate } = dispatch;
  const endedBy = getActingSide(dispatch);
  await transaction
    .updateTable('dispatches')
    .set({ status, endDate, endedBy, endedAt: context.clock.getNow(), endReason: notice.reason })
    .where('id', '=', dispatch.id)
    .execute();
  await lapseRevisions(context, transaction, [dispatch.id]);
  await notifySide(context, transaction, { dispatch, side: getOppositeSide(endedBy) }, notice);
}

/** Allowed before the start date. A supplier's cancellation reopens the request. */
export function cancelDispatch(
  context: AppContext,
  user: CurrentUser,
  dispatchId: string,
  reason: string,
): Promise<void> {
  return runInTransaction(context.db, async (transaction) => {
    const { requestId } = await getDispatchForUser(transaction, user, dispatchId);
    await lockRequestRows(transaction, [requestId]);
    const dispatch = await lockDispatchForUser(transaction, user, dispatchId);
    const status = applyTransition(DISPATCH_MACHINE, 'cancel', dispatch.status, dispatch.actors);
    if (getToday(context.clock) >= dispatch.startDate) {
      throw new ApiError('dispatchAlreadyStarted', `Cancellation is possible only before ${dispatch.startDate}.`);
    }

    await recordEnding(context, transaction, { ...dispatch, status }, createNotice('dispatchCancelled', reason));
    await releaseBookings(transaction, dispatchId);
    await recallApprovalRequests(transaction, { dispatchId });
    if (getActingSide(dispatch) === 'supplier') await reopenRequest(context, transaction, dispatch);
    else await cancelMatchedRequest(context, transaction, requestId);
  });
}

/** Allowed from the start date. Today becomes the last day, and the remaining dates are freed. */
export function finishDispatchEarly(
  context: AppContext,
  user: CurrentUser,
  dispatchId: string,
  reason: string | null,
): Promise<void> {
  return runInTransaction(context.db, async (transaction) => {
    const dispatch = await lockDispatchForUser(transaction, user, dispatchId);
    const status = applyTransition(DISPATCH_MACHINE, 'finishEarly', dispatch.status, dispatch.actors);
    const today = getToday(context.clock);
    if (today < dispatch.startDate) {
      throw new ApiError('dispatchNotStarted', `Finishing early is possible only from ${dispatch.startDate}.`);
    }

    const finishedDispatch = { ...dispatch, status, endDate: getEarlierDate(today, dispatch.endDate) };
    await recordEnding(context, transaction, finishedDispatch, createNotice('dispatchFinishedEarly', reason));
    await trimBookings(transaction, dispatchId, finishedDispatch);
  });
}
