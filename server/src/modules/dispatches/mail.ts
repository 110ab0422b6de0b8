import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { DispatchSide, Language } from '../../db/generated/schema.js';
import { formatDateRange } from '../../domain/korean-format.js';
import { createAppLink } from '../../mail/app-link.js';
import { enqueueSystemMail } from '../../mail/outbox.js';
import type { DispatchRow } from './access.js';
import { getCurrentTerms } from './agreed-terms.js';

export interface DispatchNotice {
  template: string;
  text: Record<Language, { subject: string; body: string }>;
  /** What the person who acted wrote. */
  reason?: string | null;
  /** The mail's button opens this document instead of the dispatch. */
  documentId?: string;
}

const REASON_LABELS: Record<Language, string> = { ko: '사유', en: 'Reason' };

/** Mails each of `userIds` who has an e-mail address, in their language, naming the site, the unit and the dates. */
export async function notifyUsers(
  context: AppContext,
  transaction: Database,
  { dispatch, userIds }: { dispatch: DispatchRow; userIds: string[] },
  { template, text, reason, documentId }: DispatchNotice,
): Promise<void> {
  if (userIds.length === 0) return;
  const { site, equipment } = (await getCurrentTerms(transaction, dispatch.id)).snapshot;
  const recipients = await transaction
    .selectFrom('users')
    .select(['email', 'language'])
    .where('id', 'in', userIds)
    .execute();
  for (const { email, language } of recipients) {
    if (!email) continue;
    const { subject, body } = text[language];
    const paragraphs = [body, `${site.name} · ${equipment.plateNo} · ${formatDateRange(dispatch)}`];
    if (reason) paragraphs.push(`${REASON_LABELS[language]}: ${reason}`);
    const link = createAppLink(language, documentId ? `documents/${documentId}` : `dispatches/${dispatch.id}`);
    await enqueueSystemMail(context, transaction, {
      template,
      recipient: email,
      content: { subject, paragraphs, link },
    });
  }
}

/** Returns `userId` while that account belongs to the requester's company, and otherwise the company's owner. */
export async function getRequesterContactId(
  db: Database,
  dispatch: DispatchRow,
  userId: string | null,
): Promise<string> {
  const { memberId, ownerUserId } = await db
    .selectFrom('companies')
    .leftJoin('users', (join) =>
      join.onRef('users.companyId', '=', 'companies.id').on('users.id', '=', userId).on('users.deletedAt', 'is', null),
    )
    .select(['users.id as memberId', 'companies.ownerUserId'])
    .where('companies.id', '=', dispatch.requesterCompanyId)
    .executeTakeFirstOrThrow();
  return memberId ?? ownerUserId;
}

export async function notifySide(
  context: AppContext,
  transaction: Database,
  { dispatch, side }: { dispatch: DispatchRow; side: DispatchSide },
  notice: DispatchNotice,
): Promise<void> {
  const userId =
    side === 'supplier'
      ? dispatch.supplierId
      : await getRequesterContactId(transaction, dispatch, dispatch.requesterId);
  await notifyUsers(context, transaction, { dispatch, userIds: [userId] }, notice);
}
