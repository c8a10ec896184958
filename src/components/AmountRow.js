import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout.js';
import { palette, space } from '../styles/tokens.js';
import { Text } from './Text.js';

/** One of an invoice's `totalRows`. */
export function AmountRow({ label, amount, isTotal = false }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${amount}`}
      style={[layout.wrap, styles.row, isTotal && styles.total]}
    >
      <Text variant={isTotal ? 'section' : 'body'} colour={isTotal ? 'ink' : 'muted'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'section' : 'strong'} colour={isTotal ? 'blue' : 'ink'} figures>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  total: { paddingTop: space.gap, borderTopWidth: 1, borderColor: palette.border },
});
