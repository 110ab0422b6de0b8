import { describe, expect, test } from 'vitest';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { createOpenOffer } from '../../dev/factories/requests.js';
import { setUpTestServer } from '../support/test-server.js';
import { createSupplierClient } from './support.js';

const server = setUpTestServer();

test('an operator needs the consent and one licence kind', async () => {
  const { http } = await createSupplierClient(server);
  const response = await http.post('/my/operators').send({ name: '박상철', licenseKinds: [], hasConsent: false });
  expect(response.body.errors).toEqual([
    { field: 'licenseKinds', code: 'required' },
    { field: 'hasConsent', code: 'consentRequired' },
  ]);
});

test('an edit is saved with each licence kind once', async () => {
  const client = await createSupplierClient(server);
  const { id } = await client.addOperator();
  const input = { name: '박상철', phone: '010-5550-0217', licenseKinds: ['crane', 'excavator', 'crane'] };
  await client.http.put(`/my/operators/${id}`).send(input).expect(200);
  expect((await client.http.get('/my/operators')).body.items).toMatchObject([
    { id, phone: '01055500217', licenseKinds: ['excavator', 'crane'] },
  ]);
});

test("another supplier's operator is not found", async () => {
  const { id, name, licenseKinds } = await (await createSupplierClient(server)).addOperator();
  const { http } = await createSupplierClient(server);
  await http.get(`/my/operators/${id}`).expect(404);
  await http.put(`/my/operators/${id}`).send({ name, licenseKinds }).expect(404);
  await http.delete(`/my/operators/${id}`).expect(404);
});

describe("changing an operator's name", () => {
  const OTHER_PERSON = { name: '이도현', licenseKinds: ['excavator'], hasConsent: true };

  async function createOfferedOperator() {
    const { supplier, offer } = await createOpenOffer(server.context);
    const http = server.requestAs(supplier);
    return { http, offer, putOperator: (input: object) => http.put(`/my/operators/${offer.operatorId}`).send(input) };
  }

  test('makes every document missing', async () => {
    const { putOperator } = await createOfferedOperator();
    const { body } = await putOperator(OTHER_PERSON).expect(200);
    expect(body).toMatchObject({ verification: 'pending', reasons: Array(3).fill({ code: 'missing' }) });
  });

  test('needs the consent again', async () => {
    const { putOperator } = await createOfferedOperator();
    const { body } = await putOperator({ ...OTHER_PERSON, hasConsent: false });
    expect(body.errors).toEqual([{ field: 'hasConsent', code: 'consentRequired' }]);
  });

  test('withdraws the open offers', async () => {
    const { http, offer, putOperator } = await createOfferedOperator();
    await putOperator(OTHER_PERSON).expect(200);
    expect((await http.get(`/offers/${offer.id}`)).body.status).toBe('withdrawn');
  });

  test('is refused during a dispatch', async () => {
    const { supplier, operator } = await createScheduledDispatch(server.context);
    const response = await server.requestAs(supplier).put(`/my/operators/${operator.id}`).send(OTHER_PERSON);
    expect(response.body.code).toBe('usedByActiveDispatch');
  });
});

test('an edit that keeps the name keeps the verification', async () => {
  const { supplier, operator } = await createScheduledDispatch(server.context);
  const input = { name: operator.name, phone: '010-5550-0999', licenseKinds: ['excavator'] };
  const response = await server.requestAs(supplier).put(`/my/operators/${operator.id}`).send(input);
  expect(response.body.verification).toBe('verified');
});
