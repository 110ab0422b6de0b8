import { sql } from 'kysely';
import type { AppContext } from '../context.js';
import type { Database } from '../db/database.js';

/** Deferred work on one row. It is retried with backoff when `run` throws, and must be safe to run twice. */
export interface QueuedJob {
  name: string;
  run(context: AppContext, rowId: string): Promise<void>;
}

/** Recurring work, derived from current state so that a missed or repeated run is harmless. */
export interface ScheduledJob {
  name: string;
  /** `daily` runs at 00:10 in Seoul. */
  schedule: 'daily' | 'everyFiveMinutes';
  run(context: AppContext): Promise<void>;
}

export interface ModuleJobs {
  queued?: QueuedJob[];
  scheduled?: ScheduledJob[];
}

/**
 * Enqueues `job` atomically with the change in `transaction`. A waiting job for the same `rowId` is replaced, and so is
 * one that a crashed worker still holds.
 */
export async function enqueueJob(
  transaction: Database,
  job: QueuedJob,
  rowId: string,
  { delaySeconds = 0 }: { delaySeconds?: number } = {},
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${job.name},
      json_build_object('rowId', ${rowId}::text),
      job_key => ${`${job.name}:${rowId}`},
      run_at => now() + make_interval(secs => ${delaySeconds})
    )
  `.execute(transaction);
}
