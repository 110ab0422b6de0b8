import { useFormatters } from '@/hooks/useFormatters';
import { useQueuedReports } from '@/hooks/useReportQueue';

/** The interpolation values that name the unsent work reports, or undefined when there are none. */
export function useQueuedReportSummary(): { count: number; dates: string } | undefined {
  const { formatDate } = useFormatters();
  const reports = useQueuedReports();
  if (reports.length === 0) return undefined;
  const dates = [...new Set(reports.map((report) => report.input.date))].sort();
  return { count: reports.length, dates: dates.map((date) => formatDate(date)).join(', ') };
}
