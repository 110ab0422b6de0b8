import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import type { CurrentUser } from '../../http/authentication.js';
import { voidProposedContract } from '../documents/issue-documents.js';
import { notifySide } from './mail.js';
import { createNotice } from './notices.js';
import { beginRevisionAction } from './revision-access.js';
import { REVISION_MACHINE } from './status.js';

/** Ends a revision without changing the dispatch. */
export function closeRevision(
  context: AppContext,
  user: CurrentUser,
  revisionId: string,
  { action, reason = null }: { action: 'decline' | 'withdraw'; reason?: string | null },
): Promise<void> {
  return runInTransaction(context.db, async (transaction) => {
    const { dispatch, revision } = await beginRevisionAction(transaction, user, revisionId, action);
    await transaction
      .updateTable('dispatchTerms')
      .set({ status: revision.status, respondedAt: context.clock.getNow(), declineReason: reason })
      .where('id', '=', revisionId)
      .execute();
    await voidProposedContract(transaction, dispatch.id);
    if (action === 'withdraw') return;
    const notice = createNotice('revisionDeclined', reason);
    await notifySide(context, transaction, { dispatch, side: revision.proposedBy }, notice);
  });
}

/** Ends the pending revisions of dispatches that have just ended. */
export async function lapseRevisions(context: AppContext, transaction: Database, dispatchIds: string[]): Promise<void> {
  const { from, to } = REVISION_MACHINE.lapse;
  const revisions = await transaction
    .updateTable('dispatchTerms')
    .set({ status: to, respondedAt: context.clock.getNow() })
    .where((builder) => builder('dispatchId', '=', builder.fn.any(builder.val(dispatchIds))))
    .where('status', 'in', from)
    .returning('dispatchId')
    .execute();
  for (const { dispatchId } of revisions) await voidProposedContract(transaction, dispatchId);
}
