import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/theme';

interface StatusBarBackdrop {
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;
  /** Rendered after the scroll view. */
  backdrop: ReactElement | null;
}

/** Keeps the light status bar readable once a crimson header has scrolled from under it. */
export function useStatusBarBackdrop(): StatusBarBackdrop {
  const { top } = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    scrollProps: {
      onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
      scrollEventThrottle: 32,
    },
    backdrop: isScrolled ? <View style={[styles.backdrop, { height: top }]} /> : null,
  };
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.brand },
});
