import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { hasIdIn } from '../../db/id-lookup.js';
import { runInBatches } from '../../jobs/batches.js';
import type { ModuleJobs } from '../../jobs/job.js';
import { lapseRevisions } from './close-revision.js';
import { DISPATCH_MACHINE } from './status.js';

const BATCH_SIZE = 500;

/** The date whose passing causes each action, and how it compares with today from then on. */
const DUE_CONDITIONS = {
  start: { dateColumn: 'startDate', operator: '<=' },
  complete: { dateColumn: 'endDate', operator: '<' },
} as const;

/** Applies `action` to one batch. The order and the limit keep the planner on the index of that date alone. */
async function advanceBatch(
  transaction: Database,
  action: keyof typeof DUE_CONDITIONS,
  today: string,
): Promise<string[]> {
  const { dateColumn, operator } = DUE_CONDITIONS[action];
  const { from, to } = DISPATCH_MACHINE[action];
  const dueDispatches = transaction
    .selectFrom('dispatches')
    .select('id')
    .where('status', 'in', from)
    .where(dateColumn, operator, today)
    .orderBy(dateColumn)
    .limit(BATCH_SIZE)
    .forNoKeyUpdate();
  const dispatches = await transaction
    .updateTable('dispatches')
    .set({ status: to })
    .where(hasIdIn(dueDispatches))
    .returning('id')
    .execute();
  return dispatches.map(({ id }) => id);
}

async function advanceDispatchStatuses(context: AppContext): Promise<void> {
  const today = getToday(context.clock);
  await runInBatches(
    context.db,
    (transaction) => advanceBatch(transaction, 'complete', today),
    (transaction, dispatchIds) => lapseRevisions(context, transaction, dispatchIds),
  );
  await runInBatches(context.db, (transaction) => advanceBatch(transaction, 'start', today));
}

export const dispatchJobs: ModuleJobs = {
  scheduled: [{ name: 'advanceDispatchStatuses', schedule: 'daily', run: advanceDispatchStatuses }],
};
