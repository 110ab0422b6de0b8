import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { getAccount, requireAccountAction } from '../accounts/get-account.js';
import type { Account } from '../accounts/schemas.js';
import type { CompanyDetails, CompanyIdentity } from './schemas.js';

export async function createCompany(
  { clock }: AppContext,
  transaction: Database,
  ownerUserId: string,
  identity: CompanyIdentity,
): Promise<string> {
  const { id } = await transaction
    .insertInto('companies')
    .values({ ...identity, ownerUserId, createdAt: clock.getNow() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Serialises changes to the members of the user's company, and confirms that the user is still one of them. */
export async function lockCompany(transaction: Database, user: CurrentUser): Promise<{ ownerUserId: string }> {
  const company = await transaction
    .selectFrom('companies')
    .select('ownerUserId')
    .where('id', '=', user.companyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  await transaction
    .selectFrom('users')
    .select('id')
    .where((builder) => builder.and({ id: user.id, companyId: user.companyId }))
    .executeTakeFirstOrThrow(() => new ApiError('forbidden', `The user has left company ${user.companyId}.`));
  return company;
}

/** Existing contracts do not change: each holds a snapshot of both companies. */
export function updateCompany({ db }: AppContext, user: CurrentUser, details: CompanyDetails): Promise<Account> {
  return runInTransaction(db, async (transaction) => {
    await lockCompany(transaction, user);
    await requireAccountAction(transaction, user.id, 'editCompany');
    await transaction.updateTable('companies').set(details).where('id', '=', user.companyId).execute();
    return getAccount(transaction, user.id);
  });
}
