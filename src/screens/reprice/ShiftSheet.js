import { readShiftForm } from '@rateleaf/core/listForms.js';
import { ROUNDING_STEPS } from '@rateleaf/core/repricing.js';
import { ChipChoice } from '../../components/ChipChoice.js';
import { FormSheet } from '../../components/FormSheet.js';
import { TextField } from '../../components/TextField.js';
import { useForm } from '../../hooks/useForm.js';
import { useWording } from '../../hooks/useWording.js';

/** A prompt that closes with a change for `shiftPrice`. */
export function ShiftSheet({ count, onClose }) {
  const { t, money, symbol } = useWording();
  const form = useForm({ direction: 1, by: 'percent', size: '', step: 1 }, readShiftForm);
  const preview = form.submit(({ size }) => onClose({ ...form.typed, size }));
  const directions = [
    { value: 1, label: t('reprice.raise') },
    { value: -1, label: t('reprice.lower') },
  ];
  const measures = ['percent', 'amount'].map((value) => ({ value, label: t(`common.by.${value}`) }));
  const steps = ROUNDING_STEPS.map((value) => ({ value, label: value === 1 ? t('reprice.noRounding') : money(value) }));

  return (
    <FormSheet
      form={form}
      title={t('reprice.shiftTitle', { count })}
      saveLabel={t('reprice.preview')}
      onSave={preview}
      onClose={onClose}
    >
      <ChipChoice {...form.choice('direction')} label={t('reprice.shift')} showsLabel={false} options={directions} />
      <ChipChoice {...form.choice('by')} label={t('reprice.measure')} options={measures} />
      <TextField
        {...form.field('size')}
        {...(form.typed.by === 'percent' ? { suffix: '%' } : { prefix: symbol })}
        kind="number"
        label={t('reprice.byHowMuch')}
        isRequired
      />
      <ChipChoice {...form.choice('step')} label={t('reprice.roundTo')} options={steps} />
    </FormSheet>
  );
}
