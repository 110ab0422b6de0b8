import { describe, expect, test } from 'vitest';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { createEquipment, createOperator } from '../../dev/factories/fleet.js';
import { createOpenOffer } from '../../dev/factories/requests.js';
import { DEFAULT_LOCATION } from '../../dev/factories/sites.js';
import { runAdminCommand } from '../../src/admin/commands.js';
import { runInTransaction } from '../../src/db/database.js';
import { deleteFleetOfUser } from '../../src/modules/equipment/delete-fleet.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  buildEquipmentInput,
  createFleetClient,
  createSupplierClient,
  markDispatchCompleted,
  readStoredVerification,
} from './support.js';

const server = setUpTestServer();

describe('adding a unit', () => {
  test('accepts a plate, capacity and rate as people type them', async () => {
    const client = await createSupplierClient(server);
    const equipment = await client.addEquipment({
      plateNo: '경기 ０2 가 6817'.normalize('NFD'),
      capacity: '3.5톤',
      dailyRate: '750,000',
    });
    expect(equipment).toMatchObject({ plateNo: '경기02가6817', capacity: '3.5 t', dailyRate: 750_000 });
  });

  test('derives the province from the district', async () => {
    const client = await createSupplierClient(server);
    expect((await client.addEquipment()).region).toBe(DEFAULT_LOCATION.region);
  });

  test('names each invalid field', async () => {
    const { http } = await createSupplierClient(server);
    const response = await http.post('/my/equipment').send(buildEquipmentInput({ model: ' ', plateNo: '1234' }));
    expect(response.body.errors).toEqual([
      { field: 'model', code: 'required' },
      { field: 'plateNo', code: 'invalidPlateNo' },
    ]);
  });

  test('ignores a verification in the request', async () => {
    const client = await createSupplierClient(server);
    const { id } = await client.addEquipment({ verification: 'verified' });
    expect(await readStoredVerification(server, 'equipment', id)).toBe('pending');
  });

  test('refuses a plate that the company already has', async () => {
    const client = await createSupplierClient(server);
    await client.addEquipment({ plateNo: '002가6817' });
    const response = await client.http.post('/my/equipment').send(buildEquipmentInput({ plateNo: '002 가 6817' }));
    expect(response.body.errors).toEqual([{ field: 'plateNo', code: 'plateNoTaken' }]);
  });

  test('accepts the plate of a deleted unit', async () => {
    const client = await createSupplierClient(server);
    const { id, plateNo } = await client.addEquipment();
    await client.http.delete(`/my/equipment/${id}`).expect(204);
    expect((await client.addEquipment({ plateNo })).plateNo).toBe(plateNo);
  });
});

describe('listing units', () => {
  test("pages through the caller's own units, newest first", async () => {
    const client = await createSupplierClient(server);
    await (await createSupplierClient(server)).addEquipment();
    const older = await client.addEquipment();
    server.setSeoulTime('2027-05-21');
    const newer = await client.addEquipment();

    const firstPage = (await client.http.get('/my/equipment').query({ limit: 1 })).body;
    const secondPage = (await client.http.get('/my/equipment').query({ limit: 1, cursor: firstPage.nextCursor })).body;

    expect(firstPage.items).toMatchObject([{ id: newer.id }]);
    expect(secondPage).toMatchObject({ items: [{ id: older.id }], nextCursor: null });
  });

  test('says whether the owner has a verified operator for each unit', async () => {
    const client = await createSupplierClient(server);
    await createOperator(server.context, client.account, { licenseKinds: ['excavator'] });
    await client.addOperator({ licenseKinds: ['crane'] });
    expect((await client.addEquipment({ kind: 'excavator' })).hasOperator).toBe(true);
    expect((await client.addEquipment({ kind: 'crane' })).hasOperator).toBe(false);
  });
});

