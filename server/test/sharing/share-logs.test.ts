import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { DAILY_LIMIT_PER_RECIPIENT } from '../../src/mail/outbox.js';
import { setUpTestServer } from '../support/test-server.js';
import { createSharedDispatch } from './shared-dispatch.js';

const server = setUpTestServer();

describe('sharing by e-mail', () => {
  test('writes a queued row at once', async () => {
    const { qualDocIds, recipient, shareByEmail, listShareLogs } = await createSharedDispatch(server);
    await shareByEmail().expect(201);
    expect(await listShareLogs()).toMatchObject([
      { channel: 'email', docIds: qualDocIds, recipient, deliveryStatus: 'queued' },
    ]);
  });

  test('stays queued while SMTP is down, and is sent once after recovery', async () => {
    const { recipient, shareByEmail, listShareLogs } = await createSharedDispatch(server);
    server.inbox.failureCode = 451;
    await shareByEmail().expect(201);
    await server.runQueuedJobs();
    expect(await listShareLogs()).toMatchObject([{ deliveryStatus: 'queued' }]);

    server.inbox.failureCode = undefined;
    await server.advanceClock(1);
    expect(await listShareLogs()).toMatchObject([{ deliveryStatus: 'sent' }]);
    expect(server.inbox.messages.filter(({ to }) => to === recipient)).toHaveLength(1);
  });

  test('shows a refused address as failed', async () => {
    const { shareByEmail, listShareLogs } = await createSharedDispatch(server);
    server.inbox.failureCode = 550;
    await shareByEmail();
    await server.runQueuedJobs();
    expect(await listShareLogs()).toMatchObject([{ deliveryStatus: 'failed' }]);
  });

  test('accepts documents whose PDFs are pending', async () => {
    const { requester, jobDocIds, shareByEmail } = await createSharedDispatch(server);
    await shareByEmail(requester, { docIds: jobDocIds }).expect(201);
  });

  test('names the field of an invalid address', async () => {
    const { requester, shareByEmail } = await createSharedDispatch(server);
    const response = await shareByEmail(requester, { recipient: 'safety@' }).expect(422);
    expect(response.body.errors).toEqual([{ field: 'recipient', code: 'invalidEmail' }]);
  });

  test('writes one row for a repeated Idempotency-Key', async () => {
    const { shareByEmail, listShareLogs } = await createSharedDispatch(server);
    const key = randomUUID();
    await shareByEmail().set('Idempotency-Key', key).expect(201);
    await shareByEmail().set('Idempotency-Key', key).expect(201);
    expect(await listShareLogs()).toHaveLength(1);
  });

  test("is refused past the recipient's daily limit", async () => {
    const { shareByEmail } = await createSharedDispatch(server);
    for (let shareCount = 0; shareCount < DAILY_LIMIT_PER_RECIPIENT; shareCount += 1) await shareByEmail().expect(201);
    expect((await shareByEmail().expect(429)).body.code).toBe('mailLimitReached');
  });

  test('is refused to an unrelated company', async () => {
    const { shareByEmail } = await createSharedDispatch(server);
    await shareByEmail(await createAccount(server.context, { roles: ['requester'] })).expect(404);
  });
});

describe('the share log', () => {
  test('shows the other party a KakaoTalk share, which has no link', async () => {
    const { requester, supplier, path, qualDocIds, listShareLogs } = await createSharedDispatch(server);
    await server
      .requestAs(requester)
      .post(`${path}/share-logs`)
      .send({ channel: 'kakao', docIds: qualDocIds })
      .expect(201);
    expect(await listShareLogs(supplier)).toMatchObject([
      { channel: 'kakao', senderName: '김민준', link: null, allowedActions: [] },
    ]);
  });

  test('pages from newest to oldest', async () => {
    const { requester, path, shareByEmail } = await createSharedDispatch(server);
    const older = await shareByEmail();
    server.setSeoulTime('2027-05-21');
    const newer = await shareByEmail();
    const firstPage = await server.requestAs(requester).get(`${path}/share-logs`).query({ limit: 1 });
    const secondPage = await server
      .requestAs(requester)
      .get(`${path}/share-logs`)
      .query({ cursor: firstPage.body.nextCursor });
    expect([...firstPage.body.items, ...secondPage.body.items]).toEqual([newer.body, older.body]);
  });
});

test("a cancelled dispatch's job documents cannot be shared", async () => {
  const { requester, jobDocIds, shareByEmail, updateDispatch } = await createSharedDispatch(server);
  await updateDispatch({ status: 'cancelled' });
  await shareByEmail(requester, { docIds: jobDocIds }).expect(409);
});
