import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/common/EmptyView';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { TitleHeader } from '@/components/common/TitleHeader';
import { useApprovals } from '@/hooks/useDocuments';
import type { TabScreenProps } from '@/navigation/types';
import type { ApprovalFilter } from '@/services/documentService';
import { ApprovalCard } from './ApprovalCard';

const FILTERS: ApprovalFilter[] = ['pending', 'approved', 'rejected'];

function useWaitingSummary(): string {
  const { t } = useTranslation();
  const { data: requests, hasNextPage } = useApprovals('pending');
  if (!requests) return t('dispatches.approvals.purpose');
  if (hasNextPage) return t('dispatches.approvals.waitingMore', { limit: requests.length });
  if (requests.length === 0) return t('dispatches.approvals.upToDate');
  return t('dispatches.approvals.waitingCount', { count: requests.length });
}

export function ApprovalsScreen({ navigation }: TabScreenProps<'Approvals'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ApprovalFilter>('pending');
  const query = useApprovals(filter);
  const waitingSummary = useWaitingSummary();

  return (
    <Screen>
      <TitleHeader title={t('account.tabs.Approvals')} subtitle={waitingSummary} />
      <SegmentedTabs
        segments={FILTERS.map((value) => ({ value, label: t(`dispatches.documents.statuses.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <PagedList
        key={filter}
        query={query}
        getKey={(request) => request.id}
        renderItem={(request) => (
          <ApprovalCard
            request={request}
            onPress={() => navigation.navigate('DocumentViewer', { documentId: request.id })}
          />
        )}
        empty={
          <EmptyView
            illustration="documents"
            title={t(`dispatches.approvals.empty.${filter}`)}
            message={t(`dispatches.approvals.emptyMessage.${filter}`)}
          />
        }
      />
    </Screen>
  );
}
