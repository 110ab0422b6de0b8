import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '@/adapters/dateTimePicker/types';
import { useAdapters } from '@/adapters/registry';

/** The system picker, in the app's language. */
export function DateTimePicker(
  props: Omit<DateTimePickerProps, 'locale' | 'confirmLabel' | 'cancelLabel'>,
): ReactElement {
  const { t, i18n } = useTranslation();
  const { Picker } = useAdapters().dateTimePicker;
  return (
    <Picker locale={i18n.language} confirmLabel={t('common.confirm')} cancelLabel={t('common.cancel')} {...props} />
  );
}
