import { addCalendarDays, clampDate, countDays, formatDate, formatDateRange, formatDateTime } from './dates';

test('shows an instant in Seoul time, past midnight there', () => {
  expect(formatDateTime('2027-06-07T15:30:00Z', 'en')).toBe('8 Jun 00:30');
});

test.each([
  ['weekday', 'Mon 14 Jun', '6월 14일 (월)'],
  ['long', '14 Jun 2027', '2027년 6월 14일'],
  ['month', 'June 2027', '2027년 6월'],
] as const)('formats a date in the %s style', (style, english, korean) => {
  expect(formatDate('2027-06-14', 'en', style)).toBe(english);
  expect(formatDate('2027-06-14', 'ko', style)).toBe(korean);
});

test.each([
  ['2027-06-14', '14 Jun', '6월 14일'],
  ['2027-06-18', '14–18 Jun', '6월 14일~18일'],
  ['2027-07-02', '14 Jun – 2 Jul', '6월 14일~7월 2일'],
  ['2028-06-18', '14 Jun 2027 – 18 Jun 2028', '2027년 6월 14일~2028년 6월 18일'],
])('formats the range from 2027-06-14 to %s', (endDate, english, korean) => {
  expect(formatDateRange('2027-06-14', endDate, 'en')).toBe(english);
  expect(formatDateRange('2027-06-14', endDate, 'ko')).toBe(korean);
});

test('counts both ends of a range', () => {
  expect(countDays('2027-06-14', '2027-06-18')).toBe(5);
});

test('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each([
  ['2027-05-31', '2027-06-01'],
  ['2027-06-15', '2027-06-15'],
  ['2027-07-01', '2027-06-30'],
])('clamps %s to June as %s', (date, expected) => {
  expect(clampDate(date, '2027-06-01', '2027-06-30')).toBe(expected);
});
