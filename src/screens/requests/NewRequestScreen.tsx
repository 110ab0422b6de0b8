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
  const draftQuery = route.params ?? {};
  const draft = useRequestDraft(draftQuery);
  const sites = useSites();

  function renderContent(): ReactElement {
    if (!draft.data || !sites.data) {
      return (
        <ScrollContent>
          <QueryPlaceholder
            query={draft.data ? sites : draft}
            skeleton={<SkeletonPage blockHeights={[60, 168, 60, 60, 60]} />}
          />
        </ScrollContent>
      );
    }
    if (!draft.data.siteId) {
      const addSite = (): void => navigation.navigate('SiteForm');
      return (
        <ScrollContent onRefresh={draft.refetch}>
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
        draft={draft.data}
        draftQuery={draftQuery}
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
