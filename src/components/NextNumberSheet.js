import { collectFields } from '@rateleaf/core/fields.js';
import { invoiceNumber, MAIN_SERIES, readSequence } from '@rateleaf/core/invoiceNumbers.js';
import { useDispatch } from 'react-redux';
import { useForm } from '../hooks/useForm.js';
import { useWording } from '../hooks/useWording.js';
import { changeShop } from '../store/shopThunks.js';
import { FormSheet } from './FormSheet.js';
import { Notice } from './Notice.js';
import { TextField } from './TextField.js';

const readNumber = (form, typing) =>
  collectFields({ nextInvoiceNo: readSequence(form.nextInvoiceNo, { ...typing, required: true }) });

export function NextNumberSheet({ sequence, onClose }) {
  const { t } = useWording();
  const dispatch = useDispatch();
  const form = useForm({ nextInvoiceNo: String(sequence) }, readNumber);
  const save = form.submit(async (values) => {
    if (form.isDirty) await dispatch(changeShop(values));
    onClose();
  });
  const number = invoiceNumber(MAIN_SERIES, form.values.nextInvoiceNo ?? sequence);
  return (
    <FormSheet form={form} title={t('numbering.title')} saveLabel={t('common.save')} onSave={save} onClose={onClose}>
      <Notice tone="blue" text={t('numbering.explanation')} />
      <TextField
        {...form.field('nextInvoiceNo')}
        kind="number"
        label={t('numbering.next')}
        hint={number}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}
