import { describe, expect, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createSite } from '../../dev/factories/sites.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const SITE_INPUT = {
  name: '판교 오피스 C동',
  address: '경기도 성남시 분당구 판교역로 235',
  district: '41130',
  lat: '37.40180',
  lng: '127.10860',
  managerName: '정하은',
  managerPhone: '010-5550-0142',
};

const createRequester = (companyId?: string) => createAccount(server.context, { roles: ['requester'], companyId });

describe('POST /sites', () => {
  test('stores typed input in its normal form, with the province of the district', async () => {
    const response = await server
      .requestAs(await createRequester())
      .post('/sites')
      .send({ ...SITE_INPUT, name: '  판교  오피스 ', managerPhone: '+82 10 5550 0142', clientName: ' ' })
      .expect(201);

    expect(response.body).toMatchObject({
      name: '판교 오피스',
      region: '41',
      lat: 37.4018,
      managerPhone: '01055500142',
      clientName: null,
      guaranteeType: 'unknown',
    });
  });

  test('names every invalid field', async () => {
    const response = await server
      .requestAs(await createRequester())
      .post('/sites')
      .send({ ...SITE_INPUT, name: ' ', district: '00000', lat: 51.5, managerPhone: '1234' })
      .expect(422);

    expect(response.body.errors).toMatchObject([
      { field: 'name', code: 'required' },
      { field: 'district', code: 'invalid' },
      { field: 'lat', code: 'outsideKorea' },
      { field: 'managerPhone', code: 'invalidPhone' },
    ]);
  });

  test('refuses a supplier', async () => {
    const supplier = await createAccount(server.context, { roles: ['supplier'] });

    await server.requestAs(supplier).post('/sites').send(SITE_INPUT).expect(403);
  });
});

describe('GET /sites', () => {
  test("lists a colleague's sites and no other company's", async () => {
    const requester = await createRequester();
    const site = await createSite(server.context, await createRequester(requester.companyId));
    await createSite(server.context, await createRequester());

    const response = await server.requestAs(requester).get('/sites').expect(200);

    expect(response.body.items).toMatchObject([{ id: site.id }]);
  });

  test('pages from the newest site to the oldest', async () => {
    const requester = await createRequester();
    await createSite(server.context, requester, { name: 'Older', createdAt: new Date('2027-01-01') });
    await createSite(server.context, requester, { name: 'Newer', createdAt: new Date('2027-02-01') });

    const firstPage = await server.requestAs(requester).get('/sites?limit=1');
    const secondPage = await server.requestAs(requester).get(`/sites?limit=1&cursor=${firstPage.body.nextCursor}`);

    expect(firstPage.body.items).toMatchObject([{ name: 'Newer' }]);
    expect(secondPage.body).toMatchObject({ items: [{ name: 'Older' }], nextCursor: null });
  });

  test('gives an approver no actions', async () => {
    const requester = await createRequester();
    const approver = await createAccount(server.context, { roles: ['approver'], companyId: requester.companyId });
    await createSite(server.context, requester);

    const response = await server.requestAs(approver).get('/sites').expect(200);

    expect(response.body.items).toMatchObject([{ allowedActions: [] }]);
  });
});

describe('PUT /sites/{id}', () => {
  const guarantee = { guarantor: '건설공제조합', guaranteeNo: 'G-2027-001' };

  test('saves the guarantee details', async () => {
    const requester = await createRequester();
    const site = await createSite(server.context, requester);

    await server
      .requestAs(requester)
      .put(`/sites/${site.id}`)
      .send({ ...SITE_INPUT, ...guarantee, guaranteeType: 'perSite' });

    const response = await server.requestAs(requester).get(`/sites/${site.id}`).expect(200);
    expect(response.body).toMatchObject({ ...guarantee, guaranteeType: 'perSite' });
  });

  test('drops the guarantor when the site has no guarantee', async () => {
    const requester = await createRequester();
    const site = await createSite(server.context, requester, { ...guarantee, guaranteeType: 'perSite' });

    const response = await server
      .requestAs(requester)
      .put(`/sites/${site.id}`)
      .send({ ...SITE_INPUT, ...guarantee, guaranteeType: 'none' });

    expect(response.body).toMatchObject({ guarantor: null, guaranteeNo: null });
  });

  test("leaves another company's site unchanged", async () => {
    const owner = await createRequester();
    const site = await createSite(server.context, owner);

    await server
      .requestAs(await createRequester())
      .put(`/sites/${site.id}`)
      .send(SITE_INPUT)
      .expect(404);

    const response = await server.requestAs(owner).get(`/sites/${site.id}`);
    expect(response.body.name).toBe(site.name);
  });
});
