import type { Database } from '../../db/database.js';
import type { EquipmentKind } from '../../domain/equipment.js';
import type { WorkDetails } from '../../domain/terms.js';
import { EMPTY_WORK_DETAILS } from '../documents/printed-content.js';

/** Returns the details of the site's last dispatch. Its task and method carry over only to the same kind of machine. */
export async function getRememberedWorkDetails(
  db: Database,
  siteId: string,
  kind: EquipmentKind,
): Promise<WorkDetails> {
  const lastDispatch = await db
    .selectFrom('dispatches')
    .innerJoin('dispatchRequests', 'dispatchRequests.id', 'dispatches.requestId')
    .select(['dispatches.workDetails', 'dispatchRequests.kind'])
    .where('dispatches.siteId', '=', siteId)
    .orderBy('dispatches.createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!lastDispatch) return EMPTY_WORK_DETAILS;
  if (lastDispatch.kind === kind) return lastDispatch.workDetails;
  return { ...lastDispatch.workDetails, workDescription: null, workMethod: null };
}
