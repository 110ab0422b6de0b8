import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import type { WorkDetails } from '../../domain/terms.js';
import type { CurrentUser } from '../../http/authentication.js';
import { issueChangedDocuments } from '../documents/issue-documents.js';
import { lockDispatchForUser, requireActor, requireNotCancelled } from './access.js';
import { getCurrentTerms } from './agreed-terms.js';

/** Work details are not contract terms, so the documents that print them are reissued without the supplier's agreement. */
export function updateWorkDetails(
  context: AppContext,
  user: CurrentUser,
  dispatchId: string,
  workDetails: WorkDetails,
): Promise<void> {
  return runInTransaction(context.db, async (transaction) => {
    const dispatch = await lockDispatchForUser(transaction, user, dispatchId);
    requireActor(dispatch, 'requester');
    requireNotCancelled(dispatch);

    await transaction.updateTable('dispatches').set({ workDetails }).where('id', '=', dispatchId).execute();
    const { id: termsId, snapshot } = await getCurrentTerms(transaction, dispatchId);
    const source = { dispatchId, termsId, snapshot, workDetails, authorName: user.displayName };
    await issueChangedDocuments(context, transaction, source);
  });
}
