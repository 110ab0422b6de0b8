import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { hasErrorCode } from '@/services/apiError';
import { EmptyView } from './EmptyView';

interface FailureViewProps {
  error: unknown;
  onRetry: () => void;
}

/** Takes the place of content that could not be loaded: a timeout, no connection or a refusal. */
export function FailureView({ error, onRetry }: FailureViewProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const action = { label: t('common.retry'), icon: RotateCw, onPress: onRetry };

  if (hasErrorCode(error, 'timeout')) {
    return (
      <EmptyView
        illustration="timeout"
        title={t('common.timeoutTitle')}
        message={t('common.timeoutMessage')}
        action={action}
      />
    );
  }
  if (hasErrorCode(error, 'offline')) {
    return (
      <EmptyView
        illustration="offline"
        title={t('common.needsConnection')}
        message={t('common.needsConnectionHint')}
        action={action}
      />
    );
  }
  return (
    <EmptyView illustration="error" title={t('common.errorTitle')} message={getErrorMessage(error)} action={action} />
  );
}
