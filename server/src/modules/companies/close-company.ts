import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { closeSitesOfCompany } from '../sites/delete-site.js';

/** The name and business number remain for the other parties' records. */
export async function closeCompany(context: AppContext, transaction: Database, companyId: string): Promise<void> {
  await closeSitesOfCompany(context, transaction, companyId);
  await transaction
    .updateTable('companies')
    .set({ representativeName: null, address: null, phone: null })
    .where('id', '=', companyId)
    .execute();
}

/** The company that a departing member receives has their name until they enter a business number. */
export async function renameUnregisteredCompany(
  transaction: Database,
  ownerUserId: string,
  name: string,
): Promise<void> {
  await transaction
    .updateTable('companies')
    .set({ name })
    .where((builder) => builder.and({ ownerUserId, bizRegNo: '' }))
    .execute();
}
