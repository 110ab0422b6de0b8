import { expect, test } from 'vitest';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { createOperator } from '../../dev/factories/fleet.js';
import { createOffer, createRequest } from '../../dev/factories/requests.js';
import { createDispatchHelpers } from '../dispatches/dispatch-helpers.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
const { applyRevision } = createDispatchHelpers(server);

/** A dispatch from 21 to 25 May, and an open offer from 1 to 5 June for the same unit and operator. */
async function createOfferAfterDispatch() {
  const fixture = await createScheduledDispatch(server.context);
  const request = await createRequest(server.context, fixture.site, { startDate: '2027-06-01', endDate: '2027-06-05' });
  const offer = await createOffer(server.context, request, fixture.equipment, fixture.operator);
  const asSupplier = server.requestAs(fixture.supplier);
  return {
    fixture,
    getOffer: async () => (await asSupplier.get(`/offers/${offer.id}`).expect(200)).body,
    markUnavailable: (subjectType: 'equipment' | 'operator', date: string) =>
      asSupplier
        .post('/unavailable-dates')
        .send({ subjectType, subjectId: fixture[subjectType].id, startDate: date, endDate: date })
        .expect(201),
  };
}

test("an extension to an offer's first day withdraws the offer", async () => {
  const { fixture, getOffer } = await createOfferAfterDispatch();
  await applyRevision(fixture, { endDate: '2027-06-01' });
  expect(await getOffer()).toMatchObject({ status: 'withdrawn', withdrawalReason: 'unitBooked' });
});

test('an extension to the day before leaves the offer open', async () => {
  const { fixture, getOffer } = await createOfferAfterDispatch();
  await applyRevision(fixture, { endDate: '2027-05-31' });
  expect(await getOffer()).toMatchObject({ status: 'sent' });
});

test.each([
  ['equipment', 'unitBooked'],
  ['operator', 'operatorBooked'],
] as const)('an unavailable date of the %s withdraws the offer as %s', async (subjectType, withdrawalReason) => {
  const { markUnavailable, getOffer } = await createOfferAfterDispatch();
  await markUnavailable(subjectType, '2027-06-05');
  expect(await getOffer()).toMatchObject({ status: 'withdrawn', withdrawalReason });
});

test("an operator's unavailable date leaves the offer open while another operator is free", async () => {
  const { fixture, markUnavailable, getOffer } = await createOfferAfterDispatch();
  await createOperator(server.context, fixture.supplier);
  await markUnavailable('operator', '2027-06-05');
  expect(await getOffer()).toMatchObject({ status: 'sent' });
});
