import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/common/EmptyView';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { useRequestDraft } from '@/hooks/useRequests';
import { useSites } from '@/hooks/useSites';
import type { ScreenProps } from '@/navigation/types';
import { RequestForm } from './RequestForm';

export function NewRequestScreen({ navigation, route }: ScreenProps<'NewRequest'>): ReactElement {
  const { t } = useTranslation();
  const draftParameters = route.params ?? {};
  const draftQuery = useRequestDraft(draftParameters);
  const sitesQuery = useSites();

  function renderContent(): ReactElement {
    if (!draftQuery.data || !sitesQuery.data) {
      return (
        <ScrollContent>
          <QueryPlaceholder
            query={draftQuery.data ? sitesQuery : draftQuery}
            skeleton={<SkeletonPage isForm blockHeights={[60, 168, 60, 60, 60]} />}
          />
        </ScrollContent>
      );
    }
    if (!draftQuery.data.siteId) {
      const addSite = (): void => navigation.navigate('SiteForm');
      return (
        <ScrollContent onRefresh={draftQuery.refetch}>
          <EmptyView
            illustration="sites"
            title={t('requests.form.noSitesTitle')}
            action={{ label: t('requests.form.addSite'), icon: Plus, onPress: addSite }}
          />
        </ScrollContent>
      );
    }
    return (
      <RequestForm
        draft={draftQuery.data}
        draftParameters={draftParameters}
        onCreated={(requestId) => navigation.replace('RequestDetail', { requestId })}
      />
    );
  }

  return (
    <Screen background="surface">
      <NavigationHeader leading="close" title={t('requests.newRequest')} />
      {renderContent()}
    </Screen>
  );
}
