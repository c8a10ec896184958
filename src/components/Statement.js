import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout.js';
import { IconCircle } from './IconCircle.js';
import { Text } from './Text.js';

/** A tinted icon, a title and a sentence, with its buttons stacked below: the body of dialogs and empty states. */
export function Statement({ icon, tone, title, message, children }) {
  return (
    <View style={styles.statement}>
      <IconCircle icon={icon} tone={tone} />
      <Text role="heading" aria-level={2} variant="section" style={[layout.centredText, styles.fullWidth]}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="secondary" colour="muted" style={[layout.centredText, styles.fullWidth]}>
          {message}
        </Text>
      )}
      <View style={[styles.actions, styles.fullWidth]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { width: '100%', maxWidth: 380, alignSelf: 'center', alignItems: 'center', gap: 8 },
  fullWidth: { alignSelf: 'stretch' },
  actions: { gap: 8, marginTop: 8 },
});
