import { isExists } from 'date-fns';

export interface DocumentDate {
  /** YYYY-MM-DD. */
  date: string;
  /** Whether the text around it marks it as the end of a period. */
  isPeriodEnd: boolean;
}

const DATE = /(20[0-4]\d)(?:\D{1,3}(\d{1,2})\D{1,3}(\d{1,2})|\D{0,3}(\d{2})\D{0,3}(\d{2}))/g;
/** More digits after a date, unless they are a time or the year of a second date. */
const IDENTIFIER_TAIL = /^(?![0-2]\d:|-?20[23]\d)-?\d/;
const PERIOD_MARKER = /~|까지|기간|만료|유효/;

export function findDates(recognizedText: string): DocumentDate[] {
  // Tesseract reads a sans-serif 1 as a bracket.
  const text = recognizedText.replaceAll(']', '1');
  return [...text.matchAll(DATE)].flatMap((match, matchIndex) => {
    const year = match[1] ?? '';
    const month = match[2] ?? match[4] ?? '';
    const day = match[3] ?? match[5] ?? '';
    const isPartOfIdentifier = IDENTIFIER_TAIL.test(text.slice(match.index + match[0].length));
    if (isPartOfIdentifier || !isExists(Number(year), Number(month) - 1, Number(day))) return [];
    const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    return [{ date, isPeriodEnd: matchIndex > 0 || PERIOD_MARKER.test(text) }];
  });
}

/** The latest date that ends a period or lies ahead. Any other date is one of issue or inspection. */
export function suggestExpiryDate(dates: DocumentDate[], today: string): string | null {
  const candidates = dates.filter(({ date, isPeriodEnd }) => isPeriodEnd || date > today).map(({ date }) => date);
  return candidates.sort().at(-1) ?? null;
}
