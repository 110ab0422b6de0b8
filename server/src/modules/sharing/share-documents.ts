import { randomBytes } from 'node:crypto';
import { addHours } from 'date-fns';
import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import { computeSha256 } from '../../domain/hash.js';
import { formatSeoulDateTime } from '../../domain/korean-format.js';
import type { CurrentUser } from '../../http/authentication.js';
import { enqueueUserMail } from '../../mail/outbox.js';
import { requireNotCancelled } from '../dispatches/access.js';
import type { ShareInput, ShareLog } from './schemas.js';
import { selectDocuments, type Selection } from './select-documents.js';
import { getShareLog } from './share-logs.js';

const LINK_LIFETIME_HOURS = 7 * 24;

interface MailedLink {
  recipient: string;
  mailId: string;
  linkTokenHash: string;
  linkExpiresAt: Date;
}

/** The recipient has no account and so no language setting. The documents are Korean, and so is the message. */
async function enqueueLinkMail(
  context: AppContext,
  sender: CurrentUser,
  recipient: string,
  { dispatch, documents }: Selection,
): Promise<MailedLink> {
  const token = randomBytes(32).toString('base64url');
  const linkExpiresAt = addHours(context.clock.getNow(), LINK_LIFETIME_HOURS);
  const mailId = await enqueueUserMail(context, context.db, sender.id, {
    template: 'shareLink',
    recipient,
    content: {
      subject: `[장비로] ${dispatch.siteName} 장비 서류 ${documents.length}건`,
      paragraphs: [
        `${sender.displayName} 님이 ${dispatch.siteName} 현장의 장비 서류를 보냈습니다.`,
        `가입하지 않아도 ${formatSeoulDateTime(linkExpiresAt)}까지 PDF로 내려받을 수 있습니다.`,
      ],
      link: { label: '서류 확인하기', url: `${context.config.PUBLIC_URL}/links/${token}` },
    },
  });
  return { recipient, mailId, linkTokenHash: computeSha256(token), linkExpiresAt };
}

/** Queues a link for `email`, or records what the app has sent through the share sheet. Neither reads a file. */
export function shareDocuments(
  context: AppContext,
  user: CurrentUser,
  dispatchId: string,
  input: ShareInput,
): Promise<ShareLog> {
  return runInTransaction(context.db, async (transaction) => {
    const transactionContext = { ...context, db: transaction };
    const { channel, docIds } = input;
    const selection = await selectDocuments(transactionContext, user, { dispatchId, docIds });
    requireNotCancelled(selection.dispatch);
    const delivery =
      channel === 'email'
        ? await enqueueLinkMail(transactionContext, user, input.recipient, selection)
        : { recipient: '' };
    const { id } = await transaction
      .insertInto('shareLogs')
      .values({ dispatchId, senderId: user.id, docIds, channel, sentAt: context.clock.getNow(), ...delivery })
      .returning('id')
      .executeTakeFirstOrThrow();
    return getShareLog(transactionContext, user, id);
  });
}
