import { describe, expect, test } from 'vitest';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { createEquipment, createOperator } from '../../dev/factories/fleet.js';
import { rebookDispatch } from '../../src/modules/availability/bookings.js';
import { setUpTestServer } from '../support/test-server.js';
import { createSupplierClient } from './support.js';

const server = setUpTestServer();
const JUNE_1_TO_5 = { startDate: '2027-06-01', endDate: '2027-06-05' };

function createCalendar(account: { accessToken: string }, subjectType: string, subjectId: string) {
  const http = server.requestAs(account);
  return {
    markUnavailable: (range: object) => http.post('/unavailable-dates').send({ subjectType, subjectId, ...range }),
    getMonth: (month: string) => http.get('/my/calendar').query({ subjectType, subjectId, month }),
  };
}

async function createUnitCalendar() {
  const { account, http } = await createSupplierClient(server);
  const equipment = await createEquipment(server.context, account);
  return { account, http, equipment, ...createCalendar(account, 'equipment', equipment.id) };
}

describe('unavailable dates', () => {
  test('appear in each month that they touch', async () => {
    const { markUnavailable, getMonth } = await createUnitCalendar();
    const entry = (await markUnavailable({ startDate: '2027-05-30', endDate: '2027-06-01' })).body;
    expect((await getMonth('2027-05')).body.items).toEqual([entry]);
    expect((await getMonth('2027-06')).body.items).toEqual([entry]);
    expect((await getMonth('2027-07')).body.items).toEqual([]);
  });

  test('cannot start in the past', async () => {
    const { markUnavailable } = await createUnitCalendar();
    const response = await markUnavailable({ startDate: '2027-05-19', endDate: '2027-05-21' });
    expect(response.body.errors).toEqual([{ field: 'startDate', code: 'dateInPast' }]);
  });

  test("cannot overlap the last day of the operator's dispatch", async () => {
    const { supplier, operator } = await createScheduledDispatch(server.context, { request: JUNE_1_TO_5 });
    const { markUnavailable } = createCalendar(supplier, 'operator', operator.id);
    expect((await markUnavailable({ startDate: '2027-06-05', endDate: '2027-06-06' })).body.code).toBe(
      'operatorBooked',
    );
    await markUnavailable({ startDate: '2027-06-06', endDate: '2027-06-06' }).expect(201);
  });

  test('block a dispatch until they are removed', async () => {
    const { account, http, equipment, markUnavailable } = await createUnitCalendar();
    const { id } = (await markUnavailable({ startDate: '2027-06-03', endDate: '2027-06-03' })).body;
    const options = { supplier: account, equipment, request: JUNE_1_TO_5 };

    await expect(createScheduledDispatch(server.context, options)).rejects.toMatchObject({ code: 'equipmentBooked' });
    await http.delete(`/unavailable-dates/${id}`).expect(204);
    await expect(createScheduledDispatch(server.context, options)).resolves.toBeDefined();
  });

  test('are hidden from another supplier', async () => {
    const { equipment, markUnavailable } = await createUnitCalendar();
    const { id } = (await markUnavailable(JUNE_1_TO_5)).body;
    const { account, http } = await createSupplierClient(server);
    const calendar = createCalendar(account, 'equipment', equipment.id);
    await calendar.getMonth('2027-06').expect(404);
    await calendar.markUnavailable({ startDate: '2027-07-01', endDate: '2027-07-01' }).expect(404);
    await http.delete(`/unavailable-dates/${id}`).expect(404);
  });
});

describe('a dispatch on the calendar', () => {
  test('shows its site and cannot be removed', async () => {
    const { supplier, equipment, dispatch, site } = await createScheduledDispatch(server.context);
    const { items } = (await createCalendar(supplier, 'equipment', equipment.id).getMonth('2027-05')).body;
    expect(items).toMatchObject([{ dispatchId: dispatch.id, siteName: site.name }]);
    await server.requestAs(supplier).delete(`/unavailable-dates/${items[0].id}`).expect(404);
  });

  test('is one entry for the unit and is split between the operators after an operator change', async () => {
    const fixture = await createScheduledDispatch(server.context, { request: JUNE_1_TO_5 });
    const { supplier, equipment, operator, dispatch } = fixture;
    const newOperator = await createOperator(server.context, supplier);
    const booking = { dispatchId: dispatch.id, equipmentId: equipment.id, operatorId: newOperator.id, ...JUNE_1_TO_5 };
    const listEntries = async (subjectType: string, id: string) =>
      (await createCalendar(supplier, subjectType, id).getMonth('2027-06')).body.items;

    await rebookDispatch(server.context.db, booking, '2027-06-03');

    expect(await listEntries('equipment', equipment.id)).toMatchObject([JUNE_1_TO_5]);
    expect(await listEntries('operator', operator.id)).toMatchObject([{ endDate: '2027-06-02' }]);
    expect(await listEntries('operator', newOperator.id)).toMatchObject([{ startDate: '2027-06-03' }]);
  });
});
