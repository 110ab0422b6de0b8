import type { AppContext } from '../../context.js';
import type { ModuleJobs } from '../../jobs/job.js';
import { storeDueTransitions } from '../requests/transitions.js';

async function lapseOffers(context: AppContext): Promise<void> {
  const rows = await context.db
    .selectFrom('offers')
    .select('requestId')
    .where('status', '=', 'sent')
    .where('lapsesAt', '<=', context.clock.getNow())
    .execute();
  await storeDueTransitions(context, rows);
}

export const offerJobs: ModuleJobs = {
  scheduled: [{ name: 'lapseOffers', schedule: 'everyFiveMinutes', run: lapseOffers }],
};
