import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout.js';
import { palette, space } from '../styles/tokens.js';

export function Footer({ children }) {
  return (
    <View style={styles.footer}>
      <View style={[styles.content, layout.readable]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: palette.card, borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.border },
  content: { gap: 8, paddingHorizontal: space.gutter, paddingVertical: space.gap },
});
