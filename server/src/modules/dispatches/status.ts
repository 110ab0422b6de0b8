import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import type { DispatchSide, DispatchStatus, TermsStatus } from '../../db/generated/schema.js';
import type { StatusMachine } from '../../domain/status-machine.js';
import type { DispatchActor } from './access.js';

type RevisionActor = 'proposer' | 'counterparty' | 'system';

export const ACTIVE_STATUSES: DispatchStatus[] = ['scheduled', 'inProgress'];

/** A predicate on the table `dispatches`. Literal, so that it matches the predicate of the partial indexes. */
export const hasActiveStatus = sql<boolean>`dispatches.status in (${sql.join(ACTIVE_STATUSES.map((status) => sql.lit(status)))})`;

export const DISPATCH_MACHINE: StatusMachine<
  'start' | 'complete' | 'cancel' | 'finishEarly',
  DispatchStatus,
  DispatchActor | 'system'
> = {
  start: { from: ['scheduled'], to: 'inProgress', by: ['system'] },
  complete: { from: ACTIVE_STATUSES, to: 'completed', by: ['system'] },
  cancel: { from: ['scheduled'], to: 'cancelled', by: ['requester', 'supplier'] },
  finishEarly: { from: ACTIVE_STATUSES, to: 'completed', by: ['requester', 'supplier'] },
};

export function isDispatchActive({ status }: { status: DispatchStatus }): boolean {
  return ACTIVE_STATUSES.includes(status);
}

/** Call for each work report. It changes nothing once the dispatch has started. */
export async function startDispatch(transaction: Database, dispatch: { id: string }): Promise<void> {
  const { from, to } = DISPATCH_MACHINE.start;
  await transaction
    .updateTable('dispatches')
    .set({ status: to })
    .where('id', '=', dispatch.id)
    .where('status', 'in', from)
    .execute();
}

export const REVISION_MACHINE: StatusMachine<'agree' | 'decline' | 'withdraw' | 'lapse', TermsStatus, RevisionActor> = {
  agree: { from: ['proposed'], to: 'agreed', by: ['counterparty'] },
  decline: { from: ['proposed'], to: 'declined', by: ['counterparty'] },
  withdraw: { from: ['proposed'], to: 'withdrawn', by: ['proposer'] },
  lapse: { from: ['proposed'], to: 'lapsed', by: ['system'] },
};

export function listRevisionActors(actors: DispatchActor[], proposedBy: DispatchSide): RevisionActor[] {
  return actors
    .filter((actor) => actor !== 'approver')
    .map((side) => (side === proposedBy ? 'proposer' : 'counterparty'));
}
