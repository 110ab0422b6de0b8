import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CapacitySheet } from '@/components/equipment/CapacitySheet';
import type { EquipmentKind } from '@/constants/equipment';
import { useFormatters } from '@/hooks/useFormatters';
import { PickerBox } from './PickerBox';
import { useField, type FieldProps } from './useField';

interface CapacityFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The field is disabled until a kind is chosen. */
  kind: EquipmentKind | '' | null | undefined;
}

/** The value is a tonnage as a number, or null. */
export function CapacityField<Values extends FieldValues>({
  kind,
  ...fieldProps
}: CapacityFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, label, errorMessage } = useField(fieldProps);
  const { formatTonnage } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const tonnage = Number(field.value) || undefined;
  return (
    <>
      <PickerBox
        fieldRef={field.ref}
        label={label}
        valueText={tonnage ? formatTonnage(tonnage) : undefined}
        placeholder={kind ? undefined : t('common.chooseKindFirst')}
        icon={ChevronDown}
        disabled={!kind}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
      />
      {kind ? (
        <CapacitySheet
          visible={isOpen}
          onClose={() => setIsOpen(false)}
          title={fieldProps.label}
          kind={kind}
          tonnage={tonnage}
          onSelect={field.onChange}
        />
      ) : null}
    </>
  );
}
