import type { QueuedReport } from '@/services/reportQueue';
import type { WorkReport } from '@/services/workReportService';
import { addCalendarDays, clampDate } from '@/utils/dates';

/** One hire date, with what the server and this phone hold for it. */
export interface ReportDay {
  date: string;
  status: WorkReport['status'] | 'missing' | 'waiting' | 'refused';
  report: WorkReport | undefined;
  queuedReport: QueuedReport | undefined;
}

interface Hire {
  id: string;
  startDate: string;
  endDate: string;
}

export function getReportDay(
  dispatchId: string,
  date: string,
  reports: WorkReport[],
  queuedReports: QueuedReport[],
): ReportDay {
  const report = reports.find((item) => item.date === date);
  const queuedReport = queuedReports.find((item) => item.dispatchId === dispatchId && item.input.date === date);
  const status = queuedReport ? getQueueStatus(queuedReport) : (report?.status ?? 'missing');
  return { date, status, report, queuedReport };
}

export function getQueueStatus({ refusalCode }: QueuedReport): 'waiting' | 'refused' {
  return refusalCode === null ? 'waiting' : 'refused';
}

/** Lists the hire dates up to `today`, latest first. */
export function listReportDays(
  hire: Hire,
  today: string,
  reports: WorkReport[],
  queuedReports: QueuedReport[],
): ReportDay[] {
  const days: ReportDay[] = [];
  for (let date = clampDate(today, undefined, hire.endDate); date >= hire.startDate; date = addCalendarDays(date, -1)) {
    days.push(getReportDay(hire.id, date, reports, queuedReports));
  }
  return days;
}
