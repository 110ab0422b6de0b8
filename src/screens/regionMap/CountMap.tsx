import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '@/adapters/registry';
import type { RegionCount } from '@/components/catalog/regionCounts';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import type { RegionSelection } from '@/services/catalogService';
import type { Size } from '@/utils/geometry';
import { CountMarker } from './CountMarker';
import { getCamera, positionMarkers } from './mapLayout';
import type { Cluster } from './markerClusters';
import { getVisibleRegion } from './projection';
import { RegionRows } from './RegionRows';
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

  const markers = useMemo(
    () => positionMarkers(areas, { region, district }, size, scale),
    [areas, region, district, size, scale],
  );

  // `areas` is not cleared with `isOpen`, so that the sheet keeps its rows while it closes.
  const [clusterSheet, setClusterSheet] = useState<{ isOpen: boolean; areas: RegionCount[] }>({
    isOpen: false,
    areas: [],
  });

  function closeClusterSheet(): void {
    setClusterSheet({ ...clusterSheet, isOpen: false });
  }

  function openMarker(marker: Cluster): void {
    const largestFirst = [...marker.areas].sort((first, second) => second.count - first.count);
    if (largestFirst.length > 1) setClusterSheet({ isOpen: true, areas: largestFirst });
    else onSelect(marker.areas[0].selection);
  }

  function getMarkerLabel(marker: Cluster): string {
    const names = marker.areas.map(({ name }) => name).join(', ');
    return t('home.map.marker', { region: names, units: getUnitCountLabel(marker.count) });
  }

  return (
    <>
      <MapView
        region={getVisibleRegion(camera, size)}
        accessibilityLabel={t('home.map.title')}
        onRegionChange={({ longitudeDelta }) => {
          const stepCount = Math.round(size.width / longitudeDelta / camera.scale / ZOOM_STEP);
          setPinch({ cameraScale: camera.scale, zoom: Math.max(stepCount, 1) * ZOOM_STEP });
        }}
        style={StyleSheet.absoluteFill}
      >
        {markers.map((marker) => (
          <Marker
            key={marker.code}
            coordinate={marker.coordinate}
            accessibilityLabel={getMarkerLabel(marker)}
            onPress={() => openMarker(marker)}
          >
            <CountMarker name={marker.name} count={marker.count} selected={marker.code === district} />
          </Marker>
        ))}
      </MapView>
      <ModalSheet visible={clusterSheet.isOpen} onClose={closeClusterSheet} title={t('home.map.chooseArea')}>
        <RegionRows
          areas={clusterSheet.areas}
          onSelect={(areaSelection) => {
            closeClusterSheet();
            onSelect(areaSelection);
          }}
        />
      </ModalSheet>
    </>
  );
}
