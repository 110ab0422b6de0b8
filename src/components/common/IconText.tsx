import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, iconSizes, spacing, typography, type ColorName, type TextVariant } from '@/constants/theme';
import { AppText, MAX_FONT_SCALE } from './AppText';

interface IconTextProps {
  icon: LucideIcon;
  text: string;
  variant?: TextVariant;
  color?: ColorName;
  iconColor?: ColorName;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconText({
  icon: Icon,
  text,
  variant = 'bodySmall',
  color = 'text',
  iconColor = color === 'text' ? 'textTertiary' : color,
  numberOfLines,
  style,
}: IconTextProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.icon, { height: typography[variant].lineHeight * fontScale }]}>
        <Icon size={iconSizes.small} color={colors[iconColor]} />
      </View>
      <AppText variant={variant} color={color} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, maxWidth: '100%' },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
