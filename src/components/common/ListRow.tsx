import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, sizes, spacing } from '@/constants/theme';
import { useIsTextEnlarged } from '@/hooks/useIsTextEnlarged';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A bare icon, for menu rows. Use `leading` for an IconTile, Avatar or thumbnail. */
  icon?: LucideIcon;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Shown by default when the row can be pressed. */
  showChevron?: boolean;
  destructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  value,
  trailing,
  onPress,
  showChevron = onPress !== undefined,
  destructive = false,
}: ListRowProps): ReactElement {
  const color = destructive ? 'error' : 'text';
  const isValueBelow = useIsTextEnlarged();
  const content = (
    <>
      {Icon && <Icon size={iconSizes.medium} color={colors[color]} />}
      {leading}
      <View style={styles.texts}>
        <AppText variant={subtitle ? 'strong' : 'value'} color={color}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="note" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {value && isValueBelow ? (
          <AppText variant="bodySmall" color="textSecondary">
            {value}
          </AppText>
        ) : null}
      </View>
      {value && !isValueBelow ? (
        <AppText variant="bodySmall" color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {showChevron && <ChevronRight size={20} color={colors.textTertiary} style={styles.chevron} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <AppPressable onPress={() => onPress()} style={styles.row}>
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
  chevron: { marginHorizontal: -spacing.xs },
});
