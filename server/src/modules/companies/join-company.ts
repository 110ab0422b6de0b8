import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { getAccount } from '../accounts/get-account.js';
import type { Account } from '../accounts/schemas.js';
import { grantRole } from '../accounts/update-account.js';
import { lockCompany } from './company.js';
import { consumeInvitation } from './invitation-code.js';
import { moveMember } from './membership.js';

/** A company that is not empty would lose its only member, or its sites and history would lose their owner. */
async function requireEmptyCompany(transaction: Database, { id, companyId }: CurrentUser): Promise<void> {
  const { rows } = await sql`
    select 1 from users where company_id = ${companyId} and id <> ${id} and deleted_at is null
    union all select 1 from sites where company_id = ${companyId} and deleted_at is null
    union all select 1 from equipment where owner_user_id = ${id} and deleted_at is null
    union all select 1 from operators where owner_user_id = ${id} and deleted_at is null
    union all select 1 from dispatches where requester_company_id = ${companyId} or supplier_id = ${id}
    limit 1
  `.execute(transaction);
  if (rows.length > 0) {
    throw new ApiError('companyNotEmpty', `Company ${companyId} has members, sites, units, operators or dispatches.`);
  }
}

/** A member gains the invited role. Anyone else moves to the company with that role alone. */
export function redeemInvitation(context: AppContext, user: CurrentUser, code: string): Promise<Account> {
  return runInTransaction(context.db, async (transaction) => {
    await lockCompany(transaction, user);
    const { companyId, role, invitedBy } = await consumeInvitation(context, transaction, code);
    if (companyId !== user.companyId) {
      await requireEmptyCompany(transaction, user);
      await moveMember(context, transaction, user.id, { companyId, roles: [role] });
    } else if (!user.roles.includes(role)) {
      await grantRole(transaction, user.id, role, invitedBy);
    }
    return getAccount(transaction, user.id);
  });
}
