import type { Insertable, Selectable } from 'kysely';
import { getToday } from '../../src/clock.js';
import type { AppContext } from '../../src/context.js';
import type { DispatchRequests, Equipment, Offers, Sites } from '../../src/db/generated/schema.js';
import { addCalendarDays } from '../../src/domain/calendar.js';
import { getLapseTime } from '../../src/modules/offers/status.js';

/** Inserts an open request for an excavator, for five days from tomorrow. */
export function createRequest(
  context: AppContext,
  site: Selectable<Sites>,
  overrides: Partial<Insertable<DispatchRequests>> = {},
): Promise<Selectable<DispatchRequests>> {
  const today = getToday(context.clock);
  return context.db
    .insertInto('dispatchRequests')
    .values({
      siteId: site.id,
      companyId: site.companyId,
      requesterId: site.createdBy,
      kind: 'excavator',
      tonnage: 14,
      startDate: addCalendarDays(today, 1),
      endDate: addCalendarDays(today, 5),
      hours: '08:00-17:00',
      offeredRate: 750_000,
      signalman: false,
      notes: '',
      createdAt: context.clock.getNow(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Inserts an open offer at the request's rate. */
export async function createOffer(
  context: AppContext,
  request: Selectable<DispatchRequests>,
  equipment: Selectable<Equipment>,
  operator: { id: string },
): Promise<Selectable<Offers>> {
  const sentAt = context.clock.getNow();
  await context.db.updateTable('dispatchRequests').set({ status: 'offered' }).where('id', '=', request.id).execute();
  return context.db
    .insertInto('offers')
    .values({
      requestId: request.id,
      equipmentId: equipment.id,
      operatorId: operator.id,
      supplierId: equipment.ownerUserId,
      senderId: request.requesterId,
      dailyRate: request.offeredRate,
      sentAt,
      lapsesAt: getLapseTime(sentAt, request),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
