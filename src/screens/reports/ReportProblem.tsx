import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/common/NoticeRow';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ReportDay } from './reportDays';

/** Says why the server refused the day's report, or why the site returned it. */
export function ReportProblem({ day, flush }: { day: ReportDay; flush?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const noticeProps = { tone: 'error', icon: OctagonAlert, flush } as const;

  if (day.status === 'refused') {
    const detail = getErrorMessage(day.queuedReport?.refusalCode);
    return <NoticeRow {...noticeProps} text={t('reports.refusedNotice')} detail={detail} />;
  }
  if (day.status !== 'returned') return null;
  return (
    <NoticeRow {...noticeProps} text={t('reports.returnedNotice')} detail={day.report?.returnReason ?? undefined} />
  );
}
