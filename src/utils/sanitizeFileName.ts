/** In code points. A file name has at most 255 bytes, and a code point takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;

/** Replaces the characters that a path or a URI reserves, and shortens a long name. Keeps the extension. */
export function sanitizeFileName(name: string): string {
  const safeName = name.normalize('NFC').replace(/[\\/:*?"<>|#%]/g, '-');
  const extension = /\.\w{1,5}$/.exec(safeName)?.[0] ?? '';
  const baseName = safeName.slice(0, safeName.length - extension.length);
  return [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('') + extension;
}
