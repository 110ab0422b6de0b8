import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { DispatchSide, Language } from '../../db/generated/schema.js';
import { formatDateRange } from '../../domain/korean-format.js';
import { createAppLink, type AppLinkTarget } from '../../mail/app-link.js';
import { notifyUsers } from '../accounts/notify-users.js';
import { getCompanyContactId } from '../companies/read-members.js';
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

/** Mails the notice to `userIds`, with the dispatch's site, unit and dates. */
export async function sendDispatchNotice(
  context: AppContext,
  transaction: Database,
  { dispatch, userIds }: { dispatch: DispatchRow; userIds: string[] },
  { template, text, reason, documentId }: DispatchNotice,
): Promise<void> {
  const { site, equipment } = (await getCurrentTerms(transaction, dispatch.id)).snapshot;
  const target: AppLinkTarget = documentId
    ? { resource: 'documents', id: documentId }
    : { resource: 'dispatches', id: dispatch.id };
  await notifyUsers(context, transaction, userIds, {
    template,
    createContent(language) {
      const { subject, body } = text[language];
      const paragraphs = [body, `${site.name} · ${equipment.plateNo} · ${formatDateRange(dispatch)}`];
      if (reason) paragraphs.push(`${REASON_LABELS[language]}: ${reason}`);
      return { subject, paragraphs, link: createAppLink(context.config, language, target) };
    },
  });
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
      : await getCompanyContactId(transaction, dispatch.requesterCompanyId, dispatch.requesterId);
  await sendDispatchNotice(context, transaction, { dispatch, userIds: [userId] }, notice);
}
