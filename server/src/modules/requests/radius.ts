export const DEFAULT_RADIUS_KM = 30;
/** Longer than any distance within Korea, so that every unit can be reached. */
export const MAX_RADIUS_KM = 1000;

const RADIUS_STEPS_KM = [30, 50, 70, 100, 150, 200, 300, 500];
const PROPOSED_STEP_COUNT = 3;
const ROUNDING_KM = 10;

export function listWiderRadii(radiusKm: number): number[] {
  return RADIUS_STEPS_KM.filter((stepKm) => stepKm > radiusKm).slice(0, PROPOSED_STEP_COUNT);
}

/** Returns `radiusKm`, or the next multiple of 10 km that reaches `distanceKm`. */
export function widenRadiusToReach(radiusKm: number, distanceKm: number): number {
  return distanceKm <= radiusKm ? radiusKm : Math.ceil(distanceKm / ROUNDING_KM) * ROUNDING_KM;
}
