import type { Insertable } from 'kysely';
import { createAccount, type Account } from '../../dev/factories/accounts.js';
import { createEquipment, createOperator } from '../../dev/factories/fleet.js';
import { createSite, DEFAULT_LOCATION } from '../../dev/factories/sites.js';
import type { Equipment } from '../../src/db/generated/schema.js';
import type { TestServer } from '../support/test-server.js';

const KM_PER_LATITUDE_DEGREE = 111.195;

export const HIRE_DATES = { startDate: '2027-06-01', endDate: '2027-06-05' };

type UnitOptions = Partial<Insertable<Equipment>> & { distanceKm?: number; owner?: Account };

/** A requester with a site and a supplier with an operator, in a database with no other listed unit. */
export async function createScenario(server: TestServer) {
  const { context } = server;
  await context.db.updateTable('equipment').set({ active: false }).where('active', '=', true).execute();
  const requester = await createAccount(context, { roles: ['requester'], language: 'en' });
  const supplier = await createAccount(context, { roles: ['supplier'], language: 'en' });
  const site = await createSite(context, requester);
  const operator = await createOperator(context, supplier);
  const asRequester = server.requestAs(requester);

  function createUnit({ distanceKm = 5, owner = supplier, ...overrides }: UnitOptions = {}) {
    const baseLat = DEFAULT_LOCATION.lat + distanceKm / KM_PER_LATITUDE_DEGREE;
    return createEquipment(context, owner, { baseLat, ...overrides });
  }

  function postRequest(overrides: object = {}) {
    const body = { siteId: site.id, kind: 'excavator', capacity: 14, hours: '08:00-17:00', offeredRate: 750_000 };
    return asRequester.post('/requests').send({ ...body, ...HIRE_DATES, ...overrides });
  }

  async function createRequest(overrides: object = {}) {
    return (await postRequest(overrides).expect(201)).body;
  }

  function postOffer(request: { id: string }, unit: { id: string }, overrides: object = {}) {
    return asRequester.post(`/requests/${request.id}/offers`).send({ equipmentId: unit.id, ...overrides });
  }

  /** Creates a request and sends it to `unit`. */
  async function createOffer(unit: { id: string }, requestOverrides: object = {}) {
    const response = await postOffer(await createRequest(requestOverrides), unit).expect(201);
    return response.body.offers[0];
  }

  async function getRequest(id: string) {
    return (await asRequester.get(`/requests/${id}`).expect(200)).body;
  }

  return {
    requester,
    supplier,
    site,
    operator,
    asRequester,
    asSupplier: server.requestAs(supplier),
    createUnit,
    postRequest,
    createRequest,
    postOffer,
    createOffer,
    getRequest,
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
