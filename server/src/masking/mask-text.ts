import { MASK_TEXT, READABLE_PREFIX } from './number-pattern.js';

const RESIDENT_NUMBER = new RegExp(String.raw`(?<!\d)(${READABLE_PREFIX})\d{6}(?!\d)`, 'g');

/** Replaces the last six digits of each resident registration number in `text` with asterisks. */
export function maskResidentNumbers(text: string): string {
  return text.replace(RESIDENT_NUMBER, `$1${MASK_TEXT}`);
}
