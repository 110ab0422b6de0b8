import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { ApiError, createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { requireBizRegNo } from '../companies/biz-reg-no.js';
import { getRequestForUser } from '../requests/access.js';
import { listLabels, requireCandidateUnit } from '../requests/candidate.js';
import { getRequest } from '../requests/get-request.js';
import type { RequestDetail } from '../requests/schemas.js';
import { lockRequest, transitionRequest } from '../requests/transitions.js';
import { enqueueOfferMail } from './mail.js';
import type { OfferInput } from './schemas.js';
import { getLapseTime } from './status.js';

/** Waits for any acceptance by the unit's owner or change to the unit, so that neither misses the new offer. */
async function lockUnitAndOwner(transaction: Database, equipmentId: string): Promise<void> {
  const unit = transaction.selectFrom('equipment').select('ownerUserId').where('id', '=', equipmentId);
  const owner = await transaction.selectFrom('users').select('id').where('id', '=', unit).forShare().executeTakeFirst();
  if (!owner) throw createNotFoundError('Equipment', equipmentId);
  await unit.forShare().execute();
}

/** Sending is the requester's signature. It reserves nothing. */
export function sendOffer(
  context: AppContext,
  user: CurrentUser,
  requestId: string,
  { equipmentId, dailyRate, confirmedLabels }: OfferInput,
): Promise<RequestDetail> {
  return runInTransaction(context.db, async (transaction) => {
    const transactionContext = { ...context, db: transaction };
    const { lat, lng } = await getRequestForUser(transaction, user, requestId);
    await requireBizRegNo(transaction, user.companyId);
    await lockUnitAndOwner(transaction, equipmentId);
    const request = await lockRequest(context, transaction, requestId);
    if (request.openOffer) throw new ApiError('offerAlreadyOpen', `Request ${requestId} already has an open offer.`);
    await transitionRequest(transaction, request, 'sendOffer');

    const criteria = { ...request, lat, lng };
    const unit = await requireCandidateUnit(transactionContext, criteria, equipmentId);
    if (!unit.operatorId) {
      throw new ApiError('noEligibleOperator', `Equipment ${equipmentId} has no eligible operator.`);
    }
    const unconfirmedLabels = listLabels(unit, criteria).filter((label) => !confirmedLabels.includes(label));
    if (unconfirmedLabels.length > 0) {
      throw new ApiError('labelsNotConfirmed', `confirmedLabels lacks ${unconfirmedLabels.join(', ')}.`);
    }

    const sentAt = context.clock.getNow();
    const offer = await transaction
      .insertInto('offers')
      .values({
        requestId,
        equipmentId,
        operatorId: unit.operatorId,
        supplierId: unit.ownerUserId,
        senderId: user.id,
        dailyRate: dailyRate ?? request.offeredRate,
        sentAt,
        lapsesAt: getLapseTime(sentAt, request),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await enqueueOfferMail(context, transaction, 'offerSent', offer.id);
    return getRequest(transactionContext, user, requestId);
  });
}
