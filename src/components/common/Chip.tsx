import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, iconSizes, radii, sizes, spacing } from '@/constants/theme';
import { formatNumber } from '@/utils/numbers';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  count?: number;
  icon?: LucideIcon;
  /** `outline` is for the grey page background, `filled` for a white surface. */
  variant?: 'filled' | 'outline';
}

export function Chip({
  label,
  onPress,
  selected = false,
  count,
  icon: Icon,
  variant = 'filled',
}: ChipProps): ReactElement {
  const color = selected ? 'onInverse' : 'text';
  return (
    <AppPressable
      aria-selected={selected}
      onPress={() => onPress()}
      style={[styles.chip, styles[variant], selected && styles.selected]}
    >
      {Icon && <Icon size={iconSizes.small} color={colors[color]} />}
      <AppText variant="chip" color={color}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="chip" color={selected ? 'accent' : 'textSecondary'}>
          {formatNumber(count)}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.chip,
    borderWidth: 1,
  },
  filled: { backgroundColor: colors.fill, borderColor: colors.fill },
  outline: { backgroundColor: colors.surface, borderColor: colors.outlineSubtle },
  selected: { backgroundColor: colors.inverse, borderColor: colors.inverse },
});
