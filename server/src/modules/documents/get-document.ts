import type { AppContext } from '../../context.js';
import { listAllowedActions } from '../../domain/status-machine.js';
import type { CurrentUser } from '../../http/authentication.js';
import { listApproverIds } from '../companies/read-members.js';
import { getOppositeSide } from '../dispatches/access.js';
import { isDispatchActive } from '../dispatches/status.js';
import { getDocumentForUser, type AccessibleDocument } from './access.js';
import { listMissingDetails } from './required-details.js';
import type { DocumentAction, GeneratedDoc } from './schemas.js';
import { APPROVAL_MACHINE } from './status.js';

/** A contract is edited through a revision, a work report never, and the others through the work details. */
function hasEditableSource({ dispatch, document }: AccessibleDocument): boolean {
  if (document.docType === 'rentalContract') return isDispatchActive(dispatch);
  if (document.docType === 'realNameCard') return document.snapshot.hire.signalman;
  return document.docType !== 'workReport';
}

function listDocumentActions(accessibleDocument: AccessibleDocument): DocumentAction[] {
  const { dispatch, document, versions } = accessibleDocument;
  if (document.standing !== 'current' || dispatch.status === 'cancelled' || !document.fileKey) return [];

  const transitions = listAllowedActions(APPROVAL_MACHINE, document.approval, dispatch.actors);
  const actions: DocumentAction[] = [...transitions.filter((action) => action !== 'recall'), 'share'];
  if (!dispatch.actors.includes('requester') || versions.some(({ standing }) => standing === 'proposed')) {
    return actions;
  }

  const isRejected = document.approval === 'rejected';
  if ((isRejected || document.approval === 'draft') && hasEditableSource(accessibleDocument)) actions.push('edit');
  if (isRejected) actions.push('reissue');
  return actions;
}

export async function getDocument({ db }: AppContext, user: CurrentUser, documentId: string): Promise<GeneratedDoc> {
  const accessibleDocument = await getDocumentForUser(db, user, documentId);
  const { dispatch, document, versions } = accessibleDocument;
  const { sha256, requestedByName } = await db
    .selectNoFrom((builder) => [
      builder.selectFrom('files').select('sha256').where('key', '=', document.fileKey).as('sha256'),
      builder.selectFrom('users').select('displayName').where('id', '=', document.requestedBy).as('requestedByName'),
    ])
    .executeTakeFirstOrThrow();
  return {
    ...document,
    sha256,
    requestedByName,
    versions,
    siteName: document.snapshot.site.name,
    isDispatchCancelled: dispatch.status === 'cancelled',
    hasApprover: (await listApproverIds(db, dispatch.requesterCompanyId)).length > 0,
    awaitedSide: document.standing === 'proposed' ? getOppositeSide(document.proposedBy) : null,
    missingDetails: listMissingDetails(document.docType, document.snapshot, document.workDetails),
    allowedActions: listDocumentActions(accessibleDocument),
  };
}
