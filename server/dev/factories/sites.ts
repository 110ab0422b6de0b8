import type { Insertable, Selectable } from 'kysely';
import type { AppContext } from '../../src/context.js';
import type { Sites } from '../../src/db/generated/schema.js';

/** Where the factories put sites and equipment bases by default: Dongtan, in Hwaseong. */
export const DEFAULT_LOCATION = { lat: 37.2, lng: 127.1, region: '41', district: '41590' };

export function createSite(
  context: AppContext,
  requester: { id: string; companyId: string },
  overrides: Partial<Insertable<Sites>> = {},
): Promise<Selectable<Sites>> {
  return context.db
    .insertInto('sites')
    .values({
      ...DEFAULT_LOCATION,
      companyId: requester.companyId,
      createdBy: requester.id,
      name: '동탄 물류센터',
      address: '경기도 화성시 동탄물류로 48',
      managerName: '김민준',
      managerPhone: '01055500142',
      createdAt: context.clock.getNow(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
