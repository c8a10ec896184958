import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout.js';
import { palette, TOUCH_TARGET } from '../styles/tokens.js';
import { ColourDot } from './ColourDot.js';
import { Icon } from './Icon.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

/** With `isChosen` it is a radio button, or the `role` given; without, a plain button. `onPress` receives `value`. */
export const Chip = memo(function Chip({ label, value, colour, icon, isChosen, role = 'radio', onPress }) {
  const ink = isChosen ? 'card' : 'slate';
  return (
    <Tappable
      aria-label={label}
      {...(isChosen !== undefined && { role, 'aria-checked': isChosen })}
      onPress={() => onPress(value)}
      style={styles.target}
    >
      <View style={[styles.chip, isChosen && styles.chosen]}>
        {colour && <ColourDot colour={isChosen ? palette.card : colour} />}
        {icon && <Icon name={icon} size={16} color={palette[ink]} />}
        <Text variant="label" colour={ink} style={layout.shrink}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 4,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: 18,
    backgroundColor: palette.fill,
  },
  chosen: { backgroundColor: palette.blue },
});
