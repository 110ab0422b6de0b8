import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { useDispatch } from '@/hooks/useDispatches';
import { useReportQueueQuery } from '@/hooks/useReportQueue';
import { useServerToday } from '@/hooks/useServerTime';
import { useWorkReports } from '@/hooks/useWorkReports';
import type { ScreenProps } from '@/navigation/types';
import type { Schema } from '@/services/apiTypes';
import { clampDate } from '@/utils/dates';
import { getReportDay, listReportDays } from './reportDays';
import { WorkReportForm } from './WorkReportForm';

export function WorkReportFormScreen({ route }: ScreenProps<'WorkReportForm'>): ReactElement {
  const { t } = useTranslation();
  const { dispatchId, date } = route.params;
  const today = useServerToday();
  const dispatchQuery = useDispatch(dispatchId);
  const reportsQuery = useWorkReports(dispatchId);
  const { data: queuedReports } = useReportQueueQuery();
  const reports = reportsQuery.data?.items ?? [];
  // The form also opens when the list cannot be loaded: the server refuses a duplicate day later.
  const isReady = queuedReports !== undefined && (reportsQuery.data !== undefined || reportsQuery.isFetched);

  function renderForm(dispatch: Schema<'Dispatch'>): ReactElement {
    const maximumDate = clampDate(today, dispatch.startDate, dispatch.endDate);
    const missingDay = listReportDays(dispatch, today, reports, queuedReports ?? []).find(
      ({ status }) => status === 'missing',
    );
    return (
      <WorkReportForm
        key={`${dispatchId}/${date}`}
        dispatch={dispatch}
        initialDate={date ?? missingDay?.date ?? maximumDate}
        maximumDate={maximumDate}
        getDay={(dayDate) => getReportDay(dispatchId, dayDate, reports, queuedReports ?? [])}
      />
    );
  }

  return (
    <Screen background="surface">
      <NavigationHeader leading="close" title={t('reports.title')} />
      <QueryView
        query={{ ...dispatchQuery, data: isReady ? dispatchQuery.data : undefined }}
        skeleton={<SkeletonPage isForm blockHeights={[52, 60, 108, 110, 190]} />}
      >
        {renderForm}
      </QueryView>
    </Screen>
  );
}
