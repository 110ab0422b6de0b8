import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { lockDispatchForUser } from '../dispatches/access.js';
import { createWorkReportDocument } from '../documents/issue-documents.js';
import { billReport } from '../statements/balances.js';
import { getWorkReport } from './list-reports.js';
import type { ConfirmationInput, ReturnInput, WorkReport } from './schemas.js';
import { applyReportTransition } from './status.js';

// Every change to a report holds its dispatch's row lock, so the reports themselves need none.

/** Confirms all of `input.reports` or none. The worker renders their PDFs. */
export function confirmWorkReports(
  context: AppContext,
  user: CurrentUser,
  dispatchId: string,
  input: ConfirmationInput,
): Promise<void> {
  return runInTransaction(context.db, async (transaction) => {
    const dispatch = await lockDispatchForUser(transaction, user, dispatchId);
    const reports = await transaction
      .selectFrom('workReports')
      .select(['id', 'status', 'version', 'billsTransport'])
      .where('dispatchId', '=', dispatchId)
      .orderBy('date')
      .execute();
    const seenVersions = new Map(input.reports.map(({ id, version }) => [id, version]));
    const unknownReport = input.reports.find(({ id }) => !reports.some((report) => report.id === id));
    if (unknownReport) throw createNotFoundError('Work report', unknownReport.id);

    let isTransportBilled = reports.some((report) => report.billsTransport);
    for (const report of reports) {
      const seenVersion = seenVersions.get(report.id);
      if (seenVersion === undefined) continue;
      const confirmedReport = await transaction
        .updateTable('workReports')
        .set({
          status: applyReportTransition(report, 'confirm', seenVersion, dispatch.actors),
          confirmedBy: user.id,
          confirmedAt: context.clock.getNow(),
          billsTransport: !isTransportBilled,
        })
        .where('id', '=', report.id)
        .returningAll()
        .executeTakeFirstOrThrow();
      isTransportBilled = true;
      await billReport(transaction, dispatch, confirmedReport);
      await createWorkReportDocument(context, transaction, confirmedReport);
    }
  });
}

export function returnWorkReport(
  context: AppContext,
  user: CurrentUser,
  reportId: string,
  { version, reason }: ReturnInput,
): Promise<WorkReport> {
  return runInTransaction(context.db, async (transaction) => {
    const { dispatchId } = await getWorkReport(transaction, reportId, []);
    const { actors } = await lockDispatchForUser(transaction, user, dispatchId);
    const report = await getWorkReport(transaction, reportId, actors);
    await transaction
      .updateTable('workReports')
      .set({ status: applyReportTransition(report, 'return', version, actors), returnReason: reason })
      .where('id', '=', reportId)
      .execute();
    return getWorkReport(transaction, reportId, actors);
  });
}
