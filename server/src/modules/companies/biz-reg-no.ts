import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';

/** The company that a departing member receives has no business number, and cannot sign a contract until it has one. */
export async function requireBizRegNo(db: Database, companyId: string): Promise<void> {
  const { bizRegNo } = await db
    .selectFrom('companies')
    .select('bizRegNo')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  if (bizRegNo === '') throw new ApiError('bizRegNoRequired', `Company ${companyId} has no bizRegNo.`);
}
