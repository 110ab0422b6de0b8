import type { Point, Size } from '@/utils/geometry';

/** A marker's centre and size, in screen points from the centre of the layout area. */
export type Box = Point & Size;

const GAP = 3;
const MAX_ITERATION_COUNT = 400;
/** Each push overshoots slightly, so that the iteration ends instead of approaching the gap forever. */
const OVERSHOOT = 1;
/** Pushes start small, so that no box jumps past its neighbours, and grow by this many points to resolve a deadlock. */
const PUSH_GROWTH_PER_ITERATION = 0.25;

function getOverlap(first: Box, second: Box): Point {
  return {
    x: (first.width + second.width) / 2 + GAP - Math.abs(first.x - second.x),
    y: (first.height + second.height) / 2 + GAP - Math.abs(first.y - second.y),
  };
}

export function areOverlapping(first: Box, second: Box): boolean {
  const overlap = getOverlap(first, second);
  return overlap.x > 0 && overlap.y > 0;
}

/** Moves both boxes along the line between their centres, which keeps their compass direction from each other. */
function pushApart(first: Box, second: Box, maxPush: number): void {
  const overlap = getOverlap(first, second);
  const angle = Math.atan2(second.y - first.y, second.x - first.x);
  const distance = Math.min(overlap.x / 2, overlap.y / 2, maxPush) + OVERSHOOT;
  first.x -= Math.cos(angle) * distance;
  first.y -= Math.sin(angle) * distance;
  second.x += Math.cos(angle) * distance;
  second.y += Math.sin(angle) * distance;
}

function clampToArea(box: Box, area: Size): void {
  const maxX = (area.width - box.width) / 2;
  const maxY = (area.height - box.height) / 2;
  box.x = Math.max(-maxX, Math.min(maxX, box.x));
  box.y = Math.max(-maxY, Math.min(maxY, box.y));
}

/** Returns moved copies of `boxes` that do not overlap, or undefined if that breaks the `area` or `maxShift` limit. */
function separateBoxes<Marker extends Box>(boxes: Marker[], area: Size, maxShift: number): Marker[] | undefined {
  const movedBoxes = boxes.map((box) => ({ ...box, origin: box }));
  const pairs = movedBoxes.flatMap((first, index) => movedBoxes.slice(index + 1).map((second) => ({ first, second })));
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    movedBoxes.forEach((box) => clampToArea(box, area));
    if (movedBoxes.some(({ x, y, origin }) => Math.hypot(x - origin.x, y - origin.y) > maxShift)) return undefined;
    let isSeparated = true;
    for (const { first, second } of pairs) {
      if (!areOverlapping(first, second)) continue;
      pushApart(first, second, iteration * PUSH_GROWTH_PER_ITERATION);
      isSeparated = false;
    }
    if (isSeparated) return movedBoxes;
  }
  return undefined;
}

/**
 * Takes `boxes` in order, and leaves out each one that would need some box to move more than `maxShift` points or
 * leave `area`.
 */
export function layOutMarkers<Marker extends Box>(boxes: Marker[], area: Size, maxShift: number): Marker[] {
  const completeLayout = separateBoxes(boxes, area, maxShift);
  if (completeLayout) return completeLayout;

  let acceptedBoxes: Marker[] = [];
  let layout: Marker[] = [];
  for (const box of boxes) {
    const candidates = [...acceptedBoxes, box];
    const movedBoxes = separateBoxes(candidates, area, maxShift);
    if (movedBoxes) {
      acceptedBoxes = candidates;
      layout = movedBoxes;
    }
  }
  return layout;
}
