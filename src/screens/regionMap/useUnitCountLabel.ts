import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/utils/numbers';

export function useUnitCountLabel(): (count: number) => string {
  const { t } = useTranslation();
  return (count) => t('home.unitCount', { count, formattedCount: formatNumber(count) });
}
