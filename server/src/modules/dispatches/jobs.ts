import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import type { ModuleJobs } from '../../jobs/job.js';
import { lapseRevisions } from './close-revision.js';
import { DISPATCH_MACHINE } from './status.js';

function advanceDispatchStatuses(context: AppContext): Promise<void> {
  const today = getToday(context.clock);
  const { start, complete } = DISPATCH_MACHINE;
  return runInTransaction(context.db, async (transaction) => {
    await transaction
      .updateTable('dispatches')
      .set({ status: complete.to })
      .where('status', 'in', complete.from)
      .where('endDate', '<', today)
      .execute();
    const unansweredRevisions = await transaction
      .selectFrom('dispatchTerms')
      .innerJoin('dispatches', 'dispatches.id', 'dispatchTerms.dispatchId')
      .select('dispatchId')
      .where('dispatchTerms.status', '=', 'proposed')
      .where('dispatches.status', '=', complete.to)
      .execute();
    await lapseRevisions(
      context,
      transaction,
      unansweredRevisions.map(({ dispatchId }) => dispatchId),
    );
    await transaction
      .updateTable('dispatches')
      .set({ status: start.to })
      .where('status', 'in', start.from)
      .where('startDate', '<=', today)
      .execute();
  });
}

export const dispatchJobs: ModuleJobs = {
  scheduled: [{ name: 'advanceDispatchStatuses', schedule: 'daily', run: advanceDispatchStatuses }],
};
