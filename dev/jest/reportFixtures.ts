import type { QueuedReport } from '@/services/reportQueue';
import type { WorkReport } from '@/services/workReportService';

export const REPORTS_PATH = '/dispatches/dispatch-1/work-reports';
/** The third day of createDispatch's hire. */
export const SERVER_TIME = '2027-06-16T03:00:00Z';

export const QUEUED_REPORT: QueuedReport = {
  id: 'report-1',
  dispatchId: 'dispatch-1',
  siteName: 'Dongtan Logistics Center',
  input: { date: '2027-06-14', dayType: 'full', hours: 8, overtime: 0, description: 'Digging' },
  photo: null,
  refusalCode: null,
};

export function createReport(date: string, overrides: Partial<WorkReport> = {}): WorkReport {
  return {
    id: date,
    dispatchId: 'dispatch-1',
    date,
    dayType: 'full',
    hours: 8,
    overtime: 0,
    description: 'Digging',
    photoKey: null,
    isPhotoWithheld: false,
    status: 'submitted',
    confirmedByRequester: false,
    version: 1,
    returnReason: null,
    submittedAt: SERVER_TIME,
    confirmedAt: null,
    documentId: null,
    allowedActions: ['confirm', 'return'],
    ...overrides,
  };
}
