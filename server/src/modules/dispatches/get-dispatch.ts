import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { listAllowedActions } from '../../domain/status-machine.js';
import type { CurrentUser } from '../../http/authentication.js';
import { loadDocuments } from '../documents/load-documents.js';
import { JOB_DOC_TYPES } from '../documents/printed-content.js';
import { listRequiredDetails } from '../documents/required-details.js';
import { getDispatchForUser, type AccessibleDispatch } from './access.js';
import { getCurrentTerms, type AgreedTerms } from './agreed-terms.js';
import { listDispatchActions } from './allowed-actions.js';
import { hasDefaultOvertimeRate, listChangedFields } from './revision-rules.js';
import type { Dispatch, Revision } from './schemas.js';
import { isDispatchActive, listRevisionActors, REVISION_MACHINE } from './status.js';

async function findLatestProposal(
  db: Database,
  dispatch: AccessibleDispatch,
  currentTerms: AgreedTerms,
): Promise<Revision | null> {
  const proposal = await db
    .selectFrom('dispatchTerms')
    .selectAll()
    .where('dispatchId', '=', dispatch.id)
    .where('revision', '>', currentTerms.revision)
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!proposal) return null;
  const actors = listRevisionActors(dispatch.actors, proposal.proposedBy);
  return {
    ...proposal,
    terms: proposal.snapshot,
    changedFields: listChangedFields(currentTerms.snapshot, proposal.snapshot),
    allowedActions: listAllowedActions(REVISION_MACHINE, proposal.status, actors),
  };
}

/** Lists the current qualification documents that do not last until the end of an active dispatch. */
async function listExpiringQualDocs(
  context: AppContext,
  dispatch: AccessibleDispatch,
): Promise<Dispatch['expiringQualDocs']> {
  if (!isDispatchActive(dispatch)) return [];
  const qualDocs = await context.db
    .selectFrom('qualDocs')
    .select(['docType', 'expiresOn'])
    .where('subjectId', 'in', [dispatch.equipmentId, dispatch.operatorId])
    .where('retiredAt', 'is', null)
    .where('expiresOn', '<', dispatch.endDate)
    .orderBy('expiresOn')
    .orderBy('docType')
    .$narrowType<{ expiresOn: string }>()
    .execute();
  return qualDocs.map((qualDoc) => ({ ...qualDoc, isExpired: qualDoc.expiresOn < getToday(context.clock) }));
}

export async function getDispatch(context: AppContext, user: CurrentUser, dispatchId: string): Promise<Dispatch> {
  const dispatch = await getDispatchForUser(context.db, user, dispatchId);
  const currentTerms = await getCurrentTerms(context.db, dispatchId);
  const latestProposal = await findLatestProposal(context.db, dispatch, currentTerms);
  const allVersions = await loadDocuments(context.db, { dispatchId });
  const contract = allVersions.find(({ docType, standing }) => docType === 'rentalContract' && standing === 'current');
  if (!contract) throw new Error(`Dispatch ${dispatchId} has no current contract`);

  return {
    ...dispatch,
    contractDocId: contract.id,
    terms: currentTerms.snapshot,
    hasDefaultOvertimeRate: hasDefaultOvertimeRate(currentTerms.snapshot),
    revision: currentTerms.revision,
    effectiveFrom: currentTerms.effectiveFrom,
    latestProposal,
    requiredDetails: JOB_DOC_TYPES.flatMap((docType) => listRequiredDetails(docType, currentTerms.snapshot)),
    documents: allVersions.filter(({ standing }) => standing === 'current' || standing === 'proposed'),
    documentsPending: allVersions.some(({ fileKey }) => fileKey === null),
    expiringQualDocs: await listExpiringQualDocs(context, dispatch),
    allowedActions: listDispatchActions(dispatch, {
      today: getToday(context.clock),
      hasPendingRevision: latestProposal?.status === 'proposed',
    }),
  };
}
