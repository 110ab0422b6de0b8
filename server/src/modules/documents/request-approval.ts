import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import { applyTransition } from '../../domain/status-machine.js';
import { ApiError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { listApproverIds } from '../companies/read-members.js';
import { sendDispatchNotice } from '../dispatches/mail.js';
import { lockDocumentForUser, requireDocumentInForce } from './access.js';
import { createApprovalRequestNotice } from './notices.js';
import { listMissingDetails } from './required-details.js';
import { APPROVAL_MACHINE } from './status.js';

/** Puts a draft in the inbox of every approver of the requester's company. */
export function requestApproval(context: AppContext, user: CurrentUser, documentId: string): Promise<void> {
  return runInTransaction(context.db, async (transaction) => {
    const accessibleDocument = await lockDocumentForUser(transaction, user, documentId);
    const { dispatch, document } = accessibleDocument;
    const approval = applyTransition(APPROVAL_MACHINE, 'requestApproval', document.approval, dispatch.actors);
    requireDocumentInForce(accessibleDocument);
    const missingDetails = listMissingDetails(document.docType, document.snapshot, document.workDetails);
    if (missingDetails.length > 0) {
      throw new ApiError('workDetailsRequired', `These work details are missing: ${missingDetails.join(', ')}.`);
    }
    if (!document.fileKey) throw new ApiError('documentNotReady', `The PDF of document ${documentId} is pending.`);

    const approverIds = await listApproverIds(transaction, dispatch.requesterCompanyId);
    if (approverIds.length === 0) throw new ApiError('noApprover', `Company ${user.companyId} has no approver.`);

    await transaction
      .updateTable('generatedDocs')
      .set({
        approval,
        approvalCompanyId: dispatch.requesterCompanyId,
        requestedBy: user.id,
        requestedAt: context.clock.getNow(),
      })
      .where('id', '=', documentId)
      .execute();
    const userIds = approverIds.filter((id) => id !== user.id);
    await sendDispatchNotice(
      context,
      transaction,
      { dispatch, userIds },
      createApprovalRequestNotice(document, user.displayName),
    );
  });
}
