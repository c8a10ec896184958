import { readDuplicateForm } from '@rateleaf/core/listForms.js';
import { useDispatch } from 'react-redux';
import { ChipChoice } from '../../components/ChipChoice.js';
import { FormSheet } from '../../components/FormSheet.js';
import { TextField } from '../../components/TextField.js';
import { listName } from '../../hooks/useChooseList.js';
import { useForm } from '../../hooks/useForm.js';
import { useBulkWork } from '../../hooks/useLongWork.js';
import { useWording } from '../../hooks/useWording.js';
import { duplicateList } from '../../store/listThunks.js';

export function DuplicateSheet({ list, onClose }) {
  const { t } = useWording();
  const dispatch = useDispatch();
  const bulkWork = useBulkWork();
  const name = t('lists.copyName', { name: listName(list, t) });
  const form = useForm({ name, note: list.note ?? '', direction: 0, size: '' }, readDuplicateForm);
  const { direction } = form.typed;

  const save = form.submit(async ({ size, ...fields }) => {
    await bulkWork(list.itemCount, () =>
      dispatch(duplicateList(list.id, fields, direction && { direction, by: 'percent', size })),
    );
    onClose();
  });

  const directions = [
    { value: 0, label: t('lists.samePrices') },
    { value: -1, label: t('reprice.lower') },
    { value: 1, label: t('reprice.raise') },
  ];
  return (
    <FormSheet
      form={form}
      title={t('lists.duplicateTitle')}
      saveLabel={t('lists.duplicate')}
      onSave={save}
      onClose={onClose}
    >
      <TextField {...form.field('name')} kind="name" label={t('lists.name')} isRequired />
      <ChipChoice
        {...form.choice('direction')}
        label={t('lists.prices')}
        hint={t('lists.shiftHint')}
        options={directions}
      />
      {direction !== 0 && (
        <TextField {...form.field('size')} kind="number" label={t('reprice.byHowMuch')} suffix="%" isRequired />
      )}
    </FormSheet>
  );
}
