import { View } from 'react-native';
import { AmountRow } from '../../components/AmountRow.js';
import { Card } from '../../components/Card.js';
import { ChipChoice } from '../../components/ChipChoice.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { TextField } from '../../components/TextField.js';
import { totalRows } from '../../documents/invoice/describeInvoice.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';

export function TotalsCard({ form }) {
  const wording = useWording();
  const { t, symbol } = wording;
  const measures = ['amount', 'percent'].map((value) => ({ value, label: t(`offer.types.${value}`) }));
  const rows = form.totals
    ? totalRows(form.totals, form.values, wording)
    : [{ label: t('invoice.total'), amount: '—', isTotal: true }];
  return (
    <Card title={t('invoice.summary')}>
      <ChipChoice
        {...form.choice('discountBy')}
        label={t('invoice.discountBy')}
        showsLabel={false}
        options={measures}
      />
      <View style={layout.columns}>
        <TextField
          {...form.field('discount')}
          {...(form.typed.discountBy === 'percent' ? { suffix: '%' } : { prefix: symbol })}
          grow
          kind="number"
          label={t('invoice.discount')}
        />
        <TextField {...form.field('taxPercent')} grow kind="number" label={t('invoice.tax')} suffix="%" />
      </View>
      <SwitchRow {...form.choice('roundOff')} label={t('invoice.roundOff')} />
      {rows.map((row) => (
        <AmountRow key={row.label} {...row} />
      ))}
    </Card>
  );
}
