import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import {
  DAILY_LIMIT_PER_RECIPIENT,
  DAILY_LIMIT_PER_SENDER,
  enqueueSystemMail,
  enqueueUserMail,
} from '../../src/mail/outbox.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

function createMail(paragraph = 'Hello') {
  const content = { subject: '서류 공유', paragraphs: [paragraph] };
  return { template: 'test', recipient: `${randomUUID()}@example.com`, content };
}

function listRows(recipient: string) {
  return server.context.db.selectFrom('mailMessages').selectAll().where('recipient', '=', recipient).execute();
}

async function sendMail(mail = createMail()) {
  await enqueueSystemMail(server.context, server.context.db, mail);
  await server.runQueuedJobs();
  return mail;
}

test('a queued message is delivered once, and its content is then deleted', async () => {
  const { recipient } = await sendMail();
  await server.advanceClock(1);

  expect(server.inbox.messages).toMatchObject([{ to: recipient, subject: '서류 공유' }]);
  expect(await listRows(recipient)).toMatchObject([{ status: 'sent', encryptedContent: null }]);
});

test('a message stays queued during an SMTP outage, and is delivered after it', async () => {
  server.inbox.failureCode = 451;
  const { recipient } = await sendMail();
  expect(await listRows(recipient)).toMatchObject([{ status: 'queued' }]);

  server.inbox.failureCode = undefined;
  await server.runQueuedJobs();

  expect(server.inbox.messages).toMatchObject([{ to: recipient }]);
});

test('a failed delivery is recorded before the run of jobs resolves, even on a slow database', async () => {
  await sql`
    create function delay_update() returns trigger language plpgsql as 'begin perform pg_sleep(0.3); return new; end';
    create trigger delay_update before update of last_error on graphile_worker._private_jobs
      for each row execute function delay_update();
  `.execute(server.context.db);
  onTestFinished(async () => void (await sql`drop function delay_update cascade`.execute(server.context.db)));
  server.inbox.failureCode = 451;
  const { recipient } = await sendMail();

  server.inbox.failureCode = undefined;
  await server.runQueuedJobs();

  expect(server.inbox.messages).toMatchObject([{ to: recipient }]);
});

test('a line break in a subject cannot start another header', async () => {
  const mail = createMail();
  mail.content.subject = '현장\r\nBcc: other@example.com';

  await sendMail(mail);

  expect(server.inbox.messages).toMatchObject([{ to: mail.recipient, subject: '현장 Bcc: other@example.com' }]);
});

test('permanently refused content marks the message as failed', async () => {
  server.inbox.dataFailureCode = 554;

  const { recipient } = await sendMail();

  expect(await listRows(recipient)).toMatchObject([{ status: 'failed' }]);
});

test('a message waits while the SMTP server demands authentication', async () => {
  server.inbox.failureCode = 530;
  const { recipient } = await sendMail();

  server.inbox.failureCode = undefined;
  await server.runQueuedJobs();

  expect(server.inbox.messages).toMatchObject([{ to: recipient }]);
});

test("a message's Message-ID is its row's id, so that a repeated delivery has the same one", async () => {
  const { recipient } = await sendMail();

  const [row] = await listRows(recipient);
  expect(server.inbox.messages).toMatchObject([{ messageId: `<${row!.id}@jangbiro.example>` }]);
});

test('a permanently refused recipient marks the message as failed', async () => {
  server.inbox.failureCode = 550;
  const { recipient } = await sendMail();

  expect(await listRows(recipient)).toMatchObject([{ status: 'failed' }]);
});

test("markup in a user's text is escaped in the HTML part", async () => {
  await sendMail(createMail('<img src=x>'));

  expect(server.inbox.messages[0]?.html).toContain('&lt;img');
});

test('a sender is refused after the daily limit', async () => {
  const sender = await createAccount(server.context, { roles: ['requester'] });
  const enqueueMail = () => enqueueUserMail(server.context, server.context.db, sender.id, createMail());
  await Promise.all(Array.from({ length: DAILY_LIMIT_PER_SENDER }, enqueueMail));

  await expect(enqueueMail()).rejects.toMatchObject({ code: 'mailLimitReached' });
});

test("automatic messages stop at the recipient's daily limit", async () => {
  const mail = createMail();
  for (let index = 0; index <= DAILY_LIMIT_PER_RECIPIENT; index++) {
    await enqueueSystemMail(server.context, server.context.db, mail);
  }

  expect(await listRows(mail.recipient)).toHaveLength(DAILY_LIMIT_PER_RECIPIENT);
});
