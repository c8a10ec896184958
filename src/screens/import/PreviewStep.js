import { BLANK_ITEM } from '@rateleaf/core/records.js';
import { joinLabels } from '@rateleaf/core/text.js';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AmountRow } from '../../components/AmountRow.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ChipChoice } from '../../components/ChipChoice.js';
import { Footer } from '../../components/Footer.js';
import { Text } from '../../components/Text.js';
import { useToday, useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';
import { space } from '../../styles/tokens.js';

export function PreviewStep({ plan, onImport }) {
  const { t, priceTag } = useWording();
  const today = useToday();
  const kinds = ['problems', 'changed', 'added'].filter((kind) => plan[kind].length > 0);
  const [kind, setKind] = useState(kinds[0]);
  const count = plan.added.length + plan.changed.length;

  const counts = {
    added: plan.added.length,
    changed: plan.changed.length,
    unchanged: plan.unchanged,
    skipped: plan.skipped,
  };
  if (plan.headings > 0) counts.headings = plan.headings;

  function describeItem({ item: before, fields, category }) {
    const item = { ...BLANK_ITEM, ...before, ...fields };
    const { description, price, perUnit } = priceTag(item, today);
    const prices = new Set([before && priceTag(before, today).price, price].filter(Boolean));
    const alsoChanged = before ? Object.keys(fields).filter((field) => field !== 'sellPrice') : [];
    const labels = new Set(
      alsoChanged.map((field) => t(field.startsWith('discount') ? 'offer.title' : `columns.${field}`)),
    );
    const others = labels.size > 0 && t('importing.changes', { fields: [...labels].join(', ') });
    return { title: item.name, text: joinLabels(description, [...prices].join(' → ') + perUnit, category, others) };
  }

  const describeProblem = ({ row, skipped, code, params }) => ({
    title: t(skipped ? 'importing.rowLeftOut' : 'importing.rowNote', { row }),
    colour: skipped ? 'red' : 'amber',
    text: code.startsWith('errors.') ? t('importing.badCell', { ...params, reason: t(code, params) }) : t(code, params),
  });

  function renderRow({ item: entry }) {
    const { title, colour, text } = kind === 'problems' ? describeProblem(entry) : describeItem(entry);
    return (
      <View style={styles.row}>
        <Text variant="label" colour={colour}>
          {title}
        </Text>
        <Text variant="secondary" colour="slate">
          {text}
        </Text>
      </View>
    );
  }

  const summary = (
    <View style={layout.stack}>
      <Card title={t('importing.rows', { count: plan.rowCount })}>
        {Object.entries(counts).map(([name, rows]) => (
          <AmountRow key={name} label={t(`importing.counts.${name}`)} amount={String(rows)} />
        ))}
      </Card>
      {kind && (
        <ChipChoice
          label={t('exporting.preview')}
          showsLabel={false}
          options={kinds.map((value) => ({ value, label: `${t(`importing.counts.${value}`)} ${plan[value].length}` }))}
          value={kind}
          onChange={setKind}
        />
      )}
    </View>
  );

  return (
    <>
      <FlatList
        tabIndex={0}
        data={plan[kind] ?? []}
        renderItem={renderRow}
        ListHeaderComponent={summary}
        contentContainerStyle={styles.content}
      />
      <Footer>
        <Button
          label={count > 0 ? t('importing.importItems', { count }) : t('importing.nothingToDo')}
          disabled={count === 0}
          onPress={onImport}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingVertical: space.card },
  row: { paddingVertical: 6 },
});
