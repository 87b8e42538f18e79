import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

/** The argument of `useFonts`. */
export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
};

// Each weight is a family: Android does not select a loaded font by fontWeight.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const satisfies Record<string, keyof typeof fontAssets>;

const { regular, medium, semibold, bold } = fontFamilies;

export const typography = {
  title: {
    fontFamily: bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  heading: {
    fontFamily: bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  captionMedium: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  footnoteStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
