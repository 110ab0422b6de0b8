import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import type { FieldProps } from '@/components/form/useField';

interface IdentifierFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  onSubmitEditing: () => void;
}

/** The phone number or e-mail address that an account signs in with. */
export function IdentifierField<Values extends FieldValues>(props: IdentifierFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('account.fields.identifier')}
      required
      type="email"
      autoComplete="username"
      returnKeyType="next"
      submitBehavior="submit"
    />
  );
}
