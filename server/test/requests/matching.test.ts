import { beforeEach, expect, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createOperator } from '../../dev/factories/fleet.js';
import { insertBooking } from '../../src/modules/availability/bookings.js';
import type { Candidate } from '../../src/modules/requests/schemas.js';
import { setUpTestServer } from '../support/test-server.js';
import { createScenario, HIRE_DATES, type Scenario } from './scenario.js';

const server = setUpTestServer();
let scenario: Scenario;
beforeEach(async () => {
  scenario = await createScenario(server);
});

async function listCandidates(requestOverrides: object = {}): Promise<Candidate[]> {
  return (await scenario.createRequest(requestOverrides)).candidates.items;
}

async function listCandidateIds(requestOverrides: object = {}) {
  return (await listCandidates(requestOverrides)).map((candidate) => candidate.equipmentId);
}

test('lists only the units within the default radius of 30 km', async () => {
  const nearUnit = await scenario.createUnit({ distanceKm: 29.99 });
  await scenario.createUnit({ distanceKm: 30.01 });

  expect(await listCandidateIds()).toEqual([nearUnit.id]);
});

test.each([
  ['is pending', { verification: 'pending' }],
  ['is expired', { verification: 'expired' }],
  ['is rejected', { verification: 'rejected' }],
  ['is inactive', { active: false }],
  ['is another kind', { kind: 'crane' }],
  ['has a document that expired before the daily job ran', { documentsValidUntil: '2027-05-19' }],
] as const)('excludes a unit that %s', async (_description, overrides) => {
  await scenario.createUnit(overrides);

  expect(await listCandidateIds()).toEqual([]);
});

test.each([
  ['2027-06-05', 0],
  ['2027-06-06', 1],
])('with a booking that ends on 5 June, a request from %s has %i candidates', async (startDate, candidateCount) => {
  const unit = await scenario.createUnit();
  await insertBooking(server.context.db, { equipmentId: unit.id, ...HIRE_DATES });

  expect(await listCandidates({ startDate, endDate: '2027-06-08' })).toHaveLength(candidateCount);
});

test('orders by distance, then by the gap to the offered rate', async () => {
  const farUnit = await scenario.createUnit({ distanceKm: 9, dailyRate: 750_000 });
  const cheapUnit = await scenario.createUnit({ distanceKm: 5, dailyRate: 600_000 });
  const closestRateUnit = await scenario.createUnit({ distanceKm: 5, dailyRate: 760_000 });

  expect(await listCandidateIds()).toEqual([closestRateUnit.id, cheapUnit.id, farUnit.id]);
});

test("shows the operator's surname and a rounded distance, and no plate or coordinates", async () => {
  const unit = await scenario.createUnit({ distanceKm: 8.74 });

  expect(await listCandidates()).toEqual([
    {
      equipmentId: unit.id,
      kind: 'excavator',
      model: unit.model,
      capacity: '14 t',
      tonnage: 14,
      region: unit.region,
      district: unit.district,
      dailyRate: 750_000,
      verification: 'verified',
      distanceKm: 8.7,
      supplierName: '한울중기',
      operatorSurname: '박',
      labels: [],
      allowedActions: ['sendOffer'],
    },
  ]);
});

test('labels a unit that is smaller than requested', async () => {
  await scenario.createUnit({ tonnage: 8 });

  expect(await listCandidates()).toMatchObject([{ labels: ['smallerThanRequested'] }]);
});

test.each([
  ['2027-06-04', ['documentExpires']],
  ['2027-06-05', []],
])('for a hire to 5 June, a document valid until %s gives the labels %j', async (documentsValidUntil, labels) => {
  await scenario.createUnit({ documentsValidUntil });

  expect(await listCandidates()).toMatchObject([{ labels }]);
});

test("labels a unit whose only operator's licence expires during the hire", async () => {
  const owner = await createAccount(server.context, { roles: ['supplier'] });
  await createOperator(server.context, owner, { documentsValidUntil: '2027-06-02' });
  await scenario.createUnit({ owner });

  expect(await listCandidates()).toMatchObject([{ labels: ['documentExpires'] }]);
});

test("labels a unit of the requester's own company", async () => {
  await createOperator(server.context, scenario.requester);
  await scenario.createUnit({ owner: scenario.requester });

  expect(await listCandidates()).toMatchObject([{ labels: ['ownCompany'] }]);
});

test('labels and blocks a unit whose owner has no free operator', async () => {
  await scenario.createUnit();
  await insertBooking(server.context.db, { operatorId: scenario.operator.id, ...HIRE_DATES });

  expect(await listCandidates()).toMatchObject([{ labels: ['noOperator'], allowedActions: [] }]);
});

test('hides labelled units on request', async () => {
  await scenario.createUnit({ tonnage: 8 });
  const unlabelledUnit = await scenario.createUnit({ distanceKm: 9 });
  const request = await scenario.createRequest();

  const response = await scenario.asRequester.get(`/requests/${request.id}/candidates?hideLabelled=true`).expect(200);

  expect(response.body.items).toMatchObject([{ equipmentId: unlabelledUnit.id }]);
});

test('lists a farther unit after the radius is widened', async () => {
  const unit = await scenario.createUnit({ distanceKm: 45 });
  const request = await scenario.createRequest();

  await scenario.asRequester.put(`/requests/${request.id}/radius`).send({ radiusKm: 50 }).expect(200);

  const response = await scenario.asRequester.get(`/requests/${request.id}/candidates`).expect(200);
  expect(response.body.items).toMatchObject([{ equipmentId: unit.id }]);
});

test('refuses to narrow the radius', async () => {
  const request = await scenario.createRequest();

  const response = await scenario.asRequester.put(`/requests/${request.id}/radius`).send({ radiusKm: 10 }).expect(422);

  expect(response.body.code).toBe('radiusNotWider');
});
