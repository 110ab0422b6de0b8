import type { Selectable } from 'kysely';
import type { DispatchRequests, RequestStatus } from '../../db/generated/schema.js';
import { addCalendarDays, getSeoulInstant } from '../../domain/calendar.js';
import type { StatusMachine } from '../../domain/status-machine.js';

export type RequestRow = Selectable<DispatchRequests>;

export type RequestAction =
  | 'sendOffer'
  | 'widenRadius'
  | 'withdrawOffer'
  | 'cancel'
  | 'releaseOffer'
  | 'match'
  | 'expire'
  | 'reopen'
  | 'cancelMatched';
type RequestActor = 'requester' | 'system';

export const UNMATCHED_STATUSES: RequestStatus[] = ['open', 'offered'];

export const REQUEST_MACHINE: StatusMachine<RequestAction, RequestStatus, RequestActor> = {
  sendOffer: { from: ['open'], to: 'offered', by: ['requester'] },
  widenRadius: { from: ['open'], to: 'open', by: ['requester'] },
  withdrawOffer: { from: ['offered'], to: 'open', by: ['requester'] },
  cancel: { from: UNMATCHED_STATUSES, to: 'cancelled', by: ['requester', 'system'] },
  releaseOffer: { from: ['offered'], to: 'open', by: ['system'] },
  match: { from: ['offered'], to: 'matched', by: ['system'] },
  expire: { from: ['open'], to: 'expired', by: ['system'] },
  reopen: { from: ['matched'], to: 'open', by: ['system'] },
  cancelMatched: { from: ['matched'], to: 'cancelled', by: ['system'] },
};

/** The end of the start date in Seoul. */
export function getExpiryTime({ startDate }: { startDate: string }): Date {
  return getSeoulInstant(addCalendarDays(startDate, 1), '00:00');
}

/** The status at `now`, whether or not the job that stores a lapse or an expiry has run. */
export function getCurrentRequestStatus(
  request: Pick<RequestRow, 'status' | 'startDate'>,
  hasOpenOffer: boolean,
  now: Date,
): RequestStatus {
  if (!UNMATCHED_STATUSES.includes(request.status)) return request.status;
  if (getExpiryTime(request) <= now) return 'expired';
  return hasOpenOffer ? 'offered' : 'open';
}
