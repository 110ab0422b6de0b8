import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import type { WorkDetails } from '../../domain/terms.js';
import { ApiError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { issueChangedDocuments } from '../documents/issue-documents.js';
import { lockDispatchForUser } from './access.js';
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
    if (!dispatch.actors.includes('requester')) {
      throw new ApiError('forbidden', "Only a requester of the dispatch's company may edit its work details.");
    }
    if (dispatch.status === 'cancelled')
      throw new ApiError('invalidTransition', `Dispatch ${dispatchId} is cancelled.`);

    await transaction.updateTable('dispatches').set({ workDetails }).where('id', '=', dispatchId).execute();
    const { id: termsId, snapshot } = await getCurrentTerms(transaction, dispatchId);
    const source = { dispatchId, termsId, snapshot, workDetails, authorName: user.displayName };
    await issueChangedDocuments(context, transaction, source);
  });
}
