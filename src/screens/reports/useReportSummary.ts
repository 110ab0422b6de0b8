import { useTranslation } from 'react-i18next';
import type { WorkReportInput } from '@/services/workReportService';

type ReportedTime = Pick<WorkReportInput, 'dayType' | 'hours' | 'overtime'>;

/** Returns a formatter for text such as "Full day · 8 h · +1.5 h overtime". */
export function useReportSummary(): (report: ReportedTime) => string {
  const { t } = useTranslation();
  return ({ dayType, hours, overtime }) => {
    const parts: string[] = [t(`reports.dayTypes.${dayType}`)];
    if (hours > 0) parts.push(t('reports.hourCount', { hours }));
    if (overtime > 0) parts.push(t('reports.overtimeCount', { hours: overtime }));
    return parts.join(' · ');
  };
}
