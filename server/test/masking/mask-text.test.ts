import { expect, test } from 'vitest';
import { maskResidentNumbers } from '../../src/masking/mask-text.js';

test.each([
  ['주민번호900101-1234567입니다', '주민번호900101-1******입니다'],
  ['900101-5234567', '900101-5******'],
  ['9001011234567', '9001011******'],
  ['900101 - 1234567', '900101 - 1******'],
  ['900101–1234567, 850312 2098761', '900101–1******, 850312 2******'],
])('masks the last six digits of %s', (text, expected) => {
  expect(maskResidentNumbers(text)).toBe(expected);
});

test.each(['010-1234-5678', '123-45-67890', '11-23-456789-01', '8809912345678', '90010112345678'])(
  'leaves %s readable',
  (text) => {
    expect(maskResidentNumbers(text)).toBe(text);
  },
);
