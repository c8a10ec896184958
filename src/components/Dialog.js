import { ScrollView, StyleSheet } from 'react-native';
import { radius, space } from '../styles/tokens.js';
import { Overlay } from './Overlay.js';
import { Statement } from './Statement.js';

export function Dialog({ onClose, ...statement }) {
  return (
    <Overlay label={statement.title} onClose={onClose} placement={styles.placement} frame={styles.frame}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Statement {...statement} />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  placement: { justifyContent: 'center', padding: space.gutter },
  frame: { maxWidth: 400, borderRadius: radius.dialog },
  content: { padding: space.gutter },
});
