import type { WorkReportStatus } from '../../db/generated/schema.js';
import { applyTransition, type StatusMachine } from '../../domain/status-machine.js';
import { ApiError } from '../../http/api-error.js';
import type { DispatchActor } from '../dispatches/access.js';
import type { WorkReport } from './schemas.js';

type ReportAction = Exclude<WorkReport['allowedActions'][number], 'reviewPhoto' | 'maskPhoto'>;

export const WORK_REPORT_MACHINE: StatusMachine<ReportAction, WorkReportStatus, DispatchActor> = {
  correct: { from: ['submitted', 'returned'], to: 'submitted', by: ['supplier'] },
  confirm: { from: ['submitted'], to: 'confirmed', by: ['requester'] },
  return: { from: ['submitted'], to: 'returned', by: ['requester'] },
};

/** Returns the target status, provided that the caller saw the report's current version. */
export function applyReportTransition(
  report: { status: WorkReportStatus; version: number },
  action: ReportAction,
  seenVersion: number,
  actors: DispatchActor[],
): WorkReportStatus {
  const status = applyTransition(WORK_REPORT_MACHINE, action, report.status, actors);
  if (seenVersion !== report.version) {
    throw new ApiError('staleVersion', `The report is at version ${report.version}, not ${seenVersion}.`);
  }
  return status;
}
