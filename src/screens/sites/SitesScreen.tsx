import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/common/ActionFooter';
import { EmptyView } from '@/components/common/EmptyView';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSites } from '@/hooks/useSites';
import type { ScreenProps } from '@/navigation/types';
import { SiteCard } from './SiteCard';

export function SitesScreen({ navigation }: ScreenProps<'Sites'>): ReactElement {
  const { t } = useTranslation();
  const query = useSites();
  const addAction = useCurrentUser().roles.includes('requester')
    ? { label: t('sites.addSite'), icon: Plus, onPress: () => navigation.navigate('SiteForm') }
    : undefined;
  const hasSites = Boolean(query.data?.length);
  return (
    <Screen>
      <NavigationHeader title={t('sites.title')} />
      <PagedList
        query={query}
        getKey={(site) => site.id}
        renderItem={(site) => (
          <SiteCard site={site} onEdit={() => navigation.navigate('SiteForm', { siteId: site.id })} />
        )}
        empty={
          <EmptyView
            illustration="sites"
            title={t('sites.emptyTitle')}
            message={addAction && t('sites.emptyMessage')}
            action={addAction}
          />
        }
      />
      {hasSites && addAction && <ActionFooter primary={addAction} />}
    </Screen>
  );
}
