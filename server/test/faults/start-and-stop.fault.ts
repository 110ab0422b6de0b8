import { cp, mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import type { Database } from '../../src/db/database.js';
import { MIGRATION_DIRECTORY } from '../../src/db/migrate.js';
import { createDeployment } from './deployment.js';
import { SERVER_DIRECTORY, ServerProcess } from './server-process.js';

/** Returns the directory of an installation in which the packages of `scope` lack their `extension` files. */
async function createIncompleteInstallation(scope: string, extension: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'jangbiro-installation-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const copyEntry = (name: string) =>
    cp(path.join(SERVER_DIRECTORY, name), path.join(directory, name), {
      recursive: true,
      filter: (source) => !source.endsWith(extension),
    });

  await mkdir(path.join(directory, 'node_modules'));
  await Promise.all(['package.json', 'dist', 'migrations', `node_modules/${scope}`].map(copyEntry));
  for (const name of await readdir(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    const entry = path.join('node_modules', name);
    if (name !== scope) await symlink(path.join(SERVER_DIRECTORY, entry), path.join(directory, entry));
  }
  return directory;
}

/** Makes writes to `table` wait until `release` is called. */
async function blockWrites(db: Database, table: string) {
  const transaction = await db.startTransaction().execute();
  await sql`lock table ${sql.table(table)} in exclusive mode`.execute(transaction);
  const waitingLocks = sql`select from pg_locks where relation = ${table}::regclass and not granted`;
  return {
    waitForWriter: () => expect.poll(async () => (await waitingLocks.execute(db)).rows.length).toBeGreaterThan(0),
    release: () => transaction.rollback().execute(),
  };
}

test.each(['TOKEN_SECRET', 'MASTER_KEYS'])('the API and the worker refuse to start without %s', async (name) => {
  const { environment } = await createDeployment();

  for (const entryName of ['main', 'worker']) {
    const serverProcess = new ServerProcess([entryName], { ...environment, [name]: undefined });

    expect(await serverProcess.exitCode).toBe(1);
    expect(serverProcess.lines.join('\n')).toContain(name);
  }
});

test.each([
  ['its fonts', '@expo-google-fonts', '.ttf'],
  ['its OCR models', '@gutenye', '.onnx'],
  ['its Korean OCR data', '@tesseract.js-data', '.traineddata.gz'],
])('the API refuses to start without %s', async (_description, scope, extension) => {
  const { environment } = await createDeployment();

  const api = new ServerProcess(['main'], environment, await createIncompleteInstallation(scope, extension));

  expect(await api.exitCode).toBe(1);
  expect(api.lines.find((line) => line.includes('ENOENT'))).toContain(extension);
});

test('four processes that start at once on an empty database apply each migration once', async () => {
  const { startApi, startWorker, context } = await createDeployment();

  await Promise.all([startApi(), startApi(), startWorker(), startWorker()]);

  const { rows } = await sql<{ name: string }>`select name from migrations order by id`.execute(context.db);
  expect(rows.map(({ name }) => `${name}.sql`)).toEqual(await readdir(MIGRATION_DIRECTORY));
});

test('on SIGTERM the API refuses new connections, finishes its open request and exits with 0', async () => {
  const { startApi, context } = await createDeployment();
  const api = await startApi();
  const account = await createAccount(context, { roles: ['requester'] });
  const block = await blockWrites(context.db, 'companies');
  const response = Promise.resolve(
    api.requestAs(account).put('/company').send({ name: '한빛건설', bizRegNo: '1234567891' }),
  );
  await block.waitForWriter();

  const exitCode = api.stop('SIGTERM');
  await expect.poll(() => fetch(`${api.url}/health`).catch((error) => error.cause.code)).toBe('ECONNREFUSED');
  await block.release();

  expect(await response).toMatchObject({ status: 200, body: { company: { name: '한빛건설' } } });
  expect(await exitCode).toBe(0);
});

test('on SIGTERM the worker finishes its job, records the result and exits with 0', async () => {
  const { startWorker, context } = await createDeployment();
  await (await startWorker()).stop('SIGTERM');
  await createScheduledDispatch(context);
  const block = await blockWrites(context.db, 'files');
  const worker = await startWorker();
  await block.waitForWriter();

  const exitCode = worker.stop('SIGTERM');
  await block.release();

  expect(await exitCode).toBe(0);
  const jobs = await sql`select from graphile_worker.jobs where task_identifier = 'renderDocuments'`.execute(
    context.db,
  );
  expect(jobs.rows).toEqual([]);
});
