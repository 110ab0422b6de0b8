import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { LabelValueRow } from '@/components/common/LabelValueRow';
import type { Offer } from '@/services/offerService';
import { formatBizRegNo, formatNumber } from '@/utils/numbers';

export function RequesterCard({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { companyName, bizRegNo, completedDispatchCount } = offer.requester;
  return (
    <Card>
      <LabelValueRow label={t('requests.offer.company')} value={companyName} />
      <LabelValueRow label={t('requests.offer.bizRegNo')} value={formatBizRegNo(bizRegNo)} />
      <LabelValueRow
        label={t('requests.offer.completedDispatches')}
        value={t('requests.offer.dispatchCount', { dispatchCount: formatNumber(completedDispatchCount) })}
      />
      <LabelValueRow label={t('requests.offer.guarantee')} value={t(`common.guaranteeTypes.${offer.guaranteeType}`)} />
    </Card>
  );
}
