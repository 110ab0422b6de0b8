import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import { usePullToRefresh } from './usePullToRefresh';

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function ScrollContent({ children, onRefresh, contentStyle }: ScrollContentProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      refreshControl={usePullToRefresh(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, gap: spacing.md },
});
