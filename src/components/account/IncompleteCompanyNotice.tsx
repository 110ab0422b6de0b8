import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/common/NoticeRow';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** Asks the company's owner for the details that a contract would otherwise leave blank. */
export function IncompleteCompanyNotice({ onEdit }: { onEdit: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { company, allowedActions } = useCurrentUser();
  const isComplete = Boolean(company.bizRegNo && company.representativeName && company.address);
  if (isComplete || !allowedActions.includes('editCompany')) return null;

  return (
    <NoticeRow
      tone="info"
      icon={FilePen}
      text={t('account.profile.completeCompany')}
      detail={t('account.profile.completeCompanyDetail')}
      action={{ label: t('common.edit'), onPress: onEdit }}
    />
  );
}
