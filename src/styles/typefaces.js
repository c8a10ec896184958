import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { StyleSheet } from 'react-native';
import { palette } from './tokens.js';

const SCALE = {
  title: [24, 700],
  section: [18, 600],
  strong: [16, 600],
  body: [16, 400],
  label: [14, 600],
  secondary: [14, 400],
  tag: [12, 600],
  hint: [12, 400],
};

// A phone takes one file for each family name, so each weight is a family of its own.
function typeface(name, leading, files) {
  const variant = ([size, weight]) => ({
    fontFamily: `${name}-${weight}`,
    fontSize: size,
    lineHeight: Math.round(size * leading),
    color: palette.ink,
  });
  return {
    files,
    families: Object.fromEntries(Object.entries(files).map(([weight, file]) => [`${name}-${weight}`, file])),
    variants: StyleSheet.create(Object.fromEntries(Object.entries(SCALE).map(([key, step]) => [key, variant(step)]))),
  };
}

/** By the `script` that a locale file names. */
export const TYPEFACES = {
  latin: typeface('Inter', 1.35, { 400: Inter_400Regular, 600: Inter_600SemiBold, 700: Inter_700Bold }),
  devanagari: typeface('NotoDevanagari', 1.5, {
    400: NotoSansDevanagari_400Regular,
    600: NotoSansDevanagari_600SemiBold,
    700: NotoSansDevanagari_700Bold,
  }),
};
