import type { AppContext } from '../../context.js';
import type { CurrentUser } from '../../http/authentication.js';
import { mapPage, readPage, type Page } from '../../http/pagination.js';
import type { ApprovalListQuery, ApprovalRequest } from './schemas.js';

/** Lists the documents that were sent to the approvers of the caller's company, latest request first. */
export async function listApprovals(
  { db }: AppContext,
  user: CurrentUser,
  { approval, ...pageQuery }: ApprovalListQuery,
): Promise<Page<ApprovalRequest>> {
  const query = db
    .selectFrom('generatedDocs as documents')
    .innerJoin('dispatchTerms as terms', 'terms.id', 'documents.termsId')
    .innerJoin('users', 'users.id', 'documents.requestedBy')
    .leftJoin('workReports', 'workReports.id', 'documents.workReportId')
    .selectAll('documents')
    .select(['terms.snapshot', 'users.displayName as requestedByName', 'workReports.date as reportDate'])
    .where('documents.approvalCompanyId', '=', user.companyId)
    .where('documents.approval', '=', approval)
    .$narrowType<{ requestedAt: Date }>();
  const page = await readPage(query, pageQuery, {
    table: 'documents',
    timestampColumn: 'requestedAt',
    direction: 'desc',
  });
  return mapPage(page, ({ snapshot: { site, equipment, hire }, ...document }) => ({
    ...document,
    siteName: site.name,
    kind: equipment.kind,
    tonnage: equipment.tonnage,
    startDate: hire.startDate,
    endDate: hire.endDate,
  }));
}
