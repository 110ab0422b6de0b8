import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, iconSizes, radii, sizes, spacing, tones, type ColorName } from '@/constants/theme';
import { useIsTextEnlarged } from '@/hooks/useIsTextEnlarged';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const VARIANTS = {
  primary: { color: 'onBrand', surface: { backgroundColor: colors.brand } },
  secondary: { color: 'text', surface: { backgroundColor: colors.fill } },
  outline: {
    color: 'text',
    surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outlineSubtle },
  },
  danger: {
    color: 'error',
    surface: { backgroundColor: tones.error.background, borderWidth: 1.5, borderColor: colors.error },
  },
  text: { color: 'textSecondary', surface: { paddingHorizontal: spacing.md } },
  light: { color: 'brandDark', surface: { backgroundColor: colors.surface } },
  translucent: { color: 'onBrand', surface: { backgroundColor: colors.onBrandFill } },
} satisfies Record<string, { color: ColorName; surface: ViewStyle }>;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ActionButtonProps): ReactElement {
  // Enlarged text needs the icon's width to stay on one line.
  const showsIcon = !useIsTextEnlarged() && !loading;
  const { surface } = VARIANTS[variant];
  const hasDisabledSurface = disabled && variant !== 'text';
  const color = disabled ? 'textTertiary' : VARIANTS[variant].color;
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], surface, hasDisabledSurface && styles.disabled, style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {showsIcon && Icon && <Icon size={size === 'small' ? iconSizes.small : iconSizes.medium} color={colors[color]} />}
      <AppText variant={size === 'small' ? 'strong' : 'button'} color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  regular: { minHeight: sizes.button, borderRadius: radii.button },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.field },
  disabled: { backgroundColor: colors.divider, borderColor: colors.divider },
  label: { flexShrink: 1 },
});
