import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/Pill.js';
import { ProfitLine } from '../../components/ProfitLine.js';
import { StockPill } from '../../components/StockPill.js';
import { StoredPhoto } from '../../components/StoredPhoto.js';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { useToday, useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';
import { palette, radius, space, washOf } from '../../styles/tokens.js';
import { Tick } from './Tick.js';

const THUMBNAIL = 48;

export const ItemRow = memo(function ItemRow({
  item,
  colour,
  showsCost,
  sharesCode,
  isSelected,
  onPress,
  onLongPress,
}) {
  const wording = useWording();
  const { description, price, perUnit, earlier, offer } = wording.priceTag(item, useToday());
  const asCheckbox = isSelected !== undefined && { role: 'checkbox', 'aria-checked': isSelected };
  const [initial] = item.name.toUpperCase();

  return (
    <Tappable {...asCheckbox} onPress={() => onPress(item)} onLongPress={() => onLongPress(item)} style={styles.item}>
      <View style={[styles.colourChip, { backgroundColor: colour }]} />
      <View style={layout.row}>
        {asCheckbox && <Tick isOn={isSelected} />}
        {item.photoHash ? (
          <StoredPhoto hash={item.photoHash} label={wording.t('item.photo')} size={THUMBNAIL} />
        ) : (
          <Text
            aria-hidden
            variant="section"
            colour="slate"
            allowFontScaling={false}
            style={[styles.initial, { backgroundColor: washOf(colour) }]}
          >
            {initial}
          </Text>
        )}
        <View style={styles.facts}>
          <View style={styles.identity}>
            <Text variant="strong">{item.name}</Text>
            {Boolean(description) && (
              <Text variant="secondary" colour="muted">
                {description}
              </Text>
            )}
            {(offer || sharesCode || item.stock != null) && (
              <View style={styles.pills}>
                {offer && <Pill tone="amber" label={offer} />}
                <StockPill item={item} />
                {sharesCode && <Pill tone="red" label={wording.t('items.sharesCode')} />}
              </View>
            )}
          </View>
          <View style={styles.prices}>
            <Text variant="strong" figures style={layout.rightText}>
              {price}
              <Text variant="hint" colour="muted">
                {perUnit}
              </Text>
            </Text>
            {earlier && (
              <Text variant="hint" colour="muted" figures style={[layout.rightText, layout.struck]}>
                {earlier}
              </Text>
            )}
          </View>
        </View>
      </View>
      {showsCost && <ProfitLine item={item} />}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  item: {
    gap: 8,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderColor: palette.fill,
  },
  colourChip: {
    position: 'absolute',
    left: 0,
    top: 14,
    bottom: 14,
    width: 5,
    borderTopRightRadius: 3,
    borderBottomRightRadius: 3,
  },
  initial: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    lineHeight: THUMBNAIL,
    textAlign: 'center',
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  // A price too wide to sit beside the name drops below it.
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  identity: { flexGrow: 1, flexBasis: 124 },
  prices: { maxWidth: '100%' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
});
