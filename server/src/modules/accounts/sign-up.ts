import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import type { Role } from '../../domain/roles.js';
import { createFieldError } from '../../http/api-error.js';
import { createCompany } from '../companies/company.js';
import { consumeInvitation } from '../companies/invitation-code.js';
import { limitFailedAttempts } from './attempt-limit.js';
import { isEmailIdentifier, throwContactConflict } from './contact-conflict.js';
import { hashPassword } from './credentials.js';
import type { Session, SignUpInput } from './schemas.js';
import { createSession } from './sessions.js';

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

async function createAccount(context: AppContext, input: SignUpInput): Promise<Session> {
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
    return createSession(context, transaction, id);
  });
}

export function signUp(context: AppContext, input: SignUpInput, ipAddress: string | undefined): Promise<Session> {
  return limitFailedAttempts(context, { ipAddress }, () => createAccount(context, input));
}
