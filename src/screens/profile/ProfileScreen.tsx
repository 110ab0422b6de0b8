import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OverscrollBackdrop } from '@/components/common/OverscrollBackdrop';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { StaleDataBanner } from '@/components/common/StaleDataBanner';
import { usePullToRefresh } from '@/components/common/usePullToRefresh';
import { useStatusBarBackdrop } from '@/components/common/useStatusBarBackdrop';
import { colors, spacing } from '@/constants/theme';
import { useAccountQuery } from '@/hooks/useAccount';
import { useCompanyOverview } from '@/hooks/useCompany';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { CompanyCard } from './CompanyCard';
import { ExitCard } from './ExitCard';
import { MembersCard } from './MembersCard';
import { CARD_OVERLAP, ProfileHeader } from './ProfileHeader';
import { ProfileReminders } from './ProfileReminders';
import { SettingsCard } from './SettingsCard';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { allowedActions } = useCurrentUser();
  const accountQuery = useAccountQuery();
  const companyQuery = useCompanyOverview();
  const refreshControl = usePullToRefresh(
    () => Promise.all([accountQuery.refetch(), companyQuery.refetch()]),
    'onBrand',
  );
  const { scrollProps, backdrop } = useStatusBarBackdrop();
  // A supplier who works alone has neither members nor anyone to invite.
  const hasMemberList = allowedActions.includes('inviteApprover') || allowedActions.includes('leaveCompany');

  return (
    <Screen statusBar="light">
      <OverscrollBackdrop />
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.page} {...scrollProps}>
        <ProfileHeader />
        <View style={styles.content}>
          <CompanyCard siteCount={companyQuery.data?.siteCount} />
          <StaleDataBanner query={companyQuery} />
          <ProfileReminders />
          {hasMemberList && (
            <>
              <SectionHeader title={t('account.members.title')} />
              <MembersCard query={companyQuery} />
            </>
          )}
          <SectionHeader title={t('account.profile.settings')} />
          <SettingsCard />
          <ExitCard />
        </View>
      </ScrollView>
      {backdrop}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, backgroundColor: colors.background },
  content: { marginTop: -CARD_OVERLAP, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl, gap: spacing.md },
});
