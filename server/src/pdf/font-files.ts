import { access } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

function resolveFontFile(relativePath: string): string {
  return fileURLToPath(import.meta.resolve(`@expo-google-fonts/noto-sans-kr/${relativePath}`));
}

/** Noto Sans KR has all 11,172 Hangul syllables and the Hanja that names use. */
export const FONT_FILES = {
  regular: resolveFontFile('400Regular/NotoSansKR_400Regular.ttf'),
  bold: resolveFontFile('700Bold/NotoSansKR_700Bold.ttf'),
};

/** Rejects with the path of a missing font. Call it at start-up, since threads read the fonts only on first use. */
export async function checkPdfFonts(): Promise<void> {
  await Promise.all(Object.values(FONT_FILES).map((fontFile) => access(fontFile)));
}
