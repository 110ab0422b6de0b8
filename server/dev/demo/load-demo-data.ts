import type { AppContext } from '../../src/context.js';
import { createAccount } from '../factories/accounts.js';
import { createEquipment, createOperator } from '../factories/fleet.js';
import { createSite } from '../factories/sites.js';
import { TEST_LOGINS } from '../test-logins.js';

/** Does nothing if the database already has an account. */
export async function loadDemoData(context: AppContext): Promise<void> {
  if (await context.db.selectFrom('users').select('id').executeTakeFirst()) return;
  const requester = await createAccount(context, TEST_LOGINS.requester);
  await createAccount(context, { ...TEST_LOGINS.approver, companyId: requester.companyId });
  const supplier = await createAccount(context, TEST_LOGINS.supplier);
  await createSite(context, requester);
  await createEquipment(context, supplier);
  await createOperator(context, supplier);
}
