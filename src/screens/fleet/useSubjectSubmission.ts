import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { useFormSubmission, type FormSubmission } from '@/hooks/useFormSubmission';
import type { Subject } from '@/services/fleetService';
import { getSubjectKey } from '@/utils/fleet';

interface SubjectSubmissionOptions<Values> {
  /** Undefined for a new unit or operator. */
  subject: Subject | undefined;
  /** Whether `values` describe another machine or person, for which the server discards the subject's documents. */
  changesIdentity: (values: Values) => boolean;
  saveSubject: (values: Values) => Promise<Subject>;
  onSaved: (subjectId: string) => void;
}

/** Submits the form of a unit or an operator. A change that discards uploaded documents needs a confirmation. */
export function useSubjectSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  { subject, changesIdentity, saveSubject, onSaved }: SubjectSubmissionOptions<Values>,
): FormSubmission {
  const { t } = useTranslation();
  const { confirm, showSnackbar } = useFeedback();
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);

  async function confirmValues(values: Values): Promise<boolean> {
    if (!subject?.requiredDocuments.some(({ document }) => document) || !changesIdentity(values)) return true;
    const { subjectType } = getSubjectKey(subject);
    return confirm({
      title: t(`fleet.${subjectType}.newDocumentsTitle`),
      message: t(`fleet.${subjectType}.newDocumentsMessage`),
      confirmLabel: t('fleet.change'),
      destructive: true,
    });
  }

  return useFormSubmission(form, async (values) => {
    if (!(await confirmValues(values))) return;
    const { id } = await saveSubject(values);
    if (subject) showSnackbar({ message: t('common.saved'), variant: 'success' });
    leaveScreen(() => onSaved(id));
  });
}
