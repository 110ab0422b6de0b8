import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, iconSizes, spacing, typography, type ColorName, type TextVariant } from '@/constants/theme';
import { AppText } from './AppText';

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
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.icon, { height: typography[variant].lineHeight }]}>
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
