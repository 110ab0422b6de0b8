import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { useCancelRequest, useRequest } from '@/hooks/useRequests';
import type { ScreenProps } from '@/navigation/types';
import { CandidatePicker } from './CandidatePicker';
import { RequestProgress } from './RequestProgress';

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>): ReactElement {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const query = useRequest(requestId);
  const cancelAction = useCancelRequest({
    successMessage: t('requests.detail.cancelled'),
    confirmation: {
      title: t('requests.detail.cancelTitle'),
      message: t('requests.detail.cancelMessage'),
      confirmLabel: t('requests.detail.cancel'),
      cancelLabel: t('requests.detail.keep'),
      destructive: true,
    },
  });

  const cancelButton = query.data?.allowedActions.includes('cancel') && (
    <ActionButton
      variant="text"
      size="small"
      label={t('requests.detail.cancel')}
      loading={cancelAction.isPending}
      onPress={() => cancelAction.run(requestId)}
    />
  );

  return (
    <Screen>
      <NavigationHeader title={t('requests.detail.title')} trailing={cancelButton} />
      {/* The picker's list shows the offline banner itself, so it is outside QueryView. */}
      {query.data?.allowedActions.includes('sendOffer') ? (
        <CandidatePicker key={requestId} request={query.data} onRefresh={query.refetch} />
      ) : (
        <QueryView query={query} skeleton={<SkeletonPage blockHeights={[168, 104, 104]} />}>
          {(request) => <RequestProgress request={request} onRefresh={query.refetch} />}
        </QueryView>
      )}
    </Screen>
  );
}
