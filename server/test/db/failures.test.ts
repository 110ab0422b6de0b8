import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { runInTransaction, type Database } from '../../src/db/database.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

function acquireLock(transaction: Database, lockId: number) {
  return sql`select pg_advisory_xact_lock(${lockId})`.execute(transaction);
}

test('both transactions of a deadlock commit, because the aborted one is repeated', async () => {
  let attemptCount = 0;
  const lockInOrder = (firstId: number, secondId: number) =>
    runInTransaction(server.context.db, async (transaction) => {
      await acquireLock(transaction, firstId);
      attemptCount++;
      await vi.waitUntil(() => attemptCount >= 2, { timeout: 10_000 });
      await acquireLock(transaction, secondId);
    });

  await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)]);

  expect(attemptCount).toBe(3);
});

test('a request whose database connection is lost gets 503 with Retry-After', async () => {
  const { db } = server.context;
  const account = await createAccount(server.context, { roles: ['requester'] });
  const blocker = await db.startTransaction().execute();
  onTestFinished(() => blocker.rollback().execute());
  await sql`lock table companies in exclusive mode`.execute(blocker);
  const terminateWaitingBackend = sql`
    select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `;

  const [response] = await Promise.all([
    server.requestAs(account).put('/company').send({ name: '세진건설', bizRegNo: '1234567891' }),
    vi.waitUntil(async () => (await terminateWaitingBackend.execute(db)).rows.length > 0, { timeout: 10_000 }),
  ]);

  expect(response).toMatchObject({
    status: 503,
    headers: { 'retry-after': '5' },
    body: { code: 'serviceUnavailable' },
  });
});
