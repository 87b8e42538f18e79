export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 32,
  screenEdge: 20,
} as const;

export const radii = {
  input: 12,
  button: 14,
  card: 20,
  sheet: 24,
  full: 999,
} as const;

/** Controls grow past these heights with the system text size. */
export const minHeights = {
  button: 52,
  input: 48,
  touchTarget: 44,
} as const;

/** Values of `maxFontSizeMultiplier`. What does not scroll grows less, to leave room for content. */
export const maxFontScales = {
  content: 2,
  control: 1.5,
  screenTitle: 1.4,
} as const;

export const motion = {
  fastMs: 150,
  slowMs: 250,
  pressScale: 0.97,
} as const;
