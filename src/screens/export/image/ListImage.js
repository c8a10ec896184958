import { joinLabels } from '@rateleaf/core/text.js';
import { useRef } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { contactLines } from '../../../documents/letterhead.js';
import { layout } from '../../../styles/layout.js';
import { palette, washOf } from '../../../styles/tokens.js';
import { ImageCards } from './ImageCards.js';
import { ImageProduct } from './ImageProduct.js';
import { ImageRow } from './ImageRow.js';
import { ImageText, px } from './ImageText.js';

const BLOCKS = { list: ImageRow, cards: ImageCards, rates: ImageProduct };

/** One image of a price list. It calls `onDrawn` once it is laid out and its `photoCount` pictures have loaded. */
export function ListImage({ described, layoutName, sections, photos, photoCount, position, onDrawn }) {
  const { shop, title, date, wording } = described;
  const awaited = useRef({ layout: true, photos: photoCount });
  const Block = BLOCKS[layoutName];
  const hasPhotoColumn = sections.some(({ blocks }) => blocks.some(({ items }) => photos.get(items[0].photoHash)));

  function settle(arrived) {
    Object.assign(awaited.current, arrived);
    if (!awaited.current.layout && awaited.current.photos <= 0) onDrawn();
  }
  const renderPhoto = (hash, style, resizeMode) =>
    photos.get(hash) && (
      <Image
        source={{ uri: photos.get(hash) }}
        fadeDuration={0}
        resizeMode={resizeMode}
        style={style}
        onLoadEnd={() => settle({ photos: awaited.current.photos - 1 })}
      />
    );

  return (
    <View style={styles.image} onLayout={() => settle({ layout: false })}>
      <View style={styles.band}>
        {renderPhoto(shop.logoHash, styles.logo, 'contain')}
        <View style={layout.grow}>
          <ImageText size={40} isBold colour="card">
            {shop.name}
          </ImageText>
          <ImageText colour="card">{joinLabels(...contactLines(shop, wording.t))}</ImageText>
        </View>
      </View>
      <View style={styles.strip}>
        <ImageText size={26} isBold style={layout.grow}>
          {joinLabels(title, date)}
        </ImageText>
        <ImageText size={26}>{position}</ImageText>
      </View>
      {sections.map(({ heading, colour, blocks }, index) => (
        <View key={index} style={styles.section}>
          {heading && (
            <View style={[styles.heading, { borderColor: colour, backgroundColor: washOf(colour) }]}>
              <ImageText isBold>{heading}</ImageText>
            </View>
          )}
          {blocks.map(({ items }) => (
            <Block key={items[0].id} {...{ described, items, colour, hasPhotoColumn, renderPhoto }} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: px(1080), minHeight: px(1600), paddingBottom: px(16), backgroundColor: palette.card },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: px(24),
    paddingHorizontal: px(32),
    paddingVertical: px(16),
    backgroundColor: palette.blue,
  },
  logo: { width: px(88), height: px(88), borderRadius: px(12), backgroundColor: palette.card },
  strip: { flexDirection: 'row', gap: px(24), marginHorizontal: px(32), paddingTop: px(10), paddingBottom: px(4) },
  section: { paddingHorizontal: px(32) },
  heading: { marginTop: px(6), paddingHorizontal: px(12), paddingVertical: px(2), borderLeftWidth: px(8) },
});
