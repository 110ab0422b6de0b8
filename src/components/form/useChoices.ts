import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from './useField';

export interface ChoicesProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The value is then an array. */
  multiple?: boolean;
}

interface Choices {
  label: string;
  errorMessage: string | undefined;
  role: 'radio' | 'checkbox';
  isChosen: (value: string) => boolean;
  chooseValue: (value: string) => void;
}

/** Binds a field whose options are all on screen. */
export function useChoices<Values extends FieldValues>({
  multiple = false,
  ...fieldProps
}: ChoicesProps<Values>): Choices {
  const { field, label, errorMessage } = useField(fieldProps);
  const chosenValues: string[] = multiple ? (field.value ?? []) : [field.value];

  function chooseValue(value: string): void {
    if (!multiple) field.onChange(value);
    else if (chosenValues.includes(value)) field.onChange(chosenValues.filter((chosen) => chosen !== value));
    else field.onChange([...chosenValues, value]);
  }

  return {
    label,
    errorMessage,
    role: multiple ? 'checkbox' : 'radio',
    isChosen: (value) => chosenValues.includes(value),
    chooseValue,
  };
}
