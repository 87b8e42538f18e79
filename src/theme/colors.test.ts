import { type ColorName, darkColors, lightColors, tones } from './colors';

function getRelativeLuminance(hexColor: string): number {
  const getLinearChannel = (offset: number): number => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * getLinearChannel(1) +
    0.7152 * getLinearChannel(3) +
    0.0722 * getLinearChannel(5)
  );
}

/** The WCAG 2 contrast ratio of two `#rrggbb` colors. */
function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors: ColorName[] = [
  'text',
  'textSecondary',
  'accent',
  'success',
  'warning',
  'danger',
  'info',
];
const surfaceColors: ColorName[] = [
  'background',
  'surface',
  'surfaceMuted',
  'surfaceOverlay',
];

const textPairs: ColorName[][] = [
  ...textColors.flatMap((text) =>
    surfaceColors.map((surface) => [text, surface]),
  ),
  ...Object.values(tones).map((tone) => [tone.foreground, tone.background]),
  ['text', 'accentTint'],
  ['textSecondary', 'accentTint'],
  ['text', 'surfaceRaised'],
  ['onFill', 'primary'],
  ['onFill', 'successFill'],
  ['onFill', 'dangerFill'],
];

it('computes a contrast ratio of 21 for black on white', () => {
  expect(getContrastRatio('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_themeName, colors) => {
  it.each(textPairs)(
    'has at least 4.5:1 contrast for %s on %s',
    (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('has at least 3:1 contrast for inputBorder on surface', () => {
    expect(
      getContrastRatio(colors.inputBorder, colors.surface),
    ).toBeGreaterThanOrEqual(3);
  });
});
