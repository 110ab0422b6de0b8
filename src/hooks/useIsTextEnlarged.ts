import { useWindowDimensions } from 'react-native';

/** Above this, a date or a time range no longer fits half a row. */
export const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.15;

/** True when the phone's font size is too large for texts to share a row. */
export function useIsTextEnlarged(): boolean {
  return useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
}
