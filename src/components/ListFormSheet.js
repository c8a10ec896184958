import { readListForm } from '@rateleaf/core/listForms.js';
import { useDispatch } from 'react-redux';
import { useForm } from '../hooks/useForm.js';
import { useWording } from '../hooks/useWording.js';
import { changeList, createList } from '../store/listThunks.js';
import { FormSheet } from './FormSheet.js';
import { TextField } from './TextField.js';

/** A prompt that renames `list`, or makes a new one and closes with it. */
export function ListFormSheet({ list, onClose }) {
  const { t } = useWording();
  const dispatch = useDispatch();
  const form = useForm({ name: list?.name ?? '', note: list?.note ?? '' }, readListForm);
  const save = form.submit(async (values, changed) => {
    onClose((await dispatch(list ? changeList(list.id, changed) : createList(values))).list);
  });

  return (
    <FormSheet
      form={form}
      title={t(list ? 'lists.rename' : 'lists.create')}
      saveLabel={t(list ? 'common.save' : 'common.create')}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        {...form.field('name')}
        kind="name"
        label={t('lists.name')}
        placeholder={t('lists.nameExample')}
        isRequired
        autoFocus
      />
      <TextField
        {...form.field('note')}
        label={t('lists.note')}
        hint={t('lists.noteHint')}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}
