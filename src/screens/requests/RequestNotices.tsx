import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/common/NoticeRow';
import type { DispatchRequest } from '@/services/requestService';

/** The warnings of an open request: it was reopened, its offer was withdrawn, or its preferred unit is unavailable. */
export function RequestNotices({ request }: { request: DispatchRequest }): ReactElement {
  const { t } = useTranslation();
  const lastEventType = request.timeline.at(-1)?.type;
  const withdrawalReason = request.offers[0]?.withdrawalReason;
  const unavailableReason = request.preferredUnit?.unavailableReason;
  return (
    <>
      {lastEventType === 'reopened' && (
        <NoticeRow tone="warning" icon={Undo2} text={t('requests.detail.reopenedNotice')} />
      )}
      {withdrawalReason && withdrawalReason !== 'byRequester' && (
        <NoticeRow
          tone="warning"
          icon={Undo2}
          text={t('requests.errors.offerWithdrawn')}
          detail={t(`requests.offers.withdrawalReasons.${withdrawalReason}`)}
        />
      )}
      {unavailableReason && (
        <NoticeRow
          tone="warning"
          icon={TriangleAlert}
          text={t('requests.candidates.preferredUnavailable')}
          detail={t(`requests.errors.${unavailableReason}`)}
        />
      )}
    </>
  );
}
