import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Spinner } from '@/components/common/Spinner';
import { useSignOut } from '@/hooks/useAuth';
import { useLeaveCompany } from '@/hooks/useCompany';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useQueuedReportSummary } from './useQueuedReportSummary';

export function ExitCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, company, allowedActions } = useCurrentUser();
  const queuedReports = useQueuedReportSummary();
  const spinner = <Spinner color="textSecondary" />;

  const signOutAction = useSignOut({
    confirmation: {
      icon: LogOut,
      title: t('account.profile.signOutTitle'),
      message: queuedReports ? t('account.profile.signOutQueued', queuedReports) : t('account.profile.signOutMessage'),
      confirmLabel: t('account.profile.signOut'),
    },
  });

  const ownerNote = company.ownerUserId === id ? ` ${t('account.company.leaveOwnerMessage')}` : '';
  const leaveAction = useLeaveCompany({
    successMessage: t('account.company.left'),
    confirmation: {
      title: t('account.company.leaveTitle', { company: company.name }),
      message: t('account.company.leaveMessage') + ownerNote,
      confirmLabel: t('account.company.leaveConfirm'),
      destructive: true,
    },
  });

  return (
    <RowGroup>
      <ListRow
        icon={LogOut}
        title={t('account.profile.signOut')}
        trailing={signOutAction.isPending && spinner}
        onPress={() => signOutAction.run()}
      />
      {allowedActions.includes('leaveCompany') && (
        <ListRow
          icon={DoorOpen}
          title={t('account.company.leave')}
          trailing={leaveAction.isPending && spinner}
          onPress={() => leaveAction.run()}
        />
      )}
      <ListRow
        destructive
        icon={Trash}
        title={t('account.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}
