import type { Coordinate, MapRegion } from '@/adapters/map/types';
import type { Point, Size } from '@/utils/geometry';

// Web Mercator, as on Apple's and Google's maps. One projected unit is one degree of longitude, and y points south.

/** The projected point at the centre of the map, and the zoom in screen points per projected unit. */
export interface Camera {
  center: Point;
  scale: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectCoordinate({ latitude, longitude }: Coordinate): Point {
  return { x: longitude, y: -Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE };
}

export function unprojectPoint({ x, y }: Point): Coordinate {
  return { latitude: Math.atan(Math.sinh(-y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE, longitude: x };
}

export function getVisibleRegion({ center, scale }: Camera, { width, height }: Size): MapRegion {
  const north = unprojectPoint({ x: center.x, y: center.y - height / scale / 2 }).latitude;
  const south = unprojectPoint({ x: center.x, y: center.y + height / scale / 2 }).latitude;
  return {
    latitude: (north + south) / 2,
    longitude: center.x,
    latitudeDelta: north - south,
    longitudeDelta: width / scale,
  };
}

/** Returns the camera with the largest scale, up to `maxScale`, that shows all of `coordinates` within `size`. */
export function fitCamera(coordinates: Coordinate[], size: Size, maxScale: number): Camera {
  const points = coordinates.map(projectCoordinate);
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  return {
    center: { x: (left + right) / 2, y: (top + bottom) / 2 },
    scale: Math.min(size.width / (right - left), size.height / (bottom - top), maxScale),
  };
}
