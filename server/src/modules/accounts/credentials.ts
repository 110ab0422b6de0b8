import { createHmac } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { Config } from '../../config.js';
import type { AppContext } from '../../context.js';
import { createFieldError } from '../../http/api-error.js';
import { limitFailedAttempts } from './attempt-limit.js';

/** Argon2id with the library's defaults, which are OWASP's recommendation: 19 MiB and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long without a `passwordHash` as with one, so that timing does not reveal whether an account exists. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}

/** Confirms a sensitive change by a signed-in user. The failure is a field error, because a 401 ends the session. */
export async function requirePassword(context: AppContext, userId: string, password: string): Promise<void> {
  await limitFailedAttempts(context, { subject: `password:${userId}` }, async () => {
    const { passwordHash } = await context.db
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (!(await verifyPassword(passwordHash, password))) {
      throw createFieldError('password', 'wrongPassword', 'password does not match the account.');
    }
  });
}

/** Keyed, because a code that people type is short enough to enumerate from a plain hash. */
export function hashCode(config: Config, code: string): string {
  return createHmac('sha256', config.TOKEN_SECRET).update(`code:${code}`).digest('hex');
}
