import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/common/NoticeRow';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function ProfileReminders(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, company, allowedActions } = useCurrentUser();
  const isCompanyComplete = Boolean(company.bizRegNo && company.representativeName && company.address);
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
      {!isCompanyComplete && allowedActions.includes('editCompany') && (
        <NoticeRow
          tone="info"
          icon={FilePen}
          text={t('account.profile.completeCompany')}
          detail={t('account.profile.completeCompanyDetail')}
          action={{ label: t('common.edit'), onPress: () => navigation.navigate('Company') }}
        />
      )}
    </>
  );
}
