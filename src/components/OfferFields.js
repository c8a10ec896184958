import { useWording } from '../hooks/useWording.js';
import { ChipChoice } from './ChipChoice.js';
import { DayField } from './DayField.js';
import { TextField } from './TextField.js';

export function OfferFields({ form, types }) {
  const { t, symbol } = useWording();
  const { discountType } = form.typed;
  const dayField = (name, label, placeholder) => (
    <DayField {...form.choice(name)} error={form.errorOf(name)} label={label} placeholder={placeholder} />
  );
  return (
    <>
      <ChipChoice
        {...form.choice('discountType')}
        label={t('offer.title')}
        showsLabel={false}
        options={types.map((value) => ({ value, label: t(`offer.types.${value}`) }))}
      />
      {discountType !== 'none' && (
        <>
          <TextField
            {...form.field('discountValue')}
            {...(discountType === 'percent' ? { suffix: '%' } : { prefix: symbol })}
            kind="number"
            label={t('offer.discount')}
            isRequired
          />
          {dayField('offerStart', t('offer.starts'), t('offer.noStart'))}
          {dayField('offerEnd', t('offer.ends'), t('offer.noEnd'))}
        </>
      )}
    </>
  );
}
