import { unescape } from 'node:querystring';

const MAX_BASE_NAME_LENGTH = 80;
const EXTENSION = /\.(jpe?g|png|webp|hei[cf]|tiff?|pdf)$/i;
const UNSAFE_CHARACTERS = /[\p{C}\\/:*?"<>|]/gu;
/** Looser than the rule for typed text, because file names separate the halves with `_` or `.` as well. */
const RESIDENT_NUMBER = /(\d{6}\D{0,3}\d)\d{6}(?!\d)/g;

/** React Native percent-encodes names and iOS decomposes their Hangul; every spelling gives the same result. */
export function createStoredName(uploadedName: string, fallbackName: string, contentType: string): string {
  const baseName = unescape(uploadedName)
    .normalize('NFKC')
    .replace(EXTENSION, '')
    .replaceAll(UNSAFE_CHARACTERS, '')
    .replaceAll(RESIDENT_NUMBER, '$1xxxxxx')
    .replace(/^[.\s]+/, '');
  const shortName = [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  return `${shortName || fallbackName}.${contentType === 'application/pdf' ? 'pdf' : 'jpg'}`;
}
