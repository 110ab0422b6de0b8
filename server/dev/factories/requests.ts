import type { Insertable, Selectable } from 'kysely';
import { getToday } from '../../src/clock.js';
import type { AppContext } from '../../src/context.js';
import type { DispatchRequests, Equipment, Offers, Sites } from '../../src/db/generated/schema.js';
import { addCalendarDays } from '../../src/domain/calendar.js';
import { getLapseTime } from '../../src/modules/offers/status.js';
import { createAccount, type Account } from './accounts.js';
import { createEquipment, createOperator } from './fleet.js';
import { createSite } from './sites.js';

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

interface OpenOfferFixture {
  requester: Account;
  supplier: Account;
  request: Selectable<DispatchRequests>;
  equipment: Selectable<Equipment>;
  offer: Selectable<Offers>;
}

/** Inserts an open offer with its own site, request, unit and operator, and whichever party `parties` leaves out. */
export async function createOpenOffer(
  context: AppContext,
  parties: { requester?: Account; supplier?: Account; sender?: Account } = {},
): Promise<OpenOfferFixture> {
  const requester = parties.requester ?? (await createAccount(context, { roles: ['requester'] }));
  const supplier = parties.supplier ?? (await createAccount(context, { roles: ['supplier'] }));
  const request = await createRequest(context, await createSite(context, requester));
  const equipment = await createEquipment(context, supplier);
  const operator = await createOperator(context, supplier);
  const offer = await createOffer(
    context,
    { ...request, requesterId: (parties.sender ?? requester).id },
    equipment,
    operator,
  );
  return { requester, supplier, request, equipment, offer };
}
