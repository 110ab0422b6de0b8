import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import type { CatalogFilter } from '@/services/catalogService';
import { useFilterStore } from '@/stores/useFilterStore';

export type FilterName = 'kind' | 'tonnage' | 'dates';
export type TonnageRange = Pick<CatalogFilter, 'minTonnage' | 'maxTonnage'>;

/** The function returns undefined for a range without bounds. */
export function useTonnageLabel(): (range: TonnageRange) => string | undefined {
  const { t } = useTranslation();
  const { formatTonnage } = useFormatters();
  return ({ minTonnage, maxTonnage }) => {
    if (!maxTonnage) return minTonnage ? t('home.filters.from', { tonnage: formatTonnage(minTonnage) }) : undefined;
    if (!minTonnage) return t('home.filters.upTo', { tonnage: formatTonnage(maxTonnage) });
    if (minTonnage === maxTonnage) return formatTonnage(maxTonnage);
    return t('home.filters.between', { minTonnage, maxTonnage: formatTonnage(maxTonnage) });
  };
}

/** The text of each filter's value, or undefined where it is not set. */
export function useFilterLabels(): Record<FilterName, string | undefined> {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const getTonnageLabel = useTonnageLabel();
  const { filter } = useFilterStore();
  return {
    kind: filter.kind && t(`common.kinds.${filter.kind}`),
    tonnage: getTonnageLabel(filter),
    dates: filter.startDate && formatDateRange(filter.startDate, filter.endDate ?? filter.startDate),
  };
}
