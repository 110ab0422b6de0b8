import type { RegionCount } from '@/components/catalog/regionCounts';
import { sizes } from '@/constants/theme';
import type { Size } from '@/utils/geometry';
import { formatNumber } from '@/utils/numbers';

export const LABEL_HEIGHT = 20;
export const LABEL_OVERLAP = 10;
/** Upper estimates in points, for the type sizes in CountMarker. */
const CHARACTER_WIDTHS = { digit: 10, latin: 7, hangul: 11 };
const TEXT_PADDING = 14;

export type MarkerContent = Pick<RegionCount, 'name' | 'count'>;

/** The layout needs sizes before anything is rendered, so markers ignore the system's font scale. */
export function getMarkerSize({ name, count }: MarkerContent): Size {
  const hangulCount = name.match(/[가-힣]/g)?.length ?? 0;
  const nameWidth = hangulCount * CHARACTER_WIDTHS.hangul + (name.length - hangulCount) * CHARACTER_WIDTHS.latin;
  const countWidth = formatNumber(count).length * CHARACTER_WIDTHS.digit;
  return {
    width: Math.max(sizes.touchTarget, nameWidth + TEXT_PADDING, countWidth + TEXT_PADDING),
    height: sizes.touchTarget + LABEL_HEIGHT - LABEL_OVERLAP,
  };
}
