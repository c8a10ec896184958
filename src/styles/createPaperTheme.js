import { configureFonts } from 'react-native-paper';
import { palette } from './tokens.js';

const accent = (name, ink, tint) => {
  const capitalised = name[0].toUpperCase() + name.slice(1);
  return {
    [name]: ink,
    [`on${capitalised}`]: palette.card,
    [`${name}Container`]: tint,
    [`on${capitalised}Container`]: ink,
  };
};

/** React Native Paper's theme, with every Material colour replaced by ours. */
export const createPaperTheme = (baseTheme, typeface) => ({
  ...baseTheme,
  roundness: 3,
  typeface,
  fonts: configureFonts({ config: { fontFamily: typeface.variants.body.fontFamily } }),
  colors: {
    ...baseTheme.colors,
    ...accent('primary', palette.blue, palette.blueTint),
    ...accent('secondary', palette.slate, palette.fill),
    ...accent('tertiary', palette.green, palette.greenTint),
    ...accent('error', palette.red, palette.redTint),
    background: palette.page,
    onBackground: palette.ink,
    surface: palette.card,
    onSurface: palette.ink,
    surfaceVariant: palette.border,
    onSurfaceVariant: palette.slate,
    surfaceDisabled: palette.fill,
    onSurfaceDisabled: palette.muted,
    outline: palette.inputBorder,
    outlineVariant: palette.border,
    inverseSurface: palette.bar,
    inverseOnSurface: palette.card,
    inversePrimary: palette.skyOnBar,
    backdrop: palette.scrim,
    elevation: Object.fromEntries(
      [0, 1, 2, 3, 4, 5].map((level) => [`level${level}`, level ? palette.card : 'transparent']),
    ),
  },
});
