import type { OfferStatus } from '../../db/generated/schema.js';
import { isOfferOpen } from '../offers/status.js';
import { UNMATCHED_STATUSES } from '../requests/status.js';
import type { Task } from './schemas.js';
import { MAX_TASKS_PER_SOURCE, type TaskQuery } from './task-source.js';

/** By the status of a request's latest offer. A `sent` offer is here only once it is past `lapsesAt`. */
const PICK_REASONS = {
  sent: 'lapsed',
  lapsed: 'lapsed',
  declined: 'declined',
  withdrawn: 'unavailable',
  accepted: 'cancelled',
} as const satisfies Record<OfferStatus, string>;

export async function listOfferTasks({ db, user, now }: TaskQuery): Promise<Task[]> {
  const rows = await db
    .selectFrom('offers')
    .innerJoin('dispatchRequests', 'dispatchRequests.id', 'offers.requestId')
    .innerJoin('sites', 'sites.id', 'dispatchRequests.siteId')
    .innerJoin('equipment', 'equipment.id', 'offers.equipmentId')
    .select(['offers.id as offerId', 'lapsesAt', 'sites.name as siteName', 'equipment.kind', 'equipment.tonnage'])
    .where('supplierId', '=', user.id)
    .where(isOfferOpen(now))
    .orderBy('lapsesAt')
    .limit(MAX_TASKS_PER_SOURCE)
    .execute();
  return rows.map((row) => ({ ...row, type: 'answerOffer', id: `answerOffer:${row.offerId}` }));
}

/** The company's requests whose latest offer ended without a dispatch, other than by the requester's own withdrawal. */
export async function listPickAnotherUnitTasks({ db, user, now, today }: TaskQuery): Promise<Task[]> {
  const rows = await db
    .selectFrom('dispatchRequests')
    .innerJoin('sites', 'sites.id', 'dispatchRequests.siteId')
    .innerJoinLateral(
      (builder) =>
        builder
          .selectFrom('offers')
          .select(['offers.id', 'offers.status', 'lapsesAt', 'withdrawalReason'])
          .whereRef('requestId', '=', 'dispatchRequests.id')
          .orderBy('sentAt', 'desc')
          .limit(1)
          .as('offer'),
      (join) => join.onTrue(),
    )
    .select(['dispatchRequests.id as requestId', 'sites.name as siteName', 'kind', 'tonnage'])
    .select(['offer.id as offerId', 'offer.status'])
    .where('dispatchRequests.companyId', '=', user.companyId)
    .where('dispatchRequests.status', 'in', UNMATCHED_STATUSES)
    .where('startDate', '>=', today)
    .where((builder) => builder('offer.status', '<>', 'sent').or('lapsesAt', '<=', now))
    .where('withdrawalReason', 'is distinct from', 'byRequester')
    .orderBy('startDate')
    .limit(MAX_TASKS_PER_SOURCE)
    .execute();
  return rows.map(({ offerId, status, ...row }) => ({
    ...row,
    type: 'pickAnotherUnit',
    id: `pickAnotherUnit:${offerId}`,
    reason: PICK_REASONS[status],
  }));
}
