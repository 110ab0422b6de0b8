import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import type { DispatchSide } from '../../db/generated/schema.js';
import type { TermsSnapshot } from '../../domain/terms.js';
import { ApiError, createFieldError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { insertDocumentVersion } from '../documents/issue-documents.js';
import { buildHireTerms } from '../offers/hire-terms.js';
import {
  getActingSide,
  getOppositeSide,
  lockDispatchForUser,
  requireActor,
  type AccessibleDispatch,
} from './access.js';
import { getCurrentTerms } from './agreed-terms.js';
import { notifySide } from './mail.js';
import { createNotice } from './notices.js';
import {
  findDateError,
  getEffectiveDate,
  hasDefaultOvertimeRate,
  listChangedFields,
  requireAvailability,
  requireBillableTransport,
} from './revision-rules.js';
import type { RevisionInput } from './schemas.js';
import { signTerms } from './signatures.js';
import { isDispatchActive } from './status.js';
import { buildTermsSnapshot, loadPartySource } from './terms-snapshot.js';

async function getProposingSide(db: Database, dispatch: AccessibleDispatch, operatorId: string): Promise<DispatchSide> {
  if (operatorId === dispatch.operatorId) return getActingSide(dispatch);
  requireActor(dispatch, 'supplier');

  const ownOperator = await db
    .selectFrom('operators')
    .select('id')
    .where((builder) => builder.and({ id: operatorId, ownerUserId: dispatch.supplierId }))
    .executeTakeFirst();
  if (ownOperator) return 'supplier';
  throw createFieldError('operatorId', 'replacementNotEligible', `Operator ${operatorId} is not the supplier's.`);
}

/** Throws unless `dispatch` can take a new revision. */
async function getNextRevisionNumber(db: Database, dispatch: AccessibleDispatch): Promise<number> {
  if (!isDispatchActive(dispatch)) {
    throw new ApiError('invalidTransition', `A dispatch in status ${dispatch.status} cannot be revised.`);
  }
  const latestTerms = await db
    .selectFrom('dispatchTerms')
    .select(['revision', 'status'])
    .where('dispatchId', '=', dispatch.id)
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  if (latestTerms.status === 'proposed') {
    throw new ApiError('revisionPending', `Revision ${latestTerms.revision} is still awaiting agreement.`);
  }
  return latestTerms.revision + 1;
}

/** Also takes up later edits to the companies, the site and the unit, so that a revision can correct those too. */
async function buildRevisedSnapshot(
  db: Database,
  dispatch: AccessibleDispatch,
  currentSnapshot: TermsSnapshot,
  input: RevisionInput,
): Promise<TermsSnapshot> {
  const overtimeRate = hasDefaultOvertimeRate(currentSnapshot) ? null : currentSnapshot.hire.overtimeRate;
  const revisedTerms = { ...currentSnapshot.hire, overtimeRate, ...input };
  const snapshot = await buildTermsSnapshot(db, {
    lessor: await loadPartySource(db, dispatch.supplierId),
    lessee: { ...currentSnapshot.lessee, companyId: dispatch.requesterCompanyId },
    siteId: dispatch.siteId,
    equipmentId: dispatch.equipmentId,
    operatorId: input.operatorId ?? dispatch.operatorId,
    hire: buildHireTerms(revisedTerms, revisedTerms),
  });
  if (listChangedFields(currentSnapshot, snapshot).length === 0) {
    throw new ApiError('noChanges', 'The proposed terms equal the current terms.');
  }
  return snapshot;
}

/** Signs new terms for the caller's side and drafts their contract. The dispatch changes only when the other side agrees. */
export function proposeRevision(
  context: AppContext,
  user: CurrentUser,
  dispatchId: string,
  input: RevisionInput,
): Promise<void> {
  return runInTransaction(context.db, async (transaction) => {
    const dispatch = await lockDispatchForUser(transaction, user, dispatchId);
    const proposedBy = await getProposingSide(transaction, dispatch, input.operatorId ?? dispatch.operatorId);
    const revision = await getNextRevisionNumber(transaction, dispatch);
    const { snapshot: currentSnapshot } = await getCurrentTerms(transaction, dispatchId);
    const snapshot = await buildRevisedSnapshot(transaction, dispatch, currentSnapshot, input);
    const effectiveFrom = await getEffectiveDate(transaction, dispatchId, snapshot.hire.startDate);
    const dateError = findDateError(dispatch, snapshot.hire, { today: getToday(context.clock), effectiveFrom });
    if (dateError) throw dateError;
    requireBillableTransport(currentSnapshot.hire, snapshot.hire, effectiveFrom);
    await requireAvailability(context, transaction, dispatch, { snapshot, effectiveFrom });

    const { id: termsId } = await transaction
      .insertInto('dispatchTerms')
      .values({
        dispatchId,
        revision,
        status: 'proposed',
        effectiveFrom,
        snapshot,
        proposedBy,
        proposalReason: input.reason,
        createdAt: context.clock.getNow(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await signTerms(context, transaction, user, { termsId, side: proposedBy });
    await insertDocumentVersion(context, transaction, {
      dispatchId,
      termsId,
      docType: 'rentalContract',
      standing: 'proposed',
      authorName: user.displayName,
    });
    const notice = createNotice('revisionProposed', input.reason);
    await notifySide(context, transaction, { dispatch, side: getOppositeSide(proposedBy) }, notice);
  });
}
