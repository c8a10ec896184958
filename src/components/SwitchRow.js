import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { layout } from '../styles/layout.js';
import { TOUCH_TARGET } from '../styles/tokens.js';
import { Text } from './Text.js';

export function SwitchRow({ label, value, onChange }) {
  return (
    <View style={layout.row}>
      <Text aria-hidden suppressHighlighting onPress={() => onChange(!value)} style={[layout.grow, styles.label]}>
        {label}
      </Text>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { minHeight: TOUCH_TARGET, paddingVertical: 13 },
});
