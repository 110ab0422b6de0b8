import type { AppContext } from '../../context.js';
import type { CurrentUser } from '../../http/authentication.js';
import { createPage, decodeCursor, timestampCursorSchema, type Page } from '../../http/pagination.js';
import type { ApprovalListQuery, ApprovalRequest } from './schemas.js';

/** Lists the documents that were sent to the approvers of the caller's company, latest request first. */
export async function listApprovals(
  { db }: AppContext,
  user: CurrentUser,
  { approval, cursor, limit }: ApprovalListQuery,
): Promise<Page<ApprovalRequest>> {
  let query = db
    .selectFrom('generatedDocs as documents')
    .innerJoin('dispatchTerms as terms', 'terms.id', 'documents.termsId')
    .innerJoin('users', 'users.id', 'documents.requestedBy')
    .leftJoin('workReports', 'workReports.id', 'documents.workReportId')
    .selectAll('documents')
    .select(['terms.snapshot', 'users.displayName as requestedByName', 'workReports.date as reportDate'])
    .where('documents.approvalCompanyId', '=', user.companyId)
    .where('documents.approval', '=', approval)
    .$narrowType<{ requestedAt: Date }>();
  if (cursor) {
    const [requestedAt, id] = decodeCursor(timestampCursorSchema, cursor);
    query = query.where((builder) =>
      builder(builder.refTuple('documents.requestedAt', 'documents.id'), '<', builder.tuple(requestedAt, id)),
    );
  }
  const rows = await query
    .orderBy('documents.requestedAt', 'desc')
    .orderBy('documents.id', 'desc')
    .limit(limit + 1)
    .execute();

  const requests = rows.map(({ snapshot: { site, equipment, hire }, ...document }) => ({
    ...document,
    siteName: site.name,
    kind: equipment.kind,
    tonnage: equipment.tonnage,
    startDate: hire.startDate,
    endDate: hire.endDate,
  }));
  return createPage(requests, limit, ({ requestedAt, id }) => [requestedAt, id]);
}
