import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { listAllowedActions } from '../../domain/status-machine.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { getDispatchForUser, type DispatchActor } from '../dispatches/access.js';
import type { WorkReport, WorkReportList } from './schemas.js';
import { WORK_REPORT_MACHINE } from './status.js';

async function selectReports(
  db: Database,
  filter: { 'workReports.id': string } | { 'workReports.dispatchId': string },
  actors: DispatchActor[],
): Promise<WorkReport[]> {
  const rows = await db
    .selectFrom('workReports')
    .leftJoin('files', 'files.key', 'workReports.photoKey')
    .selectAll('workReports')
    .select(['files.maskStatus', 'files.contentDeletedAt'])
    .select((builder) =>
      builder
        .selectFrom('generatedDocs')
        .select('id')
        .whereRef('workReportId', '=', 'workReports.id')
        .orderBy('version', 'desc')
        .limit(1)
        .as('documentId'),
    )
    .where((builder) => builder.and(filter))
    .orderBy('date', 'desc')
    .execute();
  return rows.map((row) => {
    const isPhotoWithheld = row.maskStatus === 'needsReview';
    const allowedActions: WorkReport['allowedActions'] = listAllowedActions(WORK_REPORT_MACHINE, row.status, actors);
    if (row.photoKey && !row.contentDeletedAt && actors.includes('supplier')) {
      allowedActions.push(isPhotoWithheld ? 'reviewPhoto' : 'maskPhoto');
    }
    return { ...row, isPhotoWithheld, confirmedByRequester: row.status === 'confirmed', allowedActions };
  });
}

/** The caller has already checked access to the report's dispatch. */
export async function getWorkReport(db: Database, reportId: string, actors: DispatchActor[]): Promise<WorkReport> {
  const [report] = await selectReports(db, { 'workReports.id': reportId }, actors);
  if (!report) throw createNotFoundError('Work report', reportId);
  return report;
}

export async function listWorkReports(
  { db }: AppContext,
  user: CurrentUser,
  dispatchId: string,
): Promise<WorkReportList> {
  const { actors } = await getDispatchForUser(db, user, dispatchId);
  return { items: await selectReports(db, { 'workReports.dispatchId': dispatchId }, actors) };
}
