import { formatMoney } from '@rateleaf/core/money.js';
import { joinLabels } from '@rateleaf/core/text.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';
import { space } from '../../styles/tokens.js';
import { StatusPill } from './StatusPill.js';

export const InvoiceCard = memo(function InvoiceCard({ invoice, onPress }) {
  const { t, day, currency: shopCurrency } = useWording();
  const { status, number, customerName, date, total, lineCount, sharesNumber } = invoice;
  return (
    <Tappable onPress={() => onPress(invoice)} style={[layout.card, styles.card]}>
      <View style={layout.row}>
        <Text variant="strong" style={layout.grow}>
          {customerName ?? t('invoices.noCustomer')}
        </Text>
        <StatusPill status={status} />
      </View>
      <Text variant="secondary" colour="muted">
        {joinLabels(number, day(date))}
      </Text>
      {Boolean(sharesNumber) && (
        <Text variant="tag" colour="red">
          {t('invoices.sharesNumber')}
        </Text>
      )}
      <View style={layout.cardFoot}>
        <Text variant="secondary" colour="muted" style={layout.grow}>
          {t('common.items', { count: lineCount })}
        </Text>
        <Text variant="section" figures style={status === 'cancelled' && layout.struck}>
          {formatMoney(total, status === 'draft' ? shopCurrency : invoice.currency)}
        </Text>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.gutter,
    marginVertical: 6,
    paddingHorizontal: space.card,
    paddingVertical: space.gap,
  },
});
