import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/common/ActionFooter';
import { Card } from '@/components/common/Card';
import { NoticeRow } from '@/components/common/NoticeRow';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SectionHeader } from '@/components/common/SectionHeader';
import { OfferTerms } from '@/components/offers/OfferTerms';
import { useNewRequest } from '@/hooks/useNewRequest';
import { useWithdrawOffer } from '@/hooks/useOffers';
import type { DispatchRequest } from '@/services/requestService';
import { RequestOverview } from './RequestOverview';
import { SentOfferCard } from './SentOfferCard';

interface RequestProgressProps {
  request: DispatchRequest;
  onRefresh: () => Promise<unknown>;
}

/** The content of a request with no unit to pick: one that awaits a reply, is matched, or has ended. */
export function RequestProgress({ request, onRefresh }: RequestProgressProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openNewRequest = useNewRequest();
  const withdrawAction = useWithdrawOffer({
    successMessage: t('requests.detail.withdrawn'),
    confirmation: {
      title: t('requests.detail.withdrawTitle'),
      message: t('requests.detail.withdrawMessage'),
      confirmLabel: t('requests.detail.withdraw'),
      cancelLabel: t('requests.detail.keepWaiting'),
      destructive: true,
    },
  });
  const hasCurrentOffer = request.status === 'offered' || request.status === 'matched';
  const currentOffer = hasCurrentOffer ? request.offers[0] : undefined;
  const earlierOffers = request.offers.filter((offer) => offer !== currentOffer);

  function renderFooter(): ReactElement | null {
    if (currentOffer && request.allowedActions.includes('withdrawOffer')) {
      return (
        <ActionFooter
          hint={{ icon: Undo2, text: t('requests.detail.withdrawHint') }}
          primary={{
            variant: 'secondary',
            label: t('requests.detail.withdraw'),
            onPress: () => withdrawAction.run(currentOffer.id),
            loading: withdrawAction.isPending,
          }}
        />
      );
    }
    const requestAgain = request.allowedActions.includes('requestAgain')
      ? {
          label: t('requests.requestAgain'),
          onPress: () => openNewRequest({ sourceRequestId: request.id }),
        }
      : undefined;
    const dispatchId = currentOffer?.dispatchId;
    if (!dispatchId) return requestAgain ? <ActionFooter primary={{ ...requestAgain, icon: Repeat }} /> : null;

    const openDispatch = (): void => navigation.navigate('DispatchDetail', { dispatchId });
    return (
      <ActionFooter primary={{ label: t('requests.openDispatch'), onPress: openDispatch }} secondary={requestAgain} />
    );
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <RequestOverview request={request} />
        {request.status === 'expired' && (
          <NoticeRow tone="warning" icon={CalendarX} text={t('requests.detail.expiredNotice')} />
        )}
        {currentOffer && <SentOfferCard offer={currentOffer} />}
        <SectionHeader title={t('requests.detail.terms')} />
        <Card>
          <OfferTerms terms={{ ...request, dailyRate: currentOffer?.dailyRate ?? request.offeredRate }} />
        </Card>
        {earlierOffers.length > 0 && <SectionHeader title={t('requests.detail.earlierOffers')} />}
        {earlierOffers.map((offer) => (
          <SentOfferCard key={offer.id} offer={offer} />
        ))}
      </ScrollContent>
      {renderFooter()}
    </>
  );
}
