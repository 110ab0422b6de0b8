import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';
import { TitleHeader } from '@/components/common/TitleHeader';

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TitleHeader title={t('account.tabs.Approvals')} />
    </Screen>
  );
}
