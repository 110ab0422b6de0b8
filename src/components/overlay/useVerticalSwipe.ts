import { useRef } from 'react';
import type { ViewProps } from 'react-native';

const MIN_SWIPE_DISTANCE = 32;

/** Returns responder props that report a vertical swipe which starts on the view and outside its buttons. */
export function useVerticalSwipe(onSwipe: (direction: 'up' | 'down') => void): ViewProps {
  const startY = useRef(0);
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => {
      startY.current = nativeEvent.pageY;
    },
    onResponderRelease: ({ nativeEvent }) => {
      const distance = nativeEvent.pageY - startY.current;
      if (Math.abs(distance) >= MIN_SWIPE_DISTANCE) onSwipe(distance > 0 ? 'down' : 'up');
    },
  };
}
