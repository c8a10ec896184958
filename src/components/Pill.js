import { StyleSheet } from 'react-native';
import { tones } from '../styles/tokens.js';
import { Text } from './Text.js';

export function Pill({ label, tone = 'grey' }) {
  return (
    <Text variant="tag" style={[styles.pill, toned[tone]]}>
      {label}
    </Text>
  );
}

const toned = StyleSheet.create(
  Object.fromEntries(
    Object.entries(tones).map(([name, { ink, tint }]) => [name, { color: ink, backgroundColor: tint }]),
  ),
);

const styles = StyleSheet.create({
  pill: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 2, borderRadius: 10, overflow: 'hidden' },
});
