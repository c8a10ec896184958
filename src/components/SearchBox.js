import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, TOUCH_TARGET } from '../styles/tokens.js';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

export function SearchBox({ label, value, onChange, grow }) {
  const { t } = useTranslation();
  return (
    <TextField
      kind="search"
      icon="search"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      grow={grow}
      boxStyle={styles.pill}
      accessory={
        value ? <IconButton icon="close-circle" label={t('common.clearSearch')} onPress={() => onChange('')} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TOUCH_TARGET + 2,
    backgroundColor: palette.fill,
    borderColor: palette.fill,
    borderRadius: TOUCH_TARGET,
  },
});
