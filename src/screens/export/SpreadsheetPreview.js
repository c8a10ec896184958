import { plainAmount } from '@rateleaf/core/money.js';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DeliveryButtons } from '../../components/DeliveryButtons.js';
import { Footer } from '../../components/Footer.js';
import { Text } from '../../components/Text.js';
import { exportedFile } from '../../documents/exportedFile.js';
import { priceListTable } from '../../documents/priceList/priceListTable.js';
import { useDelivery } from '../../hooks/useDelivery.js';
import { layout } from '../../styles/layout.js';
import { palette } from '../../styles/tokens.js';

const SHOWN_ROWS = 25;
const CHARACTER_WIDTH = 7;
const WIDEST_COLUMN = 200;

export function SpreadsheetPreview({ described }) {
  const { wording, title } = described;
  const delivery = useDelivery();
  const table = useMemo(() => priceListTable(described), [described]);
  const { columns, rows } = table;

  async function makeFile() {
    const { priceListWorkbook } = await import('../../documents/spreadsheets.js');
    return exportedFile(title, 'xlsx', priceListWorkbook(table, wording));
  }

  const shown = { money: plainAmount, day: wording.day, text: String, number: String };
  const renderRow = (cells, index) => (
    <View key={index} style={[styles.row, index === 0 && styles.header]}>
      {columns.map(({ label, characters }, column) => (
        <Text
          key={label}
          variant={index === 0 ? 'tag' : 'hint'}
          numberOfLines={3}
          style={[styles.cell, { width: Math.min(characters * CHARACTER_WIDTH, WIDEST_COLUMN) }]}
        >
          {cells[column]}
        </Text>
      ))}
    </View>
  );
  const texts = rows
    .slice(0, SHOWN_ROWS)
    .map((row) => row.map((value, column) => (value === null ? '' : shown[columns[column].kind](value))));

  return (
    <>
      <ScrollView style={layout.grow}>
        <ScrollView horizontal tabIndex={0}>
          <View>{[columns.map(({ label }) => label), ...texts].map(renderRow)}</View>
        </ScrollView>
      </ScrollView>
      <Footer>
        {rows.length > SHOWN_ROWS && (
          <Text variant="hint" colour="muted" style={layout.centredText}>
            {wording.t('exporting.firstRows', { shown: SHOWN_ROWS, total: rows.length })}
          </Text>
        )}
        <DeliveryButtons onSave={() => delivery.save(makeFile)} onShare={() => delivery.share(makeFile)} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', backgroundColor: palette.card },
  header: { backgroundColor: palette.fill },
  cell: { padding: 6, borderRightWidth: 1, borderBottomWidth: 1, borderColor: palette.border },
});
