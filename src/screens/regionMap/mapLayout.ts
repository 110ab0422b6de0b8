import type { Coordinate } from '@/adapters/map/types';
import type { RegionCount } from '@/components/catalog/regionCounts';
import type { Size } from '@/utils/geometry';
import { findProvince, PROVINCES } from '@/utils/regions';
import { layOutMarkers, type Box } from './markerLayout';
import { getMarkerSize } from './markerSize';
import { fitCamera, projectCoordinate, unprojectPoint, type Camera } from './projection';

/** The strip at the map's right edge that the filter toolbar covers. */
const TOOLBAR_WIDTH = 72;
const EDGE_MARGIN = 6;
/** Room for half a marker on each side of the outermost label points. */
const FIT_MARGIN = { width: 76, height: 110 };
const MAX_SCALE = 1400;
/** Every province gets a marker. A district's marker stays within this many points of its true position, or is a dot. */
const MAX_DISTRICT_SHIFT = 26;
/** How much closer the camera moves to a focused district. */
const FOCUS_ZOOM = 2;
/** Ongjin and Ulleung lie so far offshore that fitting them would shrink the rest of their provinces to a few markers. */
const REMOTE_DISTRICT_CODES = ['28720', '47940'];

export type PositionedMarker = RegionCount & Box & { coordinate: Coordinate };

function getMarkerArea({ width, height }: Size): Size {
  return { width: width - TOOLBAR_WIDTH - EDGE_MARGIN, height: height - 2 * EDGE_MARGIN };
}

/** Fits the country, or one province, into the part of the map that the toolbar leaves free. */
function fitMarkerArea(provinceCode: string | undefined, mapSize: Size): Camera {
  const areas = findProvince(provinceCode)?.districts ?? PROVINCES;
  const { width, height } = getMarkerArea(mapSize);
  return fitCamera(
    areas
      .filter(({ code }) => !REMOTE_DISTRICT_CODES.includes(code))
      .map(({ lat, lng }) => ({ latitude: lat, longitude: lng })),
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
 * Positions markers for `areas`, in order of priority, so that none overlap at the camera's `scale`. Zooming in makes
 * room for more of them. The result does not depend on panning, so markers stay still under the finger.
 */
export function positionMarkers(
  areas: RegionCount[],
  provinceCode: string | undefined,
  mapSize: Size,
  scale: number,
): PositionedMarker[] {
  const { center, scale: fittedScale } = fitMarkerArea(provinceCode, mapSize);
  const zoom = scale / fittedScale;
  const { width, height } = getMarkerArea(mapSize);
  const boxes = areas.map((area) => {
    const { x, y } = projectCoordinate(area);
    return { ...area, ...getMarkerSize(area), x: (x - center.x) * scale, y: (y - center.y) * scale };
  });
  const maxShift = provinceCode ? MAX_DISTRICT_SHIFT : Infinity;
  return layOutMarkers(boxes, { width: width * zoom, height: height * zoom }, maxShift).map((box) => ({
    ...box,
    coordinate: unprojectPoint({ x: center.x + box.x / scale, y: center.y + box.y / scale }),
  }));
}
