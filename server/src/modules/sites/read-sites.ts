import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.js';
import type { DB } from '../../db/generated/schema.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { mapPage, readPage, type Page, type PageQuery } from '../../http/pagination.js';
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

export async function listSites(db: Database, user: CurrentUser, query: PageQuery): Promise<Page<Site>> {
  const page = await readPage(selectSites(db, user), query, {
    table: 'sites',
    timestampColumn: 'createdAt',
    direction: 'desc',
  });
  return mapPage(page, (row) => addAllowedActions(user, row));
}
