import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '@/constants/theme';

interface ScreenProps {
  children: ReactNode;
  background?: ColorName;
  /** `light` over a crimson or dark header. */
  statusBar?: 'dark' | 'light';
}

/** The root of every screen. Headers and footers apply the safe area insets, so that their colour reaches the edge. */
export function Screen({ children, background = 'background', statusBar = 'dark' }: ScreenProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.screen, { backgroundColor: colors[background] }]}>
      {isFocused && <StatusBar barStyle={`${statusBar}-content`} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
