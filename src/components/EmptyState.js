import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../styles/tokens.js';
import { Statement } from './Statement.js';

export function EmptyState(props) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <Statement {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: space.gutter },
});
