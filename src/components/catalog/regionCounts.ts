import type { Formatters } from '@/hooks/useFormatters';
import type { EquipmentCounts, RegionSelection } from '@/services/catalogService';
import { findProvince, PROVINCES } from '@/utils/regions';

export interface RegionCount {
  code: string;
  name: string;
  count: number;
  latitude: number;
  longitude: number;
  selection: RegionSelection;
}

export function getSelectedCount(counts: EquipmentCounts, { region, district }: RegionSelection): number {
  if (district) return counts.byDistrict[district] ?? 0;
  return region ? (counts.byRegion[region] ?? 0) : counts.total;
}

/** Undefined for the whole country. */
export function getSelectedName({ region, district }: RegionSelection, formatters: Formatters): string | undefined {
  if (district) return formatters.formatDistrict(district);
  return region && formatters.formatProvince(region);
}

/** Every province, or the selected province's districts that have units or are selected. The largest come first. */
export function listRegionCounts(
  counts: EquipmentCounts,
  { region, district }: RegionSelection,
  formatters: Formatters,
): RegionCount[] {
  const province = findProvince(region);
  return (province?.districts ?? PROVINCES)
    .map(({ code, lat, lng }) => {
      const selection = province ? { region, district: code } : { region: code };
      const name = getSelectedName(selection, formatters) ?? '';
      return { code, name, count: getSelectedCount(counts, selection), latitude: lat, longitude: lng, selection };
    })
    .filter(({ code, count }) => !province || count > 0 || code === district)
    .sort((first, second) => second.count - first.count);
}
