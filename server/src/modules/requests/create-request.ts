import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import { createFieldError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { selectCompanySites } from './access.js';
import { assessUnit, type MatchCriteria } from './candidate.js';
import { DEFAULT_TERMS, isSignalmanDefault } from './default-terms.js';
import { getRequest } from './get-request.js';
import { findCandidates } from './matching.js';
import { widenRadiusToReach } from './radius.js';
import { candidateQuerySchema, type CreatedRequest, type RequestInput } from './schemas.js';

/** An unlisted unit leaves the radius alone, so that its distance is not revealed. */
async function chooseRadius(context: AppContext, criteria: MatchCriteria, equipmentId?: string): Promise<number> {
  if (!equipmentId) return criteria.radiusKm;
  const { unit, exclusionReason } = await assessUnit(context, criteria, equipmentId);
  if (exclusionReason === 'unitNotListed') return criteria.radiusKm;
  return widenRadiusToReach(criteria.radiusKm, unit.distanceKm);
}

export async function createRequest(
  context: AppContext,
  user: CurrentUser,
  { capacity, ...input }: RequestInput,
): Promise<CreatedRequest> {
  const today = getToday(context.clock);
  if (input.startDate < today) {
    throw createFieldError('startDate', 'dateInPast', `startDate ${input.startDate} is before ${today}.`);
  }

  return runInTransaction(context.db, async (transaction) => {
    const transactionContext = { ...context, db: transaction };
    // The lock keeps the site from being deleted before this request is visible to that deletion.
    const site = await selectCompanySites(transaction, user)
      .where('id', '=', input.siteId)
      .forShare()
      .executeTakeFirst();
    if (!site) throw createFieldError('siteId', 'siteNotFound', `Site ${input.siteId} was not found.`);

    const values = { ...input, companyId: user.companyId, tonnage: capacity };
    const criteria = { ...values, lat: site.lat, lng: site.lng };
    const radiusKm = await chooseRadius(transactionContext, criteria, input.preferredEquipmentId);
    const { id } = await transaction
      .insertInto('dispatchRequests')
      .values({
        ...values,
        requesterId: user.id,
        radiusKm,
        signalman: input.signalman ?? isSignalmanDefault(input.kind),
        transportFee: input.transportFee ?? DEFAULT_TERMS.transportFee,
        createdAt: context.clock.getNow(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();

    return {
      ...(await getRequest(transactionContext, user, id)),
      candidates: await findCandidates(transactionContext, { ...criteria, radiusKm }, candidateQuerySchema.parse({})),
    };
  });
}
