import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { requireActor } from '../dispatches/access.js';
import { lockDocumentForUser, requireDocumentInForce } from './access.js';
import { insertDocumentVersion, supersedeDocument } from './issue-documents.js';

/** Drafts a rejected document again with the same content, for a rejection that needed no edit. Returns the new id. */
export function reissueDocument(context: AppContext, user: CurrentUser, documentId: string): Promise<string> {
  return runInTransaction(context.db, async (transaction) => {
    const accessibleDocument = await lockDocumentForUser(transaction, user, documentId);
    const { dispatch, document, versions } = accessibleDocument;
    requireActor(dispatch, 'requester');
    requireDocumentInForce(accessibleDocument);
    if (document.approval !== 'rejected') {
      throw new ApiError('invalidTransition', `A document in status ${document.approval} cannot be reissued.`);
    }
    if (versions.some(({ standing }) => standing === 'proposed')) {
      throw new ApiError('revisionPending', 'A newer version of the contract is awaiting agreement.');
    }

    await supersedeDocument(transaction, documentId);
    const { dispatchId, termsId, docType, authorName, confirmerName, workDetails, workReportId } = document;
    const copy = { dispatchId, termsId, docType, authorName, confirmerName, workDetails, workReportId };
    return insertDocumentVersion(context, transaction, copy);
  });
}
