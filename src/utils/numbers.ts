import type { Language } from '@/i18n/i18n';

function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Full-width digits, which some Korean keyboards produce, count as digits. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export function formatNumber(value: number): string {
  return String(value).replace(/\d+/, groupDigits);
}

export function formatWon(amount: number, language: Language): string {
  if (language === 'ko') return `${formatNumber(amount)}원`;
  return `${amount < 0 ? '-' : ''}₩${formatNumber(Math.abs(amount))}`;
}

/** The text of an amount field: its digits in groups of three, without leading zeros. */
export function formatWonInput(text: string): string {
  return groupDigits(extractDigits(text).replace(/^0+(?=\d)/, ''));
}

/** Returns undefined when `text` has no digits. */
export function parseWon(text: string): number | undefined {
  const digits = extractDigits(text);
  return digits ? Number(digits) : undefined;
}

export function formatTonnage(tonnage: number, language: Language): string {
  return language === 'ko' ? `${tonnage}톤` : `${tonnage} t`;
}

/** Returns `phoneNumber` unchanged when it is not a Korean number. */
export function formatPhoneNumber(phoneNumber: string): string {
  const digits = extractDigits(phoneNumber.replace(/^\+82[\s-]*0?/, '0'));
  const groups = /^(02|050\d|0\d\d)(\d{3,4})(\d{4})$/.exec(digits) ?? /^(1\d{3})(\d{4})$/.exec(digits);
  return groups ? groups.slice(1).join('-') : phoneNumber;
}

export function formatBizRegNo(bizRegNo: string): string {
  return extractDigits(bizRegNo).replace(/^(\d{3})(\d{2})(\d{5})$/, '$1-$2-$3');
}

/** Reads "4.5", "4,5", "4.5 t" or "4.5톤". Returns undefined for anything else. */
export function parseTonnage(text: string): number | undefined {
  const digits = /^(\d+(?:[.,]\d{1,2})?)\s*(?:t|톤)?$/i.exec(text.normalize('NFKC').trim())?.[1];
  return digits === undefined ? undefined : Number(digits.replace(',', '.'));
}

/** A dash stands for a count that has not loaded. */
export function formatCount(count: number | undefined): string {
  return count === undefined ? '–' : formatNumber(count);
}
