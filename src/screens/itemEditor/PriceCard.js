import { moneyText, readMoney } from '@rateleaf/core/fields.js';
import { readMargin, readMarkup } from '@rateleaf/core/itemForm.js';
import { priceForMargin, priceForMarkup, sellsAboveMrp } from '@rateleaf/core/pricing.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card.js';
import { ProfitLine } from '../../components/ProfitLine.js';
import { TextField } from '../../components/TextField.js';
import { useServices } from '../../hooks/useServices.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';

const AIMS = {
  margin: { label: 'item.setMargin', read: readMargin, priceFor: priceForMargin },
  markup: { label: 'item.setMarkup', read: readMarkup, priceFor: priceForMarkup },
};

export function PriceCard({ form }) {
  const { t, symbol } = useWording();
  const { typing } = useServices();
  // A typed margin or markup, which sets the price until the price itself is typed.
  const [aim, setAim] = useState(null);

  function follow(nextAim, costText) {
    const percent = nextAim && AIMS[nextAim.kind].read(nextAim.text, typing).value;
    const cost = readMoney(costText, typing).value;
    if (percent != null && cost) form.set('sellPrice', moneyText(AIMS[nextAim.kind].priceFor(cost, percent), typing));
  }

  function aimField(kind) {
    const text = aim?.kind === kind ? aim.text : '';
    const { error } = AIMS[kind].read(text, typing);
    const change = (typed) => {
      setAim({ kind, text: typed });
      follow({ kind, text: typed }, form.typed.costPrice);
    };
    return (
      <TextField
        grow
        kind="number"
        label={t(AIMS[kind].label)}
        suffix="%"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        value={text}
        error={error && t(error.code, error.params)}
        warning={text && !form.values.costPrice ? t('item.costFirst') : undefined}
        onChangeText={change}
      />
    );
  }

  function moneyField(name, label, onTyped, props) {
    const change = (text) => {
      form.set(name, text);
      onTyped?.(text);
    };
    return (
      <TextField {...form.field(name)} kind="number" label={label} prefix={symbol} onChangeText={change} {...props} />
    );
  }

  return (
    <Card title={t('item.price')}>
      <View style={layout.columns}>
        {moneyField('sellPrice', t('item.sellPrice'), () => setAim(null), { grow: true, isRequired: true })}
        {moneyField('costPrice', t('item.costPrice'), (text) => follow(aim, text), { grow: true })}
      </View>
      <ProfitLine item={form.values} showsPrices={false} />
      <View style={layout.columns}>
        {aimField('margin')}
        {aimField('markup')}
      </View>
      {form.typed.unit !== 'service' &&
        moneyField('mrp', t('item.mrp'), null, {
          hint: t('item.mrpHint'),
          warning: sellsAboveMrp(form.values) ? t('item.aboveMrp') : undefined,
        })}
    </Card>
  );
}
