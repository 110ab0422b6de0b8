import { containsPoint, sliceBox, toPagePoint, type OrientedBox } from '../geometry.js';
import { computeMedian } from '../statistics.js';

export interface Glyph {
  character: string;
  confidence: number;
  /** From the centre of the line's box, in page pixels along the reading direction. */
  offset: number;
}

export interface TextLine {
  box: OrientedBox;
  /** One for each character of `text`. */
  glyphs: Glyph[];
  text: string;
  /** The distance between the centres of adjacent digits, in page pixels. */
  digitPitch: number;
}

export interface LineMatch {
  line: TextLine;
  text: string;
  glyphs: Glyph[];
}

const TYPICAL_PITCH_TO_HEIGHT_RATIO = 0.48;
const MAX_PITCH_TO_HEIGHT_RATIO = 0.9;
const MIN_GAP_IN_PITCHES = 1.75;

export function isDigit(glyph: Glyph): boolean {
  return /\d/.test(glyph.character);
}

export function isConfidentDigit(glyph: Glyph): boolean {
  return isDigit(glyph) && glyph.confidence >= 0.95;
}

function estimateDigitPitch(box: OrientedBox, glyphs: Glyph[]): number {
  // Spanning two digits halves the error of positions that are rounded to a time step.
  const pitches = glyphs.flatMap((glyph, index) => {
    const triple = glyphs.slice(index, index + 3);
    return triple[2] && triple.every(isDigit) ? [(triple[2].offset - glyph.offset) / 2] : [];
  });
  if (pitches.length < 2) return TYPICAL_PITCH_TO_HEIGHT_RATIO * box.height;
  return Math.min(computeMedian(pitches), MAX_PITCH_TO_HEIGHT_RATIO * box.height);
}

/** Marks each wide gap with a space. Skipped Hangul would otherwise join the digits around it. */
export function createTextLine(box: OrientedBox, recognizedGlyphs: Glyph[]): TextLine {
  const visibleGlyphs = recognizedGlyphs.filter(({ character }) => character !== ' ');
  const digitPitch = estimateDigitPitch(box, visibleGlyphs);
  const glyphs = visibleGlyphs.flatMap((glyph, index) => {
    const gap = glyph.offset - (visibleGlyphs[index - 1] ?? glyph).offset;
    const space = { character: ' ', confidence: 1, offset: glyph.offset - gap / 2 };
    return gap > MIN_GAP_IN_PITCHES * digitPitch ? [space, glyph] : [glyph];
  });
  return { box, glyphs, digitPitch, text: glyphs.map(({ character }) => character).join('') };
}

/** Leaves out the glyphs that lie outside `box`. */
export function sliceLine(line: TextLine, box: OrientedBox): TextLine {
  const isInside = ({ offset }: Glyph): boolean => containsPoint(box, toPagePoint(line.box, { x: offset, y: 0 }));
  return createTextLine(line.box, line.glyphs.filter(isInside));
}

/** `pattern` needs the global flag. */
export function matchLine(line: TextLine, pattern: RegExp): LineMatch[] {
  return [...line.text.matchAll(pattern)].map(({ 0: text, index }) => ({
    line,
    text,
    glyphs: line.glyphs.slice(index, index + text.length),
  }));
}

export function getMatchBox({ line, glyphs }: LineMatch): OrientedBox {
  const offsets = glyphs.map(({ offset }) => offset);
  return sliceBox(line.box, Math.min(...offsets) - line.digitPitch / 2, Math.max(...offsets) + line.digitPitch / 2);
}

export function countConfidentDigits(line: TextLine): number {
  return line.glyphs.filter(isConfidentDigit).length;
}

export function countConfidentLetters(glyphs: Glyph[]): number {
  return glyphs.filter(({ character, confidence }) => /[A-Za-z]/.test(character) && confidence >= 0.75).length;
}
