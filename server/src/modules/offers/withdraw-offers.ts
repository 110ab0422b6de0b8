import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { lockRequest, lockRequestRows, withdrawOpenOffer } from '../requests/transitions.js';

type OfferFilter = { equipmentId: string } | { operatorId: string } | { supplierId: string };

/** For a unit, operator or supplier that can no longer serve as offered. The offers' requests become open again. */
export async function withdrawOpenOffers(
  context: AppContext,
  transaction: Database,
  filter: OfferFilter,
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
    if (request.openOffer?.id === offer.id) await withdrawOpenOffer(context, transaction, request, 'supplyChanged');
  }
}
