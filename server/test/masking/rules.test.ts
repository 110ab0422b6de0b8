import { describe, expect, it } from 'vitest';
import { assessScans } from '../../src/masking/assess-scans.js';
import { sliceBox } from '../../src/masking/geometry.js';
import { createTextLine } from '../../src/masking/ocr/text-line.js';
import { findDates, suggestExpiryDate } from '../../src/masking/rules/dates.js';
import { findFragments } from '../../src/masking/rules/fragments.js';
import { findLabelsWithoutNumber, isNumberLabel } from '../../src/masking/rules/labels.js';
import { findNumbers } from '../../src/masking/rules/numbers.js';
import { isSingleCardWithNumber } from '../../src/masking/rules/single-card.js';

const PITCH = 10;
const TODAY = '2027-05-20';

function createLine(text: string) {
  const box = { center: { x: 0, y: 0 }, width: text.length * PITCH, height: 20, angle: 0 };
  const glyphs = [...text].map((character, index) => ({
    character,
    confidence: 1,
    offset: (index + 0.5) * PITCH - box.width / 2,
  }));
  return createTextLine(box, glyphs);
}

describe('a line of digits', () => {
  it.each(['900101-1234567', '900101 - 5234567', '9001011234567', '110111-1234567'])('%s gets a mask', (text) => {
    expect(findNumbers(createLine(text))).toMatchObject([{ mask: { width: expect.closeTo(6.4 * PITCH, 0) } }]);
  });

  it('gets no mask when a digit and the glyph after the number are both doubtful', () => {
    const line = createLine('900101-1234567}');
    line.glyphs[7].confidence = 0.4;
    line.glyphs[14].confidence = 0.2;
    expect(findNumbers(line)).toEqual([]);
  });

  it('900101-1****** is a number that needs no mask', () => {
    expect(findNumbers(createLine('900101-1******'))).toMatchObject([{ mask: null }]);
  });

  it.each([
    '1-1234567',
    '1234567',
    '900101-',
    '1011234567',
    '01041234567',
    '900101-123-4567',
    'NO9001011234567',
    '19-3374 121',
    'ELE8599',
    'NO1234567',
    '2001 - 0 0413',
    '0101-123456',
    'Z80405-66B2539',
    '9O0101-123 4567',
    '2026.03.049001011234567',
  ])('%s is a fragment', (text) => {
    expect(findFragments({ line: createLine(text), korean: null })).not.toEqual([]);
  });

  it.each([
    '010-1234-5678',
    '123-45-67890',
    '11-23-456789-01',
    '609322-01-218213',
    '2026-23461296',
    'VCEC263EK18131277',
    'EC140DL',
    '18790kg',
    '2027 06 28',
    '2027/11/0516:00',
    '210mm×297mm[ 120g/m]',
    '1588-1234',
    '201907-137745',
    '26-KR05-V7-42849',
    '1533-870145',
  ])('%s is neither a number nor a fragment', (text) => {
    const line = createLine(text);
    expect([...findNumbers(line), ...findFragments({ line, korean: null })]).toEqual([]);
  });
});

describe('doubtful letters', () => {
  it.each(['TQ1011683275', 'KJ160-75312'])('do not make %s a serial', (text) => {
    const line = createLine(text);
    line.glyphs[0].confidence = line.glyphs[1].confidence = 0.5;
    expect(findFragments({ line, korean: null })).not.toEqual([]);
  });
});

describe('a Korean reading', () => {
  function findFragmentsIn(text: string, koreanText: string) {
    const line = createLine(text);
    return findFragments({ line, korean: { box: line.box, text: koreanText, confidence: 0.9 } });
  }

  it('explains a street number that joins a block number', () => {
    expect(findFragmentsIn('143118 206', '다온대로143118동206호')).toEqual([]);
  });

  it('does not explain digits by the dates beside them', () => {
    expect(findFragmentsIn('2026.01.01~2027.01.01  1234567', '2026.01.01~2027.01.01')).not.toEqual([]);
  });

  it('does not explain digits outside its crop', () => {
    const line = createLine(`${' '.repeat(20)}1234567`);
    const korean = { box: sliceBox(line.box, -line.box.width / 2, 0), text: '소유자', confidence: 0.9 };
    expect(findFragments({ line, korean })).not.toEqual([]);
  });

  it('shows a number that the digit model skipped amid Latin letters', () => {
    expect(findFragmentsIn('NAME', '900101-1234567')).not.toEqual([]);
  });
});

it('a page with a line much wider than its number is not a single card', () => {
  expect(isSingleCardWithNumber([createLine('900101-1234567'), createLine('가'.repeat(70))])).toBe(false);
});

it.each([
  ['주민등록번호', true],
  ['주민(법인)등록번호', true],
  ['민들록번호', true],
  ['외국인등록번호', true],
  ['사업자등록번호', false],
  ['등록번호', false],
  ['주민등록증', false],
])('isNumberLabel(%s) is %s', (text, expected) => {
  expect(isNumberLabel(text)).toBe(expected);
});

it('a heading that is centred above a left-aligned number has its number', () => {
  const [number] = findNumbers(createLine('900101-1234567'));
  const heading = { center: { x: 9 * PITCH, y: -40 }, width: 10 * PITCH, height: 20, angle: 0 };
  expect(findLabelsWithoutNumber([heading], [number], [])).toEqual([]);
});

it.each([
  ['2025년3월2일~2026년3월1일', '2026-03-01'],
  ['2027.12.14.~2028.12.14.24:00까지', '2028-12-14'],
  ['2028/11/0516:00', '2028-11-05'],
  ['2029.8.7.', '2029-08-07'],
  ['발급일2026.01.04', null],
  ['2028-0101-1234', null],
  ['2028.02.30까지', null],
])('the expiry date suggested for %s is %s', (text, expected) => {
  expect(suggestExpiryDate(findDates(text), TODAY)).toBe(expected);
});

describe('the assessment', () => {
  const cleanScan = {
    numbers: [],
    unresolvedCount: 0,
    lineCount: 20,
    confidentDigitCount: 40,
    isLegible: true,
    dates: [],
  };

  it('names the page whose scan failed', () => {
    expect(assessScans([cleanScan, null], 'insurance', TODAY)).toMatchObject({
      maskStatus: 'needsReview',
      reviewPageIndexes: [1],
    });
  });

  it('sends a licence without a number to review', () => {
    expect(assessScans([cleanScan], 'license', TODAY).maskStatus).toBe('needsReview');
  });

  it('allows no statement about a document whose scan did not finish', () => {
    expect(assessScans([null], 'license', TODAY).canConfirmNoNumber).toBe(false);
  });

  it('allows no statement about a page with a fragment or label', () => {
    expect(assessScans([{ ...cleanScan, unresolvedCount: 1 }], 'insurance', TODAY).canConfirmNoNumber).toBe(false);
  });
});
