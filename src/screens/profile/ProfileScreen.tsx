import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStatusBarBackdrop } from '@/components/account/useStatusBarBackdrop';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { StaleDataBanner } from '@/components/common/StaleDataBanner';
import { usePullToRefresh } from '@/components/common/usePullToRefresh';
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
      <View style={styles.overscroll} />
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
  // Continues the header while iOS bounces at the top.
  overscroll: { height: '50%', position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.brand },
  page: { flexGrow: 1, backgroundColor: colors.background },
  content: { marginTop: -CARD_OVERLAP, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl, gap: spacing.md },
});
