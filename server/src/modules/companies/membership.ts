import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import type { Role } from '../../domain/roles.js';
import { ApiError, createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { getAccount, requireAccountAction } from '../accounts/get-account.js';
import type { Account } from '../accounts/schemas.js';
import { revokeUserLinks } from '../sharing/revoke-links.js';
import { createCompany, lockCompany } from './company.js';

type Member = Pick<CurrentUser, 'id' | 'displayName' | 'roles'>;

/**
 * Revokes the invitations and share links that a departing member issued. If they own the company, the
 * longest-standing requester becomes the owner, or the longest-standing member when there is no requester.
 */
export async function releaseMembership(context: AppContext, transaction: Database, userId: string): Promise<void> {
  await transaction.deleteFrom('invitations').where('invitedBy', '=', userId).execute();
  await revokeUserLinks(context, transaction, userId);

  const successor = await transaction
    .selectFrom('companies')
    .innerJoin('users', 'users.companyId', 'companies.id')
    .select(['users.id', 'users.companyId'])
    .where('companies.ownerUserId', '=', userId)
    .where('users.id', '!=', userId)
    .where('users.deletedAt', 'is', null)
    .orderBy(sql`'requester' = any(users.roles)`, 'desc')
    .orderBy('users.joinedCompanyAt')
    .limit(1)
    .executeTakeFirst();
  if (!successor) return;
  await transaction
    .updateTable('companies')
    .set({ ownerUserId: successor.id })
    .where('id', '=', successor.companyId)
    .execute();
}

export async function moveMember(
  context: AppContext,
  transaction: Database,
  userId: string,
  destination: { companyId: string; roles: Role[] },
): Promise<void> {
  await releaseMembership(context, transaction, userId);
  await transaction
    .updateTable('users')
    .set({ ...destination, isSelfApprover: false, joinedCompanyAt: context.clock.getNow() })
    .where('id', '=', userId)
    .execute();
}

/** The approver role belongs to the company that granted it, so it does not move along. */
async function moveToEmptyCompany(context: AppContext, transaction: Database, member: Member): Promise<void> {
  const companyId = await createCompany(context, transaction, member.id, { name: member.displayName, bizRegNo: '' });
  const remainingRoles = member.roles.filter((role) => role !== 'approver');
  const roles: Role[] = remainingRoles.length > 0 ? remainingRoles : ['requester'];
  await moveMember(context, transaction, member.id, { companyId, roles });
}

export function removeMember(context: AppContext, user: CurrentUser, memberId: string): Promise<void> {
  return runInTransaction(context.db, async (transaction) => {
    const { ownerUserId } = await lockCompany(transaction, user);
    const member = await transaction
      .selectFrom('users')
      .select(['id', 'displayName', 'roles'])
      .where((builder) => builder.and({ id: memberId, companyId: user.companyId }))
      .where('deletedAt', 'is', null)
      .executeTakeFirstOrThrow(() => createNotFoundError('Member', memberId));
    if (ownerUserId !== user.id || memberId === user.id) {
      throw new ApiError('forbidden', 'Only the owner can remove a member, and only another member.');
    }
    await moveToEmptyCompany(context, transaction, member);
  });
}

export function leaveCompany(context: AppContext, user: CurrentUser): Promise<Account> {
  return runInTransaction(context.db, async (transaction) => {
    await lockCompany(transaction, user);
    const account = await requireAccountAction(transaction, user.id, 'leaveCompany');
    await moveToEmptyCompany(context, transaction, account);
    return getAccount(transaction, user.id);
  });
}
