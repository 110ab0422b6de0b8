import { beforeEach, expect, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createSite } from '../../dev/factories/sites.js';
import { setUpTestServer } from '../support/test-server.js';
import { createScenario, type Scenario } from './scenario.js';

const server = setUpTestServer();
let scenario: Scenario;
beforeEach(async () => {
  scenario = await createScenario(server);
});

test('saves an open request with the default terms', async () => {
  const request = await scenario.createRequest({ capacity: '14톤', offeredRate: '750,000' });

  expect(request).toMatchObject({
    status: 'open',
    capacity: '14 t',
    offeredRate: 750_000,
    radiusKm: 30,
    signalman: false,
    overtimeRate: null,
    paymentDays: 30,
    transportFee: 0,
    timeline: [{ type: 'requested' }],
    allowedActions: ['sendOffer', 'widenRadius', 'cancel'],
  });
});

test('turns the signalman flag on by default for a crane', async () => {
  expect(await scenario.createRequest({ kind: 'crane' })).toMatchObject({ signalman: true });
});

test.each([
  [{ startDate: '2027-05-19' }, 'startDate', 'dateInPast'],
  [{ endDate: '2027-05-31' }, 'endDate', 'endBeforeStart'],
  [{ endDate: '2030-01-01' }, 'endDate', 'hirePeriodTooLong'],
  [{ paymentDays: 61 }, 'paymentDays', 'tooLarge'],
  [{ offeredRate: '75' }, 'offeredRate', 'tooSmall'],
])('refuses %j with an error on %s', async (overrides, field, code) => {
  const response = await scenario.postRequest(overrides).expect(422);

  expect(response.body.errors).toMatchObject([{ field, code }]);
});

test("refuses another company's site", async () => {
  const otherRequester = await createAccount(server.context, { roles: ['requester'] });
  const site = await createSite(server.context, otherRequester);

  const response = await scenario.postRequest({ siteId: site.id }).expect(422);

  expect(response.body.errors).toEqual([{ field: 'siteId', code: 'siteNotFound' }]);
});

test('returns the first request when its Idempotency-Key is repeated', async () => {
  const firstResponse = await scenario.postRequest().set('Idempotency-Key', 'request-key-1').expect(201);
  const secondResponse = await scenario.postRequest().set('Idempotency-Key', 'request-key-1').expect(201);

  expect(secondResponse.body).toEqual(firstResponse.body);
});

test("shows a request to the requester's colleague", async () => {
  const { id } = await scenario.createRequest();
  const { companyId } = scenario.requester;
  const colleague = await createAccount(server.context, { roles: ['requester'], companyId });

  const response = await server.requestAs(colleague).get('/requests').expect(200);

  expect(response.body.items).toMatchObject([{ id }]);
});

test('hides a request from another company', async () => {
  const { id } = await scenario.createRequest();
  const otherRequester = await createAccount(server.context, { roles: ['requester'] });

  await server.requestAs(otherRequester).get(`/requests/${id}`).expect(404);
});

test('pages the list newest first', async () => {
  const olderRequest = await scenario.createRequest();
  server.setSeoulTime('2027-05-21');
  const newerRequest = await scenario.createRequest();

  const firstPage = (await scenario.asRequester.get('/requests?limit=1')).body;
  const secondPage = (await scenario.asRequester.get(`/requests?limit=1&cursor=${firstPage.nextCursor}`)).body;

  expect(firstPage.items).toMatchObject([{ id: newerRequest.id }]);
  expect(secondPage).toMatchObject({ items: [{ id: olderRequest.id }], nextCursor: null });
});

test('cancelling withdraws the open offer', async () => {
  const { requestId } = await scenario.createOffer(await scenario.createUnit());

  const response = await scenario.asRequester.post(`/requests/${requestId}/cancel`).expect(200);

  expect(response.body).toMatchObject({
    status: 'cancelled',
    offers: [{ status: 'withdrawn', withdrawalReason: 'requestCancelled' }],
    allowedActions: ['requestAgain'],
  });
});

test('refuses to cancel a cancelled request', async () => {
  const { id } = await scenario.createRequest();
  await scenario.asRequester.post(`/requests/${id}/cancel`).expect(200);

  await scenario.asRequester.post(`/requests/${id}/cancel`).expect(409);
});

test.each([
  ['2027-06-01', '23:59', 'open'],
  ['2027-06-02', '00:00', 'expired'],
])('at %s %s, before any job, a request for 1 June is %s', async (date, time, status) => {
  const { id } = await scenario.createRequest();

  server.setSeoulTime(date, time);

  expect(await scenario.getRequest(id)).toMatchObject({ status });
});

test('refuses an offer on an expired request', async () => {
  const unit = await scenario.createUnit();
  const request = await scenario.createRequest();
  server.setSeoulTime('2027-06-02', '00:00');

  const response = await scenario.postOffer(request, unit).expect(409);

  expect(response.body.code).toBe('requestExpired');
});

test('the daily job stores the expiry', async () => {
  const { id } = await scenario.createRequest();
  server.setSeoulTime('2027-06-01');

  await server.advanceClock(24);

  const rows = await server.context.db.selectFrom('dispatchRequests').select('status').where('id', '=', id).execute();
  expect(rows).toEqual([{ status: 'expired' }]);
});
