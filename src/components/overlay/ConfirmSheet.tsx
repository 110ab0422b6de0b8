import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ModalSheet } from './ModalSheet';
import type { ConfirmOptions } from './feedbackContext';

interface ConfirmSheetProps extends ConfirmOptions {
  visible: boolean;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmSheet({
  visible,
  onAnswer,
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  destructive,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalSheet
      visible={visible}
      onClose={() => onAnswer(false)}
      title={title}
      description={message}
      footer={
        <ButtonRow
          secondary={{ label: cancelLabel ?? t('common.cancel'), onPress: () => onAnswer(false) }}
          primary={{
            label: confirmLabel,
            icon,
            variant: destructive ? 'danger' : 'primary',
            onPress: () => onAnswer(true),
          }}
        />
      }
    />
  );
}
