import type { RefObject } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { View } from 'react-native';
import { useField, type FieldProps } from './useField';
import { useScrollOnFocus } from './useScrollOnFocus';

export interface ChoicesProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The value is then an array. */
  multiple?: boolean;
}

interface Choices {
  /** For the field's outer view. */
  viewRef: RefObject<View | null>;
  label: string;
  errorMessage: string | undefined;
  role: 'radio' | 'checkbox';
  isSelected: (value: string) => boolean;
  selectValue: (value: string) => void;
}

/** Binds a field whose options are all on screen. */
export function useChoices<Values extends FieldValues>({
  multiple = false,
  ...fieldProps
}: ChoicesProps<Values>): Choices {
  const { field, label, errorMessage } = useField(fieldProps);
  const viewRef = useScrollOnFocus(field.ref);
  const selectedValues: string[] = multiple ? (field.value ?? []) : [field.value];

  function selectValue(value: string): void {
    if (!multiple) field.onChange(value);
    else if (selectedValues.includes(value))
      field.onChange(selectedValues.filter((selectedValue) => selectedValue !== value));
    else field.onChange([...selectedValues, value]);
  }

  return {
    viewRef,
    label,
    errorMessage,
    role: multiple ? 'checkbox' : 'radio',
    isSelected: (value) => selectedValues.includes(value),
    selectValue,
  };
}
