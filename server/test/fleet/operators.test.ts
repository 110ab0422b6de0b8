import { expect, test } from 'vitest';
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
