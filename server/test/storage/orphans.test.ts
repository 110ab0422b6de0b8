import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addDays, subDays } from 'date-fns';
import { sql } from 'kysely';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createFile } from '../../dev/factories/files.js';
import { createFileStore, SCAN_BATCH_SIZE } from '../../src/storage/file-store.js';
import { setUpTestServer } from '../support/test-server.js';

const DATABASE_AGE_DAYS = 30;

const server = setUpTestServer();

beforeAll(async () => {
  await sql`update migrations set run_on = now() - make_interval(days => ${DATABASE_AGE_DAYS})`.execute(
    server.context.db,
  );
});

function getBlobPath(blobId: string) {
  return path.join(server.context.config.FILE_DIRECTORY, blobId.slice(0, 2), blobId);
}

async function writeOrphanedBlob() {
  return getBlobPath(await server.context.fileStore.writeBlob(Buffer.from('content')));
}

async function existsAfterDailyJob(filePath: string, ageDays: number) {
  const modifiedAt = subDays(new Date(), ageDays);
  await utimes(filePath, modifiedAt, modifiedAt);
  await server.advanceClock(24);
  return existsSync(filePath);
}

test('a blob without a row is deleted after a day', async () => {
  expect(await existsAfterDailyJob(await writeOrphanedBlob(), 2)).toBe(false);
});

test('a new blob, whose row may still commit, is kept', async () => {
  expect(await existsAfterDailyJob(await writeOrphanedBlob(), 0)).toBe(true);
});

test('a blob that is older than the database is kept', async () => {
  expect(await existsAfterDailyJob(await writeOrphanedBlob(), DATABASE_AGE_DAYS + 1)).toBe(true);
});

test('a blob with a row is kept', async () => {
  const key = await createFile(server.context, await createAccount(server.context, { roles: ['supplier'] }));
  const file = await server.context.db
    .selectFrom('files')
    .select('blobId')
    .where('key', '=', key)
    .executeTakeFirstOrThrow();

  expect(await existsAfterDailyJob(getBlobPath(file.blobId), 2)).toBe(true);
});

test('the temporary file of an interrupted write is deleted after a day', async () => {
  const temporaryPath = `${await writeOrphanedBlob()}.interrupted.tmp`;
  await writeFile(temporaryPath, 'partial');

  expect(await existsAfterDailyJob(temporaryPath, 2)).toBe(false);
});

describe('a directory with more files than one batch', () => {
  const FILE_COUNT = 2 * SCAN_BATCH_SIZE + 1;

  async function scanDirectory() {
    const directory = await mkdtemp(path.join(tmpdir(), 'jangbiro-orphans-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const shardPath = path.join(directory, '00');
    await mkdir(shardPath);
    for (let index = 0; index < FILE_COUNT; index++) await writeFile(path.join(shardPath, randomUUID()), '');

    const batchSizes: number[] = [];
    const period = { start: new Date(0), end: addDays(new Date(), 1) };
    await createFileStore(directory, server.context.config.MASTER_KEYS).deleteOrphans(period, async (blobIds) => {
      batchSizes.push(blobIds.length);
      return [];
    });
    return { batchSizes, remainingNames: await readdir(shardPath) };
  }

  test('is looked up one batch at a time', async () => {
    expect((await scanDirectory()).batchSizes).toEqual([SCAN_BATCH_SIZE, SCAN_BATCH_SIZE, 1]);
  });

  test('loses the orphans of every batch', async () => {
    expect((await scanDirectory()).remainingNames).toEqual([]);
  });
});
