import { beforeEach, describe, expect, test } from 'vitest';
import { createOperator } from '../../dev/factories/fleet.js';
import { createOffer, createRequest } from '../../dev/factories/requests.js';
import type { ApiError } from '../../src/http/api-error.js';
import { commitAcceptance } from '../../src/modules/offers/accept-offer.js';
import { stubPdfRendering } from '../dispatches/dispatch-helpers.js';
import { createScenario, type Scenario } from '../requests/scenario.js';
import { setUpTestServer } from '../support/test-server.js';

const OFFER_COUNT = 50;
const SINGLE_ACCEPTANCE = { statuses: [200, ...Array(OFFER_COUNT - 1).fill(409)], dispatchCount: 1 };

const server = setUpTestServer();
stubPdfRendering(server);
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(server);
});

async function acceptThroughApi(offerId: string) {
  return (await scenario.asSupplier.post(`/offers/${offerId}/accept`)).status;
}

/** One process queues its acceptances. Between processes, only the database's locks and constraints order them. */
function acceptWithoutQueue(offerId: string) {
  return commitAcceptance(server.context, scenario.supplier, offerId, {}).then(
    () => 200,
    (error: ApiError) => error.status,
  );
}

async function createOfferId(unit: Awaited<ReturnType<Scenario['createUnit']>>, operator: { id: string }) {
  const request = await createRequest(server.context, scenario.site);
  return (await createOffer(server.context, request, unit, operator)).id;
}

describe.each([
  ['in one process', acceptThroughApi],
  ['in separate processes', acceptWithoutQueue],
])('fifty concurrent acceptances %s', (_deployment, acceptOffer) => {
  async function acceptAll(offerIds: string[]) {
    const statuses = await Promise.all(offerIds.map(acceptOffer));
    const { body } = await scenario.asSupplier.get('/dispatches').expect(200);
    return { statuses: statuses.sort(), dispatchCount: body.items.length };
  }

  test('for one unit, each with its own operator, give one dispatch', async () => {
    const unit = await scenario.createUnit();
    const offerIds = [];
    for (let index = 0; index < OFFER_COUNT; index++) {
      offerIds.push(await createOfferId(unit, await createOperator(server.context, scenario.supplier)));
    }

    expect(await acceptAll(offerIds)).toEqual(SINGLE_ACCEPTANCE);
  });

  test('for one operator, each with its own unit, give one dispatch', async () => {
    const offerIds = [];
    for (let index = 0; index < OFFER_COUNT; index++) {
      offerIds.push(await createOfferId(await scenario.createUnit({ plateNo: `${index}` }), scenario.operator));
    }

    expect(await acceptAll(offerIds)).toEqual(SINGLE_ACCEPTANCE);
  });

  test('of one offer all succeed, with one dispatch', async () => {
    const offerId = await createOfferId(await scenario.createUnit(), scenario.operator);

    expect(await acceptAll(Array(OFFER_COUNT).fill(offerId))).toEqual({
      statuses: Array(OFFER_COUNT).fill(200),
      dispatchCount: 1,
    });
  });
});
