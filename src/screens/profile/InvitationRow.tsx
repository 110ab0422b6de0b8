import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { StatusBadge } from '@/components/common/StatusBadge';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { useResendInvitation, useRevokeInvitation, type Invitation } from '@/hooks/useCompany';
import { useFormatters } from '@/hooks/useFormatters';
import { getSeoulDate } from '@/utils/dates';

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const resendAction = useResendInvitation({ successMessage: t('account.members.sent'), onSuccess: closeSheet });
  const revokeAction = useRevokeInvitation({ successMessage: t('account.members.revoked'), onSuccess: closeSheet });
  const { id, email, role, expiresAt, allowedActions } = invitation;
  const expiry = t('common.until', { date: formatDate(getSeoulDate(expiresAt)) });

  return (
    <>
      <ListRow
        leading={<IconTile icon={Mail} tone="info" />}
        title={t(`common.roles.${role}`)}
        subtitle={`${email}\n${expiry}`}
        trailing={<StatusBadge tone="info" icon={Hourglass} label={t('account.members.invited')} />}
        showChevron={false}
        onPress={allowedActions.includes('revoke') ? () => setIsSheetOpen(true) : undefined}
      />
      <ModalSheet
        visible={isSheetOpen}
        onClose={closeSheet}
        title={email}
        description={t('account.members.invitationMessage')}
        footer={
          <>
            <ActionButton
              variant="secondary"
              label={t('account.members.resend')}
              loading={resendAction.isPending}
              onPress={() => resendAction.run({ email, role })}
            />
            <ActionButton
              variant="danger"
              label={t('account.members.revoke')}
              loading={revokeAction.isPending}
              onPress={() => revokeAction.run(id)}
            />
          </>
        }
      />
    </>
  );
}
