import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { palette } from '../styles/tokens.js';

/** `variant` is a step of the type scale and `colour` a name in the palette. `figures` lines digits up, for money. */
export function Text({ variant = 'body', colour = 'ink', figures = false, style, ...props }) {
  const { variants } = useTheme().typeface;
  return <NativeText style={[variants[variant], colours[colour], figures && styles.figures, style]} {...props} />;
}

const colours = StyleSheet.create(
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
});
