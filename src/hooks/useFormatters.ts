import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { EquipmentKind } from '@/constants/equipment';
import { getLanguage, type Language } from '@/i18n/i18n';
import { getServerNow } from '@/stores/useServerTimeStore';
import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatTimeRange,
  getSeoulDate,
  type DateStyle,
  type Instant,
} from '@/utils/dates';
import { formatEquipment } from '@/utils/fleet';
import { formatTonnage, formatWon } from '@/utils/numbers';
import { formatDistrict, formatProvince, formatRegion } from '@/utils/regions';

export interface Formatters {
  language: Language;
  formatWon: (amount: number) => string;
  formatTonnage: (tonnage: number) => string;
  formatEquipment: (kind: EquipmentKind, tonnage: number) => string;
  /** The tonnage with the trade's name for the class, such as "14 t (06)". */
  formatCapacityClass: (capacityClass: { tonnage: number; tradeName?: string }) => string;
  formatDate: (date: string, style?: DateStyle) => string;
  formatDateTime: (instant: Instant, style?: DateStyle) => string;
  formatDateRange: (startDate: string, endDate: string) => string;
  formatTimeRange: (hours: string) => string;
  formatProvince: (provinceCode: string) => string;
  formatDistrict: (districtCode: string) => string;
  formatRegion: (provinceCode: string, districtCode: string) => string;
}

/** Records are kept for years, so a date of an earlier year names it. */
function chooseDateStyle(date: string): 'short' | 'long' {
  const currentYear = getSeoulDate(getServerNow()).slice(0, 'YYYY'.length);
  return date < currentYear ? 'long' : 'short';
}

function createFormatters(language: Language, t: TFunction): Formatters {
  return {
    language,
    formatWon: (amount) => formatWon(amount, language),
    formatTonnage: (tonnage) => formatTonnage(tonnage, language),
    formatEquipment: (kind, tonnage) => formatEquipment(kind, tonnage, t),
    formatCapacityClass: ({ tonnage, tradeName }) => {
      const name = tradeName === '미니' ? t('common.miniClass') : tradeName;
      return name ? `${formatTonnage(tonnage, language)} (${name})` : formatTonnage(tonnage, language);
    },
    formatDate: (date, style) => formatDate(date, language, style ?? chooseDateStyle(date)),
    formatDateTime: (instant, style) =>
      formatDateTime(instant, language, style ?? chooseDateStyle(getSeoulDate(instant))),
    formatDateRange: (startDate, endDate) => formatDateRange(startDate, endDate, language, chooseDateStyle(endDate)),
    formatTimeRange: (hours) => formatTimeRange(hours, language),
    formatProvince: (provinceCode) => formatProvince(provinceCode, language),
    formatDistrict: (districtCode) => formatDistrict(districtCode, language),
    formatRegion: (provinceCode, districtCode) => formatRegion(provinceCode, districtCode, language),
  };
}

/** The formatting functions that depend on the language, bound to the current one. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  return useMemo(() => createFormatters(getLanguage(), t), [t]);
}
