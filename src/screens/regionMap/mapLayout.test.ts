import type { RegionCount } from '@/components/catalog/regionCounts';
import type { Language } from '@/i18n/i18n';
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

function layOut(
  provinceCode: string | undefined,
  {
    size = LARGE_MAP,
    language = 'en' as Language,
    count = 100,
    zoom = 1,
    district = undefined as string | undefined,
  } = {},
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

it.each([
  { size: SMALL_MAP, language: 'ko', count: 100 },
  { size: SMALL_MAP, language: 'en', count: 100 },
  { size: SMALL_MAP, language: 'en', count: 34_000 },
  { size: LARGE_MAP, language: 'en', count: 100 },
] as const)('separates all 16 provinces at width $size.width in $language with $count units each', (options) => {
  const markers = layOut(undefined, options);

  expect(markers).toHaveLength(16);
  expect(listOverlappingNames(markers)).toEqual([]);
});

it('separates the districts of every province', () => {
  expect(PROVINCES.flatMap(({ code }) => listOverlappingNames(layOut(code, { size: SMALL_MAP })))).toEqual([]);
});

it.each(PROVINCES)('puts each district of $nameEn in exactly one marker', ({ code, districts }) => {
  const markedCodes = layOut(code, { size: SMALL_MAP }).flatMap(({ areas }) => areas.map((area) => area.code));

  expect(markedCodes.sort()).toEqual(districts.map((district) => district.code).sort());
});

it('counts the units of all of the districts in a marker', () => {
  const markers = layOut(GYEONGGI, { size: SMALL_MAP, count: 10 });

  expect(markers.map(({ count }) => count)).toEqual(markers.map(({ areas }) => areas.length * 10));
});

it('gives a selected district a marker to itself', () => {
  expect(layOut(GYEONGGI, { size: SMALL_MAP, district: SUWON })[0]).toMatchObject({ name: 'Suwon', count: 100 });
});

it('keeps each marker near its province on a small phone', () => {
  const shifts = layOut(undefined, { size: SMALL_MAP, language: 'ko' }).map(getShiftKm);

  expect(Math.max(...shifts)).toBeLessThan(MAX_PROVINCE_SHIFT_KM);
});

it('positions the provinces regardless of their order', () => {
  const reversedAreas = listAreas(undefined, 'en', 100).reverse();

  const markers = positionMarkers(reversedAreas, {}, SMALL_MAP, getCamera(undefined, SMALL_MAP).scale);

  expect(markers).toEqual(layOut(undefined, { size: SMALL_MAP }));
});

it('keeps Incheon west of Seoul', () => {
  const getLongitude = (name: string) => layOut(undefined).find((marker) => marker.name === name)!.coordinate.longitude;

  expect(getLongitude('Incheon')).toBeLessThan(getLongitude('Seoul'));
});

it('makes room for every district when zoomed in', () => {
  expect(layOut(GYEONGGI).length).toBeLessThan(31);
  expect(layOut(GYEONGGI, { zoom: 5 })).toHaveLength(31);
});

it('zooms to mainland Incheon, not to its remote islands', () => {
  expect(layOut('28').length).toBeGreaterThanOrEqual(8);
});

it('positions the only district of Sejong', () => {
  expect(layOut('36')).toHaveLength(1);
});
