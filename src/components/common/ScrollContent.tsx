import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import { usePullToRefresh } from './usePullToRefresh';

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function ScrollContent({ ref, children, onRefresh, contentStyle }: ScrollContentProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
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
