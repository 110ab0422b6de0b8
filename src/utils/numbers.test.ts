import { formatBizRegNo, formatPhoneNumber, formatWon, formatWonInput, parseTonnage, parseWon } from './numbers';

test.each([
  [1_400_000, '₩1,400,000', '1,400,000원'],
  [-30_000, '-₩30,000', '-30,000원'],
])('formats %d won in both languages', (amount, english, korean) => {
  expect(formatWon(amount, 'en')).toBe(english);
  expect(formatWon(amount, 'ko')).toBe(korean);
});

test.each([
  ['750000', '750,000'],
  ['７５００００', '750,000'],
  ['075,00', '7,500'],
  ['', ''],
])('groups the typed amount "%s" as "%s"', (text, expected) => {
  expect(formatWonInput(text)).toBe(expected);
});

test('reads no amount from empty text', () => {
  expect(parseWon('')).toBeUndefined();
});

test.each([
  ['01055500142', '010-5550-0142'],
  ['+82 10 5550 0142', '010-5550-0142'],
  ['025551234', '02-555-1234'],
  ['0315551234', '031-555-1234'],
  ['15881234', '1588-1234'],
  ['12345', '12345'],
])('formats the phone number %s as %s', (phoneNumber, expected) => {
  expect(formatPhoneNumber(phoneNumber)).toBe(expected);
});

test('formats a business registration number', () => {
  expect(formatBizRegNo('1234567890')).toBe('123-45-67890');
});

test.each([
  ['4.5', 4.5],
  ['4,5 t', 4.5],
  ['25톤', 25],
  ['1,000', undefined],
  ['large', undefined],
])('reads the tonnage "%s" as %s', (text, expected) => {
  expect(parseTonnage(text)).toBe(expected);
});
