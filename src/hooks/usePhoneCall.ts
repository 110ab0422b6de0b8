import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/registry';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { formatPhoneNumber } from '@/utils/numbers';

/** Returns a function that opens the dialler, or shows the number on a device that cannot make calls. */
export function usePhoneCall(): (phoneNumber: string) => void {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const { showSnackbar } = useFeedback();
  return (phoneNumber) => {
    linking.dialPhoneNumber(phoneNumber).catch(() => {
      showSnackbar({ variant: 'error', message: t('common.cannotCall'), detail: formatPhoneNumber(phoneNumber) });
    });
  };
}
