import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { useSite } from '@/hooks/useSites';
import type { ScreenProps } from '@/navigation/types';
import { SiteForm } from './SiteForm';

function SavedSiteForm({ siteId }: { siteId: string }): ReactElement {
  return (
    <QueryView query={useSite(siteId)} skeleton={<SkeletonPage isForm blockHeights={[60, 60, 60, 220, 60]} />}>
      {(site) => <SiteForm site={site} />}
    </QueryView>
  );
}

export function SiteFormScreen({ route }: ScreenProps<'SiteForm'>): ReactElement {
  const { t } = useTranslation();
  const siteId = route.params?.siteId;
  return (
    <Screen background="surface">
      <NavigationHeader leading="close" title={t(siteId ? 'sites.editSite' : 'sites.addSite')} />
      {siteId ? <SavedSiteForm siteId={siteId} /> : <SiteForm />}
    </Screen>
  );
}
