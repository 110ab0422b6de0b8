import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount, type Account } from '../../dev/factories/accounts.js';
import { createEquipment } from '../../dev/factories/fleet.js';
import { mergeEquipmentCounts } from '../../src/modules/catalog/count-equipment.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
const JONGNO = { region: '11', district: '11110' };
let supplier: Account;

beforeEach(async () => {
  await server.clearDatabase();
  supplier = await createAccount(server.context, { roles: ['supplier'] });
});

const addUnit = (overrides: Parameters<typeof createEquipment>[2] = {}) =>
  createEquipment(server.context, supplier, overrides);

function bookUnit(unit: { id: string }, startDate: string, endDate: string) {
  return server.context.db.insertInto('bookings').values({ equipmentId: unit.id, startDate, endDate }).execute();
}

async function getCounts(filter = {}) {
  return (await server.requestAs(supplier).get('/equipment/counts').query(filter).expect(200)).body;
}

async function listIds(filter = {}): Promise<string[]> {
  const response = await server.requestAs(supplier).get('/equipment').query(filter).expect(200);
  return response.body.items.map((unit: { id: string }) => unit.id);
}

async function expectOnlyUnit(filter: object, unit: { id: string }) {
  expect(await listIds(filter)).toEqual([unit.id]);
  expect((await getCounts(filter)).total).toBe(1);
}

describe('the list and the counts', () => {
  test('leave out units that are unverified or paused', async () => {
    const unit = await addUnit();
    await addUnit({ verification: 'pending' });
    await addUnit({ verification: 'expired' });
    await addUnit({ active: false });

    await expectOnlyUnit({}, unit);
  });

  test('filter by kind', async () => {
    await addUnit();

    await expectOnlyUnit({ kind: 'crane' }, await addUnit({ kind: 'crane' }));
  });

  test('filter by tonnage, including both bounds', async () => {
    await addUnit({ tonnage: 1.7 });
    await addUnit({ tonnage: 5 });

    await expectOnlyUnit({ minTonnage: 3.5, maxTonnage: 3.5 }, await addUnit({ tonnage: 3.5 }));
  });

  test('leave out a unit whose booking touches either end of the dates', async () => {
    await bookUnit(await addUnit(), '2027-06-01', '2027-06-04');
    await bookUnit(await addUnit(), '2027-06-06', '2027-06-09');
    const freeUnit = await addUnit();
    await bookUnit(freeUnit, '2027-06-01', '2027-06-03');
    await bookUnit(freeUnit, '2027-06-07', '2027-06-09');

    await expectOnlyUnit({ startDate: '2027-06-04', endDate: '2027-06-06' }, freeUnit);
  });

  test('subtract a unit with two bookings in the dates once, and an unlisted unit never', async () => {
    const bookedUnit = await addUnit();
    await bookUnit(bookedUnit, '2027-06-01', '2027-06-01');
    await bookUnit(bookedUnit, '2027-06-03', '2027-06-03');
    await bookUnit(await addUnit({ active: false }), '2027-06-01', '2027-06-05');

    await expectOnlyUnit({ startDate: '2027-06-01', endDate: '2027-06-05' }, await addUnit());
  });

  test('take a single date as one day', async () => {
    await bookUnit(await addUnit(), '2027-06-01', '2027-06-05');

    await expectOnlyUnit({ startDate: '2027-06-03' }, await addUnit());
  });

  test.each(['/equipment', '/equipment/counts'])('refuse reversed dates at %s', async (path) => {
    const response = await server
      .requestAs(supplier)
      .get(`${path}?startDate=2027-06-05&endDate=2027-06-01`)
      .expect(422);

    expect(response.body.errors).toEqual([{ field: 'endDate', code: 'endBeforeStart' }]);
  });
});

describe('GET /equipment', () => {
  test.each([{ region: '11' }, { district: '11110' }])('filters by %o', async (filter) => {
    await addUnit();
    const unit = await addUnit(JONGNO);

    expect(await listIds(filter)).toEqual([unit.id]);
  });

  test('pages without repeating or skipping units created at the same instant', async () => {
    const createdAt = new Date('2027-01-01');
    const units = [await addUnit({ createdAt }), await addUnit({ createdAt }), await addUnit({ createdAt })];

    const firstPage = await server.requestAs(supplier).get('/equipment?limit=2');
    const secondPageIds = await listIds({ limit: 2, cursor: firstPage.body.nextCursor });

    const listedIds = [...firstPage.body.items.map((unit: { id: string }) => unit.id), ...secondPageIds];
    expect(listedIds.sort()).toEqual(units.map((unit) => unit.id).sort());
  });
});

describe('GET /equipment/counts', () => {
  test('counts by kind, province and district', async () => {
    await addUnit();
    await addUnit({ district: '41110' });
    await addUnit({ ...JONGNO, kind: 'crane' });

    expect(await getCounts()).toEqual({
      total: 3,
      byKind: { excavator: 2, crane: 1 },
      byRegion: { 11: 1, 41: 2 },
      byDistrict: { 11110: 1, 41110: 1, 41590: 1 },
    });
  });

  test('follows a unit that moves', async () => {
    await addUnit();

    await server.context.db.updateTable('equipment').set(JONGNO).execute();

    expect((await getCounts()).byDistrict).toEqual({ 11110: 1 });
  });

  test('drops a unit whose documents expire', async () => {
    await addUnit();

    await server.context.db.updateTable('equipment').set({ verification: 'expired' }).execute();

    expect(await getCounts()).toEqual({ total: 0, byKind: {}, byRegion: {}, byDistrict: {} });
  });

  test('is unchanged when the stored rows are merged into one per group', async () => {
    await Promise.all([addUnit(), addUnit(), addUnit(JONGNO)]);
    await server.context.db.deleteFrom('equipment').where('region', '=', JONGNO.region).execute();

    await mergeEquipmentCounts(server.context.db);

    expect((await getCounts()).byDistrict).toEqual({ 41590: 2 });
    expect(await server.context.db.selectFrom('equipmentCounts').selectAll().execute()).toHaveLength(1);
  });
});
