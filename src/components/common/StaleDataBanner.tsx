import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { hasErrorCode } from '@/services/apiError';
import { NoticeRow } from './NoticeRow';
import { OfflineBanner } from './OfflineBanner';
import { getQueryFailure, type QueryState } from './queryState';

/** Says why cached data on screen may be out of date. Renders nothing while the data is current or absent. */
export function StaleDataBanner({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const failure = getQueryFailure(query);

  if (query.data === undefined) return null;
  if (!isOnline || hasErrorCode(failure, 'offline')) return <OfflineBanner updatedAt={query.dataUpdatedAt} />;
  if (!failure) return null;
  return (
    <NoticeRow
      flush
      tone="error"
      icon={OctagonX}
      text={getErrorMessage(failure)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
