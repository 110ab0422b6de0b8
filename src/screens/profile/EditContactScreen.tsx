import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import { useUpdateContact } from '@/hooks/useAccount';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatPhoneNumber } from '@/utils/numbers';
import { SettingsForm } from './SettingsForm';

export function EditContactScreen(): ReactElement {
  const { t } = useTranslation();
  const { phone, email } = useCurrentUser();
  const form = useForm({ defaultValues: { phone: formatPhoneNumber(phone ?? ''), email: email ?? '', password: '' } });
  const { mutateAsync: updateContact } = useUpdateContact();
  return (
    <SettingsForm
      form={form}
      title={t('account.profile.contact')}
      message={t('account.profile.contactMessage')}
      onSave={updateContact}
    >
      <TextField control={form.control} name="phone" label={t('account.fields.phone')} type="phone" />
      <TextField
        control={form.control}
        name="email"
        label={t('account.fields.email')}
        type="email"
        hint={t('account.profile.addEmailDetail')}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('account.fields.currentPassword')}
        required
        type="password"
      />
    </SettingsForm>
  );
}
