import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout.js';
import { space } from '../styles/tokens.js';
import { Text } from './Text.js';

export function Card({ title, children }) {
  return (
    <View style={[layout.card, styles.card]}>
      {Boolean(title) && (
        <Text role="heading" aria-level={2} variant="section">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gap, padding: space.card },
});
