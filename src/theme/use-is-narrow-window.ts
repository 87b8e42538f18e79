import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_WIDTH = 360;

/** True on the smallest phones, where a row has no room for a second column. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}
