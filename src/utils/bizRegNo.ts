import { extractDigits } from './numbers';

const WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5];

/** True for a ten-digit business registration number whose last digit does not match the others. */
export function hasWrongCheckDigit(bizRegNo: string): boolean {
  const digits = Array.from(extractDigits(bizRegNo), Number);
  if (digits.length !== WEIGHTS.length + 1) return false;
  const [ninthDigit = 0, checkDigit = 0] = digits.slice(-2);
  const weightedSum = WEIGHTS.reduce((sum, weight, index) => sum + weight * (digits[index] ?? 0), 0);
  return (weightedSum + Math.floor((ninthDigit * 5) / 10) + checkDigit) % 10 !== 0;
}
