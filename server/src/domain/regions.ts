import regionData from './regions.json' with { type: 'json' };

export const REGION_DATA = regionData;

const PROVINCE_CODE_BY_DISTRICT = new Map(
  regionData.provinces.flatMap((province) => province.districts.map((district) => [district.code, province.code])),
);

export function isProvinceCode(code: string): boolean {
  return regionData.provinces.some((province) => province.code === code);
}

export function isDistrictCode(code: string): boolean {
  return PROVINCE_CODE_BY_DISTRICT.has(code);
}

export function getProvinceCode(districtCode: string): string {
  const provinceCode = PROVINCE_CODE_BY_DISTRICT.get(districtCode);
  if (!provinceCode) throw new Error(`districtCode ${districtCode} is not in the region list`);
  return provinceCode;
}
