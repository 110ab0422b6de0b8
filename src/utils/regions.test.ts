import { findNearestDistrict, formatRegion } from './regions';

test("names a region in each language's order", () => {
  expect(formatRegion('41', '41590', 'ko')).toBe('경기 화성시');
  expect(formatRegion('41', '41590', 'en')).toBe('Hwaseong, Gyeonggi');
});

test('names Sejong once', () => {
  expect(formatRegion('36', '36110', 'ko')).toBe('세종');
});

test("suggests Jeju City for Jeju's airport", () => {
  expect(findNearestDistrict(33.51, 126.49)).toMatchObject({ provinceCode: '50', districtCode: '50110' });
});
