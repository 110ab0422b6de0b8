import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { scheduledJobs } from '../../src/jobs/registry.js';
import { createDeployment } from './deployment.js';
import type { ServerProcess } from './server-process.js';

const FIVE_MINUTES_MS = 5 * 60 * 1000;

/** Stops the workers once every job of `schedule` has run, so that a second run would be in their logs too. */
async function expectEachJobOnce(workers: ServerProcess[], schedule: string) {
  const names = scheduledJobs.filter((job) => job.schedule === schedule).map(({ name }) => name);
  const listCompletedNames = () =>
    workers
      .flatMap(({ lines }) => lines.map((line) => line.match(/Completed task \d+ \((\w+),/)?.[1] ?? ''))
      .filter((name) => names.includes(name));

  await expect.poll(() => new Set(listCompletedNames()), { timeout: FIVE_MINUTES_MS + 30_000 }).toEqual(new Set(names));
  expect(await Promise.all(workers.map((worker) => worker.stop('SIGTERM')))).toEqual([0, 0]);
  expect(listCompletedNames().sort()).toEqual(names.sort());
}

test('two workers that start after missing 00:10 run each daily job once', async () => {
  const { startWorker, context } = await createDeployment();
  const previousWorker = await startWorker();
  const backdateSchedule = sql`update graphile_worker._private_known_crontabs set known_since = now() - interval '2 days'`;
  await expect.poll(async () => (await backdateSchedule.execute(context.db)).numAffectedRows).toBeGreaterThan(0);
  await previousWorker.stop('SIGTERM');

  const workers = await Promise.all([startWorker(), startWorker()]);

  await expectEachJobOnce(workers, 'daily');
});

test('two workers run each five-minute job once at its next time', async () => {
  const { startWorker } = await createDeployment();

  const workers = await Promise.all([startWorker(), startWorker()]);

  await expectEachJobOnce(workers, 'everyFiveMinutes');
});
