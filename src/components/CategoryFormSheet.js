import { readCategoryForm } from '@rateleaf/core/listForms.js';
import { positionAfter } from '@rateleaf/core/ordering.js';
import { colourForPosition } from '@rateleaf/core/records.js';
import { useDispatch, useSelector } from 'react-redux';
import { useForm } from '../hooks/useForm.js';
import { useWording } from '../hooks/useWording.js';
import { selectCategories } from '../store/catalogueSlice.js';
import { saveCategory } from '../store/categoryThunks.js';
import { ColourChoice } from './ColourChoice.js';
import { FormSheet } from './FormSheet.js';
import { TextField } from './TextField.js';

/** A prompt that edits `category` or adds one to the list, and closes with it. */
export function CategoryFormSheet({ listId, category, onClose }) {
  const { t } = useWording();
  const dispatch = useDispatch();
  const position = useSelector((state) => positionAfter(selectCategories(state, listId)));
  const form = useForm(
    { name: category?.name ?? '', colour: category?.colour ?? colourForPosition(position) },
    readCategoryForm,
  );
  const save = form.submit(async (values, changed) => {
    onClose((await dispatch(category ? saveCategory(category, changed) : saveCategory({ listId }, values))).category);
  });

  return (
    <FormSheet
      form={form}
      title={t(category ? 'categories.edit' : 'categories.create')}
      saveLabel={t('common.save')}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        {...form.field('name')}
        kind="name"
        label={t('categories.name')}
        isRequired
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <ColourChoice {...form.choice('colour')} />
    </FormSheet>
  );
}
