import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { lockUnitAndOperator, rebookDispatch } from '../availability/bookings.js';
import { adoptProposedContract, issueChangedDocuments } from '../documents/issue-documents.js';
import { lockOverlappingRequests, withdrawClashingOffers } from '../offers/clashing-offers.js';
import { getOppositeSide } from './access.js';
import { getCurrentTerms } from './agreed-terms.js';
import { notifySide } from './mail.js';
import { createNotice } from './notices.js';
import { pinCurrentQualDocs, unpinQualDocs } from './pinned-qual-docs.js';
import { beginRevisionAction, getRevisionForUser } from './revision-access.js';
import { findDateError, getEffectiveDate, requireAvailability, requireBillableTransport } from './revision-rules.js';
import { signTerms } from './signatures.js';

/** Adds the second signature and applies the revision. Reports and bookings may have changed since it was proposed. */
export function agreeToRevision(context: AppContext, user: CurrentUser, revisionId: string): Promise<void> {
  return runInTransaction(context.db, async (transaction) => {
    // The unit, the operator and the requests are locked before the dispatch, as in an offer's acceptance.
    const proposal = await getRevisionForUser(transaction, user, revisionId);
    await lockUnitAndOperator(transaction, { ...proposal, operatorId: proposal.snapshot.operator.id });
    const overlappingRequestIds = await lockOverlappingRequests(transaction, {
      ...proposal.snapshot.hire,
      supplierId: proposal.supplierId,
    });
    const { dispatch, revision } = await beginRevisionAction(transaction, user, revisionId, 'agree');
    const { id: dispatchId, equipmentId, workDetails } = dispatch;
    const { id: termsId, snapshot, proposedBy } = revision;
    const changes = {
      startDate: snapshot.hire.startDate,
      endDate: snapshot.hire.endDate,
      operatorId: snapshot.operator.id,
    };

    const today = getToday(context.clock);
    const effectiveFrom = await getEffectiveDate(transaction, dispatchId, changes.startDate);
    const dateError = findDateError(dispatch, changes, { today, effectiveFrom });
    if (dateError) throw new ApiError('revisionOutdated', dateError.message);
    const { snapshot: currentSnapshot } = await getCurrentTerms(transaction, dispatchId);
    requireBillableTransport(currentSnapshot.hire, snapshot.hire, effectiveFrom);
    await requireAvailability(context, transaction, dispatch, { snapshot, effectiveFrom });

    await transaction
      .updateTable('dispatchTerms')
      .set({ status: revision.status, effectiveFrom, respondedAt: context.clock.getNow() })
      .where('id', '=', termsId)
      .execute();
    await signTerms(context, transaction, user, { termsId, side: getOppositeSide(proposedBy) });
    await transaction.updateTable('dispatches').set(changes).where('id', '=', dispatchId).execute();
    await rebookDispatch(transaction, { ...changes, dispatchId, equipmentId }, effectiveFrom);
    await withdrawClashingOffers(context, transaction, overlappingRequestIds);
    if (changes.operatorId !== dispatch.operatorId && today < dispatch.startDate) {
      await unpinQualDocs(transaction, dispatchId, dispatch.operatorId);
    }
    await pinCurrentQualDocs(transaction, dispatchId, [changes.operatorId]);

    await adoptProposedContract(transaction, dispatchId);
    const authorName = snapshot.lessee.contactName;
    await issueChangedDocuments(context, transaction, { dispatchId, termsId, snapshot, workDetails, authorName });
    const revisedDispatch = { ...dispatch, ...changes };
    const notice = createNotice('revisionAgreed');
    await notifySide(context, transaction, { dispatch: revisedDispatch, side: proposedBy }, notice);
  });
}
