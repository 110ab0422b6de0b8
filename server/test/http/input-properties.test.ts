import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bizRegNoSchema,
  createLineSchema,
  createParagraphSchema,
  createWonSchema,
  emailSchema,
  phoneSchema,
} from '../../src/http/input-schemas.js';

const FULL_WIDTH_OFFSET = 0xfee0;

const lineSchema = createLineSchema(1000);
const paragraphSchema = createParagraphSchema(1000);
const anyText = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    fc.constantFrom(
      '\u0000',
      '\ud800',
      '\udc00',
      '\t',
      '\r',
      '\n',
      ' ',
      '\u3000',
      'ᄒ',
      'ᅡ',
      'ᆫ',
      '900101-',
      '1234567',
    ),
  ),
});

function assertProperty<Value>(arbitrary: fc.Arbitrary<Value>, check: (value: Value) => void) {
  fc.assert(fc.property(arbitrary, check), { seed: 20270520, numRuns: 300 });
}

function createDigits(length: number) {
  return fc.string({ unit: fc.constantFrom(...'0123456789'), minLength: length, maxLength: length });
}

function convertToFullWidth(text: string) {
  return text.replaceAll(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET));
}

/** Joins the groups with one of `separators`, in either width, with or without stray spaces. */
function createSpellings(groups: fc.Arbitrary<string[]>, separators = ['', '-', ' ', ' - ']) {
  return fc
    .tuple(groups, fc.constantFrom(...separators), fc.boolean(), fc.constantFrom('', ' '))
    .map(([parts, separator, isFullWidth, padding]) => {
      const text = padding + parts.join(separator) + padding;
      return { parts, text: isFullWidth ? convertToFullWidth(text) : text };
    });
}

test('every spelling of a mobile number gives its national digits', () => {
  const groups = fc.tuple(
    fc.constantFrom('010', '+8210'),
    fc.integer({ min: 2000, max: 4999 }).map(String),
    createDigits(4),
  );
  assertProperty(createSpellings(groups), ({ parts, text }) => {
    expect(phoneSchema.parse(text)).toBe(`010${parts[1]}${parts[2]}`);
  });
});

test('every spelling of a business registration number gives its ten digits', () => {
  assertProperty(createSpellings(fc.tuple(createDigits(3), createDigits(2), createDigits(5))), ({ parts, text }) => {
    expect(bizRegNoSchema.parse(text)).toBe(parts.join(''));
  });
});

test('every spelling of an amount gives its number', () => {
  const groups = fc.integer({ min: 1, max: 100_000_000 }).map((amount) => amount.toLocaleString('en').split(','));
  assertProperty(createSpellings(groups, ['', ',', ' ']), ({ parts, text }) => {
    expect(createWonSchema(1).parse(text)).toBe(Number(parts.join('')));
  });
});

test('an e-mail address is the same in any letter case', () => {
  assertProperty(fc.mixedCase(fc.constant('minjun.kim@sejin.example')), (text) => {
    expect(emailSchema.parse(text)).toBe('minjun.kim@sejin.example');
  });
});

test('every spelling of a resident number in a note is masked', () => {
  const serialDigits = fc.tuple(fc.integer({ min: 1, max: 8 }), createDigits(6)).map((parts) => parts.join(''));
  assertProperty(createSpellings(fc.tuple(fc.constant('900101'), serialDigits)), ({ text }) => {
    expect(paragraphSchema.parse(`주민번호${text}입니다`)).toMatch(/\d\*{6} ?입니다$/);
  });
});

test('normalising text a second time changes nothing', () => {
  assertProperty(fc.tuple(fc.constantFrom(lineSchema, paragraphSchema), anyText), ([schema, text]) => {
    expect(schema.parse(schema.parse(text))).toBe(schema.parse(text));
  });
});

test('composed and decomposed text give the same line', () => {
  assertProperty(anyText, (text) => {
    expect(lineSchema.parse(text.normalize('NFD'))).toBe(lineSchema.parse(text.normalize('NFC')));
  });
});

test('normalised text has no NUL or lone surrogate, which PostgreSQL refuses', () => {
  assertProperty(anyText, (text) => {
    expect(paragraphSchema.parse(text)).not.toMatch(/[\0\p{Cs}]/u);
  });
});
