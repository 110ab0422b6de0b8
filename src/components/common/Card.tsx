import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, spacing } from '@/constants/theme';
import { AppPressable } from './AppPressable';

interface CardProps {
  children: ReactNode;
  /** False for content that reaches the card's edges. */
  padded?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, padded = true, onPress, style }: CardProps): ReactElement {
  const cardStyle = [styles.card, padded && styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <AppPressable onPress={onPress} style={cardStyle}>
      {children}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, overflow: 'hidden', ...shadows.card },
  padded: { padding: spacing.lg, gap: spacing.sm },
});
