import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '@/adapters/registry';
import type { RegionCount } from '@/components/catalog/regionCounts';
import type { RegionSelection } from '@/services/catalogService';
import type { Size } from '@/utils/geometry';
import { CountMarker, DotMarker } from './CountMarker';
import { getCamera, positionMarkers } from './mapLayout';
import { getVisibleRegion } from './projection';
import { useUnitCountLabel } from './useUnitCountLabel';

/** The zoom is rounded to this step, so that the small drift of a pan does not move the markers. */
const ZOOM_STEP = 0.1;

interface CountMapProps {
  size: Size;
  /** How much of the map's lower part the open drawer hides. */
  coveredHeight: number;
  areas: RegionCount[];
  selection: RegionSelection;
  onSelect: (selection: RegionSelection) => void;
}

export function CountMap({ size, coveredHeight, areas, selection, onSelect }: CountMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView, Marker } = useAdapters().map;
  const getUnitCountLabel = useUnitCountLabel();
  const { region, district } = selection;
  const selectedArea = areas.find(({ code }) => code === district);
  const focus = selectedArea && coveredHeight > 0 ? { coordinate: selectedArea, coveredHeight } : undefined;
  const camera = getCamera(region, size, focus);

  // The user's pinch applies until the selection moves the camera to another scale.
  const [pinch, setPinch] = useState({ cameraScale: camera.scale, zoom: 1 });
  const scale = camera.scale * (pinch.cameraScale === camera.scale ? pinch.zoom : 1);

  const markers = useMemo(() => {
    // The selected district goes first, so that it always has room for its marker.
    const orderedAreas = [...areas].sort(
      (first, second) => Number(second.code === district) - Number(first.code === district),
    );
    return positionMarkers(orderedAreas, region, size, scale);
  }, [areas, region, district, size, scale]);
  const areasWithoutMarker = areas.filter((area) => !markers.some(({ code }) => code === area.code));

  function getMarkerLabel({ name, count }: RegionCount): string {
    return t('home.map.marker', { region: name, units: getUnitCountLabel(count) });
  }

  return (
    <MapView
      region={getVisibleRegion(camera, size)}
      accessibilityLabel={t('home.map.title')}
      onRegionChange={({ longitudeDelta }) => {
        const stepCount = Math.round(size.width / longitudeDelta / camera.scale / ZOOM_STEP);
        setPinch({ cameraScale: camera.scale, zoom: Math.max(stepCount, 1) * ZOOM_STEP });
      }}
      style={StyleSheet.absoluteFill}
    >
      {areasWithoutMarker.map((area) => (
        <Marker
          key={`dot-${area.code}`}
          coordinate={{ latitude: area.latitude, longitude: area.longitude }}
          accessibilityLabel={getMarkerLabel(area)}
          onPress={() => onSelect(area.selection)}
        >
          <DotMarker />
        </Marker>
      ))}
      {markers.map((marker) => (
        <Marker
          key={marker.code}
          coordinate={marker.coordinate}
          accessibilityLabel={getMarkerLabel(marker)}
          onPress={() => onSelect(marker.selection)}
        >
          <CountMarker name={marker.name} count={marker.count} selected={marker.code === district} />
        </Marker>
      ))}
    </MapView>
  );
}
