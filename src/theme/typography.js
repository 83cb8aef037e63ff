import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

// The text size setting enlarges a style up to this size, at which a long word still fits a line.
export const MAX_FONT_SIZE = 40;

function buildTextStyle(weight, fontSize, lineHeight, letterSpacing = 0) {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    letterSpacing,
  };
}

export const typography = {
  amount: buildTextStyle('extrabold', 36, 44, -1),
  display: buildTextStyle('extrabold', 31, 38, -0.9),
  title: buildTextStyle('extrabold', 26, 32, -0.7),
  heading: buildTextStyle('bold', 18, 24, -0.3),
  button: buildTextStyle('bold', 16, 22),
  rowTitle: buildTextStyle('semibold', 15, 21),
  body: buildTextStyle('regular', 15, 21),
  label: buildTextStyle('semibold', 14, 20),
  caption: buildTextStyle('regular', 13, 18),
  section: {
    ...buildTextStyle('bold', 12, 16, 0.8),
    textTransform: 'uppercase',
  },
  badge: { ...buildTextStyle('bold', 11, 14, 0.3), textTransform: 'uppercase' },
  micro: buildTextStyle('medium', 11, 14, -0.1),
  // Without a line height, which misaligns a single-line input on iOS.
  input: { fontFamily: fontFamilies.regular, fontSize: 15 },
};
