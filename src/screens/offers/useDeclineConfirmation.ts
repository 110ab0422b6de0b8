import { useTranslation } from 'react-i18next';
import type { Action } from '@/hooks/useAction';
import { useDeclineOffer } from '@/hooks/useOffers';

/** Declines an offer, by its id, after asking. */
export function useDeclineConfirmation(): Action<string> {
  const { t } = useTranslation();
  return useDeclineOffer({
    successMessage: t('requests.offers.declined'),
    confirmation: {
      title: t('requests.offers.declineTitle'),
      message: t('requests.offers.declineMessage'),
      confirmLabel: t('requests.offers.decline'),
      destructive: true,
    },
  });
}
