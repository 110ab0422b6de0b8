import { subDays } from 'date-fns';
import { sql } from 'kysely';
import type { AppContext } from '../context.js';
import { enqueueJob, type ModuleJobs, type QueuedJob } from '../jobs/job.js';
import { decryptContent } from '../storage/encryption.js';
import { mailContentSchema } from './layout.js';

const isLeaseFree = sql<boolean>`(leased_until is null or leased_until < now())`;

/** Takes a lease instead of a row lock, so that no transaction stays open during the SMTP exchange. */
async function deliverMail({ db, mailer, config }: AppContext, mailId: string): Promise<void> {
  const updateMessage = db.updateTable('mailMessages').where('id', '=', mailId);
  const message = await updateMessage
    .set({ leasedUntil: sql`now() + interval '3 minutes'` })
    .where('status', '=', 'queued')
    .where(isLeaseFree)
    .returning(['recipient', 'encryptedContent'])
    .executeTakeFirst();
  if (!message?.encryptedContent) return;

  try {
    const contentJson = decryptContent(config.MASTER_KEYS, message.encryptedContent).toString();
    const status = await mailer.sendMail(mailId, message.recipient, mailContentSchema.parse(JSON.parse(contentJson)));
    await updateMessage.set({ status, encryptedContent: null }).execute();
  } finally {
    await updateMessage.set({ leasedUntil: null }).execute();
  }
}

export const deliverMailJob: QueuedJob = { name: 'deliverMail', run: deliverMail };

/** Caps the retry delay at one sweep interval, and recovers messages whose worker crashed. */
async function requeueUndeliveredMail({ db }: AppContext): Promise<void> {
  const messages = await db
    .selectFrom('mailMessages')
    .select('id')
    .where('status', '=', 'queued')
    .where(isLeaseFree)
    .execute();
  for (const message of messages) await enqueueJob(db, deliverMailJob, message.id);
}

/** An address serves only delivery and the 24-hour limits, and would otherwise outlast a deleted account. */
async function eraseRecipients({ db, clock }: AppContext): Promise<void> {
  await db
    .updateTable('mailMessages')
    .set({ recipient: '' })
    .where('recipient', '<>', '')
    .where('status', '<>', 'queued')
    .where('createdAt', '<', subDays(clock.getNow(), 1))
    .execute();
}

export const mailJobs: ModuleJobs = {
  queued: [deliverMailJob],
  scheduled: [
    { name: 'requeueUndeliveredMail', schedule: 'everyFiveMinutes', run: requeueUndeliveredMail },
    { name: 'eraseRecipients', schedule: 'daily', run: eraseRecipients },
  ],
};
