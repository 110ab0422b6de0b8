import type { Selectable } from 'kysely';
import type { Database } from '../../db/database.js';
import type { DispatchTerms } from '../../db/generated/schema.js';
import { applyTransition } from '../../domain/status-machine.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { isDispatchParty, lockDispatchForUser, type AccessibleDispatch } from './access.js';
import { listRevisionActors, REVISION_MACHINE } from './status.js';

type RevisionRow = Selectable<DispatchTerms>;

/** Throws 404 unless `user` is a party to the revision's dispatch. */
export async function getRevisionForUser(
  db: Database,
  user: CurrentUser,
  revisionId: string,
): Promise<RevisionRow & { equipmentId: string; supplierId: string }> {
  const revision = await db
    .selectFrom('dispatchTerms')
    .innerJoin('dispatches', 'dispatches.id', 'dispatchTerms.dispatchId')
    .selectAll('dispatchTerms')
    .select(['dispatches.equipmentId', 'dispatches.supplierId'])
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
