import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Coordinate, MapRegion } from '@/adapters/map/types';
import { useAdapters } from '@/adapters/registry';
import { AppText } from '@/components/common/AppText';
import { colors, radii, shadows, spacing } from '@/constants/theme';
import { MapUnavailableView } from './MapUnavailableView';

interface PinMapProps {
  region: MapRegion;
  pin: Coordinate | undefined;
  onPress: (coordinate: Coordinate) => void;
}

export function PinMap({ region, pin, onPress }: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const { isAvailable, MapView, Marker } = useAdapters().map;
  if (!isAvailable) return <MapUnavailableView message={t('common.location.mapUnavailableMessage')} />;
  return (
    <View style={styles.frame}>
      <MapView
        region={region}
        accessibilityLabel={t('common.location.map')}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      >
        {pin && (
          <Marker coordinate={pin} anchor="bottom" accessibilityLabel={t('common.location.pin')}>
            <Svg width={36} height={46} viewBox="0 0 36 46">
              <Path
                d="M18 2a16 16 0 0 1 16 16c0 11-16 26-16 26S2 29 2 18A16 16 0 0 1 18 2z"
                fill={colors.brand}
                stroke={colors.surface}
                strokeWidth={2.5}
              />
              <Circle cx={18} cy={18} r={6} fill={colors.surface} />
            </Svg>
          </Marker>
        )}
      </MapView>
      <View style={styles.hint}>
        <AppText variant="caption">{t('common.location.mapHint')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 220,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.fill,
    alignItems: 'center',
  },
  hint: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    ...shadows.card,
  },
});
