import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { createAccount, type Account } from '../../dev/factories/accounts.js';
import { createOperator } from '../../dev/factories/fleet.js';
import { createRequest } from '../../dev/factories/requests.js';
import { createSite, DEFAULT_LOCATION } from '../../dev/factories/sites.js';
import { addCalendarDays, type DateRange } from '../../src/domain/calendar.js';
import { setUpTestServer, TODAY } from '../support/test-server.js';

const SEED = 20270520;
const EARTH_RADIUS_KM = 6371.0088;

const server = setUpTestServer();

const kindArbitrary = fc.constantFrom('excavator', 'crane');
const tonnageArbitrary = fc.constantFrom(5, 14, 30);
const rateArbitrary = fc.integer({ min: 60, max: 70 }).map((rate) => rate * 10_000);
const dateArbitrary = fc.integer({ min: 0, max: 20 }).map((dayCount) => addCalendarDays(TODAY, dayCount));
const datesArbitrary = fc
  .tuple(dateArbitrary, fc.nat(5))
  .map(([startDate, dayCount]) => ({ startDate, endDate: addCalendarDays(startDate, dayCount) }));
const offsetArbitrary = fc.noBias(fc.integer({ min: -600_000, max: 600_000 })).map((offset) => offset / 1e6);
const pointArbitrary = fc.record({
  lat: offsetArbitrary.map((offset) => DEFAULT_LOCATION.lat + offset),
  lng: offsetArbitrary.map((offset) => DEFAULT_LOCATION.lng + offset),
});

// Units share a few bases and rates, so that ties fall across page boundaries.
const bases = fc.sample(pointArbitrary, { seed: SEED, numRuns: 60 });
const units = fc
  .sample(
    fc.noBias(
      fc.record({
        base: fc.constantFrom(...bases),
        ownerIndex: fc.nat(4),
        kind: kindArbitrary,
        tonnage: tonnageArbitrary,
        dailyRate: rateArbitrary,
        verification: fc.constantFrom('verified', 'verified', 'verified', 'pending'),
        active: fc.constantFrom(true, true, true, false),
        documentsValidUntil: fc.oneof(dateArbitrary, fc.constant('2028-01-01')),
        booking: fc.option(datesArbitrary, { freq: 2 }),
      }),
    ),
    { seed: SEED, numRuns: 400 },
  )
  .map((unit) => ({ ...unit, id: randomUUID() }));

/** One operator per owner. Owner 0 is the requester. */
const OPERATORS = [
  { licenseKinds: ['excavator', 'crane'], documentsValidUntil: null, booking: null },
  { licenseKinds: ['excavator', 'crane'], documentsValidUntil: null, booking: null },
  { licenseKinds: ['crane'], documentsValidUntil: null, booking: null },
  { licenseKinds: ['excavator', 'crane'], documentsValidUntil: '2027-05-30', booking: null },
  { licenseKinds: ['excavator'], documentsValidUntil: null, booking: { startDate: TODAY, endDate: '2027-05-28' } },
] as const;

const searchArbitrary = fc.record({
  site: pointArbitrary,
  dates: datesArbitrary,
  kind: kindArbitrary,
  tonnage: tonnageArbitrary,
  offeredRate: rateArbitrary,
  radiusKm: fc.constantFrom(10, 30, 50, 100),
  hideLabelled: fc.boolean(),
  limit: fc.integer({ min: 5, max: 30 }),
});
type Search = typeof searchArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Unit = (typeof units)[number];

const owners: Account[] = [];

