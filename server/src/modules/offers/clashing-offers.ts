import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { WithdrawalReason } from '../../db/generated/schema.js';
import type { DateRange } from '../../domain/calendar.js';
import { isEquipmentFree } from '../availability/bookings.js';
import { listEligibleOperators } from '../operators/eligible-operators.js';
import { lockRequest, lockRequestRows, withdrawOpenOffer, type LockedRequest } from '../requests/transitions.js';

/** Locks the requests that have an open offer to the supplier within the dates, and returns their ids. */
export async function lockOverlappingRequests(
  transaction: Database,
  { supplierId, startDate, endDate }: DateRange & { supplierId: string },
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('offers')
    .innerJoin('dispatchRequests as request', 'request.id', 'offers.requestId')
    .select('request.id')
    .where('offers.supplierId', '=', supplierId)
    .where('offers.status', '=', 'sent')
    .where('request.startDate', '<=', endDate)
    .where('request.endDate', '>=', startDate)
    .execute();
  const requestIds = rows.map((row) => row.id);
  await lockRequestRows(transaction, requestIds);
  return requestIds;
}

/** An offer whose operator is booked does not clash while the supplier can choose another. */
async function findClash(
  context: AppContext,
  transaction: Database,
  request: LockedRequest,
): Promise<WithdrawalReason | undefined> {
  if (!request.openOffer) return undefined;
  const { equipmentId, supplierId } = request.openOffer;
  const { isUnitFree } = await transaction
    .selectFrom('equipment')
    .select(isEquipmentFree(request).as('isUnitFree'))
    .where('id', '=', equipmentId)
    .executeTakeFirstOrThrow();
  if (!isUnitFree) return 'unitBooked';

  const operators = await listEligibleOperators(context, transaction, { ...request, supplierId });
  return operators.length === 0 ? 'operatorBooked' : undefined;
}

/** Call after adding bookings, with the result of `lockOverlappingRequests` for their dates. */
export async function withdrawClashingOffers(
  context: AppContext,
  transaction: Database,
  requestIds: string[],
): Promise<void> {
  for (const requestId of requestIds) {
    const request = await lockRequest(context, transaction, requestId);
    const reason = await findClash(context, transaction, request);
    if (reason) await withdrawOpenOffer(context, transaction, request, reason);
  }
}
