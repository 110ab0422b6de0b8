import assert from 'node:assert/strict';
import type { Schema } from '@/services/apiTypes';
import { callApi, createAccount, createFixture, getServerDate, type TestAccount } from './api';

const KM_PER_LATITUDE_DEGREE = 111.195;

export interface TestSite {
  id: string;
  lat: number;
  lng: number;
}

export interface TestUnit {
  id: string;
  supplier: TestAccount;
}

interface UnitOptions {
  companyName: string;
  distanceKm: number;
  kind?: Schema<'EquipmentKind'>;
  tonnage?: number;
  documentsValidUntil?: string;
}

export async function createSiteAt(requester: TestAccount, location: Omit<TestSite, 'id'>): Promise<TestSite> {
  const { id } = await createFixture(requester, 'sites', location);
  return { id, ...location };
}

/** Creates a supplier with one verified unit, based `distanceKm` north of `site`. */
export async function createUnitNear(site: TestSite, options: UnitOptions): Promise<TestUnit> {
  const { companyName, distanceKm, ...overrides } = options;
  const supplier = await createAccount({ roles: ['supplier'], companyName });
  await createFixture(supplier, 'operators');
  const base = { baseLat: site.lat + distanceKm / KM_PER_LATITUDE_DEGREE, baseLng: site.lng };
  const { id } = await createFixture(supplier, 'equipment', { ...base, ...overrides });
  return { id, supplier };
}

/** By default, a 14 t excavator for five days from a week ahead. */
export async function postRequest(
  requester: TestAccount,
  site: { id: string },
  overrides: object = {},
): Promise<Schema<'DispatchRequest'>> {
  return callApi(requester, 'POST', '/requests', {
    siteId: site.id,
    kind: 'excavator',
    capacity: 14,
    startDate: await getServerDate(7),
    endDate: await getServerDate(11),
    hours: '08:00-17:00',
    offeredRate: 750_000,
    ...overrides,
  });
}

/** Returns the offer's id. */
export async function postOffer(
  requester: TestAccount,
  request: { id: string },
  unit: { id: string },
): Promise<string> {
  const { offers } = await callApi<Schema<'DispatchRequest'>>(requester, 'POST', `/requests/${request.id}/offers`, {
    equipmentId: unit.id,
  });
  assert(offers[0], `The request with id=${request.id} has no offer`);
  return offers[0].id;
}
