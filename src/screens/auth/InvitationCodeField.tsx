import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import type { FieldProps } from '@/components/form/useField';

export function InvitationCodeField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('account.fields.invitationCode')}
      required
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      placeholder="XXXXX-XXXXX"
    />
  );
}
