import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormIntroduction } from '@/components/form/FormIntroduction';
import { FormScreen } from '@/components/form/FormScreen';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { useFormSubmission } from '@/hooks/useFormSubmission';

interface SettingsFormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  title: string;
  message: string;
  /** Resolves to false to stay on the form without saving. */
  confirmValues?: (values: Values) => Promise<boolean>;
  onSave: (values: Values) => Promise<unknown>;
  successMessage?: string;
  children: ReactNode;
}

/** A screen that edits one group of settings, and returns to Profile once they are saved. */
export function SettingsForm<Values extends FieldValues>({
  form,
  title,
  message,
  confirmValues,
  onSave,
  successMessage,
  children,
}: SettingsFormProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  const { isDirty } = useFormState({ control: form.control });
  const { leaveScreen } = useDiscardGuard(isDirty);
  const submission = useFormSubmission(form, async (values) => {
    if (confirmValues && !(await confirmValues(values))) return;
    await onSave(values);
    showSnackbar({ message: successMessage ?? t('common.saved'), variant: 'success' });
    leaveScreen();
  });
  return (
    <FormScreen leading="back" title={title} footer={<SubmitFooter label={t('common.save')} submission={submission} />}>
      <FormIntroduction message={message} />
      {children}
    </FormScreen>
  );
}
