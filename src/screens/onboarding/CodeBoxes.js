import { toWesternDigits } from '@rateleaf/core/text.js';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../components/Text.js';
import { layout } from '../../styles/layout.js';
import { palette, radius } from '../../styles/tokens.js';

export const CODE_LENGTH = 6;

/** Six boxes drawn under one real field, so that pasting and autofill bring in the whole code. */
export function CodeBoxes({ label, value, onChange }) {
  function read(text) {
    const digits = toWesternDigits(text);
    onChange(/\b\d{6}\b/.exec(digits)?.[0] ?? digits.replace(/\D/g, '').slice(0, CODE_LENGTH));
  }
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, layout.centred, index === value.length && styles.next]}>
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={read}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.field]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    minHeight: 56,
    backgroundColor: palette.card,
    borderWidth: 1.5,
    borderColor: palette.inputBorder,
    borderRadius: radius.card,
  },
  next: { borderColor: palette.blue, backgroundColor: palette.blueTint },
  // iOS sends no touches to a view that is fully transparent.
  field: { opacity: 0.02, color: 'transparent' },
});
