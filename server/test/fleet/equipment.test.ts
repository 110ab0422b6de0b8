import { describe, expect, it } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { createEquipment, createOperator } from '../../dev/factories/fleet.js';
import { createOffer, createRequest } from '../../dev/factories/requests.js';
import { createSite, DEFAULT_LOCATION } from '../../dev/factories/sites.js';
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
  it('accepts a plate, capacity and rate as people type them', async () => {
    const client = await createSupplierClient(server);
    const equipment = await client.addEquipment({
      plateNo: '경기 ０2 가 6817'.normalize('NFD'),
      capacity: '3.5톤',
      dailyRate: '750,000',
    });
    expect(equipment).toMatchObject({ plateNo: '경기02가6817', capacity: '3.5 t', dailyRate: 750_000 });
  });

  it('derives the province from the district', async () => {
    const client = await createSupplierClient(server);
    expect((await client.addEquipment()).region).toBe(DEFAULT_LOCATION.region);
  });

  it('names each invalid field', async () => {
    const { http } = await createSupplierClient(server);
    const response = await http.post('/my/equipment').send(buildEquipmentInput({ model: ' ', plateNo: '1234' }));
    expect(response.body.errors).toEqual([
      { field: 'model', code: 'required' },
      { field: 'plateNo', code: 'invalidPlateNo' },
    ]);
  });

  it('ignores a verification in the request', async () => {
    const client = await createSupplierClient(server);
    const { id } = await client.addEquipment({ verification: 'verified' });
    expect(await readStoredVerification(server, 'equipment', id)).toBe('pending');
  });

  it('refuses a plate that the company already has', async () => {
    const client = await createSupplierClient(server);
    await client.addEquipment({ plateNo: '002가6817' });
    const response = await client.http.post('/my/equipment').send(buildEquipmentInput({ plateNo: '002 가 6817' }));
    expect(response.body.errors).toEqual([{ field: 'plateNo', code: 'plateNoTaken' }]);
  });

  it('accepts the plate of a deleted unit', async () => {
    const client = await createSupplierClient(server);
    const { id, plateNo } = await client.addEquipment();
    await client.http.delete(`/my/equipment/${id}`).expect(204);
    expect((await client.addEquipment({ plateNo })).plateNo).toBe(plateNo);
  });
});

