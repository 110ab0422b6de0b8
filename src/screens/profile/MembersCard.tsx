import type { UseQueryResult } from '@tanstack/react-query';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Stamp from 'lucide-react-native/icons/stamp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { InlineQueryPlaceholder } from '@/components/common/InlineQueryPlaceholder';
import { sizes } from '@/constants/theme';
import { useAddRole } from '@/hooks/useAccount';
import type { CompanyOverview } from '@/hooks/useCompany';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { InvitationRow } from './InvitationRow';
import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';

function MemberList({ query }: { query: UseQueryResult<CompanyOverview> }): ReactElement {
  const { t } = useTranslation();
  if (!query.data) return <InlineQueryPlaceholder query={query} height={sizes.field} />;

  const { members, invitations } = query.data;
  const hasApprover = members.some((member) => member.roles.includes('approver'));
  return (
    <View>
      {members.map((member) => (
        <MemberRow key={member.id} member={member} />
      ))}
      {invitations.map((invitation) => (
        <InvitationRow key={invitation.id} invitation={invitation} />
      ))}
      {!hasApprover && invitations.length === 0 && (
        <AppText variant="note" color="textSecondary">
          {t('account.members.empty')}
        </AppText>
      )}
    </View>
  );
}

export function MembersCard({ query }: { query: UseQueryResult<CompanyOverview> }): ReactElement {
  const { t } = useTranslation();
  const { allowedActions } = useCurrentUser();
  const [isInviting, setIsInviting] = useState(false);
  const addRoleAction = useAddRole(t('account.members.approveMyselfDone'));
  return (
    <Card>
      <MemberList query={query} />
      {allowedActions.includes('inviteApprover') && (
        <ActionButton
          variant="secondary"
          size="small"
          icon={MailPlus}
          label={t('account.members.invite')}
          onPress={() => setIsInviting(true)}
        />
      )}
      {allowedActions.includes('addApproverRole') && (
        <ActionButton
          variant="outline"
          size="small"
          icon={Stamp}
          label={t('account.members.approveMyself')}
          loading={addRoleAction.isPending}
          onPress={() => addRoleAction.run('approver')}
        />
      )}
      <InviteSheet visible={isInviting} onClose={() => setIsInviting(false)} />
    </Card>
  );
}
