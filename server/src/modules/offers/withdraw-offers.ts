import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { WithdrawalReason } from '../../db/generated/schema.js';
import { lockRequest, lockRequestRows, withdrawOpenOffer } from '../requests/transitions.js';

type OfferFilter = { equipmentId: string } | { operatorId: string } | { supplierId: string } | { senderId: string };

/** For a unit, operator or party whose offers can no longer be fulfilled. The offers' requests become open again. */
export async function withdrawOpenOffers(
  context: AppContext,
  transaction: Database,
  filter: OfferFilter,
  reason: WithdrawalReason = 'supplyChanged',
): Promise<void> {
  const offers = await transaction
    .selectFrom('offers')
    .select(['id', 'requestId'])
    .where((builder) => builder.and({ ...filter, status: 'sent' }))
    .execute();
  await lockRequestRows(
    transaction,
    offers.map((offer) => offer.requestId),
  );

  for (const offer of offers) {
    const request = await lockRequest(context, transaction, offer.requestId);
    if (request.openOffer?.id === offer.id) await withdrawOpenOffer(context, transaction, request, reason);
  }
}
