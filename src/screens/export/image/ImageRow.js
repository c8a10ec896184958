import { joinLabels } from '@rateleaf/core/text.js';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../../styles/tokens.js';
import { ImagePrice } from './ImagePrice.js';
import { ImageText, px } from './ImageText.js';

export function ImageRow({ described, items: [item], hasPhotoColumn, renderPhoto }) {
  const entry = described.entryOf(item);
  return (
    <View style={styles.row}>
      {hasPhotoColumn && <View style={styles.photo}>{renderPhoto(item.photoHash, styles.photo, 'cover')}</View>}
      <ImageText style={styles.name}>
        {`${entry.name}  `}
        <ImageText colour="slate">{joinLabels(entry.description, entry.ownerFacts)}</ImageText>
      </ImageText>
      <ImagePrice entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: px(12),
    borderBottomWidth: px(1),
    borderColor: palette.border,
  },
  name: { flexGrow: 1, flexBasis: px(400) },
  photo: { width: px(30), height: px(30), borderRadius: px(4) },
});
