import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { ChipField } from '@/components/form/ChipField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { colors, iconSizes, sizes, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schema } from '@/services/apiTypes';
import { parseWon } from '@/utils/numbers';

export interface TermsFormValues {
  overtimeRate: string;
  paymentDays: number;
  transportFee: string;
  transportPayer: Schema<'Payer'>;
  fuelPayer: Schema<'Payer'>;
}

const PAYMENT_DAY_OPTIONS = [7, 15, 30, 45, 60];
const PAYERS = ['lessee', 'lessor'] as const;

/** The optional contract terms of the enclosing FormProvider's form. Collapsed, it states the values that will be sent. */
export function TermsSection(): ReactElement {
  const { control } = useFormContext<TermsFormValues>();
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const [isOpened, setIsOpened] = useState(false);
  const { errors } = useFormState({ control });
  const [paymentDays, transportFeeText, fuelPayer] = useWatch({
    control,
    name: ['paymentDays', 'transportFee', 'fuelPayer'],
  });
  const isExpanded = isOpened || Boolean(errors.overtimeRate ?? errors.transportFee);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  const transportFee = parseWon(transportFeeText);
  const summary = [
    t('requests.terms.paymentValue', { count: paymentDays }),
    transportFee
      ? t('requests.form.transportSummary', { fee: formatWon(transportFee) })
      : t('requests.form.noTransportSummary'),
    t(`requests.form.fuelSummary.${fuelPayer}`),
  ].join(' · ');
  const payerOptions = PAYERS.map((value) => ({ value, label: t(`requests.terms.paidBy.${value}`) }));
  const paymentOptions = [...new Set([...PAYMENT_DAY_OPTIONS, paymentDays])].map((value) => ({
    value,
    label: t('requests.terms.paymentValue', { count: value }),
  }));

  return (
    <>
      <AppPressable aria-expanded={isExpanded} onPress={() => setIsOpened(!isExpanded)} style={styles.toggle}>
        <IconTile icon={FileText} />
        <View style={styles.texts}>
          <AppText variant="strong">{t('common.optionalLabel', { label: t('requests.form.terms') })}</AppText>
          <AppText variant="note" color="textSecondary">
            {summary}
          </AppText>
        </View>
        <Chevron size={iconSizes.medium} color={colors.textSecondary} />
      </AppPressable>
      {isExpanded && (
        <>
          <SelectField
            control={control}
            name="paymentDays"
            label={t('requests.terms.payment')}
            hint={t('requests.form.paymentHint')}
            options={paymentOptions}
          />
          <TextField
            control={control}
            name="overtimeRate"
            type="won"
            label={t('requests.form.overtimeRate')}
            hint={t('requests.form.overtimeHint')}
          />
          <TextField control={control} name="transportFee" type="won" label={t('requests.terms.transport')} />
          <ChipField
            control={control}
            name="transportPayer"
            label={t('requests.form.transportPayer')}
            options={payerOptions}
          />
          <ChipField control={control} name="fuelPayer" label={t('requests.form.fuelPayer')} options={payerOptions} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: sizes.field, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
