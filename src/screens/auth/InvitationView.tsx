import Building from 'lucide-react-native/icons/building';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROLE_ICONS } from '@/components/account/roleIcons';
import { AppText } from '@/components/common/AppText';
import { EmptyView } from '@/components/common/EmptyView';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { NoticeRow } from '@/components/common/NoticeRow';
import { QueryView } from '@/components/common/QueryView';
import { RowGroup } from '@/components/common/RowGroup';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { spacing } from '@/constants/theme';
import { useInvitationPreview } from '@/hooks/useCompany';
import { hasErrorCode } from '@/services/apiError';
import { useSessionStore } from '@/stores/useSessionStore';
import { InvitationFooter } from './InvitationFooter';

interface InvitationViewProps {
  code: string;
  onChangeCode: () => void;
}

export function InvitationView({ code, onChangeCode }: InvitationViewProps): ReactElement {
  const { t } = useTranslation();
  const ownCompany = useSessionStore((state) => state.account?.company.name);
  const query = useInvitationPreview(code);

  if (hasErrorCode(query.error, 'invalidInvitation', 'validationFailed')) {
    return (
      <ScrollContent>
        <EmptyView
          illustration="documents"
          title={t('account.join.invalidTitle')}
          message={t('account.errors.invalidInvitation')}
          action={{ label: t('account.join.changeCode'), onPress: onChangeCode }}
        />
      </ScrollContent>
    );
  }
  return (
    <QueryView query={query} skeleton={<SkeletonPage blockHeights={[260]} />}>
      {({ companyName, inviterName, email, role }) => (
        <>
          <ScrollContent>
            <RowGroup>
              <View style={styles.company}>
                <IconTile icon={Building} tone="brand" size={72} />
                <AppText role="heading" variant="title" align="center">
                  {companyName}
                </AppText>
                <AppText color="textSecondary" align="center">
                  {t('account.join.invitedBy', { name: inviterName })}
                </AppText>
              </View>
              <ListRow
                icon={ROLE_ICONS[role]}
                title={t(`common.roles.${role}`)}
                subtitle={t(`account.members.invitedRoles.${role}`)}
              />
              <ListRow icon={Mail} title={t('account.join.sentTo')} subtitle={email} />
            </RowGroup>
            {ownCompany !== undefined && ownCompany !== companyName && (
              <NoticeRow tone="warning" icon={Info} text={t('account.join.replacesCompany', { company: ownCompany })} />
            )}
          </ScrollContent>
          <InvitationFooter code={code} />
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ company: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxl } });
