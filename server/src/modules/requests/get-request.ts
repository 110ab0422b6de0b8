import type { AppContext } from '../../context.js';
import type { RequestStatus } from '../../db/generated/schema.js';
import { formatCapacity } from '../../domain/equipment.js';
import { listAllowedActions } from '../../domain/status-machine.js';
import type { CurrentUser } from '../../http/authentication.js';
import { getCurrentOfferStatus } from '../offers/status.js';
import { getRequestForUser, type RequestWithSite } from './access.js';
import { assessUnit, buildCandidate, getUnavailableReason } from './candidate.js';
import { listWiderRadii } from './radius.js';
import { requesterActionSchema, type RequestDetail, type SentOffer } from './schemas.js';
import { getCurrentRequestStatus, REQUEST_MACHINE, UNMATCHED_STATUSES } from './status.js';
import { buildTimeline } from './timeline.js';

async function listSentOffers(context: AppContext, requestId: string): Promise<SentOffer[]> {
  const rows = await context.db
    .selectFrom('offers')
    .innerJoin('equipment', 'equipment.id', 'offers.equipmentId')
    .innerJoin('companies', 'companies.id', 'equipment.companyId')
    .leftJoin('dispatches', 'dispatches.offerId', 'offers.id')
    .selectAll('offers')
    .select(['equipment.kind', 'equipment.model', 'equipment.tonnage'])
    .select(['companies.name as supplierName', 'dispatches.id as dispatchId'])
    .where('offers.requestId', '=', requestId)
    .orderBy('offers.sentAt', 'desc')
    .execute();
  const now = context.clock.getNow();
  return rows.map((row) => ({
    ...row,
    capacity: formatCapacity(row.tonnage),
    status: getCurrentOfferStatus(row, now),
  }));
}

async function findPreferredUnit(
  context: AppContext,
  request: RequestWithSite,
  offers: SentOffer[],
): Promise<RequestDetail['preferredUnit']> {
  const equipmentId = request.preferredEquipmentId;
  const hasHadOffer = offers.some((offer) => offer.equipmentId === equipmentId);
  if (!equipmentId || hasHadOffer || request.status !== 'open') return null;

  const assessment = await assessUnit(context, request, equipmentId);
  const unavailableReason = getUnavailableReason(assessment);
  return { candidate: unavailableReason ? null : buildCandidate(assessment.unit, request), unavailableReason };
}

function listRequesterActions(user: CurrentUser, status: RequestStatus): RequestDetail['allowedActions'] {
  if (!user.roles.includes('requester')) return [];
  if (!UNMATCHED_STATUSES.includes(status)) return ['requestAgain'];
  return listAllowedActions(REQUEST_MACHINE, status, ['requester']).map((action) =>
    requesterActionSchema.parse(action),
  );
}

export async function getRequest(context: AppContext, user: CurrentUser, requestId: string): Promise<RequestDetail> {
  const storedRequest = await getRequestForUser(context.db, user, requestId);
  const offers = await listSentOffers(context, requestId);
  const hasOpenOffer = offers.some((offer) => offer.status === 'sent');
  const status = getCurrentRequestStatus(storedRequest, hasOpenOffer, context.clock.getNow());
  const request = { ...storedRequest, status };
  return {
    ...request,
    capacity: formatCapacity(request.tonnage),
    widerRadiiKm: listWiderRadii(request.radiusKm),
    preferredUnit: await findPreferredUnit(context, request, offers),
    offers,
    timeline: buildTimeline(request, offers),
    allowedActions: listRequesterActions(user, status),
  };
}
