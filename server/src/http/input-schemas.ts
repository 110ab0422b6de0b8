import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import type { DateRange } from '../domain/calendar.js';
import { isDistrictCode, isProvinceCode } from '../domain/regions.js';
import { maskResidentNumbers } from '../masking/mask-text.js';

// Schemas that accept input as people type it. A message such as 'invalidPhone' is the field's error code.

const MAX_TONNAGE = 2000;
const MAX_WON = 100_000_000;

/** Format characters are invisible, so one inside a resident number would defeat its mask. U+200D stays inside emoji. */
const INVISIBLE_CHARACTERS = /(?!\n|\u200d\p{Extended_Pictographic})[\p{Cc}\p{Cf}\p{Cs}]/gu;

/** Composes Hangul, narrows full-width digits, drops invisible characters, and masks resident numbers. */
function normalizeText(text: string): string {
  const printableText = text
    .replaceAll('\t', ' ')
    .replaceAll(INVISIBLE_CHARACTERS, '')
    .replaceAll(/[０-９]/g, (digit) => digit.normalize('NFKC'))
    .normalize('NFC');
  return maskResidentNumbers(printableText).trim();
}

/** Converts full-width characters and removes all white space. */
export function compactText(text: string): string {
  return text.normalize('NFKC').replaceAll(/[\s\p{C}]/gu, '');
}

/** For a number or a code that people group with spaces or dashes. */
export function removeSeparators(text: string): string {
  return compactText(text).replaceAll(/\p{Pd}/gu, '');
}

/** One line of text, such as a name. It may be empty unless the caller adds `.min(1)`. */
export function createLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => normalizeText(text).replaceAll(/\s+/g, ' '))
    .max(maxLength);
}

/** Text with line breaks, such as a note. It may be empty unless the caller adds `.min(1)`. */
export function createParagraphSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeText).max(maxLength);
}

/** An optional form field: absent, `null` and blank all give `null`. */
export function allowBlank<Output>(schema: z.ZodType<Output>): z.ZodType<Output | null> {
  const convertBlankToNull = (value: unknown): unknown => (typeof value === 'string' && !value.trim() ? null : value);
  return z.preprocess(convertBlankToNull, schema.nullable()).default(null);
}

/** Returns the national digits (`01012345678`), or `undefined` if `text` is not a Korean phone number. */
export function parsePhone(text: string): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(compactText(text), { defaultCountry: 'KR', extract: false });
  if (phoneNumber?.country !== 'KR' || !phoneNumber.isValid()) return undefined;
  return phoneNumber.formatNational().replaceAll('-', '');
}

export const phoneSchema = z
  .string()
  .overwrite((text) => parsePhone(text) ?? text)
  .refine((text) => parsePhone(text) !== undefined, 'invalidPhone');

export const emailSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').trim().toLowerCase())
  .max(254)
  .regex(z.regexes.email, 'invalidEmail');

export const bizRegNoSchema = z
  .string()
  .overwrite(removeSeparators)
  .regex(/^\d{10}$/, 'invalidBizRegNo');

/** A JSON number, or typed text from which `ignoredPattern` is removed. */
function createTypedNumberSchema(ignoredPattern: RegExp, numberSchema: z.ZodNumber): z.ZodType<number> {
  const parseNumber = (value: string | number): string | number => {
    const digits = compactText(String(value)).replaceAll(ignoredPattern, '');
    return /^-?\d+(\.\d+)?$/.test(digits) ? Number(digits) : digits;
  };
  return z.union([z.number(), z.string()]).transform(parseNumber).pipe(numberSchema);
}

/** Integer won: `750000`, `"750,000"`, `"₩750,000"` or `"750,000원"`. */
export function createWonSchema(minimum: number): z.ZodType<number> {
  return createTypedNumberSchema(/^₩|,|원$/g, z.number().int().min(minimum).max(MAX_WON));
}

/** A capacity (`14`, `"14 t"` or `"3.5톤"`) as its tonnage. */
export const capacitySchema = createTypedNumberSchema(
  /(t|tons?|톤)$/gi,
  z.number('invalidCapacity').min(0.1).max(MAX_TONNAGE),
);

export const latitudeSchema = createTypedNumberSchema(
  /°$/g,
  z.number().min(33, 'outsideKorea').max(38.7, 'outsideKorea'),
);
export const longitudeSchema = createTypedNumberSchema(
  /°$/g,
  z.number().min(124.5, 'outsideKorea').max(132, 'outsideKorea'),
);

export const provinceCodeSchema = z.string().refine(isProvinceCode);
export const districtCodeSchema = z.string().refine(isDistrictCode);

export const dateSchema = z.iso.date().refine((date) => date >= '1950' && date < '2200');
export const monthSchema = z.string().regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/);

/** `08:00-17:00`. An end before the start is a night shift. */
export const workHoursSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d-([01]\d|2[0-3]):[0-5]\d$/);

export const reasonSchema = createParagraphSchema(500).min(1);

/** For `.check()` on an object with `startDate` and `endDate`. */
export const dateOrderCheck = z.refine<Partial<DateRange>>(
  ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
  { path: ['endDate'], error: 'endBeforeStart' },
);

export const dailyRateSchema = createWonSchema(10_000);
