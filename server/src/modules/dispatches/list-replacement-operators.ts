import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { listEligibleOperators, type EligibleOperator } from '../offers/eligible-operators.js';
import { getDispatchForUser } from './access.js';
import { getCurrentTerms } from './agreed-terms.js';
import { getEffectiveDate } from './revision-rules.js';

/** Lists the supplier's other operators who could work the dates that are not reported yet. */
export async function listReplacementOperators(
  context: AppContext,
  user: CurrentUser,
  dispatchId: string,
): Promise<EligibleOperator[]> {
  const { actors, operatorId, supplierId, startDate, endDate } = await getDispatchForUser(context.db, user, dispatchId);
  if (!actors.includes('supplier')) throw new ApiError('forbidden', "Only the dispatch's supplier may list operators.");
  const effectiveFrom = await getEffectiveDate(context.db, dispatchId, startDate);
  if (endDate < effectiveFrom) return [];

  const { snapshot } = await getCurrentTerms(context.db, dispatchId);
  const operators = await listEligibleOperators(context, context.db, {
    supplierId,
    kind: snapshot.equipment.kind,
    startDate: effectiveFrom,
    endDate,
    ignoredDispatchId: dispatchId,
  });
  return operators.filter(({ id }) => id !== operatorId);
}
