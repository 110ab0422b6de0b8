import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { TextField } from '@/components/form/TextField';
import { useChangePassword } from '@/hooks/useAccount';
import { SettingsForm } from './SettingsForm';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { password: '', newPassword: '' } });
  const { mutateAsync: changePassword } = useChangePassword();
  return (
    <SettingsForm
      form={form}
      title={t('account.profile.changePassword')}
      message={t('account.profile.changePasswordMessage')}
      successMessage={t('account.profile.passwordChanged')}
      onSave={changePassword}
    >
      <TextField
        control={form.control}
        name="password"
        label={t('account.fields.currentPassword')}
        required
        type="password"
      />
      <NewPasswordField control={form.control} name="newPassword" label={t('account.fields.newPassword')} />
    </SettingsForm>
  );
}
