export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: number[]): number {
  return computeSum(values) / values.length;
}

/** Returns NaN for an empty list. */
export function computeQuantile(values: number[], fraction: number): number {
  return values.toSorted((a, b) => a - b)[Math.floor(fraction * values.length)] ?? NaN;
}

export function computeMedian(values: number[]): number {
  return computeQuantile(values, 1 / 2);
}
