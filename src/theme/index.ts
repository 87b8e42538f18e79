export { type ColorName, type Tone, tones } from './colors';
export { maxFontScales, minHeights, motion, radii, spacing } from './metrics';
export {
  fontAssets,
  fontFamilies,
  type TextVariant,
  typography,
} from './typography';
export { useFontScale, useIsLargeText } from './use-font-scale';
export { useIsNarrowWindow } from './use-is-narrow-window';
export { createThemedStyles, useTheme } from './use-theme';
