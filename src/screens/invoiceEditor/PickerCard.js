import { joinLabels } from '@rateleaf/core/text.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { StoredPhoto } from '../../components/StoredPhoto.js';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { useToday, useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';
import { palette, space } from '../../styles/tokens.js';

// A longer price would wrap in the middle of the number on a 360-point screen.
const MAX_FULL_SIZE_PRICE_LENGTH = 13;

/** Its size does not change when tapped, so the next card stays under the thumb. */
export const PickerCard = memo(function PickerCard({ item, colour, line, lines }) {
  const { t, priceTag, quantity } = useWording();
  const { description, price, perUnit, offer } = priceTag(item, useToday());
  return (
    <View style={styles.cell}>
      <Tappable onPress={() => lines.addItem(item)} style={[layout.card, styles.card, line && styles.chosen]}>
        {item.photoHash ? (
          <StoredPhoto hash={item.photoHash} label={t('item.photo')} size={48} />
        ) : (
          <View style={[styles.colour, { backgroundColor: colour }]} />
        )}
        <Text variant="label">{item.name}</Text>
        <Text variant="hint" colour="slate" style={styles.facts}>
          {joinLabels(description, offer)}
        </Text>
        <Text variant={price.length > MAX_FULL_SIZE_PRICE_LENGTH ? 'tag' : 'strong'} colour="blue" figures>
          {price}
          <Text variant="hint" colour="slate">
            {perUnit}
          </Text>
        </Text>
        {line && (
          <Text variant="label" colour="card" figures numberOfLines={1} style={styles.count}>
            {line.entryUnit === line.unit ? line.qty : quantity(line.qty, line.entryUnit)}
          </Text>
        )}
      </Tappable>
      {line && (
        <View style={styles.fewer}>
          <IconButton
            icon="remove-circle-outline"
            label={t('invoice.oneFewer', { name: item.name })}
            onPress={() => lines.step(line, -1)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: 6 },
  card: { flexGrow: 1, gap: 2, padding: space.gap },
  chosen: { borderColor: palette.blue, backgroundColor: palette.blueTint },
  colour: { width: 28, height: 6, marginTop: 4, marginBottom: 10, borderRadius: 3 },
  facts: { flexGrow: 1 },
  count: {
    position: 'absolute',
    top: 7,
    right: 38,
    minWidth: 24,
    maxWidth: 64,
    paddingHorizontal: 6,
    lineHeight: 24,
    textAlign: 'center',
    borderRadius: 12,
    overflow: 'hidden',
    backgroundColor: palette.blue,
  },
  fewer: { position: 'absolute', top: 2, right: 2 },
});
