import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { useDispatch } from '@/hooks/useDispatches';
import type { DispatchTab, ScreenProps } from '@/navigation/types';
import { ReportsTab } from '@/screens/reports/ReportsTab';
import { DispatchHero } from './DispatchHero';
import { DocumentsTab } from './DocumentsTab';
import { OverviewTab } from './OverviewTab';

const TABS: DispatchTab[] = ['overview', 'documents', 'reports'];
const TAB_COMPONENTS = { overview: OverviewTab, documents: DocumentsTab, reports: ReportsTab };

export function DispatchDetailScreen({ route, navigation }: ScreenProps<'DispatchDetail'>): ReactElement {
  const { t } = useTranslation();
  const { dispatchId, tab = 'overview', isGuaranteeFirst } = route.params;
  const query = useDispatch(dispatchId);
  const TabContent = TAB_COMPONENTS[tab];

  return (
    <Screen statusBar="light">
      <DispatchHero dispatch={query.data} isLoading={query.isLoading} />
      <SegmentedTabs
        segments={TABS.map((value) => ({ value, label: t(`dispatches.tabs.${value}`) }))}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      <QueryView query={query} skeleton={<SkeletonPage blockHeights={[200, 150, 220]} />}>
        {(dispatch) => <TabContent key={dispatch.id} dispatch={dispatch} isGuaranteeFirst={isGuaranteeFirst} />}
      </QueryView>
    </Screen>
  );
}
