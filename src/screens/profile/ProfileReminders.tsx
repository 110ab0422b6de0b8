import { useNavigation } from '@react-navigation/native';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IncompleteCompanyNotice } from '@/components/account/IncompleteCompanyNotice';
import { NoticeRow } from '@/components/common/NoticeRow';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function ProfileReminders(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useCurrentUser();
  return (
    <>
      {!email && (
        <NoticeRow
          tone="warning"
          icon={MailWarning}
          text={t('account.profile.addEmail')}
          detail={t('account.profile.addEmailDetail')}
          action={{ label: t('common.add'), onPress: () => navigation.navigate('EditContact') }}
        />
      )}
      <IncompleteCompanyNotice onEdit={() => navigation.navigate('Company')} />
    </>
  );
}
