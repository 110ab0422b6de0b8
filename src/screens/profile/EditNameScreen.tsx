import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import { MAX_LENGTHS } from '@/generated/maxLengths';
import { useUpdateProfile } from '@/hooks/useAccount';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { SettingsForm } from './SettingsForm';

export function EditNameScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const form = useForm({ defaultValues: { displayName } });
  const { mutateAsync: updateProfile } = useUpdateProfile();
  return (
    <SettingsForm
      form={form}
      title={t('account.profile.editName')}
      message={t('account.profile.editNameMessage')}
      onSave={updateProfile}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('account.fields.displayName')}
        maxLength={MAX_LENGTHS.updateProfile.displayName}
        required
        autoComplete="name"
      />
    </SettingsForm>
  );
}
