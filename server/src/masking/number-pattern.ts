/** The hyphen and the characters that keyboards, fonts and OCR substitute for it. */
export const DASH = '[-‐‑‒–—―−－ㅡ一]';

export const MONTH_AND_DAY = String.raw`(?:0[1-9]|1[0-2])(?:0[1-9]|[12]\d|3[01])`;

/** A birth date as YYMMDD. */
export const BIRTH_DATE = String.raw`\d{2}${MONTH_AND_DAY}`;

/**
 * The seven digits that stay readable. Without a dash, a valid date and a seventh digit of 1 to 8
 * distinguish them from other 13-digit numbers. There is no checksum test: numbers issued since
 * October 2020 have none.
 */
export const READABLE_PREFIX = String.raw`(?:\d{6}\s*${DASH}\s*\d|${BIRTH_DATE}\s*[1-8])`;

/** A whole number inside a longer run. The models drop the spaces between it and the digits before or after it. */
export const EMBEDDED_NUMBER = String.raw`${BIRTH_DATE} ?${DASH}? ?[1-8]\d{6}`;

export function hasEmbeddedNumber(text: string): boolean {
  return new RegExp(EMBEDDED_NUMBER).test(text);
}

export const MASK_TEXT = '******';

/** The digit model sometimes reads a short run of digits as if it were upside down, with E, h and L for 3, 4 and 7. */
export const INVERTED_DIGITS = String.raw`(?<![A-Za-z\d])(?=\d*[EhL])[\dEhL]{6,7}(?![A-Za-z\d])`;
