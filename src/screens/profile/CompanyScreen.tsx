import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { LabelValueRow } from '@/components/common/LabelValueRow';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { NoticeRow } from '@/components/common/NoticeRow';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatBizRegNo, formatPhoneNumber } from '@/utils/numbers';
import { CompanyForm } from './CompanyForm';

export function CompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const { company, allowedActions } = useCurrentUser();
  if (allowedActions.includes('editCompany')) return <CompanyForm company={company} />;

  const details = [
    ['companyName', company.name],
    ['bizRegNo', formatBizRegNo(company.bizRegNo)],
    ['representativeName', company.representativeName],
    ['address', company.address],
    ['companyPhone', formatPhoneNumber(company.phone ?? '')],
  ] as const;
  return (
    <Screen>
      <NavigationHeader title={t('account.company.title')} />
      <ScrollContent>
        <Card>
          {details.map(([field, value]) => (
            <LabelValueRow
              key={field}
              label={t(`account.fields.${field}`)}
              value={value || t('account.company.notEntered')}
            />
          ))}
        </Card>
        <NoticeRow tone="neutral" icon={Lock} text={t('account.company.ownerOnly')} />
      </ScrollContent>
    </Screen>
  );
}
