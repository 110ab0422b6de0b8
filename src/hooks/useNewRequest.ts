import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/components/overlay/feedbackContext';
import type { RootStackParams } from '@/navigation/types';
import { useIsOnline } from './useIsOnline';

/** Returns a function that opens New request, or says at once that the form cannot be sent offline. */
export function useNewRequest(): (params?: RootStackParams['NewRequest']) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSnackbar } = useFeedback();
  const isOnline = useIsOnline();
  return (params) => {
    if (isOnline) navigation.navigate('NewRequest', params);
    else
      showSnackbar({ variant: 'offline', message: t('common.needsConnection'), detail: t('home.reconnectToRequest') });
  };
}
