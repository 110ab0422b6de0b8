import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors, type ColorName } from '@/constants/theme';

/** An activity indicator that stands alone, and so needs a name for screen readers. */
export function Spinner({ color = 'brand' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator accessible aria-label={t('common.loading')} color={colors[color]} />;
}
