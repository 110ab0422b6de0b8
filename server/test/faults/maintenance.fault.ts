import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cp, rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createDeployment } from './deployment.js';
import { HireLoad } from './hire-load.js';
import { ServerProcess } from './server-process.js';

const runProgram = promisify(execFile);

test('a backup that is taken under load, with the workers stopped, restores to a working system', async () => {
  const [source, target] = [await createDeployment(), await createDeployment()];
  const sourceLoad = new HireLoad(source, await source.startApi());
  await sourceLoad.waitForProgress();
  const hiresBeforeBackup = [...sourceLoad.hires];
  const dumpPath = `${target.environment.FILE_DIRECTORY}.dump`;
  onTestFinished(() => rm(dumpPath, { force: true }));

  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, source.environment.DATABASE_URL]);
  await cp(source.environment.FILE_DIRECTORY, target.environment.FILE_DIRECTORY, {
    recursive: true,
    filter: (filePath) => !filePath.endsWith('.tmp'),
  });
  await sourceLoad.stop();
  await sourceLoad.api.stop('SIGTERM');
  await runProgram('pg_restore', [
    '--single-transaction',
    '--no-owner',
    `--dbname=${target.environment.DATABASE_URL}`,
    dumpPath,
  ]);
  const [api] = await Promise.all([target.startApi(), target.startWorker()]);

  for (const { dispatchId, requester } of hiresBeforeBackup) {
    await api.requestAs(requester).get(`/dispatches/${dispatchId}`).expect(200);
  }
  const files = await target.context.db.selectFrom('files').select('blobId').execute();
  await Promise.all(files.map(({ blobId }) => target.context.fileStore.readBlob(blobId)));
  await expect.poll(() => target.inbox.messages.length).toBeGreaterThanOrEqual(hiresBeforeBackup.length);
  const targetLoad = new HireLoad(target, api);
  await targetLoad.waitForProgress();
  await targetLoad.stop();
  expect(targetLoad.failures).toEqual([]);
});

test('after a master key rotation under load, every file and queued message opens without the old key', async () => {
  const deployment = await createDeployment();
  const newKey = `2:${randomBytes(32).toString('base64')}`;
  const bothKeys = { MASTER_KEYS: `${deployment.environment.MASTER_KEYS},${newKey}` };
  const load = new HireLoad(deployment, await deployment.startApi());
  await load.waitForProgress();

  await load.api.stop('SIGTERM');
  load.api = await deployment.startApi(bothKeys);
  const rewrap = new ServerProcess(['admin', 'rewrap'], { ...deployment.environment, ...bothKeys });
  expect(await rewrap.exitCode).toBe(0);
  await load.stop();
  await load.api.stop('SIGTERM');
  load.api = await deployment.startApi({ MASTER_KEYS: newKey });
  await deployment.startWorker({ MASTER_KEYS: newKey });

  await load.expectEachHireOnce();
});
