import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import type { Role } from '../../domain/roles.js';
import type { CurrentUser } from '../../http/authentication.js';
import { lockCompany } from '../companies/company.js';
import { throwContactConflict } from './contact-conflict.js';
import { requirePassword } from './credentials.js';
import { getAccount, requireAccountAction } from './get-account.js';
import type { Account, AccountAction, ContactInput, ProfileInput } from './schemas.js';

const ADD_ROLE_ACTIONS: Record<Role, AccountAction> = {
  requester: 'addRequesterRole',
  supplier: 'addSupplierRole',
  approver: 'addApproverRole',
};

export async function updateProfile({ db }: AppContext, userId: string, profile: ProfileInput): Promise<Account> {
  if (Object.keys(profile).length > 0) await db.updateTable('users').set(profile).where('id', '=', userId).execute();
  return getAccount(db, userId);
}

/** Asks for the password, because whoever controls the e-mail address can reset it. */
export async function updateContact(context: AppContext, userId: string, input: ContactInput): Promise<Account> {
  const { phone, email, password } = input;
  await requirePassword(context, userId, password);
  return runInTransaction(context.db, async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ phone, email })
      .where('id', '=', userId)
      .execute()
      .catch((error: unknown) => throwContactConflict(error, { phone: 'phone', email: 'email' }));
    // A reset code may have gone to the previous address.
    await transaction.deleteFrom('passwordResets').where('userId', '=', userId).execute();
    return getAccount(transaction, userId);
  });
}

/** Adds `role` unless the user has it. An approver role that users grant themselves is recorded as self-approval. */
export async function grantRole(transaction: Database, userId: string, role: Role, grantorId: string): Promise<void> {
  await transaction
    .updateTable('users')
    .set({
      roles: sql`array_append(array_remove(roles, ${role}), ${role})`,
      isSelfApprover: role === 'approver' ? grantorId === userId : undefined,
    })
    .where('id', '=', userId)
    .execute();
}

export function addRole({ db }: AppContext, user: CurrentUser, role: Role): Promise<Account> {
  return runInTransaction(db, async (transaction) => {
    await lockCompany(transaction, user);
    if (!user.roles.includes(role)) {
      await requireAccountAction(transaction, user.id, ADD_ROLE_ACTIONS[role]);
      await grantRole(transaction, user.id, role, user.id);
    }
    return getAccount(transaction, user.id);
  });
}
