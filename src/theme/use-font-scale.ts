import { useSyncExternalStore } from 'react';

import { useServices } from '../services';

const LARGE_FONT_SCALE = 1.35;

/** Returns the system text size as a multiple of the default size. */
export function useFontScale(): number {
  const { addFontScaleListener, getFontScale } = useServices().textScaling;
  return useSyncExternalStore(addFontScaleListener, getFontScale);
}

/** True when the system text size is large enough that columns must stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
