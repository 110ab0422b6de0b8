import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/constants/theme';

export function DocumentIcon(): ReactElement {
  return (
    <Svg width={36} height={44} viewBox="0 0 36 44" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d="M6 1h17l12 12v25a5 5 0 0 1-5 5H6a5 5 0 0 1-5-5V6a5 5 0 0 1 5-5z"
        fill={colors.surface}
        stroke={colors.outlineSubtle}
        strokeWidth={1.5}
      />
      <Path d="M23 1v8a4 4 0 0 0 4 4h8z" fill={colors.outlineSubtle} />
      <Path d="M9 14h7" stroke={colors.brand} strokeWidth={4} />
      <Path d="M8 23h20M8 29h20M8 35h12" stroke={colors.outlineSubtle} strokeWidth={2} />
    </Svg>
  );
}
