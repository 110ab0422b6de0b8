import { addDays } from 'date-fns';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { createFieldError, createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { enqueueUserMail } from '../../mail/outbox.js';
import { hashCode } from '../accounts/credentials.js';
import { requireAccountAction } from '../accounts/get-account.js';
import { lockCompany } from './company.js';
import { generateInvitationCode } from './invitation-code.js';
import { createInvitationMail, INVITATION_LIFETIME_DAYS } from './invitation-text.js';
import type { Invitation, InviteInput } from './schemas.js';

async function requireNewMember(transaction: Database, companyId: string, { email, role }: InviteInput): Promise<void> {
  const member = await transaction
    .selectFrom('users')
    .select('roles')
    .where((builder) => builder.and({ companyId, email }))
    .executeTakeFirst();
  if (member?.roles.includes(role)) {
    throw createFieldError('email', 'alreadyMember', `A member with this email already has the role ${role}.`);
  }
}

/** Inviting the same address to the same role again replaces the earlier code. */
export function createInvitation(context: AppContext, user: CurrentUser, input: InviteInput): Promise<Invitation> {
  const { email, role } = input;
  return runInTransaction(context.db, async (transaction) => {
    await lockCompany(transaction, user);
    const action = role === 'approver' ? 'inviteApprover' : 'inviteRequester';
    const inviter = await requireAccountAction(transaction, user.id, action);
    await requireNewMember(transaction, user.companyId, input);

    const code = generateInvitationCode();
    const createdAt = context.clock.getNow();
    const expiresAt = addDays(createdAt, INVITATION_LIFETIME_DAYS);
    const issuedCode = { invitedBy: user.id, codeHash: hashCode(context.config, code), createdAt, expiresAt };
    const { id } = await transaction
      .insertInto('invitations')
      .values({ companyId: user.companyId, email, role, ...issuedCode })
      .onConflict((conflict) => conflict.columns(['companyId', 'email', 'role']).doUpdateSet(issuedCode))
      .returning('id')
      .executeTakeFirstOrThrow();

    const content = createInvitationMail(inviter, role, code, context.config.PUBLIC_URL);
    await enqueueUserMail(context, transaction, user.id, { template: 'invitation', recipient: email, content });
    return { id, email, role, expiresAt, allowedActions: ['revoke'] };
  });
}

/** The owner revokes any of the company's invitations, and other members their own. */
export async function revokeInvitation({ db }: AppContext, user: CurrentUser, invitationId: string): Promise<void> {
  await db
    .deleteFrom('invitations')
    .using('companies')
    .whereRef('companies.id', '=', 'invitations.companyId')
    .where('invitations.id', '=', invitationId)
    .where((builder) => builder.or({ invitedBy: user.id, ownerUserId: user.id }))
    .returning('invitations.id')
    .executeTakeFirstOrThrow(() => createNotFoundError('Invitation', invitationId));
}

export async function deleteExpiredInvitations({ db, clock }: AppContext): Promise<void> {
  await db.deleteFrom('invitations').where('expiresAt', '<', clock.getNow()).execute();
}
