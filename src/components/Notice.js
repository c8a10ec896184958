import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout.js';
import { radius, space, tones } from '../styles/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function Notice({ tone = 'amber', icon = 'information-circle-outline', text }) {
  const { ink, tint } = tones[tone];
  return (
    <View role="status" style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={icon} size={20} color={ink} />
      <Text variant="secondary" style={[layout.grow, { color: ink }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 8, padding: space.gap, borderRadius: radius.input },
});
