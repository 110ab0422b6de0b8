import type { Insertable, Selectable } from 'kysely';
import type { AppContext } from '../../src/context.js';
import { runInTransaction } from '../../src/db/database.js';
import type { DispatchRequests, Equipment, Offers, Operators, Sites } from '../../src/db/generated/schema.js';
import type { DispatchRow } from '../../src/modules/dispatches/access.js';
import { createDispatch } from '../../src/modules/dispatches/create-dispatch.js';
import { createAccount, type Account } from './accounts.js';
import { createEquipment, createOperator } from './fleet.js';
import { createOffer, createRequest } from './requests.js';
import { createSite } from './sites.js';

interface DispatchParticipants {
  requester: Account;
  supplier: Account;
  site: Selectable<Sites>;
  equipment: Selectable<Equipment>;
  operator: Selectable<Operators>;
}

export interface DispatchOptions extends Partial<DispatchParticipants> {
  request?: Partial<Insertable<DispatchRequests>>;
}

export interface DispatchFixture extends DispatchParticipants {
  request: Selectable<DispatchRequests>;
  offer: Selectable<Offers>;
  dispatch: DispatchRow;
}

/**
 * Inserts a scheduled dispatch, by default for five days from tomorrow, and whichever participants `options` leaves out.
 * Its PDFs are pending until `renderPendingDocuments` or the queued jobs run.
 */
export async function createScheduledDispatch(
  context: AppContext,
  options: DispatchOptions = {},
): Promise<DispatchFixture> {
  const requester = options.requester ?? (await createAccount(context, { roles: ['requester'] }));
  const supplier = options.supplier ?? (await createAccount(context, { roles: ['supplier'], displayName: '이도현' }));
  const site = options.site ?? (await createSite(context, requester));
  const equipment = options.equipment ?? (await createEquipment(context, supplier));
  const operator = options.operator ?? (await createOperator(context, supplier));
  const { kind, tonnage } = equipment;
  const openRequest = await createRequest(context, site, {
    kind,
    tonnage,
    requesterId: requester.id,
    ...options.request,
  });
  const { id: offerId } = await createOffer(context, openRequest, equipment, operator);

  return runInTransaction(context.db, async (transaction) => {
    const offer = await transaction
      .updateTable('offers')
      .set({ status: 'accepted', respondedAt: context.clock.getNow() })
      .where('id', '=', offerId)
      .returningAll()
      .executeTakeFirstOrThrow();
    const request = await transaction
      .updateTable('dispatchRequests')
      .set({ status: 'matched' })
      .where('id', '=', openRequest.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    const dispatchId = await createDispatch(context, transaction, { offerId, operatorId: operator.id });
    const dispatch = await transaction
      .selectFrom('dispatches')
      .selectAll()
      .where('id', '=', dispatchId)
      .executeTakeFirstOrThrow();
    return { requester, supplier, site, equipment, operator, request, offer, dispatch };
  });
}
