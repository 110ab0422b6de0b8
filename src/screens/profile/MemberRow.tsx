import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { useRemoveMember, type Member } from '@/hooks/useCompany';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatPhoneNumber } from '@/utils/numbers';

export function MemberRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = useCurrentUser().id === member.id;
  const name = member.displayName;

  const roleNames = member.roles.map((role) =>
    role === 'approver' && member.isSelfApprover ? t('account.members.selfApprover') : t(`common.roles.${role}`),
  );
  const roleLine = (member.isOwner ? [t('account.members.owner'), ...roleNames] : roleNames).join(' · ');
  const contact = member.email ?? formatPhoneNumber(member.phone ?? '');

  const removeAction = useRemoveMember({
    successMessage: t('account.members.removed'),
    confirmation: {
      title: t('account.members.removeTitle', { name }),
      message: t('account.members.removeMessage'),
      confirmLabel: t('account.members.remove'),
      destructive: true,
    },
  });

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isCurrentUser ? t('account.members.you', { name }) : name}
      subtitle={isCurrentUser ? roleLine : `${roleLine}\n${contact}`}
      trailing={
        member.allowedActions.includes('remove') && (
          <IconButton
            icon={UserRoundMinus}
            color="textSecondary"
            label={t('account.members.removeLabel', { name })}
            loading={removeAction.isPending}
            onPress={() => removeAction.run(member.id)}
          />
        )
      }
    />
  );
}
