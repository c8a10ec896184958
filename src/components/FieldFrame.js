import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout.js';
import { palette, radius, TOUCH_TARGET } from '../styles/tokens.js';
import { Text } from './Text.js';

/** A label above a control, and its error, warning or hint below. */
export function FieldFrame({ label, isRequired = false, error, warning, hint, grow = false, children }) {
  const note = error ?? warning ?? hint;
  return (
    <View style={[styles.frame, grow && layout.grow]}>
      {Boolean(label) && (
        <Text variant="label">
          {label}
          {isRequired && (
            <Text variant="label" colour="red">
              {' *'}
            </Text>
          )}
        </Text>
      )}
      {children}
      {Boolean(note) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="hint"
          colour={(error && 'red') || (warning && 'amber') || 'muted'}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

export const fieldBox = StyleSheet.create({
  plain: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    borderRadius: radius.input,
  },
  focused: { borderColor: palette.blue, boxShadow: `0 0 0 1px ${palette.blue}` },
  wrong: { borderColor: palette.red, boxShadow: `0 0 0 1px ${palette.red}` },
});

const styles = StyleSheet.create({
  frame: { gap: 4 },
});
