import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { useServerToday } from '@/hooks/useServerTime';
import { clampDate } from '@/utils/dates';

/** The start and end dates of the enclosing FormProvider's form. A later start date moves the end date with it. */
export function HireDateFields({ isStartDateLocked = false }: { isStartDateLocked?: boolean }): ReactElement {
  const { t } = useTranslation();
  const today = useServerToday();
  const { control, getValues, setValue } = useFormContext<{ startDate: string; endDate: string }>();
  const startDate = useWatch({ control, name: 'startDate' });

  function clampEndDate(newStartDate: string): void {
    setValue('endDate', clampDate(getValues('endDate'), newStartDate), { shouldDirty: true });
  }

  return (
    <FieldRow>
      <DateField
        control={control}
        name="startDate"
        label={t('requests.form.startDate')}
        dateStyle="weekday"
        minimumDate={today}
        disabled={isStartDateLocked}
        onSelect={clampEndDate}
      />
      <DateField
        control={control}
        name="endDate"
        label={t('requests.form.endDate')}
        dateStyle="weekday"
        minimumDate={clampDate(startDate, today)}
      />
    </FieldRow>
  );
}
