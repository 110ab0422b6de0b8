import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createDeployment } from './deployment.js';
import { HireLoad } from './hire-load.js';

const CRASH_COUNT = 3;

test('killing the API under load loses no acknowledged hire and duplicates nothing', async () => {
  const deployment = await createDeployment();
  const [api] = await Promise.all([deployment.startApi(), deployment.startWorker()]);
  const load = new HireLoad(deployment, api);

  for (let index = 0; index < CRASH_COUNT; index++) {
    await load.waitForProgress();
    await load.api.stop('SIGKILL');
    load.api = await deployment.startApi();
  }
  await load.stop();

  expect(new Set(load.failures)).toEqual(new Set(['noResponse']));
  await load.expectEachHireOnce();
});

test('killing the worker while it holds jobs loses no document or mail and duplicates no document', async () => {
  const deployment = await createDeployment();
  const load = new HireLoad(deployment, await deployment.startApi());
  const countLockedJobs = async () =>
    (await sql`select from graphile_worker.jobs where locked_at is not null`.execute(deployment.context.db)).rows
      .length;

  // A killed worker's jobs stay locked for four hours.
  while ((await countLockedJobs()) < CRASH_COUNT) {
    await load.waitForProgress();
    const abandonedJobCount = await countLockedJobs();
    const worker = await deployment.startWorker();
    await expect.poll(countLockedJobs, { interval: 5 }).toBeGreaterThan(abandonedJobCount);
    await worker.stop('SIGKILL');
  }
  await load.stop();
  await deployment.triggerRecoveryJobs();
  await deployment.startWorker();

  expect(load.failures).toEqual([]);
  await load.expectEachHireOnce();
});

test('restarting PostgreSQL under load gives 503, loses no acknowledged hire and duplicates nothing', async () => {
  const deployment = await createDeployment();
  const [api, worker] = await Promise.all([deployment.startApi(), deployment.startWorker()]);
  const load = new HireLoad(deployment, api);
  await load.waitForProgress();

  await promisify(exec)(process.env.FAULT_RESTART_COMMAND!);
  await load.waitForProgress();
  await load.stop();
  await deployment.triggerRecoveryJobs();
  // A worker that could not record a job's result exits, and its supervisor starts another.
  if (!worker.isRunning) {
    expect(worker.lines.at(-1)).toContain('Job runner stopped');
    await deployment.startWorker();
  }

  expect(new Set(load.failures)).toEqual(new Set([503]));
  await load.expectEachHireOnce();
});
