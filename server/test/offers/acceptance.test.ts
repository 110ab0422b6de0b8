import { beforeEach, expect, test, vi } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createOperator } from '../../dev/factories/fleet.js';
import { insertBooking } from '../../src/modules/availability/bookings.js';
import { stubPdfRendering } from '../dispatches/dispatch-helpers.js';
import { createScenario, HIRE_DATES, type Scenario } from '../requests/scenario.js';
import { setUpTestServer, TODAY } from '../support/test-server.js';

const server = setUpTestServer();
stubPdfRendering(server);
let scenario: Scenario;
beforeEach(async () => {
  scenario = await createScenario(server);
});

function postAcceptance(offer: { id: string }, body: object = {}) {
  return scenario.asSupplier.post(`/offers/${offer.id}/accept`).send(body);
}

async function getOffer(offer: { id: string }) {
  return (await scenario.asSupplier.get(`/offers/${offer.id}`).expect(200)).body;
}

async function getDispatch(id: string) {
  return (await scenario.asSupplier.get(`/dispatches/${id}`).expect(200)).body;
}

test('creates a scheduled dispatch whose documents are rendered before the response', async () => {
  const offer = await scenario.createOffer(await scenario.createUnit());

  const response = await postAcceptance(offer).expect(200);

  expect(await getDispatch(response.body.dispatchId)).toMatchObject({ status: 'scheduled', documentsPending: false });
});

test('matches the request and links it to the dispatch', async () => {
  const offer = await scenario.createOffer(await scenario.createUnit());

  const { dispatchId } = (await postAcceptance(offer).expect(200)).body;

  expect(await scenario.getRequest(offer.requestId)).toMatchObject({
    status: 'matched',
    offers: [{ status: 'accepted', dispatchId }],
  });
});

test("the contract takes the offer's rate, not the request's", async () => {
  const unit = await scenario.createUnit();
  const { body: request } = await scenario.postOffer(await scenario.createRequest(), unit, { dailyRate: 800_000 });

  const { dispatchId } = (await postAcceptance(request.offers[0]).expect(200)).body;

  const terms = await server.context.db
    .selectFrom('dispatchTerms')
    .select('snapshot')
    .where('dispatchId', '=', dispatchId)
    .executeTakeFirstOrThrow();
  expect(terms.snapshot.hire.dailyRate).toBe(800_000);
});

test('e-mails the requester', async () => {
  await postAcceptance(await scenario.createOffer(await scenario.createUnit())).expect(200);

  await server.runQueuedJobs();

  const messages = server.inbox.messages.filter((message) => message.to === scenario.requester.email);
  expect(messages).toMatchObject([{ subject: '한울중기 accepted your offer' }]);
});

test('responds with documents pending when rendering does not finish', async () => {
  vi.spyOn(server.context.pdfPool, 'renderDocument').mockReturnValue(new Promise(() => {}));
  const offer = await scenario.createOffer(await scenario.createUnit());

  const response = await postAcceptance(offer).expect(200);

  expect(await getDispatch(response.body.dispatchId)).toMatchObject({ status: 'scheduled', documentsPending: true });
});

test('a repeated acceptance returns the same dispatch', async () => {
  const offer = await scenario.createOffer(await scenario.createUnit());

  const responses = await Promise.all([postAcceptance(offer).expect(200), postAcceptance(offer).expect(200)]);

  expect(responses[1].body).toEqual(responses[0].body);
});

test('dispatches another eligible operator when the supplier chooses one', async () => {
  const offer = await scenario.createOffer(await scenario.createUnit());
  const { id: operatorId } = await createOperator(server.context, scenario.supplier);

  const response = await postAcceptance(offer, { operatorId }).expect(200);

  expect(await getDispatch(response.body.dispatchId)).toMatchObject({ operatorId });
});

test("refuses another supplier's operator", async () => {
  const offer = await scenario.createOffer(await scenario.createUnit());
  const otherSupplier = await createAccount(server.context, { roles: ['supplier'] });
  const { id: operatorId } = await createOperator(server.context, otherSupplier);

  const response = await postAcceptance(offer, { operatorId }).expect(409);

  expect(response.body.code).toBe('operatorNotEligible');
});

test('refuses a lapsed offer before the job has run', async () => {
  const offer = await scenario.createOffer(await scenario.createUnit());
  server.setSeoulTime(TODAY, '21:01');

  expect((await postAcceptance(offer).expect(409)).body.code).toBe('offerLapsed');
});

test('refuses a unit whose document expired after the offer was sent', async () => {
  server.setSeoulTime(TODAY, '20:00');
  const unit = await scenario.createUnit({ documentsValidUntil: TODAY });
  const request = await scenario.createRequest();
  const { body } = await scenario.postOffer(request, unit, { confirmedLabels: ['documentExpires'] }).expect(201);
  server.setSeoulTime('2027-05-21', '00:05');

  expect((await postAcceptance(body.offers[0]).expect(409)).body.code).toBe('unitNotListed');
});

test('refuses a unit that was marked unavailable after the offer was sent', async () => {
  const offer = await scenario.createOffer(await scenario.createUnit());
  await insertBooking(server.context.db, { equipmentId: offer.equipmentId, ...HIRE_DATES });

  expect((await postAcceptance(offer).expect(409)).body.code).toBe('unitBooked');
});

test("withdraws the unit's offer for overlapping dates, and opens its request again", async () => {
  const unit = await scenario.createUnit();
  const clashingOffer = await scenario.createOffer(unit, { startDate: '2027-06-05', endDate: '2027-06-07' });

  await postAcceptance(await scenario.createOffer(unit)).expect(200);

  expect(await scenario.getRequest(clashingOffer.requestId)).toMatchObject({
    status: 'open',
    offers: [{ status: 'withdrawn', withdrawalReason: 'unitBooked' }],
  });
});

test("keeps the unit's offer for other dates", async () => {
  const unit = await scenario.createUnit();
  const laterOffer = await scenario.createOffer(unit, { startDate: '2027-06-06', endDate: '2027-06-07' });

  await postAcceptance(await scenario.createOffer(unit)).expect(200);

  expect(await getOffer(laterOffer)).toMatchObject({ status: 'sent' });
});

test("withdraws another unit's offer when no operator remains for it", async () => {
  const clashingOffer = await scenario.createOffer(await scenario.createUnit());

  await postAcceptance(await scenario.createOffer(await scenario.createUnit())).expect(200);

  expect(await getOffer(clashingOffer)).toMatchObject({ status: 'withdrawn', withdrawalReason: 'operatorBooked' });
});

test("keeps another unit's offer when a second operator can take it", async () => {
  const otherOffer = await scenario.createOffer(await scenario.createUnit());
  const offer = await scenario.createOffer(await scenario.createUnit());
  const secondOperator = await createOperator(server.context, scenario.supplier);

  await postAcceptance(offer).expect(200);

  expect(await getOffer(otherOffer)).toMatchObject({ status: 'sent', eligibleOperators: [{ id: secondOperator.id }] });
});

test('an acceptance that races a cancellation leaves exactly one of them in effect', async () => {
  const offer = await scenario.createOffer(await scenario.createUnit());

  const responses = await Promise.all([
    postAcceptance(offer),
    scenario.asRequester.post(`/requests/${offer.requestId}/cancel`),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});
