import { finalPrice, offerState, profitFigures } from '@rateleaf/core/pricing.js';
import { StyleSheet, View } from 'react-native';
import { useToday, useWording } from '../hooks/useWording.js';
import { palette, radius } from '../styles/tokens.js';
import { Text } from './Text.js';

/** Cost beside selling price, with margin and markup. A loss is red. */
export function ProfitLine({ item, showsPrices = true }) {
  const { t, money, percent } = useWording();
  const today = useToday();
  const { profit, margin, markup } = profitFigures(item.costPrice, item.sellPrice);
  const afterOffer =
    offerState(item, today) === 'running' && profit !== null && profitFigures(item.costPrice, finalPrice(item, today));
  const amount = (minor) => (minor == null ? '—' : money(minor));

  const figures = [
    showsPrices && [t('profit.cost'), amount(item.costPrice)],
    showsPrices && [t('profit.sell'), amount(item.sellPrice)],
    !showsPrices && [t(profit < 0 ? 'profit.loss' : 'profit.profit'), amount(profit && Math.abs(profit)), profit],
    [t('profit.margin'), percent(margin), profit],
    [t('profit.markup'), percent(markup), profit],
    afterOffer && [t('profit.afterOffer'), percent(afterOffer.margin), afterOffer.profit],
  ];
  return (
    <View style={styles.line}>
      {figures.filter(Boolean).map(([label, value, gain]) => (
        <View key={label} accessible role="group" aria-label={`${label} ${value}`}>
          <Text variant="hint" colour="slate">
            {label}
          </Text>
          <Text variant="label" figures colour={(gain < 0 && 'red') || (gain > 0 && 'green') || 'ink'}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radius.input,
    backgroundColor: palette.fill,
  },
});
