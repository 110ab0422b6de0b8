import { addHours, subMinutes } from 'date-fns';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import type { AppContext } from '../src/context.js';
import { getSeoulDate } from '../src/domain/calendar.js';
import { scheduledJobs } from '../src/jobs/registry.js';
import { createRunnerOptions } from '../src/jobs/runner.js';
import type { AdjustableClock } from './adjustable-clock.js';

const DAILY_JOB_MINUTES_PAST_MIDNIGHT = 10;

function getDailyJobDate(instant: Date): string {
  return getSeoulDate(subMinutes(instant, DAILY_JOB_MINUTES_PAST_MIDNIGHT));
}

/** Runs each queued job once, including those that are waiting for a retry. */
export async function runQueuedJobs(context: AppContext): Promise<void> {
  await sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())
  `.execute(context.db);
  await runOnce(createRunnerOptions(context));
}

/** Moves `clock` forward, then runs the jobs that fell due. */
export async function advanceClock(context: AppContext, clock: AdjustableClock, hours: number): Promise<void> {
  const previousDailyJobDate = getDailyJobDate(clock.getNow());
  clock.setNow(addHours(clock.getNow(), hours));
  const isDailyJobDue = getDailyJobDate(clock.getNow()) !== previousDailyJobDate;

  for (const job of scheduledJobs) {
    if (job.schedule !== 'daily' || isDailyJobDue) await job.run(context);
  }
  await runQueuedJobs(context);
}
