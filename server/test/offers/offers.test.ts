import { beforeEach, expect, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { createOperator } from '../../dev/factories/fleet.js';
import { runInTransaction } from '../../src/db/database.js';
import { withdrawOpenOffers } from '../../src/modules/offers/withdraw-offers.js';
import { markDispatchCompleted } from '../fleet/support.js';
import { createScenario, type Scenario } from '../requests/scenario.js';
import { setUpTestServer, TODAY } from '../support/test-server.js';

const server = setUpTestServer();
let scenario: Scenario;
beforeEach(async () => {
  scenario = await createScenario(server);
});

async function createDefaultOffer(requestOverrides: object = {}) {
  return scenario.createOffer(await scenario.createUnit(), requestOverrides);
}

async function listOffers(query: object = {}) {
  return (await scenario.asSupplier.get('/offers').query(query).expect(200)).body;
}

test('sending names the unit and its operator, at the rate set for the offer', async () => {
  const unit = await scenario.createUnit();

  const response = await scenario.postOffer(await scenario.createRequest(), unit, { dailyRate: '780,000' }).expect(201);

  expect(response.body).toMatchObject({
    status: 'offered',
    offers: [{ status: 'sent', equipmentId: unit.id, operatorId: scenario.operator.id, dailyRate: 780_000 }],
    allowedActions: ['withdrawOffer', 'cancel'],
  });
});

test('sending e-mails the supplier', async () => {
  await createDefaultOffer();

  await server.runQueuedJobs();

  const messages = server.inbox.messages.filter((message) => message.to === scenario.supplier.email);
  expect(messages).toMatchObject([{ subject: 'New offer from 세진건설(주)' }]);
});

test('two offers sent at once on one request give one open offer', async () => {
  const units = [await scenario.createUnit(), await scenario.createUnit()];
  const request = await scenario.createRequest();

  const responses = await Promise.all(units.map((unit) => scenario.postOffer(request, unit)));

  expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
});

test.each([
  [[], 409],
  [['smallerThanRequested'], 201],
])('an offer to a smaller unit with confirmedLabels %j gives %i', async (confirmedLabels, status) => {
  const unit = await scenario.createUnit({ tonnage: 8 });

  await scenario.postOffer(await scenario.createRequest(), unit, { confirmedLabels }).expect(status);
});

test('a missing operator blocks the offer even when its label is confirmed', async () => {
  const owner = await createAccount(server.context, { roles: ['supplier'] });
  const unit = await scenario.createUnit({ owner });

  const response = await scenario.postOffer(await scenario.createRequest(), unit, { confirmedLabels: ['noOperator'] });

  expect(response.body).toMatchObject({ status: 409, code: 'noEligibleOperator' });
});

test.each([
  [{ verification: 'pending' }, 'unitNotListed'],
  [{ kind: 'crane' }, 'unitKindDiffers'],
  [{ distanceKm: 31 }, 'unitOutsideRadius'],
] as const)('refuses an offer to a unit with %j', async (overrides, code) => {
  const unit = await scenario.createUnit(overrides);

  const response = await scenario.postOffer(await scenario.createRequest(), unit).expect(409);

  expect(response.body.code).toBe(code);
});

test('withdrawing opens the request again', async () => {
  const offer = await createDefaultOffer();

  const response = await scenario.asRequester.post(`/offers/${offer.id}/withdraw`).expect(200);

  expect(response.body).toMatchObject({ status: 'open', offers: [{ withdrawalReason: 'byRequester' }] });
});

test('withdrawing an earlier offer again leaves the current offer open', async () => {
  const unit = await scenario.createUnit();
  const earlierOffer = await scenario.createOffer(unit);
  await scenario.asRequester.post(`/offers/${earlierOffer.id}/withdraw`).expect(200);
  await scenario.postOffer({ id: earlierOffer.requestId }, unit).expect(201);

  await scenario.asRequester.post(`/offers/${earlierOffer.id}/withdraw`).expect(409);

  expect(await scenario.getRequest(earlierOffer.requestId)).toMatchObject({ status: 'offered' });
});

test('declining opens the request again', async () => {
  const offer = await createDefaultOffer();

  await scenario.asSupplier.post(`/offers/${offer.id}/decline`).expect(200);

  expect(await scenario.getRequest(offer.requestId)).toMatchObject({
    status: 'open',
    timeline: [{ type: 'requested' }, { type: 'offerSent' }, { type: 'offerDeclined' }],
  });
});

test.each([
  ['20:59', 'sent', 'offered'],
  ['21:01', 'lapsed', 'open'],
])('at %s, before any job, an offer from 09:00 is %s and its request is %s', async (time, offerStatus, status) => {
  const offer = await createDefaultOffer();

  server.setSeoulTime(TODAY, time);

  expect(await scenario.getRequest(offer.requestId)).toMatchObject({ status, offers: [{ status: offerStatus }] });
});

test('another unit can be picked after a lapse, before the job has run', async () => {
  const offer = await createDefaultOffer();
  const otherUnit = await scenario.createUnit();
  server.setSeoulTime(TODAY, '21:01');

  const response = await scenario.postOffer({ id: offer.requestId }, otherUnit).expect(201);

  expect(response.body.offers).toMatchObject([{ status: 'sent' }, { status: 'lapsed' }]);
});

test('the job stores the lapse', async () => {
  const { id } = await createDefaultOffer();

  await server.advanceClock(12);

  const rows = await server.context.db.selectFrom('offers').select('status').where('id', '=', id).execute();
  expect(rows).toEqual([{ status: 'lapsed' }]);
});

test('an offer sent late on the start date lapses when that date ends', async () => {
  server.setSeoulTime(TODAY, '18:00');

  const offer = await createDefaultOffer({ startDate: TODAY });

  expect(offer.lapsesAt).toBe('2027-05-20T15:00:00.000Z');
});

test('the supplier sees a lapsed offer among the closed ones, before the job has run', async () => {
  const { id } = await createDefaultOffer();

  server.setSeoulTime(TODAY, '21:01');

  expect((await listOffers()).items).toEqual([]);
  expect((await listOffers({ state: 'closed' })).items).toMatchObject([{ id, status: 'lapsed', allowedActions: [] }]);
});

test('open offers are paged with the first to lapse first', async () => {
  const olderOffer = await createDefaultOffer();
  server.setSeoulTime(TODAY, '10:00');
  const newerOffer = await createDefaultOffer();

  const firstPage = await listOffers({ limit: 1 });
  const secondPage = await listOffers({ limit: 1, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([{ id: olderOffer.id }, { id: newerOffer.id }]);
});

test("the supplier sees the full terms and the requester's completed dispatches", async () => {
  const { dispatch } = await createScheduledDispatch(server.context, { requester: scenario.requester });
  await markDispatchCompleted(server, dispatch.id);
  const offer = await createDefaultOffer({ paymentDays: 45, notes: 'Gate 2' });

  const response = await scenario.asSupplier.get(`/offers/${offer.id}`).expect(200);

  expect(response.body).toMatchObject({
    terms: { dailyRate: 750_000, overtimeRate: 93_750, paymentDays: 45, notes: 'Gate 2' },
    estimatedTotal: 3_750_000,
    requester: { completedDispatchCount: 1 },
    allowedActions: ['accept', 'decline'],
  });
});

test('only verified operators with the licence are eligible', async () => {
  await createOperator(server.context, scenario.supplier, { verification: 'pending' });
  await createOperator(server.context, scenario.supplier, { licenseKinds: ['crane'] });
  const offer = await createDefaultOffer();

  const response = await scenario.asSupplier.get(`/offers/${offer.id}`).expect(200);

  expect(response.body.eligibleOperators).toMatchObject([{ id: scenario.operator.id }]);
});

test('hides an offer from another supplier', async () => {
  const offer = await createDefaultOffer();
  const otherSupplier = await createAccount(server.context, { roles: ['supplier'] });

  await server.requestAs(otherSupplier).get(`/offers/${offer.id}`).expect(404);
});

test("withdrawing a unit's offers leaves the supplier's other offers open", async () => {
  const { equipmentId } = await createDefaultOffer();
  const otherOffer = await createDefaultOffer();

  await runInTransaction(server.context.db, (transaction) =>
    withdrawOpenOffers(server.context, transaction, { equipmentId }),
  );

  expect((await listOffers()).items).toMatchObject([{ id: otherOffer.id }]);
});
