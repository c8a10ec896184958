import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { layout } from '../../styles/layout.js';
import { radius, tones } from '../../styles/tokens.js';

export const SWIPE_WIDTH = 240;

export function SwipeActions({ actions, onChosen }) {
  return (
    <View style={styles.actions}>
      {actions.map(({ icon, label, destroys, run }) => {
        const { ink, tint } = tones[destroys ? 'red' : 'blue'];
        const choose = () => {
          onChosen();
          run();
        };
        return (
          <Tappable
            key={label}
            aria-label={label}
            onPress={choose}
            style={[layout.grow, layout.centred, styles.action, { backgroundColor: tint }]}
          >
            <Icon name={icon} color={ink} />
            <Text variant="tag" style={[layout.centredText, { color: ink }]}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'flex-end',
    gap: 4,
    width: SWIPE_WIDTH,
    padding: 2,
    paddingLeft: 8,
  },
  action: { gap: 4, borderRadius: radius.card },
});