beforeAll(async () => {
  const { context } = server;
  for (const { booking, licenseKinds, documentsValidUntil } of OPERATORS) {
    const owner = await createAccount(context, { roles: ['requester', 'supplier'] });
    const { id } = await createOperator(context, owner, { licenseKinds: [...licenseKinds], documentsValidUntil });
    if (booking)
      await context.db
        .insertInto('bookings')
        .values({ operatorId: id, ...booking })
        .execute();
    owners.push(owner);
  }
  const rows = units.map(
    ({ id, base, ownerIndex, kind, tonnage, dailyRate, verification, active, documentsValidUntil }) => ({
      ...{ id, kind, tonnage, dailyRate, verification, active, documentsValidUntil },
      ownerUserId: owners[ownerIndex]!.id,
      companyId: owners[ownerIndex]!.companyId,
      model: 'Model',
      plateNo: id,
      region: DEFAULT_LOCATION.region,
      district: DEFAULT_LOCATION.district,
      baseLat: base.lat,
      baseLng: base.lng,
      createdAt: new Date(),
    }),
  );
  await context.db.insertInto('equipment').values(rows).execute();
  const bookings = units.flatMap(({ id, booking }) => (booking ? [{ equipmentId: id, ...booking }] : []));
  await context.db.insertInto('bookings').values(bookings).execute();
});

function computeHaversineKm(from: Search['site'], to: Search['site']) {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(toRadians(degrees) / 2) ** 2;
  const cosines = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const sum = haversine(to.lat - from.lat) + cosines * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(sum));
}

function hasOverlap(booking: DateRange | null, dates: DateRange) {
  return booking !== null && booking.startDate <= dates.endDate && dates.startDate <= booking.endDate;
}

function listReferenceLabels(unit: Unit, { kind, tonnage, dates }: Search) {
  const operator = OPERATORS[unit.ownerIndex]!;
  const hasOperator = operator.licenseKinds.some((value) => value === kind) && !hasOverlap(operator.booking, dates);
  const expiryDates = [unit.documentsValidUntil, hasOperator ? operator.documentsValidUntil : null];
  return [
    unit.tonnage < tonnage && 'smallerThanRequested',
    expiryDates.some((date) => date && date < dates.endDate) && 'documentExpires',
    unit.ownerIndex === 0 && 'ownCompany',
    !hasOperator && 'noOperator',
  ].filter(Boolean);
}

function listReferenceCandidates(search: Search) {
  return units
    .filter((unit) => unit.verification === 'verified' && unit.active && unit.kind === search.kind)
    .filter((unit) => !hasOverlap(unit.booking, search.dates))
    .map((unit) => ({
      equipmentId: unit.id,
      labels: listReferenceLabels(unit, search),
      distanceKm: computeHaversineKm(search.site, unit.base),
      rateGap: Math.abs(unit.dailyRate - search.offeredRate),
    }))
    .filter(({ distanceKm, labels }) => distanceKm <= search.radiusKm && !(search.hideLabelled && labels.length > 0))
    .sort(
      (first, second) =>
        first.distanceKm - second.distanceKm ||
        first.rateGap - second.rateGap ||
        (first.equipmentId < second.equipmentId ? -1 : 1),
    )
    .map(({ equipmentId, labels }) => ({ equipmentId, labels }));
}

async function fetchAllCandidates({ site, dates, hideLabelled, limit, ...terms }: Search) {
  const requester = owners[0]!;
  const siteRow = await createSite(server.context, requester, site);
  const request = await createRequest(server.context, siteRow, { ...dates, ...terms });
  const candidates = [];
  let cursor: string | undefined;
  do {
    const path = `/requests/${request.id}/candidates`;
    const { body } = await server.requestAs(requester).get(path).query({ hideLabelled, limit, cursor }).expect(200);
    candidates.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return candidates;
}

test('the pages of candidates equal a brute-force haversine scan, in order and labels', async () => {
  let candidateCount = 0;

  await fc.assert(
    fc.asyncProperty(searchArbitrary, async (search) => {
      const expectedCandidates = listReferenceCandidates(search);
      candidateCount += expectedCandidates.length;
      expect(await fetchAllCandidates(search)).toMatchObject(expectedCandidates);
    }),
    { seed: SEED, numRuns: 60 },
  );

  expect(candidateCount).toBeGreaterThan(500);
});
