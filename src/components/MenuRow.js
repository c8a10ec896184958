import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout.js';
import { palette } from '../styles/tokens.js';
import { ColourDot } from './ColourDot.js';
import { Icon } from './Icon.js';
import { IconCircle } from './IconCircle.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

export function MenuRow({ icon, colour, label, detail, destroys = false, isChosen, leadsOn = false, style, onPress }) {
  return (
    <Tappable
      aria-label={detail ? `${label}, ${detail}` : label}
      {...(isChosen !== undefined && { role: 'radio', 'aria-checked': isChosen })}
      onPress={() => onPress()}
      style={[layout.row, styles.row, style]}
    >
      {icon && <IconCircle icon={icon} tone={destroys ? 'red' : 'blue'} size={40} />}
      {colour && (
        <View style={[styles.dotSlot, layout.centred]}>
          <ColourDot colour={colour} />
        </View>
      )}
      <View style={layout.grow}>
        <Text variant="strong" colour={destroys ? 'red' : 'ink'}>
          {label}
        </Text>
        {Boolean(detail) && (
          <Text variant="secondary" colour={destroys ? 'red' : 'muted'}>
            {detail}
          </Text>
        )}
      </View>
      {isChosen && <Icon name="checkmark" color={palette.blue} />}
      {leadsOn && <Icon name="chevron-forward" size={18} color={palette.muted} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 4 },
  dotSlot: { width: 40 },
});
