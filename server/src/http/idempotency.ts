import { addDays } from 'date-fns';
import type { Request } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context.js';
import { runInTransaction } from '../db/database.js';
import { computeSha256 } from '../domain/hash.js';
import type { ModuleJobs } from '../jobs/job.js';
import { ApiError } from './api-error.js';
import { parseInput } from './validation.js';

const KEY_LIFETIME_DAYS = 7;

export type KeyRetention = 'expiring' | 'permanent';

export const idempotencyHeadersSchema = z.object({ 'idempotency-key': z.string().min(8).max(128).optional() });

export function getIdempotencyKey(request: Request): string | undefined {
  return parseInput(idempotencyHeadersSchema, request.headers)['idempotency-key'];
}

export function getKeyExpiry({ clock }: AppContext): Date {
  return addDays(clock.getNow(), KEY_LIFETIME_DAYS);
}

function hashRequest({ method, path, body, files }: Request): string {
  const fileHashes = Array.isArray(files) ? files.map(({ buffer }) => computeSha256(buffer)) : [];
  return computeSha256(JSON.stringify([method, path, body, ...fileHashes]));
}

/**
 * Runs `operation` once per `Idempotency-Key` and returns its first result to every repetition. The key commits in the
 * same transaction as the operation's writes, so a concurrent repetition waits on the primary key, and a failed
 * operation leaves the key unused.
 */
export async function runIdempotently(
  context: AppContext,
  { request, userId, retention }: { request: Request; userId: string; retention: KeyRetention },
  operation: (context: AppContext) => Promise<unknown>,
): Promise<unknown> {
  const key = getIdempotencyKey(request);
  if (key === undefined) return operation(context);

  const requestHash = hashRequest(request);
  const expiresAt = retention === 'permanent' ? null : getKeyExpiry(context);

  return runInTransaction(context.db, async (transaction) => {
    // The no-op update makes the statement return the existing row on a conflict.
    const record = await transaction
      .insertInto('idempotencyKeys')
      .values({ userId, key, requestHash, expiresAt })
      .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ key }))
      .returning(['requestHash', 'responseBody'])
      .executeTakeFirstOrThrow();
    if (record.requestHash !== requestHash) {
      throw new ApiError('idempotencyKeyReused', 'Idempotency-Key was already used with a different request.');
    }
    if (record.responseBody !== null) return record.responseBody;

    const responseBody = await operation({ ...context, db: transaction });
    await transaction
      .updateTable('idempotencyKeys')
      .set({ responseBody: JSON.stringify(responseBody) })
      .where((builder) => builder.and({ userId, key }))
      .execute();
    return responseBody;
  });
}

async function deleteExpiredIdempotencyKeys({ db, clock }: AppContext): Promise<void> {
  await db.deleteFrom('idempotencyKeys').where('expiresAt', '<', clock.getNow()).execute();
}

export const idempotencyJobs: ModuleJobs = {
  scheduled: [{ name: 'deleteExpiredIdempotencyKeys', schedule: 'daily', run: deleteExpiredIdempotencyKeys }],
};
