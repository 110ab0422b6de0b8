import { FONTS } from './fonts.js';
import type { Alignment } from './form.js';
import type { Pdf } from './page.js';

export interface TextStyle {
  weight: keyof typeof FONTS;
  size: number;
  color: string;
}

interface TextBox {
  x: number;
  y: number;
  width: number;
  alignment: Alignment;
}

const LINE_HEIGHT_RATIO = 1.45;
/** The distance from the middle of a Hangul syllable to the baseline, relative to the font size. */
const BASELINE_OFFSET_RATIO = 0.37;
const INVISIBLE_OR_EMOJI = /[\p{C}\p{Emoji_Modifier}\p{Extended_Pictographic}\p{M}\p{Regional_Indicator}]/u;
const REPLACEMENT_CHARACTER = '□';

export function getLineHeight({ size }: Pick<TextStyle, 'size'>): number {
  return size * LINE_HEIGHT_RATIO;
}

/** Each word keeps its trailing space, as in pdfkit, so that measuring and drawing share shaped words. */
function splitWords(text: string): string[] {
  return text.split(/(?<= )/);
}

function measureText(text: string, { weight, size }: TextStyle): number {
  const font = FONTS[weight];
  const width = splitWords(text).reduce((total, word) => total + font.layout(word).advanceWidth, 0);
  return (width * size) / font.unitsPerEm;
}

/** Drops emoji and control characters that the font lacks, and marks any other unsupported character. */
function replaceUnsupportedCharacters(text: string): string {
  return text.normalize('NFC').replace(/[^ -~가-힣]/gu, (character) => {
    if (/\s/.test(character)) return ' ';
    if (FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) return character;
    return INVISIBLE_OR_EMOJI.test(character) ? '' : REPLACEMENT_CHARACTER;
  });
}

function wrapParagraph(paragraph: string, style: TextStyle, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const word of splitWords(paragraph)) {
    const segments = measureText(word.trimEnd(), style) > maxWidth ? [...word] : [word];
    for (const segment of segments) {
      if (line !== '' && lineWidth + measureText(segment.trimEnd(), style) > maxWidth) {
        lines.push(line.trimEnd());
        line = '';
        lineWidth = 0;
      }
      line += segment;
      lineWidth += measureText(segment, style);
    }
  }
  return [...lines, line.trimEnd()];
}

/** Breaks between words, and inside a word only when it is wider than `maxWidth`. Returns at least one line. */
export function wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
  return text
    .split(/\r\n?|\n/)
    .flatMap((paragraph) => wrapParagraph(replaceUnsupportedCharacters(paragraph), style, maxWidth));
}

const ALIGNMENT_RATIOS: Record<Alignment, number> = { left: 0, center: 0.5, right: 1 };

/** Draws lines from `wrapText` downwards from the top of `box`, and returns the y coordinate below them. */
export function drawLines(pdf: Pdf, lines: string[], style: TextStyle, box: TextBox): number {
  const lineHeight = getLineHeight(style);
  pdf.font(FONTS[style.weight], style.size).fillColor(style.color);
  lines.forEach((line, lineIndex) => {
    const x = box.x + (box.width - measureText(line, style)) * ALIGNMENT_RATIOS[box.alignment];
    const baselineY = box.y + (lineIndex + 0.5) * lineHeight + style.size * BASELINE_OFFSET_RATIO;
    pdf.text(line, x, baselineY, { lineBreak: false, baseline: 'alphabetic' });
  });
  return box.y + lines.length * lineHeight;
}

/** Wraps and draws text that does not continue on another page. Returns the y coordinate below it. */
export function drawText(pdf: Pdf, text: string, style: TextStyle, box: TextBox): number {
  return drawLines(pdf, wrapText(text, style, box.width), style, box);
}
