import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { colors, radii, sizes } from '@/constants/theme';
import { formatNumber } from '@/utils/numbers';
import { getMarkerSize, LABEL_HEIGHT, LABEL_OVERLAP, type MarkerContent } from './markerSize';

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
});
