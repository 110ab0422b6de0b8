import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ROLE_ICONS } from '@/components/account/roleIcons';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { useAddRole } from '@/hooks/useAccount';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { LanguageRow } from './LanguageRow';

const ADDABLE_ROLES = [
  { role: 'requester', action: 'addRequesterRole' },
  { role: 'supplier', action: 'addSupplierRole' },
] as const;

export function SettingsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { allowedActions } = useCurrentUser();
  const addRoleAction = useAddRole(t('account.profile.roleAdded'));

  async function confirmRole(role: 'requester' | 'supplier'): Promise<void> {
    const isConfirmed = await confirm({
      icon: ROLE_ICONS[role],
      title: t(`account.profile.addRole.${role}`),
      message: t(`account.roleDescriptions.${role}`),
      confirmLabel: t('common.add'),
    });
    if (isConfirmed) addRoleAction.run(role);
  }

  return (
    <RowGroup>
      {ADDABLE_ROLES.filter(({ action }) => allowedActions.includes(action)).map(({ role }) => (
        <ListRow
          key={role}
          icon={ROLE_ICONS[role]}
          title={t(`account.profile.addRole.${role}`)}
          onPress={() => void confirmRole(role)}
        />
      ))}
      <ListRow icon={AtSign} title={t('account.profile.contact')} onPress={() => navigation.navigate('EditContact')} />
      <ListRow
        icon={KeyRound}
        title={t('account.profile.changePassword')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <LanguageRow />
      <ListRow icon={MailOpen} title={t('account.join.title')} onPress={() => navigation.navigate('JoinCompany')} />
      <ListRow icon={Info} title={t('account.about.title')} onPress={() => navigation.navigate('About')} />
    </RowGroup>
  );
}
