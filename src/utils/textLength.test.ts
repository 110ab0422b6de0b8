import { countCharacters } from './textLength';

test.each([
  ['a decomposed Hangul syllable as one', '세진'.normalize('NFD'), 2],
  ['a surrogate pair as one', '𠮷🚜', 2],
  ['no surrounding white space', ' 세진\n', 2],
  ['no invisible character', '세\u200b진\ufeff', 2],
  ['the joiner inside an emoji', '👷\u200d♀', 3],
  ['a run of white space in a line as one', '세진 \t 건설', 5],
])('counts %s', (_description, text, expectedCount) => {
  expect(countCharacters(text, { isMultiline: false })).toBe(expectedCount);
});

test('counts every inner space and line feed of multiline text', () => {
  expect(countCharacters('세진  \n\n건설', { isMultiline: true })).toBe(8);
});
