import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import Stamp from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNewRequest } from '@/hooks/useNewRequest';

interface MainAction {
  label: string;
  shortLabel: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** Home's main button, which depends on the account's roles. */
export function useMainAction(): MainAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { roles } = useCurrentUser();
  const openNewRequest = useNewRequest();

  if (roles.includes('requester')) {
    return { label: t('home.newRequest'), shortLabel: t('home.newRequestShort'), icon: Plus, onPress: openNewRequest };
  }
  if (roles.includes('supplier')) {
    return {
      label: t('home.addEquipment'),
      shortLabel: t('common.add'),
      icon: Plus,
      onPress: () => navigation.navigate('EquipmentForm'),
    };
  }
  const label = t('home.shortcuts.approvals');
  return { label, shortLabel: label, icon: Stamp, onPress: () => navigation.navigate('Main', { screen: 'Approvals' }) };
}
