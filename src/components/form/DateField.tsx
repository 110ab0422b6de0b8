import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormatters } from '@/hooks/useFormatters';
import { getServerNow } from '@/stores/useServerTimeStore';
import { clampDate, getSeoulDate, type DateStyle } from '@/utils/dates';
import { DateTimePicker } from './DateTimePicker';
import { PickerBox } from './PickerBox';
import { useField, type FieldProps } from './useField';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  minimumDate?: string;
  maximumDate?: string;
  /** `weekday` fits half a row. */
  dateStyle?: DateStyle;
  placeholder?: string;
  hint?: string;
  disabled?: boolean;
  /** Called after the form's value has changed. */
  onSelect?: (date: string) => void;
}

/** The value is `YYYY-MM-DD`, or an empty string. An optional date can be cleared. */
export function DateField<Values extends FieldValues>({
  minimumDate,
  maximumDate,
  dateStyle = 'full',
  placeholder,
  hint,
  disabled,
  onSelect,
  ...fieldProps
}: DateFieldProps<Values>): ReactElement {
  const { field, label, errorMessage } = useField(fieldProps);
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const date: string = field.value ?? '';
  return (
    <>
      <PickerBox
        fieldRef={field.ref}
        label={label}
        valueText={date && formatDate(date, dateStyle)}
        placeholder={placeholder}
        icon={Calendar}
        disabled={disabled}
        errorMessage={errorMessage}
        hint={hint}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.optional ? () => field.onChange('') : undefined}
      />
      <DateTimePicker
        isVisible={isOpen}
        mode="date"
        value={clampDate(date || getSeoulDate(getServerNow()), minimumDate, maximumDate)}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onCancel={() => setIsOpen(false)}
        onConfirm={(selectedDate) => {
          setIsOpen(false);
          field.onChange(selectedDate);
          onSelect?.(selectedDate);
        }}
      />
    </>
  );
}
