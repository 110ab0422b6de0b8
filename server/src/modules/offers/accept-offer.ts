import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { lockUnitAndOperator } from '../availability/bookings.js';
import { createDispatch } from '../dispatches/create-dispatch.js';
import { renderPendingDocuments } from '../documents/render-documents.js';
import { listEligibleOperators } from '../operators/eligible-operators.js';
import { selectRequests } from '../requests/access.js';
import { requireCandidateUnit } from '../requests/candidate.js';
import { lockRequest, transitionOffer, transitionRequest } from '../requests/transitions.js';
import { lockOverlappingRequests, withdrawClashingOffers } from './clashing-offers.js';
import { requireOpenOffer } from './close-offer.js';
import { getIncomingOfferRow, type IncomingOfferRow } from './incoming-offers.js';
import { enqueueOfferMail } from './mail.js';
import type { Acceptance, AcceptanceInput } from './schemas.js';

/** An acceptance runs dozens of statements. Several at once would take the CPU and the pool from other requests. */
const MAX_CONCURRENT_ACCEPTANCES = 1;
const limitAcceptances = pLimit(MAX_CONCURRENT_ACCEPTANCES);
/** Well below the app's request timeout of 15 s, which would report a committed acceptance as failed. */
const MAX_RENDERING_WAIT_MS = 8000;

/**
 * The users' lock makes a supplier's acceptances run one at a time, which covers every offer that can clash, and holds
 * back the deletion of their accounts. The other locks hold back edits to the rows that the contract is made from.
 */
async function lockContractRows(transaction: Database, offer: IncomingOfferRow, operatorId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [offer.supplierId, offer.requesterId, offer.senderId])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await transaction.selectFrom('sites').select('id').where('id', '=', offer.siteId).forShare().execute();
  await lockUnitAndOperator(transaction, { ...offer, operatorId });
}

async function recheckSupply(context: AppContext, offer: IncomingOfferRow, operatorId: string): Promise<void> {
  const request = await selectRequests(context.db)
    .where('dispatchRequests.id', '=', offer.requestId)
    .executeTakeFirstOrThrow();
  await requireCandidateUnit(context, request, offer.equipmentId);

  const operators = await listEligibleOperators(context, context.db, offer);
  if (!operators.some((operator) => operator.id === operatorId)) {
    throw new ApiError('operatorNotEligible', `Operator ${operatorId} is not verified, licensed and free.`);
  }
}

/** `context.db` is the transaction. Returns the dispatch's id. */
async function recordAcceptance(
  context: AppContext,
  user: CurrentUser,
  offerId: string,
  input: AcceptanceInput,
): Promise<string> {
  const transaction = context.db;
  const unlockedOffer = await getIncomingOfferRow(transaction, user, offerId);
  const operatorId = input.operatorId ?? unlockedOffer.operatorId;
  await lockContractRows(transaction, unlockedOffer, operatorId);

  const offer = await getIncomingOfferRow(transaction, user, offerId);
  // A repetition, after a lost response, gets the first result.
  if (offer.dispatchId && offer.operatorId === operatorId) return offer.dispatchId;

  const overlappingRequestIds = await lockOverlappingRequests(transaction, offer);
  const request = await lockRequest(context, transaction, offer.requestId);
  const openOffer = await requireOpenOffer(transaction, offerId);
  await recheckSupply(context, offer, operatorId);

  await transitionOffer(transaction, openOffer, 'accept', { operatorId, respondedAt: context.clock.getNow() });
  await transitionRequest(transaction, request, 'match');
  const dispatchId = await createDispatch(context, transaction, { offerId, operatorId });
  await withdrawClashingOffers(context, transaction, overlappingRequestIds);
  await enqueueOfferMail(context, transaction, 'offerAccepted', offerId);
  return dispatchId;
}

/** Accepting is the supplier's signature. Returns the id of the dispatch, whose PDFs are still pending. */
export function commitAcceptance(
  context: AppContext,
  user: CurrentUser,
  offerId: string,
  input: AcceptanceInput,
): Promise<string> {
  return runInTransaction(context.db, (transaction) =>
    recordAcceptance({ ...context, db: transaction }, user, offerId, input),
  );
}

/** The PDFs are rendered after the commit, so that no lock waits for them. */
export async function acceptOffer(
  context: AppContext,
  user: CurrentUser,
  offerId: string,
  input: AcceptanceInput,
): Promise<Acceptance> {
  const dispatchId = await limitAcceptances(() => commitAcceptance(context, user, offerId, input));
  const deadline = setTimeout(MAX_RENDERING_WAIT_MS, undefined, { ref: false });
  await Promise.race([renderPendingDocuments(context, dispatchId), deadline]);
  return { dispatchId };
}
