import { REGION_DATA } from '@/generated/regions';
import type { Language } from '@/i18n/i18n';

type Province = (typeof REGION_DATA.provinces)[number];
type District = Province['districts'][number];

export const PROVINCES: Province[] = REGION_DATA.provinces;

const DISTRICTS: District[] = PROVINCES.flatMap(({ districts }) => districts);

const ENGLISH_ABBREVIATIONS: Record<string, string> = {
  43: 'Chungbuk',
  44: 'Chungnam',
  47: 'Gyeongbuk',
  48: 'Gyeongnam',
};

export function findProvince(provinceCode: string | undefined): Province | undefined {
  return PROVINCES.find(({ code }) => code === provinceCode);
}

export function findDistrict(districtCode: string | undefined): District | undefined {
  return DISTRICTS.find(({ code }) => code === districtCode);
}

/** The short name, such as 경기. Empty for a code that this build's list does not have. */
export function formatProvince(provinceCode: string, language: Language): string {
  const province = findProvince(provinceCode);
  if (!province) return '';
  if (language === 'ko') return province.shortNameKo;
  return ENGLISH_ABBREVIATIONS[province.code] ?? province.nameEn.replace(/-do$/, '');
}

/** Empty for a code that this build's list does not have. */
export function formatDistrict(districtCode: string, language: Language): string {
  const district = findDistrict(districtCode);
  if (!district) return '';
  return language === 'ko' ? district.nameKo : district.nameEn.replace(/-(si|gun)$/, '');
}

export function formatRegion(provinceCode: string, districtCode: string, language: Language): string {
  const province = formatProvince(provinceCode, language);
  // Sejong is its own only district.
  if (findProvince(provinceCode)?.districts.length === 1) return province;
  const district = formatDistrict(districtCode, language);
  return language === 'ko' ? `${province} ${district}` : `${district}, ${province}`;
}

/** Compares label points, not boundaries, so the result is a suggestion that the user can correct. */
export function findNearestDistrict(
  latitude: number,
  longitude: number,
): { provinceCode: string; districtCode: string } {
  const longitudeScale = Math.cos((latitude * Math.PI) / 180);
  return PROVINCES.flatMap((province) =>
    province.districts.map(({ code, lat, lng }) => ({
      provinceCode: province.code,
      districtCode: code,
      distance: Math.hypot(lat - latitude, (lng - longitude) * longitudeScale),
    })),
  ).reduce((nearest, candidate) => (candidate.distance < nearest.distance ? candidate : nearest));
}
