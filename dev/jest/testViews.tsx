import { useImperativeHandle, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ViewfinderProps } from '@/adapters/camera/types';
import type { DateTimePickerProps } from '@/adapters/dateTimePicker/types';
import type { MapMarkerProps, MapViewProps } from '@/adapters/map/types';
import type { PdfViewProps } from '@/adapters/pdf/types';
import type { LocalFile } from '@/adapters/types';

// Tests find these views by testID and raise their events: fireEvent(view, 'confirm', '2027-06-01').

export const TEST_PHOTO: LocalFile = { uri: 'file:///cache/photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' };

export function TestViewfinder({ ref }: ViewfinderProps): ReactElement {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => TEST_PHOTO }));
  return <View testID="viewfinder" />;
}

export function TestDateTimePicker({ isVisible }: DateTimePickerProps): ReactElement | null {
  return isVisible ? <View testID="date-time-picker" /> : null;
}

export function TestMapView({ accessibilityLabel, children }: MapViewProps): ReactElement {
  return (
    <View testID="map" accessibilityLabel={accessibilityLabel}>
      {children}
    </View>
  );
}

export function TestMarker({ accessibilityLabel, onPress, children }: MapMarkerProps): ReactElement {
  return (
    <Pressable accessibilityRole="button" accessibilityLabel={accessibilityLabel} onPress={onPress}>
      {children}
    </Pressable>
  );
}

export function TestPdfView({ uri, accessibilityLabel }: PdfViewProps): ReactElement {
  return <View testID="pdf-view" nativeID={uri} accessibilityLabel={accessibilityLabel} />;
}
