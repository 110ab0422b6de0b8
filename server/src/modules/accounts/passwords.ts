import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns';
import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import type { Language } from '../../db/generated/schema.js';
import { createFieldError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import type { MailContent } from '../../mail/layout.js';
import { enqueueSystemMail } from '../../mail/outbox.js';
import { limitFailedAttempts } from './attempt-limit.js';
import { hashCode, hashPassword, requirePassword } from './credentials.js';
import type { ChangePasswordInput, ResetPasswordInput, Session } from './schemas.js';
import { createSession, revokeUserAccess } from './sessions.js';

const RESET_CODE_LENGTH = 8;
const RESET_CODE_LIFETIME_MINUTES = 30;

const RESET_MAIL: Record<Language, MailContent> = {
  ko: {
    subject: '장비로 비밀번호 재설정 코드',
    paragraphs: [
      `장비로 앱에 아래 코드를 입력하고 새 비밀번호를 정해 주세요. ${RESET_CODE_LIFETIME_MINUTES}분 동안 쓸 수 있어요.`,
      '요청한 적이 없다면 이 메일은 무시해 주세요. 비밀번호는 바뀌지 않아요.',
    ],
  },
  en: {
    subject: 'Your Jangbiro password reset code',
    paragraphs: [
      `Enter this code in Jangbiro and choose a new password. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, ignore this message. Your password stays the same.',
    ],
  },
};

/** Ends every session except the caller's. */
export async function changePassword(
  context: AppContext,
  user: CurrentUser,
  input: ChangePasswordInput,
): Promise<void> {
  await requirePassword(context, user.id, input.password);
  const passwordHash = await hashPassword(input.newPassword);
  await runInTransaction(context.db, async (transaction) => {
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await revokeUserAccess(transaction, user.id, user.sessionId);
  });
}

/** Succeeds for an unknown address too, so that the response does not reveal whether an account exists. */
export async function requestPasswordReset(context: AppContext, email: string): Promise<void> {
  const { db, config, clock } = context;
  const user = await db.selectFrom('users').select(['id', 'language']).where('email', '=', email).executeTakeFirst();
  if (!user) return;

  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const reset = {
    codeHash: hashCode(config, code),
    expiresAt: addMinutes(clock.getNow(), RESET_CODE_LIFETIME_MINUTES),
  };
  await runInTransaction(db, async (transaction) => {
    await transaction
      .insertInto('passwordResets')
      .values({ userId: user.id, ...reset })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(reset))
      .execute();
    const content = { ...RESET_MAIL[user.language], code };
    await enqueueSystemMail(context, transaction, { template: 'passwordReset', recipient: email, content });
  });
}

async function redeemResetCode(
  context: AppContext,
  { email, code, newPassword }: ResetPasswordInput,
): Promise<Session> {
  const passwordHash = await hashPassword(newPassword);
  return runInTransaction(context.db, async (transaction) => {
    const { userId } = await transaction
      .deleteFrom('passwordResets')
      .where('userId', '=', transaction.selectFrom('users').select('id').where('email', '=', email))
      .where('codeHash', '=', hashCode(context.config, code))
      .where('expiresAt', '>', context.clock.getNow())
      .returning('userId')
      .executeTakeFirstOrThrow(() => createFieldError('code', 'invalidResetCode', 'code is wrong, used or expired.'));
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await revokeUserAccess(transaction, userId);
    return createSession(context, transaction, userId);
  });
}

/** Ends every session and starts a new one. */
export function resetPassword(
  context: AppContext,
  input: ResetPasswordInput,
  ipAddress: string | undefined,
): Promise<Session> {
  const subject = `resetCode:${input.email}`;
  return limitFailedAttempts(context, { subject, ipAddress }, () => redeemResetCode(context, input));
}
