import type { Selectable } from 'kysely';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import type { DispatchTerms } from '../../db/generated/schema.js';
import { applyTransition } from '../../domain/status-machine.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { voidProposedContract } from '../documents/issue-documents.js';
import { isDispatchParty, lockDispatchForUser, type AccessibleDispatch } from './access.js';
import { notifySide } from './mail.js';
import { REVISION_DECLINED_NOTICE } from './notices.js';
import { listRevisionActors, REVISION_MACHINE } from './status.js';

type RevisionRow = Selectable<DispatchTerms>;

/** Throws 404 unless `user` is a party to the revision's dispatch. */
export async function getRevisionForUser(
  db: Database,
  user: CurrentUser,
  revisionId: string,
): Promise<RevisionRow & { equipmentId: string }> {
  const revision = await db
    .selectFrom('dispatchTerms')
    .innerJoin('dispatches', 'dispatches.id', 'dispatchTerms.dispatchId')
    .selectAll('dispatchTerms')
    .select('dispatches.equipmentId')
    .where('dispatchTerms.id', '=', revisionId)
    .where(isDispatchParty(user))
    .executeTakeFirst();
  if (!revision) throw createNotFoundError('Revision', revisionId);
  return revision;
}

/** Locks the dispatch, checks that `user` may take `action`, and returns the revision with its target status. */
export async function beginRevisionAction(
  transaction: Database,
  user: CurrentUser,
  revisionId: string,
  action: 'agree' | 'decline' | 'withdraw',
): Promise<{ dispatch: AccessibleDispatch; revision: RevisionRow }> {
  const { dispatchId } = await getRevisionForUser(transaction, user, revisionId);
  const dispatch = await lockDispatchForUser(transaction, user, dispatchId);
  const revision = await getRevisionForUser(transaction, user, revisionId);
  const actors = listRevisionActors(dispatch.actors, revision.proposedBy);
  return {
    dispatch,
    revision: { ...revision, status: applyTransition(REVISION_MACHINE, action, revision.status, actors) },
  };
}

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
    const notice = { ...REVISION_DECLINED_NOTICE, reason };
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
