import { beforeEach, expect, test } from 'vitest';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { createSite } from '../../dev/factories/sites.js';
import { addCalendarDays } from '../../src/domain/calendar.js';
import { insertBooking } from '../../src/modules/availability/bookings.js';
import { setUpTestServer } from '../support/test-server.js';
import { createScenario, HIRE_DATES, type Scenario } from './scenario.js';

const server = setUpTestServer();
let scenario: Scenario;
beforeEach(async () => {
  scenario = await createScenario(server);
});

async function getDraft(query: object = {}) {
  return (await scenario.asRequester.get('/request-draft').query(query).expect(200)).body;
}

async function getUnitMatch(unit: { id: string }) {
  const query = { siteId: scenario.site.id, ...HIRE_DATES };
  return (await scenario.asRequester.get(`/equipment/${unit.id}/match`).query(query).expect(200)).body;
}

test("a new site starts with the terms of the company's last request", async () => {
  const terms = { hours: '07:00-16:00', paymentDays: 45, transportFee: 150_000, fuelPayer: 'lessor' };
  await scenario.createRequest(terms);
  const newSite = await createSite(server.context, scenario.requester);

  expect(await getDraft({ siteId: newSite.id })).toMatchObject({ ...terms, siteId: newSite.id });
});

test("a site's own last terms win over the company's", async () => {
  await scenario.createRequest({ paymentDays: 15 });
  server.setSeoulTime('2027-05-21');
  const otherSite = await createSite(server.context, scenario.requester);
  await scenario.createRequest({ siteId: otherSite.id, paymentDays: 60 });

  expect(await getDraft({ siteId: scenario.site.id })).toMatchObject({ paymentDays: 15 });
});

test("a unit's draft takes its kind, capacity and rate", async () => {
  const unit = await scenario.createUnit({ kind: 'crane', tonnage: 25, dailyRate: 900_000 });

  expect(await getDraft({ equipmentId: unit.id })).toMatchObject({
    kind: 'crane',
    tonnage: 25,
    offeredRate: 900_000,
    signalman: true,
    preferredUnit: { id: unit.id },
  });
});

test('the draft for an unlisted unit says so and shows nothing of it', async () => {
  const unit = await scenario.createUnit({ active: false });

  expect(await getDraft({ equipmentId: unit.id })).toMatchObject({
    preferredUnit: null,
    offeredRate: null,
    isPreferredUnitUnlisted: true,
  });
});

test('the draft for requesting again takes the past terms and the dispatched unit', async () => {
  const { requester, site } = scenario;
  const terms = { notes: 'Gate 2', overtimeRate: 100_000, offeredRate: 800_000 };
  const { request, equipment } = await createScheduledDispatch(server.context, { requester, site, request: terms });

  expect(await getDraft({ sourceRequestId: request.id })).toMatchObject({
    ...terms,
    siteId: site.id,
    preferredUnit: { id: equipment.id },
  });
});

test('the unit check gives the radius that reaches the unit', async () => {
  const unit = await scenario.createUnit({ distanceKm: 63 });

  expect(await getUnitMatch(unit)).toEqual({ radiusKm: 70, unavailableReason: null });
});

test('the unit check says when the unit is booked', async () => {
  const unit = await scenario.createUnit();
  await insertBooking(server.context.db, { equipmentId: unit.id, ...HIRE_DATES });

  expect(await getUnitMatch(unit)).toMatchObject({ unavailableReason: 'unitBooked' });
});

test('a request for a unit widens its radius to reach that unit', async () => {
  const unit = await scenario.createUnit({ distanceKm: 63 });

  expect(await scenario.createRequest({ preferredEquipmentId: unit.id })).toMatchObject({
    radiusKm: 70,
    preferredUnit: { candidate: { equipmentId: unit.id }, unavailableReason: null },
  });
});

test('a request for a unit with no free operator says why it is unavailable', async () => {
  const unit = await scenario.createUnit();
  await insertBooking(server.context.db, { operatorId: scenario.operator.id, ...HIRE_DATES });

  const request = await scenario.createRequest({ preferredEquipmentId: unit.id });

  expect(request.preferredUnit).toEqual({ candidate: null, unavailableReason: 'noEligibleOperator' });
});

test('a repeated request starts on the day after its unfinished dispatch', async () => {
  const { dispatch, requester } = await createScheduledDispatch(server.context);

  const { body } = await server
    .requestAs(requester)
    .get('/request-draft')
    .query({ sourceRequestId: dispatch.requestId });

  expect(body.startDate).toBe(addCalendarDays(dispatch.endDate, 1));
});
