import { View } from 'react-native';
import { layout } from '../styles/layout.js';
import { tones } from '../styles/tokens.js';
import { Icon } from './Icon.js';

export function IconCircle({ icon, tone = 'blue', size = 64 }) {
  const { ink, tint } = tones[tone];
  return (
    <View style={[layout.centred, { width: size, height: size, borderRadius: size / 2, backgroundColor: tint }]}>
      <Icon name={icon} size={size / 2} color={ink} />
    </View>
  );
}
