import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.js';
import type { DB } from '../../db/generated/schema.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { createPage, decodeCursor, timestampCursorSchema, type Page, type PageQuery } from '../../http/pagination.js';
import { ACTIVE_STATUSES } from '../dispatches/status.js';
import { UNMATCHED_STATUSES } from '../requests/status.js';
import { isVisibleSite } from './access.js';
import type { Site } from './schemas.js';

type SiteRow = Omit<Site, 'allowedActions'>;

function selectSites(db: Database, user: CurrentUser): SelectQueryBuilder<DB, 'sites', SiteRow> {
  return db
    .selectFrom('sites')
    .selectAll('sites')
    .select((builder) => [
      builder
        .selectFrom('dispatches')
        .select(builder.fn.countAll<number>().as('count'))
        .whereRef('dispatches.siteId', '=', 'sites.id')
        .where('dispatches.status', 'in', ACTIVE_STATUSES)
        .$asScalar()
        .$notNull()
        .as('activeDispatchCount'),
      builder
        .selectFrom('dispatchRequests')
        .select(builder.fn.countAll<number>().as('count'))
        .whereRef('dispatchRequests.siteId', '=', 'sites.id')
        .where('dispatchRequests.status', 'in', UNMATCHED_STATUSES)
        .$asScalar()
        .$notNull()
        .as('openRequestCount'),
    ])
    .where(isVisibleSite(user));
}

function addAllowedActions(user: CurrentUser, row: SiteRow): Site {
  if (!user.roles.includes('requester')) return { ...row, allowedActions: [] };
  return { ...row, allowedActions: row.activeDispatchCount > 0 ? ['edit'] : ['edit', 'delete'] };
}

export async function getSite(db: Database, user: CurrentUser, siteId: string): Promise<Site> {
  const row = await selectSites(db, user)
    .where('id', '=', siteId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Site', siteId));
  return addAllowedActions(user, row);
}

/** Newest first. */
export async function listSites(db: Database, user: CurrentUser, { cursor, limit }: PageQuery): Promise<Page<Site>> {
  let query = selectSites(db, user)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) {
    const [createdAt, id] = decodeCursor(timestampCursorSchema, cursor);
    query = query.where((builder) => builder(builder.refTuple('createdAt', 'id'), '<', builder.tuple(createdAt, id)));
  }
  const sites = (await query.execute()).map((row) => addAllowedActions(user, row));
  return createPage(sites, limit, (site) => [site.createdAt, site.id]);
}
