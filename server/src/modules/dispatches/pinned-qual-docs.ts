import type { Database } from '../../db/database.js';
import { ACTIVE_STATUSES } from './status.js';

/** Pins the current qualification documents of the units and operators in `subjectIds`. */
export async function pinCurrentQualDocs(
  transaction: Database,
  dispatchId: string,
  subjectIds: string[],
): Promise<void> {
  const currentDocs = transaction
    .selectFrom('qualDocs')
    .select((builder) => [builder.val(dispatchId).as('dispatchId'), 'id'])
    .where('subjectId', 'in', subjectIds)
    .where('retiredAt', 'is', null);
  await transaction
    .insertInto('pinnedQualDocs')
    .columns(['dispatchId', 'qualDocId'])
    .expression(currentDocs)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Pins a new document to the active dispatches of its unit or operator, whose row the caller has locked. */
export async function pinRenewedQualDoc(
  transaction: Database,
  qualDoc: { id: string; subjectId: string },
): Promise<void> {
  const activeDispatches = transaction
    .selectFrom('dispatches')
    .select((builder) => ['id', builder.val(qualDoc.id).as('qualDocId')])
    .where((builder) => builder.or({ equipmentId: qualDoc.subjectId, operatorId: qualDoc.subjectId }))
    .where('status', 'in', ACTIVE_STATUSES);
  await transaction
    .insertInto('pinnedQualDocs')
    .columns(['dispatchId', 'qualDocId'])
    .expression(activeDispatches)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** For an operator who was replaced before the first day, and whose documents the dispatch therefore never used. */
export async function unpinQualDocs(transaction: Database, dispatchId: string, subjectId: string): Promise<void> {
  await transaction
    .deleteFrom('pinnedQualDocs')
    .where('dispatchId', '=', dispatchId)
    .where('qualDocId', 'in', transaction.selectFrom('qualDocs').select('id').where('subjectId', '=', subjectId))
    .execute();
}
