import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { layout } from '../../styles/layout.js';
import { palette, radius } from '../../styles/tokens.js';

export function TileChoice({ title, options, value, onChange }) {
  return (
    <Card title={title}>
      <View role="radiogroup" aria-label={title} style={styles.tiles}>
        {options.map((option) => {
          const isChosen = option.value === value;
          const ink = isChosen ? 'blue' : 'slate';
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[layout.grow, layout.centred, styles.tile, isChosen && styles.chosen]}
            >
              <Icon name={option.icon} size={24} color={palette[ink]} />
              <Text variant="label" colour={ink} style={layout.centredText}>
                {option.label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 8 },
  tile: { gap: 4, minHeight: 76, padding: 4, borderWidth: 1.5, borderColor: palette.border, borderRadius: radius.card },
  chosen: { borderColor: palette.blue, backgroundColor: palette.blueTint },
});
