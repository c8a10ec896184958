import { StyleSheet } from 'react-native';
import { layout } from '../styles/layout.js';
import { palette, TOUCH_TARGET } from '../styles/tokens.js';
import { Icon } from './Icon.js';
import { Tappable } from './Tappable.js';

/** With `isOn` it is a switch. */
export function IconButton({ icon, label, isOn, color = palette.slate, disabled = false, onPress }) {
  const asSwitch = isOn !== undefined && { role: 'switch', 'aria-checked': isOn };
  const ink = isOn ? palette.blue : color;
  return (
    <Tappable
      aria-label={label}
      {...asSwitch}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, layout.centred, isOn && styles.on]}
    >
      <Icon name={icon} color={disabled ? palette.inputBorder : ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2 },
  on: { backgroundColor: palette.blueTint },
});
