import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors, type ColorName } from '@/constants/theme';

/** The spinner follows the user's pull only, so a background refetch does not move the content. */
export function usePullToRefresh(
  onRefresh?: () => Promise<unknown>,
  iosColor: ColorName = 'textTertiary',
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      colors={[colors.brand]}
      tintColor={colors[iosColor]}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
