import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { useFormatters } from '@/hooks/useFormatters';
import { DateTimePicker } from './DateTimePicker';
import { FieldRow } from './FieldRow';
import { PickerBox } from './PickerBox';
import { useField, type FieldProps } from './useField';

const COMMON_SHIFTS = ['07:00-16:00', '08:00-17:00', '08:00-12:00', '13:00-17:00', '20:00-05:00'];

/** The value is `HH:mm-HH:mm`. An end before the start means a night shift. */
export function TimeRangeField<Values extends FieldValues>(fieldProps: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, label, errorMessage } = useField(fieldProps);
  const { formatTimeRange } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const [editedTime, setEditedTime] = useState<'start' | 'end'>();
  const hours: string = field.value ?? '';
  const [startTime = '08:00', endTime = '17:00'] = hours ? hours.split('-') : [];

  function selectHours(selectedHours: string): void {
    field.onChange(selectedHours);
    setIsOpen(false);
  }

  return (
    <>
      <PickerBox
        fieldRef={field.ref}
        label={label}
        valueText={formatTimeRange(hours)}
        icon={Clock}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        footer={<ActionButton label={t('common.done')} onPress={() => selectHours(`${startTime}-${endTime}`)} />}
      >
        <ChipRow wrap>
          {COMMON_SHIFTS.map((shift) => (
            <Chip
              key={shift}
              label={formatTimeRange(shift)}
              selected={shift === hours}
              onPress={() => selectHours(shift)}
            />
          ))}
        </ChipRow>
        <FieldRow>
          <PickerBox
            label={t('common.startTime')}
            valueText={startTime}
            icon={Clock}
            onPress={() => setEditedTime('start')}
          />
          <PickerBox
            label={t('common.endTime')}
            valueText={endTime}
            icon={Clock}
            onPress={() => setEditedTime('end')}
          />
        </FieldRow>
      </ModalSheet>
      <DateTimePicker
        isVisible={editedTime !== undefined}
        mode="time"
        value={editedTime === 'end' ? endTime : startTime}
        onCancel={() => setEditedTime(undefined)}
        onConfirm={(time) => {
          setEditedTime(undefined);
          field.onChange(editedTime === 'end' ? `${startTime}-${time}` : `${time}-${endTime}`);
        }}
      />
    </>
  );
}
