import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { computeSha256 } from '../../domain/hash.js';
import type { Role } from '../../domain/roles.js';
import { ApiError, createFieldError } from '../../http/api-error.js';
import { getKeyExpiry } from '../../http/idempotency.js';
import { createCompany } from '../companies/company.js';
import { consumeInvitation } from '../companies/invitation-code.js';
import { limitFailedAttempts } from './attempt-limit.js';
import { throwContactConflict } from './contact-conflict.js';
import { hashPassword } from './credentials.js';
import { isEmailIdentifier, type Session, type SignUpInput } from './schemas.js';
import { createSession } from './sessions.js';
import { signIn } from './sign-in.js';

async function createMembership(
  context: AppContext,
  transaction: Database,
  userId: string,
  { invitationCode, roles, company }: SignUpInput,
): Promise<{ companyId: string; roles: Role[] }> {
  if (invitationCode) {
    if (roles || company) {
      throw createFieldError('invitationCode', 'invalid', 'invitationCode cannot be combined with roles or company.');
    }
    const invitation = await consumeInvitation(context, transaction, invitationCode);
    return { companyId: invitation.companyId, roles: [invitation.role] };
  }
  if (!roles) throw createFieldError('roles', 'required', 'roles is required without invitationCode.');
  if (!company) throw createFieldError('company', 'required', 'company is required without invitationCode.');
  return { companyId: await createCompany(context, transaction, userId, company), roles: [...new Set(roles)] };
}

/** Leaves out the password, which a fast hash would expose. A repetition proves it by signing in. */
function hashInput(input: SignUpInput): string {
  return computeSha256(JSON.stringify({ ...input, password: undefined }));
}

async function isRepetition(db: Database, input: SignUpInput, key: string): Promise<boolean> {
  const record = await db
    .selectFrom('users')
    .innerJoin('idempotencyKeys', 'idempotencyKeys.userId', 'users.id')
    .select('users.id')
    .where(isEmailIdentifier(input.identifier) ? 'email' : 'phone', '=', input.identifier)
    .where((builder) => builder.and({ key, requestHash: hashInput(input) }))
    .executeTakeFirst();
  return record !== undefined;
}

async function createAccount(context: AppContext, input: SignUpInput, key: string | undefined): Promise<Session> {
  const { identifier, displayName, language } = input;
  const passwordHash = await hashPassword(input.password);
  const id = randomUUID();
  const now = context.clock.getNow();

  return runInTransaction(context.db, async (transaction) => {
    await transaction
      .insertInto('users')
      .values({
        ...(await createMembership(context, transaction, id, input)),
        ...(isEmailIdentifier(identifier) ? { email: identifier } : { phone: identifier }),
        id,
        authId: identifier,
        passwordHash,
        displayName,
        language,
        joinedCompanyAt: now,
        createdAt: now,
      })
      .execute()
      .catch((error: unknown) => throwContactConflict(error, { phone: 'identifier', email: 'identifier' }));
    if (key) {
      await transaction
        .insertInto('idempotencyKeys')
        .values({ userId: id, key, requestHash: hashInput(input), expiresAt: getKeyExpiry(context) })
        .execute();
    }
    return createSession(context, transaction, id);
  });
}

/** A repetition with the same `idempotencyKey` gives the first account in a new session, since no token is stored. */
export async function signUp(
  context: AppContext,
  input: SignUpInput,
  ipAddress: string | undefined,
  idempotencyKey?: string,
): Promise<Session> {
  try {
    return await limitFailedAttempts(context, { ipAddress }, () => createAccount(context, input, idempotencyKey));
  } catch (error) {
    const isRefusal = error instanceof ApiError;
    if (!isRefusal || !idempotencyKey || !(await isRepetition(context.db, input, idempotencyKey))) throw error;
    return signIn(context, input, ipAddress);
  }
}
