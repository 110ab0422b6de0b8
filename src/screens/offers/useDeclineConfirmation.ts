import { useTranslation } from 'react-i18next';
import { useOverlay } from '@/components/overlay/overlayContext';
import type { Action } from '@/hooks/useAction';
import { useDeclineOffer } from '@/hooks/useOffers';

/** Declines an offer, by its id, after asking. */
export function useDeclineConfirmation(): Action<string> {
  const { t } = useTranslation();
  const { confirm } = useOverlay();
  const decline = useDeclineOffer({ successMessage: t('requests.offers.declined') });

  async function confirmDecline(offerId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('requests.offers.declineTitle'),
      message: t('requests.offers.declineMessage'),
      confirmLabel: t('requests.offers.decline'),
      destructive: true,
    });
    if (isConfirmed) decline.run(offerId);
  }

  return { ...decline, run: (offerId) => void confirmDecline(offerId) };
}
