import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import type { ApprovalStatus } from '../../db/generated/schema.js';
import { applyTransition } from '../../domain/status-machine.js';
import { ApiError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import type { Approval } from '../../pdf/inputs.js';
import { getCompanyContactId } from '../companies/read-members.js';
import { sendDispatchNotice, type DispatchNotice } from '../dispatches/mail.js';
import { getDocumentForUser, lockDocumentForUser, requireDocumentInForce, type AccessibleDocument } from './access.js';
import { buildDocumentInput } from './document-input.js';
import type { LoadedDocument } from './load-documents.js';
import { createApprovedNotice, createRejectedNotice } from './notices.js';
import { storeDocumentFile } from './render-documents.js';
import type { ApprovalInput, RejectionInput } from './schemas.js';
import { APPROVAL_MACHINE } from './status.js';

/** Returns the target status. Throws unless the caller may decide, and `version` is the one in force. */
function applyDecisionTransition(
  accessibleDocument: AccessibleDocument,
  action: 'approve' | 'reject',
  version: number,
): ApprovalStatus {
  const { dispatch, document } = accessibleDocument;
  requireDocumentInForce(accessibleDocument);
  const approval = applyTransition(APPROVAL_MACHINE, action, document.approval, dispatch.actors);
  if (version !== document.version) {
    throw new ApiError('staleVersion', `version is ${version}, but the document is at version ${document.version}.`);
  }
  return approval;
}

async function notifyRequester(
  context: AppContext,
  transaction: Database,
  { dispatch, document, approverId }: AccessibleDocument & { approverId: string },
  notice: DispatchNotice,
): Promise<void> {
  const contactId = await getCompanyContactId(transaction, dispatch.requesterCompanyId, document.requestedBy);
  if (contactId !== approverId)
    await sendDispatchNotice(context, transaction, { dispatch, userIds: [contactId] }, notice);
}

async function requireReviewedHash(db: Database, document: LoadedDocument, reviewedSha256: string): Promise<void> {
  const file = await db
    .selectFrom('files')
    .select('sha256')
    .where('key', '=', document.fileKey)
    .executeTakeFirstOrThrow();
  if (file.sha256 !== reviewedSha256) {
    throw new ApiError('staleVersion', `sha256 is not the hash of version ${document.version}.`);
  }
}

async function buildApproval(
  context: AppContext,
  user: CurrentUser,
  document: LoadedDocument,
  reviewedSha256: string,
): Promise<Approval> {
  await requireReviewedHash(context.db, document, reviewedSha256);
  const { isSelfApprover } = await context.db
    .selectFrom('users')
    .select('isSelfApprover')
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  return {
    approverName: user.displayName,
    approverCompanyName: document.snapshot.lessee.companyName,
    approvedAt: context.clock.getNow(),
    reviewedSha256,
    isSelfApproval: isSelfApprover || document.requestedBy === user.id,
  };
}

/** The stamped PDF is rendered first and commits with the decision, so an approved document always has its final file. */
export async function approveDocument(
  context: AppContext,
  user: CurrentUser,
  documentId: string,
  { version, sha256 }: ApprovalInput,
): Promise<void> {
  const reviewed = await getDocumentForUser(context.db, user, documentId);
  applyDecisionTransition(reviewed, 'approve', version);
  const record = await buildApproval(context, user, reviewed.document, sha256);
  const stampedPdf = await context.pdfPool.renderDocument(await buildDocumentInput(context, reviewed.document, record));

  await runInTransaction(context.db, async (transaction) => {
    const locked = await lockDocumentForUser(transaction, user, documentId);
    const { document } = locked;
    await requireReviewedHash(transaction, document, sha256);
    await transaction
      .updateTable('generatedDocs')
      .set({
        approval: applyDecisionTransition(locked, 'approve', version),
        approverId: user.id,
        approverName: record.approverName,
        approvedAt: record.approvedAt,
        isSelfApproval: record.isSelfApproval,
        reviewedFileKey: document.fileKey,
        fileKey: await storeDocumentFile(context, transaction, document, stampedPdf),
      })
      .where('id', '=', documentId)
      .execute();
    const notice = createApprovedNotice(document, user.displayName);
    await notifyRequester(context, transaction, { ...locked, approverId: user.id }, notice);
  });
}

/** A rejection asks for a new version of the document. It does not undo the parties' agreement. */
export function rejectDocument(
  context: AppContext,
  user: CurrentUser,
  documentId: string,
  { version, reason }: RejectionInput,
): Promise<void> {
  return runInTransaction(context.db, async (transaction) => {
    const locked = await lockDocumentForUser(transaction, user, documentId);
    await transaction
      .updateTable('generatedDocs')
      .set({
        approval: applyDecisionTransition(locked, 'reject', version),
        approverId: user.id,
        approverName: user.displayName,
        rejectedAt: context.clock.getNow(),
        rejectReason: reason,
      })
      .where('id', '=', documentId)
      .execute();
    const notice = { ...createRejectedNotice(locked.document, user.displayName), reason };
    await notifyRequester(context, transaction, { ...locked, approverId: user.id }, notice);
  });
}
