import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Coordinate {
  latitude: number;
  longitude: number;
}

/** A centre, and the span in degrees that must be visible around it. */
export interface MapRegion extends Coordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapViewProps {
  /** The map moves here whenever these numbers change. The user can pan and zoom in between. */
  region: MapRegion;
  style?: StyleProp<ViewStyle>;
  accessibilityLabel?: string;
  /** `Marker` elements. */
  children?: ReactNode;
  /** A press on the map itself, not on a marker. */
  onPress?(coordinate: Coordinate): void;
  /** The visible region, after a pan or zoom ends. */
  onRegionChange?(region: MapRegion): void;
}

export interface MapMarkerProps {
  coordinate: Coordinate;
  /** The part of `children` that sits on `coordinate`. Default: `center`. */
  anchor?: 'center' | 'bottom';
  accessibilityLabel?: string;
  /** Android draws them to a bitmap, so they receive no touches: use `onPress`. */
  children: ReactNode;
  onPress?(): void;
}

export interface MapAdapter {
  /** False in an Android build without a Google Maps key, where rendering `MapView` would crash. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
}
