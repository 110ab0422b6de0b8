import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { ActionButton } from '@/components/common/ActionButton';
import { FormIntroduction } from '@/components/form/FormIntroduction';
import { FormBody } from '@/components/form/FormScreen';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { TextField } from '@/components/form/TextField';
import { useResendResetCode, useResetPassword } from '@/hooks/useAuth';
import { useFormSubmission } from '@/hooks/useFormSubmission';

interface NewPasswordFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function NewPasswordForm({ email, onChangeEmail }: NewPasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { code: '', newPassword: '' } });
  const { mutateAsync: resetPassword } = useResetPassword();
  const resendAction = useResendResetCode(t('account.reset.resent'));
  const submission = useFormSubmission(form, (values) => resetPassword({ ...values, email }));
  return (
    <FormBody footer={<SubmitFooter label={t('account.reset.submit')} submission={submission} />}>
      <FormIntroduction heading={t('account.reset.codeHeading')} message={t('account.reset.codeMessage', { email })} />
      <TextField
        control={form.control}
        name="code"
        label={t('account.fields.resetCode')}
        required
        type="integer"
        autoComplete="one-time-code"
      />
      <NewPasswordField control={form.control} name="newPassword" label={t('account.fields.newPassword')} />
      <ActionButton
        variant="secondary"
        size="small"
        label={t('account.reset.resend')}
        loading={resendAction.isPending}
        onPress={() => resendAction.run(email)}
      />
      <ActionButton variant="text" size="small" label={t('account.reset.changeEmail')} onPress={onChangeEmail} />
    </FormBody>
  );
}
