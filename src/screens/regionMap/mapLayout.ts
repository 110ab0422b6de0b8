import type { Coordinate } from '@/adapters/map/types';
import type { RegionCount } from '@/components/catalog/regionCounts';
import type { RegionSelection } from '@/services/catalogService';
import type { Size } from '@/utils/geometry';
import { findProvince, PROVINCES } from '@/utils/regions';
import { createCluster, mergeIntoNearest, type Cluster } from './markerClusters';
import { layOutMarkers, type Box } from './markerLayout';
import { getMarkerSize } from './markerSize';
import { fitCamera, projectCoordinate, unprojectPoint, type Camera } from './projection';

/** The strip at the map's right edge that the filter toolbar covers. */
const TOOLBAR_WIDTH = 72;
const EDGE_MARGIN = 6;
/** The drawer covers this much of the map's lower edge. */
const VERTICAL_MARGIN = 12;
/** Space for half a marker on each side of the outermost label points. */
const FIT_MARGIN = { width: 76, height: 64 };
const MAX_SCALE = 1400;
/** Every province gets a marker. A district's marker stays within this many points of its true position. */
const MAX_DISTRICT_SHIFT = 26;
/** How much closer the camera moves to a focused district. */
const FOCUS_ZOOM = 2;
/** Ongjin and Ulleung lie so far offshore that fitting them would shrink the rest of their provinces to a few markers. */
const REMOTE_DISTRICT_CODES = ['28720', '47940'];

export type PositionedMarker = Cluster & Box & { coordinate: Coordinate };

function isRemote({ code }: { code: string }): boolean {
  return REMOTE_DISTRICT_CODES.includes(code);
}

function getMarkerArea({ width, height }: Size): Size {
  return { width: width - TOOLBAR_WIDTH - EDGE_MARGIN, height: height - 2 * VERTICAL_MARGIN };
}

/** Fits the country, or one province, into the part of the map that the toolbar leaves free. */
function fitMarkerArea(provinceCode: string | undefined, mapSize: Size): Camera {
  const areas = findProvince(provinceCode)?.districts ?? PROVINCES;
  const { width, height } = getMarkerArea(mapSize);
  return fitCamera(
    areas.filter((area) => !isRemote(area)).map(({ lat, lng }) => ({ latitude: lat, longitude: lng })),
    { width: width - FIT_MARGIN.width, height: height - FIT_MARGIN.height },
    MAX_SCALE,
  );
}

/** Shows the country or a province. `focus` is centred instead, in the part above `coveredHeight`. */
export function getCamera(
  provinceCode: string | undefined,
  mapSize: Size,
  focus?: { coordinate: Coordinate; coveredHeight: number },
): Camera {
  const fittedCamera = fitMarkerArea(provinceCode, mapSize);
  const { x, y } = focus ? projectCoordinate(focus.coordinate) : fittedCamera.center;
  const scale = fittedCamera.scale * (focus ? FOCUS_ZOOM : 1);
  const offset = { x: (TOOLBAR_WIDTH - EDGE_MARGIN) / 2, y: (focus?.coveredHeight ?? 0) / 2 };
  return { center: { x: x + offset.x / scale, y: y + offset.y / scale }, scale };
}

/**
 * Positions markers for `areas`, in order of priority, so that none overlap at the camera's `scale`. An area that does
 * not fit at this `scale` is merged into the nearest marker. The selected `district` is never merged. The result does
 * not depend on the camera's centre, so panning does not move the markers.
 */
export function positionMarkers(
  areas: RegionCount[],
  { region, district }: RegionSelection,
  mapSize: Size,
  scale: number,
): PositionedMarker[] {
  const { center, scale: fittedScale } = fitMarkerArea(region, mapSize);
  const zoom = scale / fittedScale;
  const { width, height } = getMarkerArea(mapSize);
  const layoutArea = { width: width * zoom, height: height * zoom };
  const maxShift = region ? MAX_DISTRICT_SHIFT : Infinity;

  function createBox(cluster: Cluster): Cluster & Box {
    const { x, y } = projectCoordinate(cluster);
    return { ...cluster, ...getMarkerSize(cluster), x: (x - center.x) * scale, y: (y - center.y) * scale };
  }

  /** Merging widens a marker, so the merged clusters are laid out again. */
  function layOutClusters(clusters: Cluster[]): (Cluster & Box)[] {
    const boxes = layOutMarkers(clusters.map(createBox), layoutArea, maxShift);
    if (boxes.length === clusters.length) return boxes;
    const selectedClusters = clusters.filter(({ code }) => code === district);
    const otherClusters = clusters.filter(({ code }) => code !== district);
    const positionedClusters = otherClusters.filter(({ code }) => boxes.some((box) => box.code === code));
    const unpositionedAreas = otherClusters
      .filter((cluster) => !positionedClusters.includes(cluster))
      .flatMap((cluster) => cluster.areas);
    if (positionedClusters.length === 0 || unpositionedAreas.length === 0) return clusters.map(createBox);
    return layOutClusters([...selectedClusters, ...mergeIntoNearest(positionedClusters, unpositionedAreas)]);
  }

  // The selected district goes first, so that its marker is always positioned. All provinces fit, and a fixed
  // order keeps their positions when a filter changes their counts.
  const clusters = areas
    .map((area) => createCluster(area))
    .sort((first, second) =>
      region
        ? Number(second.code === district) - Number(first.code === district)
        : Number(first.code) - Number(second.code),
    );
  const mainlandBoxes = layOutClusters(clusters.filter((cluster) => !isRemote(cluster)));
  return [...mainlandBoxes, ...clusters.filter(isRemote).map(createBox)].map((box) => ({
    ...box,
    coordinate: unprojectPoint({ x: center.x + box.x / scale, y: center.y + box.y / scale }),
  }));
}
