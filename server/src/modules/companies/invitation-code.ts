import { randomInt } from 'node:crypto';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { DB } from '../../db/generated/schema.js';
import { createFieldError, type ApiError } from '../../http/api-error.js';
import { hashCode } from '../accounts/credentials.js';
import type { InvitationPreview, InvitedRole } from './schemas.js';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 10;

export function generateInvitationCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CROCKFORD_ALPHABET[randomInt(CROCKFORD_ALPHABET.length)]).join('');
}

/** `ABCDE-FGHJK`, which is easier to read and type. */
export function formatInvitationCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

function createInvalidInvitationError(): ApiError {
  return createFieldError('invitationCode', 'invalidInvitation', 'invitationCode is wrong, used, revoked or expired.');
}

function matchValidCode(
  { config, clock }: AppContext,
  code: string,
): (builder: ExpressionBuilder<DB, 'invitations'>) => Expression<SqlBool> {
  return (builder) => builder('codeHash', '=', hashCode(config, code)).and('expiresAt', '>', clock.getNow());
}

export function previewInvitation(context: AppContext, code: string): Promise<InvitationPreview> {
  return context.db
    .selectFrom('invitations')
    .where(matchValidCode(context, code))
    .innerJoin('companies', 'companies.id', 'invitations.companyId')
    .innerJoin('users', 'users.id', 'invitations.invitedBy')
    .select(['companies.name as companyName', 'users.displayName as inviterName', 'invitations.email', 'role'])
    .executeTakeFirstOrThrow(createInvalidInvitationError);
}

/** Deletes the invitation, so that only one of several concurrent redemptions succeeds. */
export function consumeInvitation(
  context: AppContext,
  transaction: Database,
  code: string,
): Promise<{ companyId: string; invitedBy: string; role: InvitedRole }> {
  return transaction
    .deleteFrom('invitations')
    .where(matchValidCode(context, code))
    .returning(['companyId', 'invitedBy', 'role'])
    .executeTakeFirstOrThrow(createInvalidInvitationError);
}
