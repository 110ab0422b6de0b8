import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RegionCount } from '@/components/catalog/regionCounts';
import { AppText } from '@/components/common/AppText';
import { colors, radii, sizes } from '@/constants/theme';
import { formatNumber } from '@/utils/numbers';
import type { Size } from './projection';

const LABEL_HEIGHT = 20;
const LABEL_OVERLAP = 10;
/** Upper estimates in points, for the fixed type sizes below. */
const CHARACTER_WIDTHS = { digit: 10, latin: 7, hangul: 11 };
const TEXT_PADDING = 14;

type MarkerContent = Pick<RegionCount, 'name' | 'count'>;

/** The layout needs sizes before anything is rendered, so markers ignore the system's font scale. */
export function getMarkerSize({ name, count }: MarkerContent): Size {
  const nameWidth = name.length * (/[가-힣]/.test(name) ? CHARACTER_WIDTHS.hangul : CHARACTER_WIDTHS.latin);
  const countWidth = formatNumber(count).length * CHARACTER_WIDTHS.digit;
  return {
    width: Math.max(sizes.touchTarget, nameWidth + TEXT_PADDING, countWidth + TEXT_PADDING),
    height: sizes.touchTarget + LABEL_HEIGHT - LABEL_OVERLAP,
  };
}

export function CountMarker({ name, count, selected }: MarkerContent & { selected: boolean }): ReactElement {
  return (
    <View style={[styles.marker, getMarkerSize({ name, count })]}>
      <View style={[styles.circle, count === 0 && styles.emptyCircle, selected && styles.selectedCircle]}>
        <AppText variant="strong" color="onBrand" allowFontScaling={false} numberOfLines={1}>
          {formatNumber(count)}
        </AppText>
      </View>
      <View style={[styles.label, selected && styles.selectedLabel]}>
        <AppText variant="counter" allowFontScaling={false} numberOfLines={1}>
          {name}
        </AppText>
      </View>
    </View>
  );
}

/** Stands for an area whose marker has no room at this zoom. */
export function DotMarker(): ReactElement {
  return <View style={styles.dot} />;
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  circle: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingHorizontal: 4,
    paddingBottom: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.brand,
  },
  emptyCircle: { backgroundColor: colors.textTertiary },
  selectedCircle: { backgroundColor: colors.inverse },
  label: {
    height: LABEL_HEIGHT,
    marginTop: -LABEL_OVERLAP,
    paddingHorizontal: 5,
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedLabel: { backgroundColor: colors.accent, borderColor: colors.accent },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.brand,
  },
});
