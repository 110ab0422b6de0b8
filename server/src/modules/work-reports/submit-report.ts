import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { createFieldError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import {
  lockDispatchForUser,
  requireActor,
  requireNotCancelled,
  type AccessibleDispatch,
} from '../dispatches/access.js';
import { startDispatch } from '../dispatches/status.js';
import { openStatement } from '../statements/balances.js';
import { getWorkReport } from './list-reports.js';
import type { WorkReport, WorkReportInput } from './schemas.js';
import { applyReportTransition } from './status.js';

function requireReportableDate(dispatch: AccessibleDispatch, date: string, today: string): void {
  if (date < dispatch.startDate || date > dispatch.endDate) {
    const detail = `date ${date} is outside the hire period ${dispatch.startDate} to ${dispatch.endDate}.`;
    throw createFieldError('date', 'dateOutsideHire', detail);
  }
  if (date > today) throw createFieldError('date', 'dateInFuture', `date ${date} is after ${today}.`);
}

/** The lock stops the clean-up of unattached uploads from deleting the photo before this transaction commits. */
async function lockOwnPhoto(transaction: Database, user: CurrentUser, photoKey: string): Promise<void> {
  const photo = await transaction
    .selectFrom('files')
    .select('key')
    .where((builder) => builder.and({ key: photoKey, ownerUserId: user.id, purpose: 'workPhoto' }))
    .forShare()
    .executeTakeFirst();
  if (!photo) throw createFieldError('photoKey', 'photoUnavailable', `photoKey ${photoKey} is not the caller's photo.`);
}

/** Throws unless the date has no report yet, or `replacesVersion` names its correctable report. */
async function getNextVersion(
  transaction: Database,
  dispatch: AccessibleDispatch,
  input: WorkReportInput,
): Promise<number> {
  const existingReport = await transaction
    .selectFrom('workReports')
    .select(['status', 'version'])
    .where((builder) => builder.and({ dispatchId: dispatch.id, date: input.date }))
    .executeTakeFirst();
  if (!existingReport) return 1;
  if (input.replacesVersion === undefined) {
    throw createFieldError(
      'date',
      'reportExists',
      `date ${input.date} has a report. Set replacesVersion to correct it.`,
    );
  }
  applyReportTransition(existingReport, 'correct', input.replacesVersion, dispatch.actors);
  return existingReport.version + 1;
}

export function submitWorkReport(
  context: AppContext,
  user: CurrentUser,
  dispatchId: string,
  input: WorkReportInput,
): Promise<WorkReport> {
  const { date, dayType, hours, overtime, description, photoKey } = input;

  return runInTransaction(context.db, async (transaction) => {
    const dispatch = await lockDispatchForUser(transaction, user, dispatchId);
    requireActor(dispatch, 'supplier');
    requireNotCancelled(dispatch);
    requireReportableDate(dispatch, date, getToday(context.clock));
    if (photoKey) await lockOwnPhoto(transaction, user, photoKey);

    const content = { dayType, hours, overtime, description, photoKey };
    const submission = {
      status: 'submitted',
      version: await getNextVersion(transaction, dispatch, input),
      returnReason: null,
      submittedBy: user.id,
      submittedAt: context.clock.getNow(),
    } as const;
    const { id } = await transaction
      .insertInto('workReports')
      .values({ dispatchId, requesterCompanyId: dispatch.requesterCompanyId, date, ...content, ...submission })
      .onConflict((conflict) => conflict.columns(['dispatchId', 'date']).doUpdateSet({ ...content, ...submission }))
      .returning('id')
      .executeTakeFirstOrThrow();
    await openStatement(transaction, dispatch, date);
    await startDispatch(transaction, dispatch);
    return getWorkReport(transaction, id, dispatch.actors);
  });
}
