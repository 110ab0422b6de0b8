import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/registry';
import { useOverlay } from '@/components/overlay/overlayContext';
import { formatPhoneNumber } from '@/utils/numbers';

/** Returns a function that opens the dialler, or shows the number on a device that cannot make calls. */
export function usePhoneCall(): (phoneNumber: string) => void {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const { showSnackbar } = useOverlay();
  return (phoneNumber) => {
    linking.dialPhoneNumber(phoneNumber).catch(() => {
      showSnackbar({ variant: 'error', message: t('common.cannotCall'), detail: formatPhoneNumber(phoneNumber) });
    });
  };
}
