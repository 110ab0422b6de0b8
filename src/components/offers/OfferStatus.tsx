import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/common/NoticeRow';
import { StatusBadge, type StatusAppearance } from '@/components/common/StatusBadge';
import type { SentOffer } from '@/services/offerService';
import { CountdownBar } from './CountdownBar';

type OfferProgress = Pick<SentOffer, 'status' | 'withdrawalReason' | 'sentAt' | 'lapsesAt'>;

const OFFER_APPEARANCES: Record<SentOffer['status'], StatusAppearance> = {
  sent: { tone: 'info', icon: Timer },
  accepted: { tone: 'success', icon: CircleCheck },
  declined: { tone: 'neutral', icon: CircleX },
  withdrawn: { tone: 'neutral', icon: Undo2 },
  lapsed: { tone: 'neutral', icon: TimerOff },
};

export function OfferStatusBadge({ status }: Pick<SentOffer, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge {...OFFER_APPEARANCES[status]} label={t(`requests.offers.status.${status}`)} />;
}

/** The strip across the top of an offer's card: its countdown, or how it ended and why. */
export function OfferStatusStrip({ offer }: { offer: OfferProgress }): ReactElement {
  const { t } = useTranslation();
  const { status, withdrawalReason } = offer;
  if (status === 'sent') return <CountdownBar sentAt={offer.sentAt} lapsesAt={offer.lapsesAt} />;

  function getReason(): string | undefined {
    if (withdrawalReason) return t(`requests.offers.withdrawalReasons.${withdrawalReason}`);
    return status === 'lapsed' ? t('requests.offers.lapsedReason') : undefined;
  }

  return (
    <NoticeRow flush {...OFFER_APPEARANCES[status]} text={t(`requests.offers.status.${status}`)} detail={getReason()} />
  );
}
