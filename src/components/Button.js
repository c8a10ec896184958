import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout } from '../styles/layout.js';
import { palette, radius, TOUCH_TARGET } from '../styles/tokens.js';
import { Icon } from './Icon.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

const KINDS = {
  primary: { ink: 'card', ground: palette.blue },
  go: { ink: 'card', ground: palette.green },
  danger: { ink: 'card', ground: palette.red },
  tinted: { ink: 'blue', ground: palette.blueTint },
  quiet: { ink: 'slate', ground: palette.fill },
  link: { ink: 'blue', ground: 'transparent' },
};

/** Ours and not Paper's, whose label is cut off where Hindi or large text needs a second line. */
export function Button({ label, icon, kind = 'primary', grow = false, isBusy = false, disabled = false, onPress }) {
  const { ink, ground } = KINDS[disabled ? 'quiet' : kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, grow && styles.grow, { backgroundColor: ground }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={palette[ink]} />
      )}
      <Text variant="strong" colour={ink} style={[layout.shrink, layout.centredText]}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radius.card,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
});
