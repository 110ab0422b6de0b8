import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StatisticsRow } from '@/components/common/StatisticsRow';
import { DateField } from '@/components/form/DateField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { TimeRangeField } from '@/components/form/TimeRangeField';
import { SwitchField } from '@/components/form/SwitchField';
import { HireDateFields } from '@/components/offers/HireDateFields';
import { TermsSection } from '@/components/offers/TermsSection';
import { MAX_LENGTHS } from '@/generated/maxLengths';
import { useFormatters } from '@/hooks/useFormatters';
import type { Dispatch, ReplacementOperator } from '@/services/dispatchService';
import { addCalendarDays, countDays } from '@/utils/dates';
import type { RevisionFormValues } from './revisionFormValues';

export function ExtensionField({ dispatch }: { dispatch: Dispatch }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWon } = useFormatters();
  const { control } = useFormContext<RevisionFormValues>();
  const firstAddedDate = addCalendarDays(dispatch.endDate, 1);
  const addedDayCount = countDays(firstAddedDate, useWatch({ control, name: 'endDate' }));
  return (
    <>
      <DateField
        control={control}
        name="endDate"
        label={t('dispatches.revision.newEndDate')}
        hint={t('dispatches.revision.currentEndDate', { date: formatDate(dispatch.endDate, 'weekday') })}
        minimumDate={firstAddedDate}
      />
      <StatisticsRow
        variant="filled"
        items={[
          { label: t('dispatches.revision.addedDays'), value: t('common.dayCount', { count: addedDayCount }) },
          {
            label: t('dispatches.revision.addedAmount'),
            value: formatWon(addedDayCount * dispatch.terms.hire.dailyRate),
          },
        ]}
      />
    </>
  );
}

interface OperatorFieldProps {
  dispatch: Dispatch;
  operators: ReplacementOperator[];
}

export function OperatorField({ dispatch, operators }: OperatorFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { control } = useFormContext<RevisionFormValues>();
  const options = operators.map(({ id, name, documentsValidUntil }) => ({
    value: id,
    label: name,
    description: documentsValidUntil ? t('common.until', { date: formatDate(documentsValidUntil, 'long') }) : undefined,
  }));
  return (
    <SelectField
      control={control}
      name="operatorId"
      label={t('dispatches.revision.newOperator')}
      hint={t('dispatches.revision.currentOperator', { name: dispatch.terms.operator.name })}
      options={options}
      required
    />
  );
}

export function TermsFields({ dispatch }: { dispatch: Dispatch }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<RevisionFormValues>();
  return (
    <>
      <HireDateFields isStartDateLocked={!dispatch.allowedActions.includes('changeStartDate')} />
      <TimeRangeField control={control} name="hours" label={t('requests.terms.hours')} />
      <TextField control={control} name="dailyRate" type="won" label={t('common.dailyRate')} required />
      <SwitchField control={control} name="signalman" icon={Flag} label={t('requests.form.signalman')} />
      <TextField
        control={control}
        name="notes"
        label={t('requests.form.notes')}
        maxLength={MAX_LENGTHS.proposeRevision.notes}
        multiline
        optional
      />
      <TermsSection />
    </>
  );
}
