import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { SheetHandle } from '@/components/overlay/SheetHandle';
import { useVerticalSwipe } from '@/components/overlay/useVerticalSwipe';
import { colors, durations, radii, shadows, spacing } from '@/constants/theme';

const TIMING = { duration: durations.sheet, easing: Easing.out(Easing.cubic) };

interface EquipmentListDrawerProps {
  regionName: string;
  unitCountLabel: string;
  hint: string;
  collapsedHeight: number;
  expandedHeight: number;
  isExpanded: boolean;
  onToggle: (isExpanded: boolean) => void;
  /** Rendered only while expanded. */
  children: ReactNode;
}

export function EquipmentListDrawer({
  regionName,
  unitCountLabel,
  hint,
  collapsedHeight,
  expandedHeight,
  isExpanded,
  onToggle,
  children,
}: EquipmentListDrawerProps): ReactElement {
  const { t } = useTranslation();
  const swipeProps = useVerticalSwipe((direction) => onToggle(direction === 'up'));
  const offset = isExpanded ? 0 : expandedHeight - collapsedHeight;
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: withTiming(offset, TIMING) }] }), [offset]);
  return (
    <Animated.View style={[styles.drawer, { height: expandedHeight }, slideStyle]}>
      <View {...swipeProps}>
        <SheetHandle />
        <View style={styles.header}>
          <View style={styles.texts}>
            <AppText role="heading" variant="heading" numberOfLines={1}>
              {`${regionName} `}
              <AppText variant="heading" color="brand">
                {unitCountLabel}
              </AppText>
            </AppText>
            {!isExpanded && (
              <AppText variant="note" color="textSecondary" numberOfLines={1}>
                {hint}
              </AppText>
            )}
          </View>
          <IconButton
            variant="filled"
            icon={isExpanded ? ChevronDown : ChevronUp}
            label={t(isExpanded ? 'home.map.hideList' : 'home.map.showList')}
            onPress={() => onToggle(!isExpanded)}
          />
        </View>
      </View>
      {isExpanded && children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  drawer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
