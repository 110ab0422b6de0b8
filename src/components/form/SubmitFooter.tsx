import type { ReactElement } from 'react';
import { ActionFooter } from '@/components/common/ActionFooter';
import { InlineError } from '@/components/common/InlineError';
import type { FormSubmission } from '@/hooks/useFormSubmission';

export function SubmitFooter({ label, submission }: { label: string; submission: FormSubmission }): ReactElement {
  return (
    <ActionFooter primary={{ label, loading: submission.isSubmitting, onPress: submission.submit }}>
      <InlineError message={submission.errorMessage} />
    </ActionFooter>
  );
}
