import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { formatCapacity } from '../../domain/equipment.js';
import type { CurrentUser } from '../../http/authentication.js';
import { createPage, decodeCursor, timestampCursorSchema, type Page, type PageQuery } from '../../http/pagination.js';
import { isOfferOpen } from '../offers/status.js';
import { selectCompanyRequests } from './access.js';
import type { RequestSummary } from './schemas.js';
import { getCurrentRequestStatus } from './status.js';

export async function listRequests(
  context: AppContext,
  user: CurrentUser,
  { cursor, limit }: PageQuery,
): Promise<Page<RequestSummary>> {
  const now = context.clock.getNow();
  const hasOpenOffer = sql<boolean>`exists (
    select from offers where offers.request_id = dispatch_requests.id and ${isOfferOpen(now)}
  )`;
  let query = selectCompanyRequests(context.db, user)
    .select(hasOpenOffer.as('hasOpenOffer'))
    .orderBy('dispatchRequests.createdAt', 'desc')
    .orderBy('dispatchRequests.id', 'desc')
    .limit(limit + 1);
  if (cursor) {
    const [createdAt, id] = decodeCursor(timestampCursorSchema, cursor);
    query = query.where(sql<boolean>`(dispatch_requests.created_at, dispatch_requests.id) < (${createdAt}, ${id})`);
  }

  const requests = (await query.execute()).map((row) => ({
    ...row,
    capacity: formatCapacity(row.tonnage),
    status: getCurrentRequestStatus(row, row.hasOpenOffer, now),
  }));
  return createPage(requests, limit, (request) => [request.createdAt, request.id]);
}
