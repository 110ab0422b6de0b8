import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, iconSizes, sizes, spacing } from '@/constants/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';

/** Draws each tab from its `title`, `tabBarIcon` and `tabBarBadge` options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'textTertiary';

        function selectTab(): void {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
        }

        return (
          <AppPressable
            key={route.key}
            role="tab"
            aria-label={options.title}
            aria-selected={isSelected}
            aria-valuetext={options.tabBarBadge?.toString()}
            onPress={selectTab}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            {options.tabBarIcon?.({ focused: isSelected, color: colors[color], size: iconSizes.large })}
            <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
              {options.title}
            </AppText>
            {options.tabBarBadge ? (
              <View style={styles.badge}>
                <CountBadge count={options.tabBarBadge} />
              </View>
            ) : null}
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  tab: { flex: 1, height: sizes.button, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.xs },
  indicator: { position: 'absolute', top: -1, width: 36, height: 3, borderRadius: 2, backgroundColor: colors.brand },
  label: { fontFamily: fonts.semiBold },
  badge: { position: 'absolute', top: spacing.xs, left: '50%', marginLeft: spacing.sm },
});