describe('listing units', () => {
  it("pages through the caller's own units, newest first", async () => {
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

  it('says whether a verified operator can run each unit', async () => {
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

  it('keeps the documents when the rate changes', async () => {
    const equipment = await editVerifiedEquipment({ dailyRate: 800_000 });
    expect(equipment).toMatchObject({ dailyRate: 800_000, verification: 'verified' });
  });

  it.each([{ plateNo: '002가0001' }, { kind: 'crane' }])('needs new documents after the change %o', async (changes) => {
    const equipment = await editVerifiedEquipment(changes);
    expect(equipment.reasons).toMatchObject([{ code: 'missing' }, { code: 'missing' }, { code: 'missing' }]);
    expect(await readStoredVerification(server, 'equipment', equipment.id)).toBe('pending');
  });

  it('refuses another plate during a dispatch', async () => {
    const { supplier, equipment } = await createScheduledDispatch(server.context);
    const client = createFleetClient(server, supplier);
    await client.http
      .put(`/my/equipment/${equipment.id}`)
      .send(buildEquipmentInput({ plateNo: '002가0001' }))
      .expect(409);
    expect((await client.getEquipment(equipment.id)).plateNo).toBe(equipment.plateNo);
  });

  it('hides a paused unit from the public list until it is resumed', async () => {
    await server.clearDatabase();
    const { http, account } = await createSupplierClient(server);
    const { id } = await createEquipment(server.context, account);

    await http.put(`/my/equipment/${id}/active`).send({ active: false }).expect(200);
    expect((await http.get('/equipment')).body.items).toEqual([]);
    await http.put(`/my/equipment/${id}/active`).send({ active: true }).expect(200);
    expect((await http.get('/equipment')).body.items).toMatchObject([{ id }]);
  });

  it("does not find another supplier's unit", async () => {
    const { id } = await (await createSupplierClient(server)).addEquipment();
    const { http } = await createSupplierClient(server);
    await http.get(`/my/equipment/${id}`).expect(404);
    await http.put(`/my/equipment/${id}`).send(buildEquipmentInput()).expect(404);
    await http.put(`/my/equipment/${id}/active`).send({ active: false }).expect(404);
    await http.delete(`/my/equipment/${id}`).expect(404);
  });
});

describe('an open offer', () => {
  type Offered = Awaited<ReturnType<typeof createOfferedEquipment>>;

  async function createOfferedEquipment() {
    const { http, account } = await createSupplierClient(server);
    const equipment = await createEquipment(server.context, account);
    const operator = await createOperator(server.context, account);
    const site = await createSite(server.context, await createAccount(server.context, { roles: ['requester'] }));
    const offer = await createOffer(server.context, await createRequest(server.context, site), equipment, operator);
    return { http, path: `/my/equipment/${equipment.id}`, plateNo: equipment.plateNo, operator, offer };
  }

  it.each<[string, string, (offered: Offered) => PromiseLike<unknown>]>([
    ['withdrawn', 'unit is deleted', ({ http, path }) => http.delete(path)],
    ['withdrawn', 'operator is deleted', ({ http, operator }) => http.delete(`/my/operators/${operator.id}`)],
    [
      'withdrawn',
      'operator is rejected',
      ({ operator }) => runAdminCommand(server.context, ['reject', 'operator', operator.id, '--reason', 'Forged']),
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
    const offered = await createOfferedEquipment();
    await applyChange(offered);
    const query = server.context.db.selectFrom('offers').select('status').where('id', '=', offered.offer.id);
    expect(await query.execute()).toEqual([{ status: expectedStatus }]);
  });
});

describe('deletion', () => {
  it('is refused for the unit and the operator of a scheduled dispatch', async () => {
    const { supplier, equipment, operator } = await createScheduledDispatch(server.context);
    const client = createFleetClient(server, supplier);
    expect((await client.getEquipment(equipment.id)).allowedActions).toEqual([]);
    expect((await client.http.delete(`/my/equipment/${equipment.id}`)).body.code).toBe('usedByActiveDispatch');
    expect((await client.http.delete(`/my/operators/${operator.id}`)).body.code).toBe('usedByActiveDispatch');
  });

  it('is allowed once the dispatch has completed', async () => {
    const { supplier, equipment, dispatch } = await createScheduledDispatch(server.context);
    await markDispatchCompleted(server, dispatch.id);
    await server.requestAs(supplier).delete(`/my/equipment/${equipment.id}`).expect(204);
    await server.requestAs(supplier).get(`/my/equipment/${equipment.id}`).expect(404);
  });

  it("of an account removes all of the user's units and operators", async () => {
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

describe('operators', () => {
  it('needs the consent and one licence kind', async () => {
    const { http } = await createSupplierClient(server);
    const response = await http.post('/my/operators').send({ name: '박상철', licenseKinds: [], hasConsent: false });
    expect(response.body.errors).toEqual([
      { field: 'licenseKinds', code: 'required' },
      { field: 'hasConsent', code: 'consentRequired' },
    ]);
  });

  it('saves an edit, with each licence kind once', async () => {
    const client = await createSupplierClient(server);
    const { id } = await client.addOperator();
    const input = { name: '박상철', phone: '010-5550-0217', licenseKinds: ['crane', 'excavator', 'crane'] };
    await client.http.put(`/my/operators/${id}`).send(input).expect(200);
    expect((await client.http.get('/my/operators')).body.items).toMatchObject([
      { id, phone: '01055500217', licenseKinds: ['excavator', 'crane'] },
    ]);
  });

  it("does not find another supplier's operator", async () => {
    const { id, name, licenseKinds } = await (await createSupplierClient(server)).addOperator();
    const { http } = await createSupplierClient(server);
    await http.get(`/my/operators/${id}`).expect(404);
    await http.put(`/my/operators/${id}`).send({ name, licenseKinds }).expect(404);
    await http.delete(`/my/operators/${id}`).expect(404);
  });
});
