import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ActionButton, type ActionButtonProps } from '@/components/common/ActionButton';
import { OptionSheet, type Option } from '@/components/overlay/OptionSheet';
import { PickerBox } from './PickerBox';
import { useField, type FieldProps } from './useField';

interface SelectFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: readonly Option<Value>[];
  hint?: string;
  disabled?: boolean;
  /** Called after the form's value has changed. */
  onSelect?: (value: Value) => void;
  /** A button under the options, such as "Add site". It closes the sheet. */
  action?: ActionButtonProps;
}

export function SelectField<Values extends FieldValues, Value extends string | number>({
  options,
  hint,
  disabled,
  onSelect,
  action,
  ...fieldProps
}: SelectFieldProps<Values, Value>): ReactElement {
  const { field, label, errorMessage } = useField(fieldProps);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);

  function selectValue(value: Value): void {
    if (value === field.value) return;
    field.onChange(value);
    onSelect?.(value);
  }

  function runAction(): void {
    setIsOpen(false);
    action?.onPress();
  }

  return (
    <>
      <PickerBox
        fieldRef={field.ref}
        label={label}
        valueText={selectedOption?.label}
        icon={ChevronDown}
        disabled={disabled}
        errorMessage={errorMessage}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={selectedOption?.value}
        onSelect={selectValue}
        footer={action && <ActionButton variant="secondary" {...action} onPress={runAction} />}
      />
    </>
  );
}
