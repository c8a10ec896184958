import { joinLabels } from '@rateleaf/core/text.js';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AmountRow } from '../../components/AmountRow.js';
import { Notice } from '../../components/Notice.js';
import { StoredPhoto } from '../../components/StoredPhoto.js';
import { Text } from '../../components/Text.js';
import { describeInvoice } from '../../documents/invoice/describeInvoice.js';
import { contactLines } from '../../documents/letterhead.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';
import { palette, radius, space } from '../../styles/tokens.js';
import { StatusPill } from './StatusPill.js';

export function InvoicePaper({ invoice, sharesNumber }) {
  const wording = useWording();
  const { t } = wording;
  const { shop, customer, date, lines, totalRows, notes } = useMemo(
    () => describeInvoice(invoice, wording),
    [invoice, wording],
  );
  const grey = (text) =>
    Boolean(text) && (
      <Text variant="secondary" colour="slate">
        {text}
      </Text>
    );

  const top = (
    <View style={[layout.stack, styles.top]}>
      {sharesNumber && <Notice tone="red" text={t('invoices.sharesNumberExplanation')} />}
      <View style={layout.row}>
        {shop.logoHash && <StoredPhoto hash={shop.logoHash} label={t('shop.logo')} size={48} fit="contain" />}
        <View style={layout.grow}>
          <Text variant="section">{shop.name}</Text>
          {grey(contactLines(shop, t).join('\n'))}
        </View>
      </View>
      <View style={styles.customer}>
        <View style={[layout.row, styles.apart]}>
          {grey(date)}
          <StatusPill status={invoice.status} />
        </View>
        <Text variant="strong">{customer.name}</Text>
        {grey(contactLines(customer, t).join('\n'))}
      </View>
    </View>
  );
  const bottom = (
    <View style={styles.bottom}>
      {totalRows.map((row) => (
        <AmountRow key={row.label} {...row} />
      ))}
      {grey(notes)}
    </View>
  );
  const renderLine = ({ item: line }) => (
    <View style={styles.line}>
      <Text variant="strong">{joinLabels(line.name, line.description)}</Text>
      <View style={[layout.wrap, styles.apart]}>
        {grey(`${line.quantity} × ${line.price}`)}
        <Text figures>{line.amount}</Text>
      </View>
    </View>
  );

  return (
    <FlatList
      tabIndex={0}
      data={lines}
      renderItem={renderLine}
      ListHeaderComponent={top}
      ListFooterComponent={bottom}
      contentContainerStyle={styles.paper}
      style={styles.desk}
    />
  );
}

const styles = StyleSheet.create({
  desk: { backgroundColor: palette.card },
  paper: { padding: space.gutter },
  top: { paddingBottom: 8 },
  customer: { gap: 2, padding: space.gap, borderRadius: radius.input, backgroundColor: palette.blueTint },
  apart: { justifyContent: 'space-between' },
  line: { paddingVertical: 8 },
  bottom: { gap: 8, paddingTop: space.gap },
});
