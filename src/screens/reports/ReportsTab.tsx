import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Lock from 'lucide-react-native/icons/lock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/common/ActionFooter';
import { EmptyView } from '@/components/common/EmptyView';
import { PagedList } from '@/components/common/PagedList';
import { useFormatters } from '@/hooks/useFormatters';
import { useQueuedReports } from '@/hooks/useReportQueue';
import { useServerToday } from '@/hooks/useServerTime';
import { useConfirmReports, useWorkReports } from '@/hooks/useWorkReports';
import type { Schema } from '@/services/apiTypes';
import type { WorkReport } from '@/services/workReportService';
import { ReportDayCard } from './ReportDayCard';
import { listReportDays, type ReportDay } from './reportDays';
import { ReportSheet } from './ReportSheet';
import { ReportTotals } from './ReportTotals';

export function ReportsTab({ dispatch }: { dispatch: Schema<'Dispatch'> }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const today = useServerToday();
  const query = useWorkReports(dispatch.id);
  const queuedReports = useQueuedReports();
  const confirmAction = useConfirmReports(dispatch.id, { successMessage: t('reports.confirmed') });
  const [deselectedIds, setDeselectedIds] = useState<string[]>([]);
  const [sheet, setSheet] = useState<{ report: WorkReport; visible: boolean }>();

  const isCancelled = dispatch.status === 'cancelled';
  const reports = query.data?.items ?? [];
  const days = isCancelled ? [] : listReportDays(dispatch, today, reports, queuedReports);
  // Taken from the dispatch, so that a report can be written offline even if this list has never loaded.
  const canWrite = dispatch.sides.includes('supplier');
  const confirmableReports = reports.filter((report) => report.allowedActions.includes('confirm'));
  const selectedReports = confirmableReports.filter((report) => !deselectedIds.includes(report.id));

  function toggleSelection({ id }: WorkReport): void {
    setDeselectedIds((ids) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]));
  }

  function openForm(date?: string): void {
    navigation.navigate('WorkReportForm', { dispatchId: dispatch.id, date });
  }

  function getPressHandler({ date, status, report }: ReportDay): (() => void) | undefined {
    if (canWrite && status !== 'submitted' && status !== 'confirmed') return () => openForm(date);
    return report && (() => setSheet({ report, visible: true }));
  }

  function renderDay(day: ReportDay): ReactElement {
    const report = confirmableReports.find(({ date }) => date === day.date);
    const selection = report && {
      isSelected: selectedReports.includes(report),
      onToggle: () => toggleSelection(report),
    };
    return <ReportDayCard day={day} onPress={getPressHandler(day)} selection={selection} />;
  }

  function renderFooter(): ReactElement | null {
    if (confirmableReports.length > 0) {
      return (
        <ActionFooter
          hint={{ icon: Lock, text: t('reports.confirmHint') }}
          primary={{
            label: t('reports.confirmCount', { count: selectedReports.length }),
            icon: CheckCheck,
            disabled: selectedReports.length === 0,
            loading: confirmAction.isPending,
            onPress: () => confirmAction.run(selectedReports),
          }}
        />
      );
    }
    if (!canWrite || !days.some((day) => day.status === 'missing')) return null;
    return <ActionFooter primary={{ label: t('reports.write'), icon: PencilLine, onPress: () => openForm() }} />;
  }

  const emptyMessage = isCancelled
    ? t('reports.cancelledMessage')
    : t('reports.notStartedMessage', { date: formatDate(dispatch.startDate, 'weekday') });

  return (
    <>
      <PagedList
        query={{ ...query, data: query.data && days }}
        getKey={(day) => day.date}
        renderItem={renderDay}
        showsStaleBanner={false}
        header={
          query.data && days.length > 0 ? (
            <ReportTotals days={days} siteId={dispatch.siteId} supplierId={dispatch.supplierId} />
          ) : undefined
        }
        empty={<EmptyView illustration="documents" title={t('reports.notStartedTitle')} message={emptyMessage} />}
      />
      {renderFooter()}
      {sheet && <ReportSheet key={sheet.report.id} {...sheet} onClose={() => setSheet({ ...sheet, visible: false })} />}
    </>
  );
}
