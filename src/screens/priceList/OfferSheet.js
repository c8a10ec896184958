import { readOfferForm } from '@rateleaf/core/itemForm.js';
import { FormSheet } from '../../components/FormSheet.js';
import { OfferFields } from '../../components/OfferFields.js';
import { useForm } from '../../hooks/useForm.js';
import { useWording } from '../../hooks/useWording.js';

export function OfferSheet({ title, onSave, onClose }) {
  const { t } = useWording();
  const form = useForm({ discountType: 'percent', discountValue: '', offerStart: null, offerEnd: null }, readOfferForm);
  const save = form.submit(async (offer) => {
    await onSave(offer);
    onClose();
  });
  return (
    <FormSheet form={form} title={title} saveLabel={t('common.save')} onSave={save} onClose={onClose}>
      <OfferFields form={form} types={['percent', 'amount']} />
    </FormSheet>
  );
}
