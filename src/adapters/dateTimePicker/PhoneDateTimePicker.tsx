import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from './types';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' } as const;

/** The picker works in the phone's time zone, and so do `parseISO` and `lightFormat`: the calendar date never shifts. */
export function PhoneDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  ...props
}: DateTimePickerProps): ReactElement {
  // A new Date object would reset the selection in an open picker.
  const date = useMemo(() => parseISO(mode === 'date' ? value : `2000-01-01T${value}`), [mode, value]);

  return (
    <DateTimePickerModal
      isVisible={props.isVisible}
      mode={mode}
      date={date}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={maximumDate ? endOfDay(parseISO(maximumDate)) : undefined}
      display={Platform.OS === 'ios' && mode === 'date' ? 'inline' : undefined}
      locale={props.locale}
      confirmTextIOS={props.confirmLabel}
      cancelTextIOS={props.cancelLabel}
      onConfirm={(selection) => props.onConfirm(lightFormat(selection, VALUE_FORMATS[mode]))}
      onCancel={props.onCancel}
    />
  );
}
