import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.js';
import type { DB } from '../../db/generated/schema.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { isVisibleSite } from '../sites/access.js';
import type { Coordinates } from './candidate.js';
import type { RequestRow } from './status.js';

export interface RequestWithSite extends RequestRow, Coordinates {
  siteName: string;
}

export function selectRequests(db: Database): SelectQueryBuilder<DB, 'dispatchRequests' | 'sites', RequestWithSite> {
  return db
    .selectFrom('dispatchRequests')
    .innerJoin('sites', 'sites.id', 'dispatchRequests.siteId')
    .selectAll('dispatchRequests')
    .select(['sites.name as siteName', 'sites.lat', 'sites.lng']);
}

/** A request is visible to the whole company that made it. */
export function selectCompanyRequests(
  db: Database,
  user: CurrentUser,
): SelectQueryBuilder<DB, 'dispatchRequests' | 'sites', RequestWithSite> {
  return selectRequests(db).where('dispatchRequests.companyId', '=', user.companyId);
}

export async function getRequestForUser(db: Database, user: CurrentUser, requestId: string): Promise<RequestWithSite> {
  const request = await selectCompanyRequests(db, user).where('dispatchRequests.id', '=', requestId).executeTakeFirst();
  if (!request) throw createNotFoundError('Request', requestId);
  return request;
}

export function selectCompanySites(
  db: Database,
  user: CurrentUser,
): SelectQueryBuilder<DB, 'sites', Coordinates & { id: string }> {
  return db.selectFrom('sites').select(['sites.id', 'sites.lat', 'sites.lng']).where(isVisibleSite(user));
}
