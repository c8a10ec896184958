import { readFreeLineForm } from '@rateleaf/core/invoiceLineForm.js';
import { UNITS } from '@rateleaf/core/measures.js';
import { View } from 'react-native';
import { ChipChoice } from '../../components/ChipChoice.js';
import { FormSheet } from '../../components/FormSheet.js';
import { TextField } from '../../components/TextField.js';
import { useForm } from '../../hooks/useForm.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';

/** A line that is in no list, such as a repair or a delivery charge. */
export function FreeLineSheet({ onAdd, onClose }) {
  const { t, symbol, unitOptions } = useWording();
  const form = useForm({ name: '', priceMinor: '', qty: '1', unit: 'service' }, readFreeLineForm);
  const add = form.submit((line) => onAdd(line) && onClose());
  return (
    <FormSheet form={form} title={t('invoice.freeLine')} saveLabel={t('common.add')} onSave={add} onClose={onClose}>
      <TextField
        {...form.field('name')}
        label={t('item.name')}
        placeholder={t('invoice.freeLineExample')}
        isRequired
        autoFocus
      />
      <View style={layout.columns}>
        <TextField
          {...form.field('priceMinor')}
          grow
          kind="number"
          label={t('invoice.price')}
          prefix={symbol}
          isRequired
        />
        <TextField
          {...form.field('qty')}
          grow
          kind="number"
          label={t('invoice.quantity')}
          enterKeyHint="done"
          onSubmitEditing={add}
        />
      </View>
      <ChipChoice {...form.choice('unit')} label={t('item.unit')} options={unitOptions(UNITS)} />
    </FormSheet>
  );
}
