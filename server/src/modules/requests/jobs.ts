import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import type { ModuleJobs } from '../../jobs/job.js';
import { UNMATCHED_STATUSES } from './status.js';
import { lockRequest } from './transitions.js';

/** Locking a request stores what is due. One transaction per request keeps each lock short. */
export async function storeDueTransitions(context: AppContext, rows: { requestId: string }[]): Promise<void> {
  for (const { requestId } of rows) {
    await runInTransaction(context.db, (transaction) => lockRequest(context, transaction, requestId));
  }
}

async function expireRequests(context: AppContext): Promise<void> {
  const rows = await context.db
    .selectFrom('dispatchRequests')
    .select('id as requestId')
    .where('status', 'in', UNMATCHED_STATUSES)
    .where('startDate', '<', getToday(context.clock))
    .execute();
  await storeDueTransitions(context, rows);
}

export const requestJobs: ModuleJobs = {
  scheduled: [{ name: 'expireRequests', schedule: 'daily', run: expireRequests }],
};
