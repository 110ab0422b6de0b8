import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  /** The initial selection: `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  /** Inclusive limits in date mode, as `YYYY-MM-DD`. */
  minimumDate?: string;
  maximumDate?: string;
  /** A language tag such as `ko`. Android's dialog always follows the system language. */
  locale: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Receives the selection in the format of `value`. */
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface DateTimePickerAdapter {
  /** The system's modal picker. */
  Picker: ComponentType<DateTimePickerProps>;
}
