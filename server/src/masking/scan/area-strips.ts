import { getCorners, toBoxOffset, toPagePoint, type OrientedBox } from '../geometry.js';

// These are measured in line heights.
const STRIP_STEP = 0.4;
const STRIP_MARGIN = 1.5;
const MIN_LINE_WIDTH = 3;
const MAX_SEAL_WIDTH = 12;

const MIN_LINE_ASPECT_RATIO = 1.5;
/** In radians. The angle of a small area is less exact than this. */
const MIN_CROSSING_ANGLE = 0.25;

/** Covers `area` with overlapping boxes of one line's height that run along `angle`. */
function listStripsAlong(area: OrientedBox, angle: number, lineHeight: number): OrientedBox[] {
  const axes = { ...area, angle };
  const corners = getCorners(area).map((corner) => toBoxOffset(axes, corner));
  const width = 2 * (Math.max(...corners.map(({ x }) => x)) + STRIP_MARGIN * lineHeight);
  const height = 2 * Math.max(...corners.map(({ y }) => y));
  const step = STRIP_STEP * lineHeight;
  const stripCount = Math.max(1, Math.round((height - lineHeight) / step) + 1);
  return Array.from({ length: stripCount }, (_, index) => {
    const center = toPagePoint(axes, { x: 0, y: (index - (stripCount - 1) / 2) * step });
    return { center, width, height: lineHeight, angle };
  });
}

export function crossesText(area: OrientedBox, textAngle: number): boolean {
  return Math.abs(Math.sin(area.angle - textAngle)) > Math.sin(MIN_CROSSING_ANGLE);
}

function listAngles(area: OrientedBox, textAngle: number, lineHeight: number): number[] {
  const ownAngles = [area.angle, area.angle + Math.PI];
  // At any other angle, the strips of a long area would cover much of the page.
  if (area.width > MAX_SEAL_WIDTH * lineHeight)
    return ownAngles.filter((angle) => crossesText(area, textAngle) || Math.cos(angle - textAngle) > 0);
  const isLine = area.width >= Math.max(MIN_LINE_ASPECT_RATIO * area.height, MIN_LINE_WIDTH * lineHeight);
  return isLine && crossesText(area, textAngle) ? [textAngle, ...ownAngles] : [textAngle];
}

/** The boxes in which to look for text in `area`: along the page's text, and both ways along a line that crosses it. */
export function listStrips(area: OrientedBox, textAngle: number, lineHeight: number): OrientedBox[] {
  return listAngles(area, textAngle, lineHeight).flatMap((angle) => listStripsAlong(area, angle, lineHeight));
}
