import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '@/components/overlay/overlayContext';

interface DiscardGuard {
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the screen is removed while `isDirty`: by its header, a swipe or Android's back button. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useOverlay();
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

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
