import { createContext } from 'react';
import type { Coordinate, MapRegion } from '@/adapters/map/types';

export interface Point {
  x: number;
  y: number;
}

/** What the map shows. `center` is in Mercator degrees, with y growing southwards; `scale` is pixels per degree. */
export interface Viewport {
  center: Point;
  scale: number;
  width: number;
  height: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
const MIN_SCALE = 30;
const MAX_SCALE = 100_000;

export const ViewportContext = createContext<Viewport>({ center: { x: 0, y: 0 }, scale: 1, width: 0, height: 0 });

export function projectCoordinate({ latitude, longitude }: Coordinate): Point {
  return { x: longitude, y: -Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE };
}

export function convertToPixel(coordinate: Coordinate, { center, scale, width, height }: Viewport): Point {
  const { x, y } = projectCoordinate(coordinate);
  return { x: (x - center.x) * scale + width / 2, y: (y - center.y) * scale + height / 2 };
}

export function convertToCoordinate(pixel: Point, { center, scale, width, height }: Viewport): Coordinate {
  const y = center.y + (pixel.y - height / 2) / scale;
  return {
    latitude: Math.atan(Math.sinh(-y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE,
    longitude: center.x + (pixel.x - width / 2) / scale,
  };
}

/** The largest scale at which all of `region` is visible, as on a phone's map. */
export function fitRegion(region: MapRegion, width: number, height: number): Viewport {
  const projectedHeight = region.latitudeDelta / Math.cos(region.latitude * RADIANS_PER_DEGREE);
  const scale = Math.min(width / region.longitudeDelta, height / projectedHeight, MAX_SCALE);
  return { center: projectCoordinate(region), scale, width, height };
}

export function getVisibleRegion(viewport: Viewport): MapRegion {
  const { width, height } = viewport;
  const northWest = convertToCoordinate({ x: 0, y: 0 }, viewport);
  const southEast = convertToCoordinate({ x: width, y: height }, viewport);
  return {
    ...convertToCoordinate({ x: width / 2, y: height / 2 }, viewport),
    latitudeDelta: northWest.latitude - southEast.latitude,
    longitudeDelta: southEast.longitude - northWest.longitude,
  };
}

export function panViewport(viewport: Viewport, offset: Point): Viewport {
  const { center, scale } = viewport;
  return { ...viewport, center: { x: center.x - offset.x / scale, y: center.y - offset.y / scale } };
}

/** Keeps the point under `pixel` where it is. */
export function zoomViewport(viewport: Viewport, factor: number, pixel: Point): Viewport {
  const zoomed = { ...viewport, scale: Math.min(MAX_SCALE, Math.max(MIN_SCALE, viewport.scale * factor)) };
  const movedPixel = convertToPixel(convertToCoordinate(pixel, viewport), zoomed);
  return panViewport(zoomed, { x: pixel.x - movedPixel.x, y: pixel.y - movedPixel.y });
}
