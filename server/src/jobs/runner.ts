import { parseCronItems, run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { AppContext } from '../context.js';
import { createJobLogger } from './job-logger.js';
import { queuedJobs, scheduledJobs } from './registry.js';

export const JOB_CONCURRENCY = 3;
const ONE_DAY_MS = 24 * 60 * 60 * 1000;

// Cron expressions are in UTC: 15:10 is 00:10 in Seoul. The backfill runs a daily job that was missed during downtime.
const CRON_SETTINGS = {
  daily: { match: '10 15 * * *', options: { backfillPeriod: ONE_DAY_MS } },
  everyFiveMinutes: { match: '*/5 * * * *', options: { maxAttempts: 1 } },
};

const payloadSchema = z.object({ rowId: z.string() });

export function createRunnerOptions(context: AppContext): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of queuedJobs) taskList[job.name] = (payload) => job.run(context, payloadSchema.parse(payload).rowId);
  for (const job of scheduledJobs) taskList[job.name] = () => job.run(context);
  return {
    pgPool: context.connectionPool,
    taskList,
    logger: createJobLogger(context.logger),
    noHandleSignals: true,
    // Without batching nothing awaits the query that records a job's result: a shutdown can cut it off, and a lost
    // connection becomes an unhandled rejection that interrupts the other jobs.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

export function startJobRunner(context: AppContext): Promise<Runner> {
  return run({
    ...createRunnerOptions(context),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(scheduledJobs.map((job) => ({ task: job.name, ...CRON_SETTINGS[job.schedule] }))),
  });
}
