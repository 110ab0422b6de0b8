import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { ModuleJobs } from '../../jobs/job.js';
import { UNMATCHED_STATUSES } from './status.js';
import { storeDueTransitions } from './transitions.js';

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
