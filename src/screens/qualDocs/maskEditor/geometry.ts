import type { Point, Size } from '@/utils/geometry';

// Two coordinate spaces: "canvas" is in points from the editor's top left corner, and "page" is in fractions of the
// page image. Boxes are kept in page space, so zooming never changes what they cover.

export type Rectangle = Point & Size;

export interface Zoom {
  /** 1 fits the whole page in the canvas. */
  scale: number;
  /** The page point that is at the canvas's centre. */
  center: Point;
}

export interface Viewport {
  canvas: Size;
  /** The page image's size in pixels. */
  page: Size;
  zoom: Zoom;
}

export const MIN_SCALE = 1;
export const MAX_SCALE = 8;
export const FITTED_ZOOM: Zoom = { scale: MIN_SCALE, center: { x: 0.5, y: 0.5 } };

/** Kept free around the page, so that a thumb can reach its edges. */
const PAGE_MARGIN = 16;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns where the page is drawn, in canvas space. */
export function getPageFrame({ canvas, page, zoom }: Viewport): Rectangle {
  const fittedPointsPerPixel = Math.min(
    (canvas.width - 2 * PAGE_MARGIN) / page.width,
    (canvas.height - 2 * PAGE_MARGIN) / page.height,
  );
  const width = page.width * fittedPointsPerPixel * zoom.scale;
  const height = page.height * fittedPointsPerPixel * zoom.scale;
  return { x: canvas.width / 2 - zoom.center.x * width, y: canvas.height / 2 - zoom.center.y * height, width, height };
}

/** The result is outside 0 to 1 for a point beside the page. */
export function convertToPagePoint(viewport: Viewport, canvasPoint: Point): Point {
  const frame = getPageFrame(viewport);
  return { x: (canvasPoint.x - frame.x) / frame.width, y: (canvasPoint.y - frame.y) / frame.height };
}

export function convertToCanvasRectangle(viewport: Viewport, box: Rectangle): Rectangle {
  const frame = getPageFrame(viewport);
  return {
    x: frame.x + box.x * frame.width,
    y: frame.y + box.y * frame.height,
    width: box.width * frame.width,
    height: box.height * frame.height,
  };
}

function clampCenter(center: number, canvasLength: number, frameLength: number): number {
  const halfVisibleFraction = Math.min(0.5, (canvasLength / 2 - PAGE_MARGIN) / frameLength);
  return clampValue(center, halfVisibleFraction, 1 - halfVisibleFraction);
}

/** Returns the zoom that puts `pagePoint` under `canvasPoint`, as far as the page stays in view. */
export function alignZoom(viewport: Viewport, scale: number, pagePoint: Point, canvasPoint: Point): Zoom {
  const { canvas } = viewport;
  const clampedScale = clampValue(scale, MIN_SCALE, MAX_SCALE);
  const { width, height } = getPageFrame({ ...viewport, zoom: { ...viewport.zoom, scale: clampedScale } });
  return {
    scale: clampedScale,
    center: {
      x: clampCenter(pagePoint.x - (canvasPoint.x - canvas.width / 2) / width, canvas.width, width),
      y: clampCenter(pagePoint.y - (canvasPoint.y - canvas.height / 2) / height, canvas.height, height),
    },
  };
}

/** Returns the part of the page between two opposite corners, in either order. */
export function spanBox(firstCorner: Point, secondCorner: Point): Rectangle {
  const left = clampValue(Math.min(firstCorner.x, secondCorner.x), 0, 1);
  const right = clampValue(Math.max(firstCorner.x, secondCorner.x), 0, 1);
  const top = clampValue(Math.min(firstCorner.y, secondCorner.y), 0, 1);
  const bottom = clampValue(Math.max(firstCorner.y, secondCorner.y), 0, 1);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** The box keeps its size and stops at the page's edge. */
export function moveBox(box: Rectangle, offset: Point): Rectangle {
  return {
    ...box,
    x: clampValue(box.x + offset.x, 0, 1 - box.width),
    y: clampValue(box.y + offset.y, 0, 1 - box.height),
  };
}

export function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}
