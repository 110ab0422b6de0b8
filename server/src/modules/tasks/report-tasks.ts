import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import { addCalendarDays } from '../../domain/calendar.js';
import { selectDispatches } from './dispatch-query.js';
import type { Task } from './schemas.js';
import type { TaskQuery } from './task-source.js';

/** Older days can still be reported, but would otherwise stay on the list for ever. */
const MISSING_REPORT_LOOKBACK_DAYS = 62;

/** One task per dispatch, for all of its reports that match `filter`. Each filter has a partial index. */
async function listTasksByReportStatus(
  db: Database,
  filter: { status: 'returned'; submittedBy: string } | { status: 'submitted'; requesterCompanyId: string },
  type: 'correctReports' | 'confirmReports',
): Promise<Task[]> {
  const rows = await selectDispatches(db)
    .innerJoin(
      db
        .selectFrom('workReports')
        .selectAll()
        .where((builder) => builder.and(filter))
        .as('workReports'),
      'workReports.dispatchId',
      'dispatches.id',
    )
    .select(({ fn }) => [
      sql<string[]>`array_agg(work_reports.date::text order by work_reports.date)`.as('dates'),
      fn.max('submittedAt').as('lastSubmittedAt'),
    ])
    .groupBy(['dispatches.id', 'sites.id', 'equipment.id'])
    .orderBy('dates')
    .execute();
  // A newly submitted report changes the id, so that the phone raises another alert.
  return rows.map((row) => ({ ...row, type, id: `${type}:${row.dispatchId}:${row.lastSubmittedAt.getTime()}` }));
}

export function listCorrectionTasks({ db, user }: TaskQuery): Promise<Task[]> {
  return listTasksByReportStatus(db, { status: 'returned', submittedBy: user.id }, 'correctReports');
}

export function listConfirmationTasks({ db, user }: TaskQuery): Promise<Task[]> {
  return listTasksByReportStatus(db, { status: 'submitted', requesterCompanyId: user.companyId }, 'confirmReports');
}

/** One task per work photo that is withheld from the requester until the supplier masks it. */
export async function listPhotoReviewTasks({ db, user }: TaskQuery): Promise<Task[]> {
  const rows = await selectDispatches(db)
    .innerJoin('workReports', 'workReports.dispatchId', 'dispatches.id')
    .innerJoin('files', 'files.key', 'workReports.photoKey')
    .select(['files.key as fileKey', 'workReports.date'])
    .where('supplierId', '=', user.id)
    // Implied by the supplier, but lets the query start from `files_awaiting_review`.
    .where('files.ownerUserId', '=', user.id)
    .where((builder) => builder.and({ maskStatus: 'needsReview', contentDeletedAt: null }))
    .orderBy('workReports.date')
    .execute();
  return rows.map((row) => ({ ...row, type: 'reviewWorkPhoto', id: `reviewWorkPhoto:${row.fileKey}` }));
}

/** One task per dispatch, for its hire dates up to today that have no report. */
export async function listMissingReportTasks({ db, user, today }: TaskQuery): Promise<Task[]> {
  const earliestDate = addCalendarDays(today, -MISSING_REPORT_LOOKBACK_DAYS);
  const missingDays = sql<{ dates: string[] }>`(
    select array_agg(day::date::text order by day) as dates
    from generate_series(
      greatest(dispatches.start_date, ${earliestDate}::date)::timestamp,
      least(dispatches.end_date, ${today}::date)::timestamp,
      '1 day'
    ) as day
    where not exists (select from work_reports where dispatch_id = dispatches.id and date = day::date)
  )`;
  const rows = await selectDispatches(db)
    .crossJoinLateral(missingDays.as('missing'))
    .select('dates')
    .where('supplierId', '=', user.id)
    .where('dispatches.endDate', '>=', earliestDate)
    .where('dates', 'is not', null)
    .orderBy('dates')
    .execute();
  return rows.map((row) => ({ ...row, type: 'writeReports', id: `writeReports:${row.dispatchId}` }));
}
