import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, iconSizes, radii, shadows, sizes, type ColorName } from '@/constants/theme';
import { AppPressable } from './AppPressable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled' | 'floating' | 'onBrand';
  color?: ColorName;
  loading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'onBrand' ? 'onBrand' : 'text',
  loading = false,
  disabled = false,
}: IconButtonProps): ReactElement {
  return (
    <AppPressable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon size={iconSizes.large} color={colors[color]} />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { backgroundColor: colors.transparent },
  filled: { backgroundColor: colors.fill },
  floating: { backgroundColor: colors.surface, ...shadows.floating },
  onBrand: { backgroundColor: colors.onBrandFill },
  disabled: { opacity: 0.35 },
});
