/** Control and format characters, other than the line feed and the U+200D that joins emoji. */
const INVISIBLE_CHARACTERS = /(?!\n|\u200d\p{Extended_Pictographic})[\p{Cc}\p{Cf}\p{Cs}]/gu;

/**
 * Counts the code points that remain after the server's normalisation (`server/src/http/input-schemas.ts`), which also
 * collapses white space unless `isMultiline`.
 */
export function countCharacters(text: string, { isMultiline }: { isMultiline: boolean }): number {
  const normalizedText = text.replace(/\t/g, ' ').replace(INVISIBLE_CHARACTERS, '').normalize('NFC').trim();
  return [...(isMultiline ? normalizedText : normalizedText.replace(/\s+/g, ' '))].length;
}
