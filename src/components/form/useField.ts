import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@/hooks/useErrorMessage';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  /** Blocks submission while the field is empty. */
  required?: boolean;
  /** Adds "(optional)" to the label. */
  optional?: boolean;
}

interface BoundField<Values extends FieldValues> {
  field: ControllerRenderProps<Values>;
  label: string;
  errorMessage: string | undefined;
}

export function useField<Values extends FieldValues>({
  control,
  name,
  label,
  required = false,
  optional = false,
}: FieldProps<Values>): BoundField<Values> {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { field, fieldState } = useController({ control, name, rules: { required } });
  const { error } = fieldState;
  return {
    field,
    label: optional ? t('common.optionalLabel', { label }) : label,
    errorMessage: error && (error.message || getErrorMessage(error.type)),
  };
}
