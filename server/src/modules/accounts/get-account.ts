import type { Database } from '../../db/database.js';
import type { Role } from '../../domain/roles.js';
import { ApiError } from '../../http/api-error.js';
import { hasColleagues } from '../companies/read-members.js';
import type { Account, AccountAction } from './schemas.js';

interface Membership {
  roles: Role[];
  isOwner: boolean;
  isOnlyMember: boolean;
}

function listAccountActions({ roles, isOwner, isOnlyMember }: Membership): AccountAction[] {
  const isRequester = roles.includes('requester');
  const conditions: [AccountAction, boolean][] = [
    ['editCompany', isOwner],
    // A requester sees the whole company's work, so a member gets that role from the owner's invitation only.
    ['addRequesterRole', isOwner && !isRequester],
    ['addSupplierRole', (isOwner || isRequester) && !roles.includes('supplier')],
    ['addApproverRole', isOwner && isRequester && isOnlyMember && !roles.includes('approver')],
    ['inviteApprover', isRequester],
    ['inviteRequester', isOwner && isRequester],
    ['leaveCompany', !isOnlyMember],
  ];
  return conditions.filter(([, isAllowed]) => isAllowed).map(([action]) => action);
}

export async function getAccount(db: Database, userId: string): Promise<Account> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'phone', 'email', 'roles', 'language', 'companyId'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const company = await db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', user.companyId)
    .executeTakeFirstOrThrow();
  const allowedActions = listAccountActions({
    roles: user.roles,
    isOwner: company.ownerUserId === userId,
    isOnlyMember: !(await hasColleagues(db, user)),
  });
  return { ...user, company, allowedActions };
}

/** Returns the account if it may take `action`, and throws `forbidden` otherwise. */
export async function requireAccountAction(db: Database, userId: string, action: AccountAction): Promise<Account> {
  const account = await getAccount(db, userId);
  if (!account.allowedActions.includes(action)) throw new ApiError('forbidden', `The account may not ${action}.`);
  return account;
}
