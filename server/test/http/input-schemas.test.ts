import { expect, test } from 'vitest';
import { z } from 'zod';
import {
  allowBlank,
  bizRegNoSchema,
  capacitySchema,
  createLineSchema,
  createParagraphSchema,
  createWonSchema,
  dateOrderCheck,
  dateSchema,
  emailSchema,
  latitudeSchema,
  phoneSchema,
} from '../../src/http/input-schemas.js';
import { parseInput } from '../../src/http/validation.js';

test.each(['010-1234-5678', '01012345678', '+82 10 1234 5678', ' ０１０ 1234 5678 '])(
  'phone %s is normalised',
  (text) => {
    expect(phoneSchema.parse(text)).toBe('01012345678');
  },
);

test.each([750_000, '750,000', '₩750,000', '750000원', '７５０，０００'])('amount %s is normalised', (value) => {
  expect(createWonSchema(1).parse(value)).toBe(750_000);
});

test.each([3.5, '3.5', '3.5 t', '3.5톤', '3.5 Ton'])('capacity %s is normalised', (value) => {
  expect(capacitySchema.parse(value)).toBe(3.5);
});

test('an e-mail address is trimmed and lower-cased', () => {
  expect(emailSchema.parse(' Kim@Sejin.Example ')).toBe('kim@sejin.example');
});

test('a business registration number loses its hyphens', () => {
  expect(bizRegNoSchema.parse('123-45-67890')).toBe('1234567890');
});

test('a line is composed and loses stray spaces and control characters', () => {
  expect(createLineSchema(20).parse(' 세진\u0000  건설 '.normalize('NFD'))).toBe('세진 건설');
});

test('a resident number in a note is masked', () => {
  expect(createParagraphSchema(100).parse('기사 900101-1234567\n확인')).toBe('기사 900101-1******\n확인');
});

test.each([
  ['zero-width space', '\u200b'],
  ['zero-width joiner', '\u200d'],
  ['soft hyphen', '\u00ad'],
  ['direction mark', '\u202d'],
])('a resident number that was pasted with a %s is masked', (_name, character) => {
  expect(createParagraphSchema(100).parse(`900101-${character}1234567`)).toBe('900101-1******');
});

test('a joined emoji stays joined', () => {
  expect(createLineSchema(20).parse('👷‍♀️')).toBe('👷‍♀️');
});

test.each([undefined, null, '', '  '])('optional value %j gives null', (value) => {
  expect(z.object({ phone: allowBlank(phoneSchema) }).parse({ phone: value })).toEqual({ phone: null });
});

test.each([
  ['   ', { code: 'required' }, createLineSchema(5).min(1)],
  ['여섯글자입력', { code: 'tooLong', limit: 5 }, createLineSchema(5)],
  ['010-12', { code: 'invalidPhone' }, phoneSchema],
  ['kim@', { code: 'invalidEmail' }, emailSchema],
  ['', { code: 'required' }, createWonSchema(1)],
  ['칠십만', { code: 'invalid' }, createWonSchema(1)],
  ['large', { code: 'invalidCapacity' }, capacitySchema],
  ['127.1', { code: 'outsideKorea' }, latitudeSchema],
  ['2027-02-30', { code: 'invalid' }, dateSchema],
])('%j gives the field error %j', (value, expectedError, schema) => {
  expect(() => parseInput(z.object({ value: schema }), { value })).toThrow(
    expect.objectContaining({ options: { errors: [{ field: 'value', ...expectedError }] } }),
  );
});

test('an end date before the start date is an error of the end date', () => {
  const schema = z.object({ startDate: dateSchema, endDate: dateSchema }).check(dateOrderCheck);

  expect(() => parseInput(schema, { startDate: '2027-06-02', endDate: '2027-06-01' })).toThrow(
    expect.objectContaining({ options: { errors: [{ field: 'endDate', code: 'endBeforeStart' }] } }),
  );
});
