import type { AppContext } from '../../context.js';
import type { CurrentUser } from '../../http/authentication.js';
import { listEligibleOperators, type EligibleOperator } from '../operators/eligible-operators.js';
import { getDispatchForUser, requireActor } from './access.js';
import { getCurrentTerms } from './agreed-terms.js';
import { getEffectiveDate } from './revision-rules.js';

/** Lists the supplier's other operators who could work the dates that are not reported yet. */
export async function listReplacementOperators(
  context: AppContext,
  user: CurrentUser,
  dispatchId: string,
): Promise<EligibleOperator[]> {
  const dispatch = await getDispatchForUser(context.db, user, dispatchId);
  requireActor(dispatch, 'supplier');
  const { operatorId, supplierId, startDate, endDate } = dispatch;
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
