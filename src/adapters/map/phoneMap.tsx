import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Marker, type MapPressEvent } from 'react-native-maps';
import type { MapAdapter, MapMarkerProps, MapViewProps } from './types';

const ANIMATION_DURATION_MS = 350;

function PhoneMapView({ region, onPress, onRegionChange, ...props }: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  // The library's own `region` prop would undo the user's panning.
  useEffect(() => {
    if (!isReady) return;
    mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta }, ANIMATION_DURATION_MS);
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') onPress?.(nativeEvent.coordinate);
  }

  return (
    <MapView
      {...props}
      ref={mapRef}
      initialRegion={region}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      // Google Maps reports a press on a labelled building here instead of in onPress.
      onPoiClick={({ nativeEvent }) => onPress?.(nativeEvent.coordinate)}
      onRegionChangeComplete={(visibleRegion) => onRegionChange?.(visibleRegion)}
    />
  );
}

function PhoneMarker({
  coordinate,
  anchor = 'center',
  accessibilityLabel,
  children,
  onPress,
}: MapMarkerProps): ReactElement {
  const [height, setHeight] = useState(0);

  // Google Maps reads `anchor`; Apple Maps reads `centerOffset`.
  return (
    <Marker
      coordinate={coordinate}
      anchor={{ x: 0.5, y: anchor === 'bottom' ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: anchor === 'bottom' ? -height / 2 : 0 }}
      accessibilityLabel={accessibilityLabel}
      stopPropagation
      onPress={() => onPress?.()}
    >
      <View collapsable={false} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {children}
      </View>
    </Marker>
  );
}

export function createPhoneMap(hasGoogleMapsKey: boolean): MapAdapter {
  // iOS uses Apple Maps, which needs no key.
  return { isAvailable: Platform.OS === 'ios' || hasGoogleMapsKey, MapView: PhoneMapView, Marker: PhoneMarker };
}
