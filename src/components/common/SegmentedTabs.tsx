import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/constants/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  count?: number;
}

interface SegmentedTabsProps<Value extends string> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.row}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const variant = isSelected ? 'strong' : 'value';
        return (
          <AppPressable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant={variant}
              color={isSelected ? 'text' : 'textTertiary'}
              numberOfLines={1}
              style={styles.label}
            >
              {segment.label}
            </AppText>
            {segment.count ? (
              <AppText variant={variant} color={isSelected ? 'brand' : 'textTertiary'}>
                {segment.count}
              </AppText>
            ) : null}
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.brand },
  label: { flexShrink: 1 },
});
