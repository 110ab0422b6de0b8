import { hasWrongCheckDigit } from './bizRegNo';

test.each([
  ['123-45-67891', false],
  ['220-81-62517', false],
  ['123-45-67890', true],
  ['１２３４５６７８９０', true],
  ['123-45', false],
])('hasWrongCheckDigit(%s) is %s', (bizRegNo, expected) => {
  expect(hasWrongCheckDigit(bizRegNo)).toBe(expected);
});
