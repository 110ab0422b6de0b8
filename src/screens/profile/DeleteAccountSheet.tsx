import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/common/ButtonRow';
import { InlineError } from '@/components/common/InlineError';
import { TextField } from '@/components/form/TextField';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { useDeleteAccount } from '@/hooks/useAccount';
import { useFormSubmission } from '@/hooks/useFormSubmission';

export function DeleteAccountSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { password: '' } });
  const { mutateAsync: deleteAccount } = useDeleteAccount();
  const { submit, isSubmitting, errorMessage, resetForm } = useFormSubmission(form, deleteAccount);

  function closeSheet(): void {
    resetForm();
    onClose();
  }

  return (
    <ModalSheet
      visible={visible}
      onClose={closeSheet}
      title={t('account.deletion.confirmTitle')}
      description={t('account.deletion.confirmMessage')}
      footer={
        <ButtonRow
          secondary={{ label: t('common.cancel'), onPress: closeSheet }}
          primary={{ label: t('account.deletion.confirm'), variant: 'danger', loading: isSubmitting, onPress: submit }}
        />
      }
    >
      <TextField control={form.control} name="password" label={t('account.fields.password')} required type="password" />
      <InlineError message={errorMessage} />
    </ModalSheet>
  );
}
