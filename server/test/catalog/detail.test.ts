import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount, type Account } from '../../dev/factories/accounts.js';
import { createEquipment, createOperator } from '../../dev/factories/fleet.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
let supplier: Account;
let requester: Account;

beforeEach(async () => {
  supplier = await createAccount(server.context, { roles: ['supplier'] });
  requester = await createAccount(server.context, { roles: ['requester'] });
});

async function getDetail(unit: { id: string }, account = requester) {
  return (await server.requestAs(account).get(`/equipment/${unit.id}`).expect(200)).body;
}

describe('GET /equipment/{id}', () => {
  test('lists the checked documents with their expiry dates', async () => {
    const unit = await createEquipment(server.context, supplier, { documentsValidUntil: '2028-03-21' });

    expect((await getDetail(unit)).documents).toEqual([
      { docType: 'registration', expiresOn: null },
      { docType: 'inspection', expiresOn: '2028-03-21' },
      { docType: 'insurance', expiresOn: '2028-03-21' },
    ]);
  });

  test("hides the base, the plate, phone numbers and the operator's given name", async () => {
    const unit = await createEquipment(server.context, supplier, { baseLat: 37.21234, baseLng: 127.11234 });
    await createOperator(server.context, supplier, { name: '박상철', phone: '01055500217' });

    const detailText = JSON.stringify(await getDetail(unit));

    for (const privateValue of ['37.21234', '127.11234', unit.plateNo, supplier.phone, '01055500217', '상철']) {
      expect(detailText).not.toContain(privateValue);
    }
  });

  test('shows only verified operators who are licensed for the kind', async () => {
    const unit = await createEquipment(server.context, supplier);
    await createOperator(server.context, supplier, { name: '남궁민수', licenseKinds: ['excavator'] });
    await createOperator(server.context, supplier, { licenseKinds: ['crane'] });
    await createOperator(server.context, supplier, { verification: 'expired' });

    expect((await getDetail(unit)).operators).toEqual([{ surname: '남궁', licenseKinds: ['excavator'] }]);
  });

  test('lists the booked dates that have not passed', async () => {
    const unit = await createEquipment(server.context, supplier);
    const upcomingRange = { startDate: '2027-06-01', endDate: '2027-06-05' };
    await server.context.db
      .insertInto('bookings')
      .values([
        { equipmentId: unit.id, startDate: '2027-05-01', endDate: '2027-05-05' },
        { equipmentId: unit.id, ...upcomingRange },
      ])
      .execute();

    expect((await getDetail(unit)).bookedRanges).toEqual([upcomingRange]);
  });

  test('lets only a requester request the unit', async () => {
    const unit = await createEquipment(server.context, supplier);

    expect((await getDetail(unit, requester)).allowedActions).toEqual(['request']);
    expect((await getDetail(unit, supplier)).allowedActions).toEqual([]);
  });

  test('does not find an unverified unit', async () => {
    const unit = await createEquipment(server.context, supplier, { verification: 'pending' });

    await server.requestAs(requester).get(`/equipment/${unit.id}`).expect(404);
  });
});
