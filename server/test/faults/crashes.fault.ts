import { exec } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { getListeningPort } from '../../dev/listening-port.js';
import { JOB_CONCURRENCY } from '../../src/jobs/runner.js';
import { enqueueSystemMail } from '../../src/mail/outbox.js';
import { createDeployment } from './deployment.js';
import { HireLoad } from './hire-load.js';
import type { ServerProcess } from './server-process.js';

const CRASH_COUNT = 3;

function countUnrecordedResults(worker: ServerProcess) {
  return worker.lines.filter((line) => /Failed to (fail|complete) jobs/.test(line)).length;
}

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
  // A worker that could not record a job's result exits within seconds, and its supervisor starts another.
  if (countUnrecordedResults(worker) > 0) {
    expect(await worker.exitCode).toBe(1);
    await deployment.startWorker();
  }

  expect(new Set(load.failures)).toEqual(new Set([503]));
  await load.expectEachHireOnce();
});

test('a worker that cannot record the results of its jobs, one after another, exits with 1', async () => {
  const { startWorker, context } = await createDeployment();
  const sockets: Socket[] = [];
  const silentMailServer = createServer((socket) => sockets.push(socket)).listen(0, '127.0.0.1');
  await once(silentMailServer, 'listening');
  onTestFinished(() => void silentMailServer.close());
  const worker = await startWorker({
    SMTP_URL: `smtp://127.0.0.1:${getListeningPort(silentMailServer)}`,
  });
  const mail = { template: 'test', recipient: 'site@sejin.example', content: { subject: '제목', paragraphs: [] } };
  for (let index = 0; index < JOB_CONCURRENCY; index++) await enqueueSystemMail(context, context.db, mail);
  await expect.poll(() => sockets).toHaveLength(JOB_CONCURRENCY);

  // The lock holds each statement that records a failure, so that it can be cancelled.
  const cancelRecording = sql`
    select pg_cancel_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query like '%last_error = %'
  `;
  await context.db.transaction().execute(async (transaction) => {
    await sql`lock table graphile_worker.jobs in exclusive mode`.execute(transaction);
    for (const [index, socket] of sockets.entries()) {
      socket.destroy();
      await expect.poll(async () => (await cancelRecording.execute(context.db)).rows).toHaveLength(1);
      await expect.poll(() => countUnrecordedResults(worker)).toBeGreaterThan(index);
    }
  });

  expect(await worker.exitCode).toBe(1);
});
