import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/Divider';
import { LabelValueRow } from '@/components/common/LabelValueRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schema } from '@/services/apiTypes';
import { countDays } from '@/utils/dates';

interface OfferTermsProps {
  /** A null `overtimeRate` is the default, which follows the daily rate. */
  terms: Omit<Schema<'HireTerms'>, 'overtimeRate'> & { overtimeRate: number | null };
}

/** Every term that the two parties sign, as rows for a card or a sheet. */
export function OfferTerms({ terms }: OfferTermsProps): ReactElement {
  const { t } = useTranslation();
  const { formatWon, formatDateRange, formatTimeRange } = useFormatters();
  const dayCount = countDays(terms.startDate, terms.endDate);
  const dates = `${formatDateRange(terms.startDate, terms.endDate)} · ${t('common.dayCount', { count: dayCount })}`;
  const overtime =
    terms.overtimeRate === null
      ? t('requests.terms.overtimeDefault')
      : t('requests.terms.overtimeValue', { rate: formatWon(terms.overtimeRate) });
  const transport =
    terms.transportFee === 0
      ? t('common.none')
      : `${formatWon(terms.transportFee)} · ${t(`requests.terms.paidBy.${terms.transportPayer}`)}`;

  return (
    <>
      <LabelValueRow label={t('requests.terms.dates')} value={dates} />
      <LabelValueRow label={t('requests.terms.hours')} value={formatTimeRange(terms.hours)} />
      <LabelValueRow label={t('common.dailyRate')} value={formatWon(terms.dailyRate)} />
      <LabelValueRow label={t('requests.terms.overtime')} value={overtime} />
      <LabelValueRow label={t('requests.terms.transport')} value={transport} />
      <LabelValueRow label={t('requests.terms.fuel')} value={t(`requests.terms.paidBy.${terms.fuelPayer}`)} />
      <LabelValueRow
        label={t('requests.terms.payment')}
        value={t('requests.terms.paymentValue', { count: terms.paymentDays })}
      />
      {terms.signalman && (
        <LabelValueRow label={t('requests.terms.signalman')} value={t('requests.terms.signalmanProvided')} />
      )}
      {terms.notes ? (
        <>
          <AppText variant="bodySmall" color="textSecondary">
            {t('requests.terms.notes')}
          </AppText>
          <AppText>{terms.notes}</AppText>
        </>
      ) : null}
      <Divider />
      <LabelValueRow
        emphasized
        label={t('requests.terms.estimatedTotal')}
        value={formatWon(dayCount * terms.dailyRate)}
      />
      <AppText variant="caption" color="textTertiary">
        {t('requests.terms.estimateHint')}
      </AppText>
    </>
  );
}
