import { joinLabels } from '@rateleaf/core/text.js';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../styles/layout.js';
import { palette } from '../../../styles/tokens.js';
import { ImagePrice } from './ImagePrice.js';
import { ImageText, px } from './ImageText.js';

/** A rate card's product: its name once, and beside it a line for each size. */
export function ImageProduct({ described, items }) {
  return (
    <View style={styles.product}>
      <ImageText isBold style={styles.name}>
        {items[0].name}
      </ImageText>
      <View style={layout.grow}>
        {items.map((item) => {
          const entry = described.entryOf(item);
          return (
            <View key={item.id} style={styles.size}>
              <ImageText colour="slate" style={layout.shrink}>
                {joinLabels(entry.description, entry.ownerFacts)}
              </ImageText>
              <View style={styles.leader} />
              <ImagePrice entry={entry} />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  product: { flexDirection: 'row', gap: px(16), paddingTop: px(1) },
  name: { maxWidth: '50%' },
  size: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', columnGap: px(12) },
  leader: { flexGrow: 1, height: px(2), marginTop: px(14), backgroundColor: palette.border },
});
