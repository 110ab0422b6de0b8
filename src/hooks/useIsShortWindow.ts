import { useWindowDimensions } from 'react-native';

const MIN_SCALED_HEIGHT = 700;

/** True on a short phone, or with enlarged text: decoration then gives way to content. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_SCALED_HEIGHT;
}
