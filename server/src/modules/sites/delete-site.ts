import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { cancelRequestsOfSite } from '../requests/cancel-requests.js';
import { isVisibleSite } from './access.js';
import { getSite } from './read-sites.js';

/** The row remains, marked as deleted, for the requests and dispatches that refer to it. */
export function deleteSite(context: AppContext, user: CurrentUser, siteId: string): Promise<void> {
  return runInTransaction(context.db, async (transaction) => {
    // Accepting an offer locks the site for share, so no dispatch can appear after the check below.
    await transaction
      .selectFrom('sites')
      .select('id')
      .where('id', '=', siteId)
      .where(isVisibleSite(user))
      .forNoKeyUpdate()
      .execute();

    const { activeDispatchCount } = await getSite(transaction, user, siteId);
    if (activeDispatchCount > 0) {
      throw new ApiError('siteHasActiveDispatches', `Site ${siteId} has ${activeDispatchCount} active dispatches.`);
    }

    await cancelRequestsOfSite(context, transaction, siteId);
    await transaction
      .updateTable('sites')
      .set({ deletedAt: context.clock.getNow() })
      .where('id', '=', siteId)
      .execute();
  });
}

/** For a company whose last member deletes their account. Contracts hold their own copy of these contacts. */
export async function closeSitesOfCompany(
  context: AppContext,
  transaction: Database,
  companyId: string,
): Promise<void> {
  const sites = await transaction
    .updateTable('sites')
    .set({ managerName: '', managerPhone: '' })
    .where('companyId', '=', companyId)
    .returning('id')
    .execute();
  for (const site of sites) await cancelRequestsOfSite(context, transaction, site.id);
}
