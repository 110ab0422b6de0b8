import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/common/ButtonRow';
import { InlineError } from '@/components/common/InlineError';
import { TextField } from '@/components/form/TextField';
import { MAX_LENGTHS } from '@/generated/maxLengths';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { ModalSheet } from './ModalSheet';

/** The server has one schema for the `reason` of every operation. */
const MAX_REASON_LENGTH = MAX_LENGTHS.cancelDispatch.reason;

interface ReasonSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  description?: string;
  confirmLabel: string;
  /** The sheet closes when this resolves. A rejection is shown in the sheet, and the text stays. */
  onSubmit: (reason: string) => Promise<unknown>;
  required?: boolean;
}

export function ReasonSheet({
  confirmLabel,
  onSubmit,
  required = true,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, async ({ reason }) => {
    await onSubmit(reason);
    form.reset();
    sheetProps.onClose();
  });
  return (
    <ModalSheet
      {...sheetProps}
      footer={
        <ButtonRow
          secondary={{ label: t('common.back'), onPress: sheetProps.onClose }}
          primary={{ label: confirmLabel, icon: OctagonX, variant: 'danger', loading: isSubmitting, onPress: submit }}
        />
      }
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        maxLength={MAX_REASON_LENGTH}
        required={required}
        optional={!required}
        multiline
      />
      <InlineError message={errorMessage} />
    </ModalSheet>
  );
}
