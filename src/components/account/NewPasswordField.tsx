import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import type { FieldProps } from '@/components/form/useField';

export function NewPasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      required
      type="password"
      autoComplete="new-password"
      hint={t('account.fields.passwordHint')}
    />
  );
}
