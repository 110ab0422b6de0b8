import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { formatCapacity } from '../../domain/equipment.js';
import type { CurrentUser } from '../../http/authentication.js';
import { mapPage, readPage, type Page, type PageQuery } from '../../http/pagination.js';
import { isOfferOpen } from '../offers/status.js';
import { selectCompanyRequests } from './access.js';
import type { RequestSummary } from './schemas.js';
import { getCurrentRequestStatus } from './status.js';

export async function listRequests(
  context: AppContext,
  user: CurrentUser,
  pageQuery: PageQuery,
): Promise<Page<RequestSummary>> {
  const now = context.clock.getNow();
  // A count, because for `exists` the planner may hash every open offer in the country instead of looking up one page.
  const hasOpenOffer = sql<boolean>`(
    select count(*) > 0 from offers where offers.request_id = dispatch_requests.id and ${isOfferOpen(now)}
  )`;
  const query = selectCompanyRequests(context.db, user).select(hasOpenOffer.as('hasOpenOffer'));
  const page = await readPage(query, pageQuery, {
    table: 'dispatchRequests',
    timestampColumn: 'createdAt',
    direction: 'desc',
  });
  return mapPage(page, (row) => ({
    ...row,
    capacity: formatCapacity(row.tonnage),
    status: getCurrentRequestStatus(row, row.hasOpenOffer, now),
  }));
}
