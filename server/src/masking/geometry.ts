export interface Point {
  x: number;
  y: number;
}

/** A rectangle in page pixels. `width` runs along `angle`, the reading direction in radians. */
export interface OrientedBox {
  center: Point;
  width: number;
  height: number;
  angle: number;
}

/** Converts an offset from the box's centre, along and across the reading direction, to page pixels. */
export function toPagePoint(box: OrientedBox, offset: Point): Point {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  return { x: box.center.x + offset.x * cos - offset.y * sin, y: box.center.y + offset.x * sin + offset.y * cos };
}

/** The inverse of `toPagePoint`. */
export function toBoxOffset(box: OrientedBox, point: Point): Point {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  const x = point.x - box.center.x;
  const y = point.y - box.center.y;
  return { x: x * cos + y * sin, y: y * cos - x * sin };
}

export function containsPoint(box: OrientedBox, point: Point): boolean {
  const offset = toBoxOffset(box, point);
  return Math.abs(offset.x) <= box.width / 2 && Math.abs(offset.y) <= box.height / 2;
}

/** Returns the part of `box` between two offsets from its centre along the reading direction. */
export function sliceBox(box: OrientedBox, startOffset: number, endOffset: number): OrientedBox {
  const center = toPagePoint(box, { x: (startOffset + endOffset) / 2, y: 0 });
  return { ...box, center, width: endOffset - startOffset };
}

/** Moves `box` by `origin` and then enlarges it. `scale.x` and `scale.y` may differ only by rounding. */
export function scaleBox(box: OrientedBox, scale: Point, origin: Point = { x: 0, y: 0 }): OrientedBox {
  const center = { x: (origin.x + box.center.x) * scale.x, y: (origin.y + box.center.y) * scale.y };
  return { center, width: box.width * scale.x, height: box.height * scale.x, angle: box.angle };
}

/** Returns the same rectangle, read from its other end. */
export function reverseBox(box: OrientedBox): OrientedBox {
  return { ...box, angle: box.angle + Math.PI };
}

export function getCorners(box: OrientedBox): Point[] {
  const x = box.width / 2;
  const y = box.height / 2;
  return [
    { x: -x, y: -y },
    { x, y: -y },
    { x, y },
    { x: -x, y },
  ].map((offset) => toPagePoint(box, offset));
}
