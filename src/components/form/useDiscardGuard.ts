import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { useNavigateIfFocused } from '@/hooks/useNavigateIfFocused';

interface DiscardGuard {
  /** Leaves without asking, after a save or a deletion. `navigate` defaults to going back. */
  leaveScreen: (navigate?: () => void) => void;
}

/** Asks before the screen is removed while `isDirty`: by its header, a swipe or Android's back button. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const navigateIfFocused = useNavigateIfFocused();
  const { confirm } = useFeedback();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  function leaveScreen(navigate: () => void = navigation.goBack): void {
    isLeavingAllowed.current = true;
    navigateIfFocused(navigate);
  }

  return { leaveScreen };
}
