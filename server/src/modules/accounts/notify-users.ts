import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { Language } from '../../db/generated/schema.js';
import type { MailContent } from '../../mail/layout.js';
import { enqueueSystemMail } from '../../mail/outbox.js';

interface UserNotice {
  template: string;
  createContent(language: Language): MailContent;
}

/** Queues an automatic message, in their language, for each of `userIds` who has an e-mail address. */
export async function notifyUsers(
  context: AppContext,
  transaction: Database,
  userIds: string[],
  notice: UserNotice,
): Promise<void> {
  const recipients = await transaction
    .selectFrom('users')
    .select(['email', 'language'])
    .where((builder) => builder('id', '=', builder.fn.any(builder.val(userIds))))
    .execute();
  for (const { email, language } of recipients) {
    if (!email) continue;
    const content = notice.createContent(language);
    await enqueueSystemMail(context, transaction, { template: notice.template, recipient: email, content });
  }
}
