import { randomBytes } from 'node:crypto';
import { addDays } from 'date-fns';
import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { hasIdIn } from '../../db/id-lookup.js';
import { computeSha256 } from '../../domain/hash.js';
import { signAccessToken } from '../../http/access-token.js';
import { ApiError } from '../../http/api-error.js';
import { getAccount } from './get-account.js';
import type { Session, Tokens } from './schemas.js';

const REFRESH_TOKEN_LIFETIME_DAYS = 90;

async function issueTokens(
  { config }: AppContext,
  transaction: Database,
  sessionId: string,
  parentTokenHash: string | null,
): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  const expiresAt = addDays(new Date(), REFRESH_TOKEN_LIFETIME_DAYS);
  await transaction
    .insertInto('refreshTokens')
    .values({ tokenHash: computeSha256(refreshToken), sessionId, parentTokenHash, expiresAt })
    .execute();
  return { accessToken: await signAccessToken(config, sessionId), refreshToken };
}

export async function createSession(context: AppContext, transaction: Database, userId: string): Promise<Session> {
  const { id } = await transaction.insertInto('sessions').values({ userId }).returning('id').executeTakeFirstOrThrow();
  const tokens = await issueTokens(context, transaction, id, null);
  return { ...tokens, account: await getAccount(transaction, userId) };
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** Also discards any reset code, which would otherwise open a new session. */
export async function revokeUserAccess(transaction: Database, userId: string, exceptSessionId?: string): Promise<void> {
  const deleteSessions = transaction.deleteFrom('sessions').where('userId', '=', userId);
  await (exceptSessionId ? deleteSessions.where('id', '!=', exceptSessionId) : deleteSessions).execute();
  await transaction.deleteFrom('passwordResets').where('userId', '=', userId).execute();
}

/**
 * Rotates `refreshToken`. The last used token is accepted again, since its response may have been lost, and so is any
 * successor of it. Any other token of the session proves that a copy exists, and ends the session.
 */
export async function refreshSession(context: AppContext, refreshToken: string): Promise<Tokens> {
  const tokenHash = computeSha256(refreshToken);
  const tokens = await runInTransaction(context.db, async (transaction) => {
    const token = await transaction
      .selectFrom('refreshTokens')
      .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
      .select(['sessionId', 'parentTokenHash', 'lastUsedTokenHash'])
      .where('tokenHash', '=', tokenHash)
      .where('expiresAt', '>', new Date())
      .forUpdate('sessions')
      .executeTakeFirst();
    if (!token) return undefined;

    const { sessionId, parentTokenHash, lastUsedTokenHash } = token;
    if (lastUsedTokenHash !== tokenHash && lastUsedTokenHash !== parentTokenHash) {
      await deleteSession(transaction, sessionId);
      return undefined;
    }
    await transaction
      .updateTable('sessions')
      .set({ lastUsedTokenHash: tokenHash })
      .where('id', '=', sessionId)
      .execute();
    return issueTokens(context, transaction, sessionId, tokenHash);
  });
  // Thrown after the commit, so that a revocation is not rolled back.
  if (!tokens) throw new ApiError('unauthenticated', 'refreshToken is unknown, expired or superseded.');
  return tokens;
}

/** Deletes the expired refresh tokens, and each session that they leave without a token. */
export async function deleteExpiredSessions({ db }: AppContext): Promise<void> {
  const now = new Date();
  const expiredTokens = db.selectFrom('refreshTokens').select('sessionId').where('expiresAt', '<', now);
  await db
    .deleteFrom('sessions')
    .where(hasIdIn(expiredTokens))
    .where(sql`(select max(expires_at) from refresh_tokens where session_id = sessions.id)`, '<', now)
    .execute();
  await db.deleteFrom('refreshTokens').where('expiresAt', '<', now).execute();
}
