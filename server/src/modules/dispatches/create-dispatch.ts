import { randomBytes } from 'node:crypto';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { enqueueJob } from '../../jobs/job.js';
import { bookDispatch } from '../availability/bookings.js';
import { issueChangedDocuments } from '../documents/issue-documents.js';
import { renderDocumentsJob } from '../documents/render-documents.js';
import { buildHireTerms } from '../offers/hire-terms.js';
import { pinCurrentQualDocs } from './pinned-qual-docs.js';
import { getRememberedWorkDetails } from './remembered-details.js';
import { buildTermsSnapshot, loadPartySource } from './terms-snapshot.js';

const CARD_TOKEN_BYTE_COUNT = 16;
/** Lets the caller's own rendering finish before a worker attempts the same PDFs. */
const RENDERING_RETRY_DELAY_SECONDS = 10;

/**
 * Turns an offer into a scheduled dispatch with a signed contract, and returns the dispatch's id. The caller has locked
 * and rechecked the unit, the operator, the request and the offer, and calls `renderPendingDocuments` after the commit.
 */
export async function createDispatch(
  context: AppContext,
  transaction: Database,
  { offerId, operatorId }: { offerId: string; operatorId: string },
): Promise<string> {
  const now = context.clock.getNow();
  const offer = await transaction.selectFrom('offers').selectAll().where('id', '=', offerId).executeTakeFirstOrThrow();
  const request = await transaction
    .selectFrom('dispatchRequests')
    .selectAll()
    .where('id', '=', offer.requestId)
    .executeTakeFirstOrThrow();
  const { equipmentId, supplierId } = offer;
  const { siteId, startDate, endDate } = request;

  const dispatch = await transaction
    .insertInto('dispatches')
    .values({
      requestId: request.id,
      offerId,
      siteId,
      equipmentId,
      operatorId,
      supplierId,
      requesterId: request.requesterId,
      requesterCompanyId: request.companyId,
      startDate,
      endDate,
      cardToken: randomBytes(CARD_TOKEN_BYTE_COUNT).toString('base64url'),
      workDetails: await getRememberedWorkDetails(transaction, siteId, request.kind),
      createdAt: now,
    })
    .returning(['id', 'workDetails'])
    .executeTakeFirstOrThrow();
  const dispatchId = dispatch.id;
  await bookDispatch(transaction, { dispatchId, equipmentId, operatorId, startDate, endDate });
  await pinCurrentQualDocs(transaction, dispatchId, [equipmentId, operatorId]);

  const lessor = await loadPartySource(transaction, supplierId);
  const lessee = { ...(await loadPartySource(transaction, offer.senderId)), companyId: request.companyId };
  const hire = buildHireTerms(request, offer);
  const snapshot = await buildTermsSnapshot(transaction, { lessor, lessee, siteId, equipmentId, operatorId, hire });
  const { id: termsId } = await transaction
    .insertInto('dispatchTerms')
    .values({ dispatchId, revision: 1, status: 'agreed', effectiveFrom: startDate, snapshot, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('dispatchSignatures')
    .values([
      { termsId, side: 'requester', userId: offer.senderId, signerName: lessee.contactName, signedAt: offer.sentAt },
      { termsId, side: 'supplier', userId: supplierId, signerName: lessor.contactName, signedAt: now },
    ])
    .execute();

  const source = { dispatchId, termsId, snapshot, workDetails: dispatch.workDetails, authorName: lessee.contactName };
  await issueChangedDocuments(context, transaction, source);
  await enqueueJob(transaction, renderDocumentsJob, dispatchId, { delaySeconds: RENDERING_RETRY_DELAY_SECONDS });
  return dispatchId;
}
