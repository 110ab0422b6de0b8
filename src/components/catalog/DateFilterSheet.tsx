import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { useServerToday } from '@/hooks/useServerTime';
import { updateFilter, useFilterStore } from '@/stores/useFilterStore';
import { addCalendarDays, clampDate } from '@/utils/dates';

/** In days from today. */
const PRESETS = [
  { labelKey: 'common.today', startOffset: 0, endOffset: 0 },
  { labelKey: 'home.filters.tomorrow', startOffset: 1, endOffset: 1 },
  { labelKey: 'home.filters.nextSevenDays', startOffset: 1, endOffset: 7 },
] as const;

export function DateFilterSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const today = useServerToday();
  const { filter } = useFilterStore();
  const { control, setValue, reset } = useForm({
    values: { startDate: filter.startDate ?? '', endDate: filter.endDate ?? '' },
  });
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });

  function closeSheet(): void {
    reset();
    onClose();
  }

  function applyDates(firstDate?: string, lastDate?: string): void {
    updateFilter({ startDate: firstDate, endDate: lastDate });
    closeSheet();
  }

  return (
    <ModalSheet
      visible={visible}
      onClose={closeSheet}
      title={t('home.filters.dates')}
      description={t('home.filters.datesHint')}
      footer={
        <ButtonRow
          secondary={{ label: t('home.filters.anyDate'), onPress: () => applyDates() }}
          primary={{ label: t('common.apply'), disabled: !startDate, onPress: () => applyDates(startDate, endDate) }}
        />
      }
    >
      <ChipRow wrap>
        {PRESETS.map(({ labelKey, startOffset, endOffset }) => {
          const firstDate = addCalendarDays(today, startOffset);
          const lastDate = addCalendarDays(today, endOffset);
          const isSelected = firstDate === startDate && lastDate === endDate;
          return (
            <Chip
              key={labelKey}
              label={t(labelKey)}
              selected={isSelected}
              onPress={() => applyDates(firstDate, lastDate)}
            />
          );
        })}
      </ChipRow>
      <FieldRow>
        <DateField
          control={control}
          name="startDate"
          label={t('home.filters.startDate')}
          dateStyle="weekday"
          minimumDate={today}
          onSelect={(date) => setValue('endDate', clampDate(endDate, date))}
        />
        <DateField
          control={control}
          name="endDate"
          label={t('home.filters.endDate')}
          dateStyle="weekday"
          minimumDate={startDate || today}
          disabled={!startDate}
        />
      </FieldRow>
    </ModalSheet>
  );
}
