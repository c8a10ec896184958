import { joinLabels } from '@rateleaf/core/text.js';
import { StyleSheet, View } from 'react-native';
import { priceSize } from '../../../documents/priceList/cardLayout.js';
import { palette } from '../../../styles/tokens.js';
import { ImagePrice } from './ImagePrice.js';
import { ImageText, px } from './ImageText.js';

const CARD_WIDTH = 328;
const PADDING = 14;

export function ImageCards({ described, items, colour }) {
  return (
    <View style={styles.cards}>
      {items.map((item) => {
        const entry = described.entryOf(item);
        return (
          <View key={item.id} style={[styles.card, { borderTopColor: item.colour ?? colour }]}>
            <ImageText isBold>{entry.name}</ImageText>
            <ImageText colour="slate">{entry.description}</ImageText>
            <ImageText isBold size={priceSize(entry.price, 52, CARD_WIDTH - 2 * PADDING)} style={styles.price}>
              {entry.price}
            </ImageText>
            <View style={styles.offer}>
              <ImagePrice entry={entry} withoutPrice />
            </View>
            <ImageText size={20} colour="slate">
              {joinLabels(described.wording.priceBasis(item.unit), entry.comparisons, entry.ownerFacts)}
            </ImageText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: px(16), paddingVertical: px(8) },
  card: {
    width: px(CARD_WIDTH),
    minHeight: px(236),
    padding: px(PADDING),
    borderWidth: px(2),
    borderTopWidth: px(9),
    borderColor: palette.inputBorder,
  },
  price: { marginTop: 'auto' },
  offer: { flexDirection: 'row', flexWrap: 'wrap', columnGap: px(12) },
});
