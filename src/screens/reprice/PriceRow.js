import { moneyText } from '@rateleaf/core/fields.js';
import { joinLabels } from '@rateleaf/core/text.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { useServices } from '../../hooks/useServices.js';
import { useToday, useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';
import { palette, space } from '../../styles/tokens.js';

export const PriceRow = memo(function PriceRow({ item, edit, inputs, onType, onNext }) {
  const { t, money, symbol, priceBasis, priceTag } = useWording();
  const { typing } = useServices();
  const { description, offer } = priceTag(item, useToday());
  const { concern, isChange, price } = edit ?? {};

  return (
    <View style={[styles.row, isChange && styles.changed]}>
      <View style={layout.row}>
        <View style={layout.grow}>
          <Text variant="strong">{item.name}</Text>
          <Text variant="secondary" colour="slate">
            {joinLabels(description, priceBasis(item.unit), offer)}
          </Text>
          <Text variant="secondary" figures>
            {money(item.sellPrice)}
            {isChange && price !== undefined && ` → ${money(price)}`}
          </Text>
        </View>
        {/* Keyed, so that a recycled row cannot carry the cursor over to another item. */}
        <View key={item.id} style={styles.price}>
          <TextField
            ref={(input) => void (input ? inputs.set(item.id, input) : inputs.delete(item.id))}
            kind="number"
            aria-label={t('reprice.priceOf', { name: `${item.name} ${description}`.trim() })}
            prefix={symbol}
            value={edit?.text ?? moneyText(item.sellPrice, typing)}
            onChangeText={(text) => onType(item, text)}
            onSubmitEditing={() => onNext(item)}
            boxStyle={concern?.blocks && styles.wrong}
            inputStyle={layout.rightText}
          />
        </View>
      </View>
      {concern && (
        <Text variant="tag" colour={concern.blocks ? 'red' : 'amber'} style={layout.rightText}>
          {t(concern.code, concern.params)}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: 4,
    paddingHorizontal: space.gutter,
    paddingVertical: 8,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderColor: palette.fill,
  },
  changed: { backgroundColor: palette.blueTint },
  price: { width: 148 },
  wrong: { borderColor: palette.red },
});
