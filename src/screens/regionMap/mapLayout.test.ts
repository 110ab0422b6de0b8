import type { RegionCount } from '@/components/catalog/regionCounts';
import type { Language } from '@/i18n/i18n';
import type { Size } from '@/utils/geometry';
import { findProvince, formatDistrict, formatProvince, PROVINCES } from '@/utils/regions';
import { getCamera, positionMarkers, type PositionedMarker } from './mapLayout';
import { areOverlapping } from './markerLayout';

const SMALL_MAP = { width: 360, height: 466 };
const LARGE_MAP = { width: 390, height: 580 };
const GYEONGGI = '41';
const SUWON = '41110';
const MAX_PROVINCE_SHIFT_KM = 55;
const KM_PER_DEGREE = { latitude: 111, longitude: 90 };

function listAreas(provinceCode: string | undefined, language: Language, count: number): RegionCount[] {
  return (findProvince(provinceCode)?.districts ?? PROVINCES).map(({ code, lat, lng }) => ({
    code,
    name: provinceCode ? formatDistrict(code, language) : formatProvince(code, language),
    count,
    latitude: lat,
    longitude: lng,
    selection: {},
  }));
}

interface LayoutOptions {
  size?: Size;
  language?: Language;
  count?: number;
  zoom?: number;
  district?: string;
}

function layOutRegion(
  provinceCode: string | undefined,
  { size = LARGE_MAP, language = 'en', count = 100, zoom = 1, district }: LayoutOptions = {},
) {
  return positionMarkers(
    listAreas(provinceCode, language, count),
    { region: provinceCode, district },
    size,
    getCamera(provinceCode, size).scale * zoom,
  );
}

function getShiftKm({ coordinate, latitude, longitude }: PositionedMarker) {
  return Math.hypot(
    (coordinate.latitude - latitude) * KM_PER_DEGREE.latitude,
    (coordinate.longitude - longitude) * KM_PER_DEGREE.longitude,
  );
}

function listOverlappingNames(markers: PositionedMarker[]) {
  return markers
    .filter((marker) => markers.some((other) => other !== marker && areOverlapping(marker, other)))
    .map(({ name }) => name);
}

test.each([
  { size: SMALL_MAP, language: 'ko', count: 100 },
  { size: SMALL_MAP, language: 'en', count: 100 },
  { size: SMALL_MAP, language: 'en', count: 34_000 },
  { size: LARGE_MAP, language: 'en', count: 100 },
] as const)('separates all 16 provinces at width $size.width in $language with $count units each', (options) => {
  const markers = layOutRegion(undefined, options);

  expect(markers).toHaveLength(16);
  expect(listOverlappingNames(markers)).toEqual([]);
});

test('separates the districts of every province', () => {
  expect(PROVINCES.flatMap(({ code }) => listOverlappingNames(layOutRegion(code, { size: SMALL_MAP })))).toEqual([]);
});

test.each(PROVINCES)('puts each district of $nameEn in exactly one marker', ({ code, districts }) => {
  const markedCodes = layOutRegion(code, { size: SMALL_MAP }).flatMap(({ areas }) => areas.map((area) => area.code));

  expect(markedCodes.sort()).toEqual(districts.map((district) => district.code).sort());
});

test('counts the units of all of the districts in a marker', () => {
  const markers = layOutRegion(GYEONGGI, { size: SMALL_MAP, count: 10 });

  expect(markers.map(({ count }) => count)).toEqual(markers.map(({ areas }) => areas.length * 10));
});

test('does not merge the selected district', () => {
  expect(layOutRegion(GYEONGGI, { size: SMALL_MAP, district: SUWON })[0]).toMatchObject({ name: 'Suwon', count: 100 });
});

test('keeps each marker near its province on a small phone', () => {
  const shifts = layOutRegion(undefined, { size: SMALL_MAP, language: 'ko' }).map(getShiftKm);

  expect(Math.max(...shifts)).toBeLessThan(MAX_PROVINCE_SHIFT_KM);
});

test('positions the provinces regardless of their order', () => {
  const reversedAreas = listAreas(undefined, 'en', 100).reverse();

  const markers = positionMarkers(reversedAreas, {}, SMALL_MAP, getCamera(undefined, SMALL_MAP).scale);

  expect(markers).toEqual(layOutRegion(undefined, { size: SMALL_MAP }));
});

test('keeps Incheon west of Seoul', () => {
  const westToEast = layOutRegion(undefined).sort(
    (first, second) => first.coordinate.longitude - second.coordinate.longitude,
  );

  expect(westToEast.map(({ name }) => name).filter((name) => name === 'Seoul' || name === 'Incheon')).toEqual([
    'Incheon',
    'Seoul',
  ]);
});

test('gives every district its own marker when zoomed in', () => {
  expect(layOutRegion(GYEONGGI).length).toBeLessThan(31);
  expect(layOutRegion(GYEONGGI, { zoom: 5 })).toHaveLength(31);
});

test('zooms to mainland Incheon, not to its remote islands', () => {
  expect(layOutRegion('28').length).toBeGreaterThanOrEqual(8);
});

test('positions the only district of Sejong', () => {
  expect(layOutRegion('36')).toHaveLength(1);
});
