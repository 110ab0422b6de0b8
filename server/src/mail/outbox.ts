import { subHours } from 'date-fns';
import type { AppContext } from '../context.js';
import type { Database } from '../db/database.js';
import { ApiError } from '../http/api-error.js';
import { enqueueJob } from '../jobs/job.js';
import { encryptContent } from '../storage/encryption.js';
import { deliverMailJob } from './jobs.js';
import type { MailContent } from './layout.js';

export const DAILY_LIMIT_PER_SENDER = 50;
/** Counted per template, so that a flood of one kind of message cannot block another. */
export const DAILY_LIMIT_PER_RECIPIENT = 30;

export interface Mail {
  /** Names the kind of message, such as `invitation`. */
  template: string;
  recipient: string;
  content: MailContent;
}

async function countRecentMail(
  context: AppContext,
  transaction: Database,
  filter: { senderUserId: string } | { recipient: string; template: string },
): Promise<number> {
  const { messageCount } = await transaction
    .selectFrom('mailMessages')
    .select((builder) => builder.fn.countAll<number>().as('messageCount'))
    .where((builder) => builder.and(filter))
    .where('createdAt', '>', subHours(context.clock.getNow(), 24))
    .executeTakeFirstOrThrow();
  return messageCount;
}

async function isRecipientAtLimit(context: AppContext, transaction: Database, mail: Mail): Promise<boolean> {
  const { recipient, template } = mail;
  return (await countRecentMail(context, transaction, { recipient, template })) >= DAILY_LIMIT_PER_RECIPIENT;
}

async function insertMail(
  context: AppContext,
  transaction: Database,
  { template, recipient, content }: Mail,
  senderUserId: string | null,
): Promise<string> {
  const encryptedContent = encryptContent(context.config.MASTER_KEYS, Buffer.from(JSON.stringify(content)));
  const { id } = await transaction
    .insertInto('mailMessages')
    .values({ template, recipient, senderUserId, encryptedContent, createdAt: context.clock.getNow() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, deliverMailJob, id);
  return id;
}

/** Queues a message that a user asked to send, and returns the id of the row that holds its delivery status. */
export async function enqueueUserMail(
  context: AppContext,
  transaction: Database,
  senderUserId: string,
  mail: Mail,
): Promise<string> {
  if ((await countRecentMail(context, transaction, { senderUserId })) >= DAILY_LIMIT_PER_SENDER) {
    throw new ApiError('mailLimitReached', `The sender reached ${DAILY_LIMIT_PER_SENDER} messages in 24 hours.`);
  }
  if (await isRecipientAtLimit(context, transaction, mail)) {
    throw new ApiError('mailLimitReached', `The recipient reached ${DAILY_LIMIT_PER_RECIPIENT} messages in 24 hours.`);
  }
  return insertMail(context, transaction, mail, senderUserId);
}

/** Queues an automatic message. Past the recipient's limit it is skipped, so that it never fails its operation. */
export async function enqueueSystemMail(context: AppContext, transaction: Database, mail: Mail): Promise<void> {
  if (await isRecipientAtLimit(context, transaction, mail)) return;
  await insertMail(context, transaction, mail, null);
}