describe('editing a unit', () => {
  async function editVerifiedEquipment(changes: object) {
    const { http, account } = await createSupplierClient(server);
    const { id, plateNo } = await createEquipment(server.context, account);
    return (await http.put(`/my/equipment/${id}`).send(buildEquipmentInput({ plateNo, ...changes }))).body;
  }

  test('keeps the documents when the rate changes', async () => {
    const equipment = await editVerifiedEquipment({ dailyRate: 800_000 });
    expect(equipment).toMatchObject({ dailyRate: 800_000, verification: 'verified' });
  });

  test.each([{ plateNo: '002가0001' }, { kind: 'crane' }])(
    'needs new documents after the change %o',
    async (changes) => {
      const equipment = await editVerifiedEquipment(changes);
      expect(equipment.reasons).toMatchObject([{ code: 'missing' }, { code: 'missing' }, { code: 'missing' }]);
      expect(await readStoredVerification(server, 'equipment', equipment.id)).toBe('pending');
    },
  );

  test('refuses another plate during a dispatch', async () => {
    const { supplier, equipment } = await createScheduledDispatch(server.context);
    const client = createFleetClient(server, supplier);
    await client.http
      .put(`/my/equipment/${equipment.id}`)
      .send(buildEquipmentInput({ plateNo: '002가0001' }))
      .expect(409);
    expect((await client.getEquipment(equipment.id)).plateNo).toBe(equipment.plateNo);
  });

  test('hides a paused unit from the public list until it is resumed', async () => {
    await server.clearDatabase();
    const { http, account } = await createSupplierClient(server);
    const { id } = await createEquipment(server.context, account);

    await http.put(`/my/equipment/${id}/active`).send({ active: false }).expect(200);
    expect((await http.get('/equipment')).body.items).toEqual([]);
    await http.put(`/my/equipment/${id}/active`).send({ active: true }).expect(200);
    expect((await http.get('/equipment')).body.items).toMatchObject([{ id }]);
  });

  test("does not find another supplier's unit", async () => {
    const { id } = await (await createSupplierClient(server)).addEquipment();
    const { http } = await createSupplierClient(server);
    await http.get(`/my/equipment/${id}`).expect(404);
    await http.put(`/my/equipment/${id}`).send(buildEquipmentInput()).expect(404);
    await http.put(`/my/equipment/${id}/active`).send({ active: false }).expect(404);
    await http.delete(`/my/equipment/${id}`).expect(404);
  });
});

describe('an open offer', () => {
  type OfferFixture = Awaited<ReturnType<typeof createOfferedEquipment>>;

  async function createOfferedEquipment() {
    const { http, account } = await createSupplierClient(server);
    const { equipment, offer } = await createOpenOffer(server.context, { supplier: account });
    return { http, path: `/my/equipment/${equipment.id}`, plateNo: equipment.plateNo, offer };
  }

  test.each<[string, string, (fixture: OfferFixture) => PromiseLike<unknown>]>([
    ['withdrawn', 'unit is deleted', ({ http, path }) => http.delete(path)],
    ['withdrawn', 'operator is deleted', ({ http, offer }) => http.delete(`/my/operators/${offer.operatorId}`)],
    [
      'withdrawn',
      'operator is rejected',
      ({ offer }) => runAdminCommand(server.context, ['reject', 'operator', offer.operatorId, '--reason', 'Forged']),
    ],
    ['withdrawn', 'unit is paused', ({ http, path }) => http.put(`${path}/active`).send({ active: false })],
    [
      'withdrawn',
      'capacity changes',
      ({ http, path, plateNo }) => http.put(path).send(buildEquipmentInput({ plateNo, capacity: 5 })),
    ],
    [
      'sent',
      'listed rate changes',
      ({ http, path, plateNo }) => http.put(path).send(buildEquipmentInput({ plateNo, dailyRate: 900_000 })),
    ],
  ])('is %s after its %s', async (expectedStatus, _change, applyChange) => {
    const fixture = await createOfferedEquipment();
    await applyChange(fixture);
    const query = server.context.db.selectFrom('offers').select('status').where('id', '=', fixture.offer.id);
    expect(await query.execute()).toEqual([{ status: expectedStatus }]);
  });
});

describe('deletion', () => {
  test('is refused for the unit and the operator of a scheduled dispatch', async () => {
    const { supplier, equipment, operator } = await createScheduledDispatch(server.context);
    const client = createFleetClient(server, supplier);
    expect((await client.getEquipment(equipment.id)).allowedActions).toEqual([]);
    expect((await client.http.delete(`/my/equipment/${equipment.id}`)).body.code).toBe('usedByActiveDispatch');
    expect((await client.http.delete(`/my/operators/${operator.id}`)).body.code).toBe('usedByActiveDispatch');
  });

  test('is allowed once the dispatch has completed', async () => {
    const { supplier, equipment, dispatch } = await createScheduledDispatch(server.context);
    await markDispatchCompleted(server, dispatch.id);
    await server.requestAs(supplier).delete(`/my/equipment/${equipment.id}`).expect(204);
    await server.requestAs(supplier).get(`/my/equipment/${equipment.id}`).expect(404);
  });

  test("of an account removes all of the user's units and operators", async () => {
    const client = await createSupplierClient(server);
    await client.addEquipment();
    await client.addOperator();
    expect((await client.http.get('/my/fleet')).body).toEqual({ equipmentCount: 1, operatorCount: 1 });

    await runInTransaction(server.context.db, (transaction) =>
      deleteFleetOfUser(server.context, transaction, client.account.id),
    );

    expect((await client.http.get('/my/fleet')).body).toEqual({ equipmentCount: 0, operatorCount: 0 });
  });
});
