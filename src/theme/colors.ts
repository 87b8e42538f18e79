export const lightColors = {
  background: '#f6f7f9',
  surface: '#ffffff',
  surfaceMuted: '#eceef2',
  /** A selected control on `surfaceMuted`. */
  surfaceRaised: '#ffffff',
  /** A toast, which must stand out from the cards behind it. */
  surfaceOverlay: '#ffffff',
  border: '#e2e6eb',
  inputBorder: '#8590a2',
  text: '#0f172a',
  textSecondary: '#556074',
  /** The mark, glows and meters. Its contrast is too low for use behind text. */
  brand: '#ed4b00',
  primary: '#d43e00',
  successFill: '#047857',
  dangerFill: '#b42318',
  /** Labels on `primary`, `successFill` and `dangerFill`. */
  onFill: '#ffffff',
  accent: '#b83900',
  accentTint: '#fdeee6',
  success: '#066046',
  successTint: '#dcf5ea',
  warning: '#8a4b08',
  warningTint: '#fdf0d3',
  danger: '#b42318',
  dangerTint: '#fde8e6',
  info: '#1d4ed8',
  infoTint: '#e6eeff',
  scrim: 'rgba(15, 23, 42, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.14)',
  glow: 'rgba(237, 75, 0, 0.32)',
  codeForeground: '#000000',
  codeBackground: '#ffffff',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0c0d10',
  surface: '#16181d',
  surfaceMuted: '#22252c',
  surfaceRaised: '#3a3f4b',
  surfaceOverlay: '#2b2f38',
  border: '#272a32',
  inputBorder: '#667085',
  text: '#f1f5f9',
  textSecondary: '#9aa6b8',
  accent: '#ff8a50',
  accentTint: '#33190e',
  success: '#4ade80',
  successTint: '#12291d',
  warning: '#fbbf24',
  warningTint: '#30250e',
  danger: '#fb8a84',
  dangerTint: '#351a1b',
  info: '#8ab4ff',
  infoTint: '#17233b',
  scrim: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

/** The foreground and background pairs of pills, banners, tiles and avatars. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof tones;
