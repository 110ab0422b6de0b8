import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoticeRow } from './NoticeRow';
import { useAnnouncement } from './useAnnouncement';

interface InlineErrorProps {
  /** Nothing is rendered without one. */
  message: string | null | undefined;
  onRetry?: () => void;
}

export function InlineError({ message, onRetry }: InlineErrorProps): ReactElement | null {
  const { t } = useTranslation();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert">
      <NoticeRow
        tone="error"
        icon={OctagonX}
        text={message}
        action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}
