import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/common/NoticeRow';
import { FormIntroduction } from '@/components/form/FormIntroduction';
import { FormBody } from '@/components/form/FormScreen';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { TextField } from '@/components/form/TextField';
import { useRequestResetCode } from '@/hooks/useAuth';
import { useFormSubmission } from '@/hooks/useFormSubmission';

interface ResetEmailFormProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function ResetEmailForm({ initialEmail, onSent }: ResetEmailFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: initialEmail } });
  const { mutateAsync: requestResetCode } = useRequestResetCode();
  const submission = useFormSubmission(form, async ({ email }) => {
    await requestResetCode(email);
    onSent(email.trim());
  });
  return (
    <FormBody footer={<SubmitFooter label={t('account.reset.sendCode')} submission={submission} />}>
      <FormIntroduction heading={t('account.reset.emailHeading')} message={t('account.reset.emailMessage')} />
      <TextField
        control={form.control}
        name="email"
        label={t('account.fields.email')}
        required
        type="email"
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
      <NoticeRow
        tone="neutral"
        icon={Info}
        text={t('account.reset.phoneOnly')}
        detail={t('account.reset.phoneOnlyDetail')}
      />
    </FormBody>
  );
}
