import { existsSync } from 'node:fs';
import { utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { subDays } from 'date-fns';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createFile } from '../../dev/factories/files.js';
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
